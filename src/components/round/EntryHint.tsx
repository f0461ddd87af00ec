import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { getNextDeal } from "@/lib/round/deals";
import { Text } from "@/ui";

interface EntryHintProps {
  tab: "list" | "table";
}

export function EntryHint({ tab }: EntryHintProps) {
  const { t } = useTranslation();
  const round = useOpenRound();

  function formatHint(): string {
    const deal = getNextDeal(round).unwrapOr(null);
    if (tab === "table") return t(deal ? "round.tableHint" : "round.editHint");
    if (round.status === "finished") return t("round.finishedHint");
    if (!deal) return t("round.inactiveHint");
    const gameNumber = round.games.length + 1;
    return t(deal.ramschRound ? "round.ramschHint" : "round.hint", { gameNumber });
  }

  return (
    <Text size="footnote" color="onRoundSecondary" align="center" maxFontSizeMultiplier={1.15}>
      {formatHint()}
    </Text>
  );
}
