import { useSavedPlayers } from "@/contexts/PlayersContext";
import { usePendingTask } from "@/hooks/usePendingTask";
import { buildRoundExportFile, serializeExportFile } from "@/lib/import-export/buildExportFile";
import { getRoundFileName } from "@/lib/import-export/exportFileName";
import type { Round } from "@/lib/schema/round";
import { useFileSharing } from "./useFileSharing";

interface RoundExport {
  /** Shares `round` as given, so unsaved games are included. */
  exportRound: (round: Round) => Promise<void>;
}

export function useRoundExport(): RoundExport {
  const { players } = useSavedPlayers();
  const shareFile = useFileSharing();
  const { runTask } = usePendingTask();
  return {
    exportRound: (round) =>
      runTask(() =>
        shareFile({
          fileName: getRoundFileName(round),
          mimeType: "application/json",
          text: serializeExportFile(buildRoundExportFile(round, players)),
        }),
      ),
  };
}
