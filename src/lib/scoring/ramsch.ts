import type { CountingMethod } from "../schema/round";
import type { RamschInput } from "./types";

export const TOTAL_CARD_POINTS = 120;
export const MAX_PUSH_COUNT = 3;

interface RamschBreakdown {
  /** The players with the most card points: the losers, or the winner of a Durchmarsch. */
  playerIds: string[];
  cardPoints: number;
  /** True if the loss is doubled because another player took no trick. */
  hasNoTrickDoubling: boolean;
  value: number;
}

/** True if both other players took no trick. */
export function hasPlayerWithEveryTrick(input: Pick<RamschInput, "noTrickPlayerIds">): boolean {
  return input.noTrickPlayerIds.length === 2;
}

export function computeRamschValue(input: RamschInput, bock: boolean): RamschBreakdown {
  const { ramschPoints, noTrickPlayerIds, durchmarsch, pushCount } = input;
  const cardPoints = Math.max(...Object.values(ramschPoints));
  const playerIds = Object.keys(ramschPoints).filter((id) => ramschPoints[id] === cardPoints);
  const hasNoTrickDoubling = noTrickPlayerIds.length > 0 && !durchmarsch;
  const doublingCount = Number(hasNoTrickDoubling) + pushCount + Number(bock);
  return { playerIds, cardPoints, hasNoTrickDoubling, value: cardPoints * 2 ** doublingCount };
}

/** Returns the points of the players with the most card points, and of the other seated players. */
export function computeRamschDeltas(
  value: number,
  durchmarsch: boolean,
  method: CountingMethod,
): { highest: number; other: number } {
  if (method === "bierlachs") {
    return durchmarsch ? { highest: 0, other: value } : { highest: value, other: 0 };
  }
  if (durchmarsch) return { highest: method === "minus" ? 0 : value, other: 0 };
  return { highest: -value, other: 0 };
}
