import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSavedSettings } from "@/contexts/SettingsContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useFormatters } from "@/hooks/useFormatters";
import { useNotReadToast } from "@/hooks/useNotReadToast";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { usePendingTask } from "@/hooks/usePendingTask";
import { useProgress } from "@/hooks/useProgress";
import { formatRoundTitle } from "@/i18n/roundText";
import { buildExportFile, serializeExportFile } from "@/lib/import-export/buildExportFile";
import { getFullExportFileName } from "@/lib/import-export/exportFileName";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { RoundListing } from "@/services/store/types";
import { showToast } from "@/ui";
import { loadListedRounds } from "./loadListedRounds";
import { useFileSharing } from "./useFileSharing";

const MAX_NAMED_ROUND_COUNT = 5;

interface FullExport {
  /** Null unless an export is running. */
  percentage: number | null;
  exportAllRounds: () => void;
}

/** An export that omits unreadable rounds needs confirmation and does not set `lastFullExportAt`. */
export function useFullExport(): FullExport {
  const { t } = useTranslation();
  const { store, clock } = useServices();
  const { players } = useSavedPlayers();
  const { updateSettings } = useSavedSettings();
  const formatters = useFormatters();
  const shareFile = useFileSharing();
  const requestConfirmation = useConfirmation();
  const showNotReadToast = useNotReadToast();
  const showNotSavedToast = useNotSavedToast();
  const { isPending, runTask } = usePendingTask();
  const { percentage, reportProgress } = useProgress();

  function confirmOmission(omittedCount: number, knownRounds: RoundSummary[]) {
    const titles = knownRounds
      .slice(0, MAX_NAMED_ROUND_COUNT)
      .map((summary) => formatRoundTitle(formatters, summary));
    const sentences: string[] = [t("transfer.export.incompleteMessage")];
    if (titles.length > 0) {
      const listedTitles = omittedCount > titles.length ? [...titles, "…"] : titles;
      sentences.push(t("transfer.export.missingRounds", { titles: listedTitles.join(", ") }));
    }
    return requestConfirmation({
      title: t("transfer.export.incompleteTitle", { count: omittedCount }),
      message: sentences.join(" "),
      confirmLabel: t("transfer.export.exportReadable"),
    });
  }

  async function exportListing({ summaries, unreadableKeys }: RoundListing) {
    if (summaries.length + unreadableKeys.length === 0) {
      return showToast({ message: t("transfer.export.noRounds") });
    }
    const { rounds, failedSummaries } = await loadListedRounds(store, summaries, reportProgress);
    const omittedCount = unreadableKeys.length + failedSummaries.length;
    if (omittedCount > 0 && !(await confirmOmission(omittedCount, failedSummaries))) return;

    const timestamp = clock.getTimestamp();
    const isShared = await shareFile({
      fileName: getFullExportFileName(timestamp),
      mimeType: "application/json",
      text: serializeExportFile(buildExportFile(rounds, players)),
    });
    if (isShared && omittedCount === 0) {
      await updateSettings({ lastFullExportAt: timestamp }).orTee(showNotSavedToast);
    }
  }

  return {
    percentage: isPending ? percentage : null,
    exportAllRounds: () =>
      runTask(() => {
        reportProgress(0);
        return store.listRounds().match(exportListing, showNotReadToast);
      }),
  };
}
