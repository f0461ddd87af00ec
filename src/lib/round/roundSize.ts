import type { Round } from "../schema/round";

/** Android's AsyncStorage writes a value above about 2 MB but cannot read it back. */
const MAX_ROUND_BYTE_COUNT = 1_800_000;

export function exceedsRoundSizeLimit(round: Round): boolean {
  return new TextEncoder().encode(JSON.stringify(round)).length > MAX_ROUND_BYTE_COUNT;
}
