import type { ColorName } from "@/theme/themes";

export function getScoreColor(signedValue: number): ColorName {
  if (signedValue === 0) return "textSecondary";
  return signedValue > 0 ? "positive" : "negative";
}
