import { err, ok, type Result, ResultAsync } from "neverthrow";
import {
  buildImportBatchInSteps,
  type ConflictResolution,
} from "@/lib/import-export/buildImportBatch";
import type { ImportFailure, ImportSource } from "@/lib/import-export/importSource";
import { checkImportSize } from "@/lib/import-export/limits";
import { parseExportFileInSteps } from "@/lib/import-export/parseExportFile";
import { type ImportPlan, planImport } from "@/lib/import-export/planImport";
import { runStepsWithPauses } from "@/lib/import-export/steps";
import type { PickedFile, Services } from "@/services/types";
import type { ProgressListener } from "../useProgress";
import { loadListedRounds } from "./loadListedRounds";

type ImportServices = Pick<Services, "store" | "ids">;

/** Reports progress, then yields to the event loop so that the screen can render it. */
function reportAndYield(onProgress: ProgressListener, completedFraction: number): Promise<void> {
  onProgress(completedFraction);
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A file over the size limit is not read. */
export function readImportSource(file: PickedFile): Promise<ImportSource> {
  const readText = ResultAsync.fromThrowable(
    () => file.readText(),
    (): ImportFailure => ({ code: "fileNotRead" }),
  );
  return checkImportSize(file.byteCount)
    .asyncAndThen(() => readText())
    .match(
      (text) => ({ fileName: file.name, text }),
      (failure) => ({ fileName: file.name, failure }),
    );
}

/** Validates the file (first half of the progress) and compares it with the stored data. */
export async function prepareImport(
  { store, ids }: ImportServices,
  source: ImportSource,
  onProgress: ProgressListener,
): Promise<Result<ImportPlan, ImportFailure>> {
  if ("failure" in source) return err(source.failure);
  await reportAndYield(onProgress, 0);
  const file = await runStepsWithPauses(parseExportFileInSteps(source.text), (fraction) =>
    reportAndYield(onProgress, fraction / 2),
  );
  if (file.isErr()) return err(file.error);

  const stored = await ResultAsync.combine([store.getPlayers(), store.listRounds()]);
  if (stored.isErr()) return err({ code: "storeNotRead" });
  const [players, { summaries }] = stored.value;
  const { rounds } = await loadListedRounds(store, summaries, (fraction) =>
    onProgress((1 + fraction) / 2),
  );
  return ok(planImport(file.value, { players, summaries, rounds }, ids.createId));
}

/** Builds the batch (first half of the progress) and writes it. */
export async function writeImport(
  { store, ids }: ImportServices,
  plan: ImportPlan,
  resolutionsByRoundId: Record<string, ConflictResolution>,
  onProgress: ProgressListener,
): Promise<Result<void, ImportFailure>> {
  await reportAndYield(onProgress, 0);
  const batch = await runStepsWithPauses(
    buildImportBatchInSteps(plan, resolutionsByRoundId, ids.createId),
    (fraction) => reportAndYield(onProgress, fraction / 2),
  );
  if (batch.isErr()) return err(batch.error);
  const totalCount = batch.value.rounds.length;
  return store
    .importBatch(batch.value, (writtenCount) => onProgress((1 + writtenCount / totalCount) / 2))
    .mapErr((): ImportFailure => ({ code: "storeNotWritten" }));
}
