export const MINUS_SIGN = "−";

/** Formats whole points without digit grouping, as on a score sheet: "1200", "−48". */
export function formatScore(points: number): string {
  return points < 0 ? `${MINUS_SIGN}${-points}` : `${points}`;
}

/** Like `formatScore`, with a plus sign before a positive number. */
export function formatSignedScore(points: number): string {
  return points > 0 ? `+${points}` : formatScore(points);
}
