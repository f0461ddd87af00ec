import { err, ok, type Result } from "neverthrow";
import type { RoundSummary } from "../schema/roundSummary";
import type { ImportError } from "./types";

const MAX_IMPORT_MEGABYTE_COUNT = 64;

export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;

/** Applies to a file and to each of its rounds. Ranking and colours are quadratic in the players. */
export const MAX_IMPORT_PLAYER_COUNT = 1000;

/** No round with more games is within the size limit, so it is rejected without parsing them. */
export const MAX_IMPORT_GAME_COUNT_PER_ROUND = 10_000;

/** Below the 2 MB that Android can read back, with capacity left for rounds played afterwards. */
const MAX_INDEX_BYTE_COUNT = 1_600_000;

/** Call this before reading the file. */
export function checkImportSize(byteCount: number): Result<void, ImportError> {
  if (byteCount <= MAX_IMPORT_BYTE_COUNT) return ok();
  return err({ code: "fileTooLarge", maxMegabyteCount: MAX_IMPORT_MEGABYTE_COUNT });
}

export function exceedsIndexSizeLimit(summaries: RoundSummary[]): boolean {
  return new TextEncoder().encode(JSON.stringify(summaries)).length > MAX_INDEX_BYTE_COUNT;
}
