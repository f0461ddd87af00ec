import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import type { ConflictResolution } from "@/lib/import-export/buildImportBatch";
import type { RoundConflict } from "@/lib/import-export/planImport";
import { ResolutionChoice } from "./ResolutionChoice";

interface ConflictChoiceProps {
  conflict: RoundConflict;
  resolution: ConflictResolution | undefined;
  onSelect: (resolution: ConflictResolution) => void;
}

export function ConflictChoice({ conflict, resolution, onSelect }: ConflictChoiceProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { title, createdAt, gameCount } = conflict.localRound;
  return (
    <ResolutionChoice
      title={[title, formatDate(createdAt)].filter(Boolean).join(" · ")}
      detail={t("transfer.import.conflictCounts", {
        localGames: t("common.gameCount", { count: gameCount }),
        fileGames: t("common.gameCount", { count: conflict.fileGameCount }),
      })}
      resolution={resolution}
      onSelect={onSelect}
    />
  );
}
