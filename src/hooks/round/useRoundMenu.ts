import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOpenRound } from "@/contexts/RoundContext";
import { useRoundExport } from "@/hooks/transfer/useRoundExport";
import { useFormatters } from "@/hooks/useFormatters";
import { formatRoundTitle } from "@/i18n/roundText";
import { finishRound, reopenRound } from "@/lib/round/roundActions";
import { isBierlachsLimitReached } from "@/lib/scoring/standings";
import { type SheetOption, useOptionSheet } from "@/ui";
import { usePlayAgain } from "./usePlayAgain";
import { useQueueOptions } from "./useQueueOptions";
import { useRoundAction } from "./useRoundAction";

/** Returns a function that shows the round's rarer actions. */
export function useRoundMenu(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const round = useOpenRound();
  const showOptionSheet = useOptionSheet();
  const runAction = useRoundAction();
  const queueOptions = useQueueOptions();
  const playAgain = usePlayAgain();
  const { exportRound } = useRoundExport();

  function listStatusOptions(): SheetOption[] {
    if (round.status === "open") {
      return [
        {
          label: t("round.menu.finish"),
          icon: "flag-outline",
          onSelect: () => runAction(finishRound),
        },
      ];
    }
    if (isBierlachsLimitReached(round)) return [];
    return [
      {
        label: t("round.menu.reopen"),
        icon: "lock-open-outline",
        onSelect: () => runAction(reopenRound),
      },
    ];
  }

  return () =>
    showOptionSheet({
      title: formatRoundTitle(formatters, round),
      options: [
        ...queueOptions,
        {
          label: t("round.menu.statistics"),
          icon: "stats-chart-outline",
          onSelect: () => navigation.navigate("Statistics"),
        },
        {
          label: t("round.menu.seats"),
          icon: "people-outline",
          onSelect: () => navigation.navigate("Seats"),
        },
        {
          label: t("setup.houseRules.title"),
          icon: "options-outline",
          onSelect: () => navigation.navigate("HouseRules"),
        },
        {
          label: t("round.menu.details"),
          icon: "create-outline",
          onSelect: () => navigation.navigate("RoundDetails"),
        },
        {
          label: t("round.menu.exportRound"),
          icon: "share-outline",
          onSelect: () => exportRound(round),
        },
        { label: t("round.menu.playAgain"), icon: "repeat-outline", onSelect: playAgain },
        ...listStatusOptions(),
      ],
    });
}
