import { PLAYER_COLOR_COUNT } from "../schema/player";

/** Returns the least used colour index, searching upwards from `preferredIndex`. */
export function pickColorIndex(usedIndexes: (number | undefined)[], preferredIndex = 0): number {
  const countUses = (index: number) => usedIndexes.filter((used) => used === index).length;
  return Array.from(
    { length: PLAYER_COLOR_COUNT },
    (_, offset) => (preferredIndex + offset) % PLAYER_COLOR_COUNT,
  ).reduce((best, index) => (countUses(index) < countUses(best) ? index : best));
}
