import { useTranslation } from "react-i18next";
import { useOpenRound, useSaveStatus } from "@/contexts/RoundContext";
import { useFormatters } from "@/hooks/useFormatters";
import { formatMethod, formatRoundTitle } from "@/i18n/roundText";
import { HeaderTitle, useIsSlow } from "@/ui";

export function RoundHeaderTitle() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const round = useOpenRound();
  const isSavingSlowly = useIsSlow(useSaveStatus().isSaving);
  const gameCount = round.games.length;
  const progress =
    round.listLength === null
      ? t("common.gameCount", { count: gameCount })
      : t("round.listProgress", { gameCount, listLength: round.listLength });

  return (
    <HeaderTitle
      title={formatRoundTitle(formatters, round)}
      subtitle={isSavingSlowly ? t("round.saving") : `${formatMethod(t, round)} · ${progress}`}
    />
  );
}
