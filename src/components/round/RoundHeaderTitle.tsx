import { useTranslation } from "react-i18next";
import { useOpenRound, useSaveStatus } from "@/contexts/RoundContext";
import { useDelayedFlag } from "@/hooks/useDelayedFlag";
import { useFormatters } from "@/hooks/useFormatters";
import { formatMethod, formatRoundTitle } from "@/i18n/roundText";
import { HeaderTitle } from "@/ui";

const SAVING_LABEL_DELAY_MS = 200;

export function RoundHeaderTitle() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const round = useOpenRound();
  const isSavingSlowly = useDelayedFlag(useSaveStatus().isSaving, SAVING_LABEL_DELAY_MS);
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
