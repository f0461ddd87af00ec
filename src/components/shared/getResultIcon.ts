import { hasBeerBuyers } from "@/lib/round/summarizeRound";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { IconName } from "@/ui";

/** Returns the icon beside the text of `formatRoundResult`. */
export function getResultIcon(summary: RoundSummary): IconName {
  if (!summary.highlight) return "reorder-two-outline";
  if (hasBeerBuyers(summary)) return "beer";
  return summary.status === "finished" ? "trophy" : "trending-up";
}
