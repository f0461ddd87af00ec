import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { useServices } from "@/contexts/ServicesContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useNotReadToast } from "@/hooks/useNotReadToast";
import { usePendingTask } from "@/hooks/usePendingTask";
import { useProgress } from "@/hooks/useProgress";
import type { ConflictResolution } from "@/lib/import-export/buildImportBatch";
import { countImportChanges, type ImportChanges } from "@/lib/import-export/countImportChanges";
import type { ImportFailure, ImportSource } from "@/lib/import-export/importSource";
import type { ImportPlan } from "@/lib/import-export/planImport";
import { showToast } from "@/ui";
import { prepareImport, writeImport } from "./importTasks";

export type ResolutionsByRoundId = Record<string, ConflictResolution>;

type ImportState =
  | { stage: "checking" | "writing" }
  | { stage: "summary"; plan: ImportPlan }
  | { stage: "failed"; failure: ImportFailure }
  | { stage: "done"; changes: ImportChanges };

interface ImportFlow {
  state: ImportState;
  percentage: number;
  /** Starts again from the file, because a failed write can make the plan stale. */
  checkFile: () => void;
  confirmImport: (plan: ImportPlan, resolutions: ResolutionsByRoundId) => void;
}

/** Checks `source` on mount and whenever it changes. The screen cannot be closed while it writes. */
export function useImportFlow(source: ImportSource): ImportFlow {
  const { t } = useTranslation();
  const services = useServices();
  const { reloadPlayers } = useSavedPlayers();
  const requestConfirmation = useConfirmation();
  const showNotReadToast = useNotReadToast();
  const { runTask } = usePendingTask();
  const { percentage, reportProgress } = useProgress();
  const [state, setState] = useState<ImportState>({ stage: "checking" });

  const checkFile = useCallback(() => {
    setState({ stage: "checking" });
    prepareImport(services, source, reportProgress).then((result) => {
      if (result.isOk()) setState({ stage: "summary", plan: result.value });
      else setState({ stage: "failed", failure: result.error });
    });
  }, [services, source, reportProgress]);

  useEffect(checkFile, [checkFile]);

  usePreventRemove(state.stage === "writing", () =>
    showToast({ message: t("transfer.import.stillWriting") }),
  );

  function confirmGameLoss(lostGameCount: number) {
    return requestConfirmation({
      title: t("transfer.import.gameLossTitle"),
      message: t("transfer.import.gameLossMessage", { count: lostGameCount }),
      confirmLabel: t("transfer.import.resolutions.replace"),
      isDestructive: true,
    });
  }

  async function runImport(plan: ImportPlan, resolutions: ResolutionsByRoundId) {
    const changes = countImportChanges(plan, resolutions);
    if (changes.lostGameCount > 0 && !(await confirmGameLoss(changes.lostGameCount))) return;
    setState({ stage: "writing" });
    const result = await writeImport(services, plan, resolutions, reportProgress);
    // The new players can remain after a failed write, so they are reloaded in both cases.
    await reloadPlayers().orTee(showNotReadToast);
    if (result.isErr()) return setState({ stage: "failed", failure: result.error });
    services.haptics.playSuccess();
    setState({ stage: "done", changes });
  }

  return {
    state,
    percentage,
    checkFile,
    confirmImport: (plan, resolutions) => runTask(() => runImport(plan, resolutions)),
  };
}
