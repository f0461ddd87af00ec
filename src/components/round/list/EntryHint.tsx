import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { getNextDeal } from "@/lib/round/deals";
import { Text } from "@/ui";

export function EntryHint() {
  const { t } = useTranslation();
  const round = useOpenRound();
  if (round.status === "finished") return null;
  const gameNumber = round.games.length + 1;
  const hint = getNextDeal(round).match(
    (deal) => t(deal.ramschRound ? "round.ramschHint" : "round.hint", { gameNumber }),
    () => t("round.inactiveHint"),
  );
  return (
    <Text size="footnote" color="onRoundSecondary" align="center" maxFontSizeMultiplier={1.2}>
      {hint}
    </Text>
  );
}
