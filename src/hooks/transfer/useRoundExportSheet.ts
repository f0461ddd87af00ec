import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useNotReadToast } from "@/hooks/useNotReadToast";
import { formatRoundDetails, formatRoundTitle } from "@/i18n/roundText";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { RoundListing } from "@/services/store/types";
import { type SheetOption, showToast, useOptionSheet } from "@/ui";
import { useRoundExport } from "./useRoundExport";

/** Returns a function that lists the saved rounds in the option sheet and exports the chosen one. */
export function useRoundExportSheet(): () => void {
  const { t } = useTranslation();
  const { store } = useServices();
  const formatters = useFormatters();
  const showOptionSheet = useOptionSheet();
  const showNotReadToast = useNotReadToast();
  const { exportRound } = useRoundExport();

  function buildOption(summary: RoundSummary): SheetOption {
    return {
      label: formatRoundTitle(formatters, summary),
      description: formatRoundDetails(t, formatters, summary),
      icon: "document-outline",
      onSelect: () => store.loadRound(summary.id).match(exportRound, showNotReadToast),
    };
  }

  function showRounds({ summaries }: RoundListing) {
    if (summaries.length === 0) return showToast({ message: t("transfer.export.noRounds") });
    showOptionSheet({ title: t("transfer.export.one"), options: summaries.map(buildOption) });
  }

  return () => store.listRounds().match(showRounds, showNotReadToast);
}
