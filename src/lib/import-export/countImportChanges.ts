import type { ConflictResolution } from "./buildImportBatch";
import type { ImportPlan } from "./planImport";

export interface ImportChanges {
  /** The rounds and games that are written, replacements included. */
  roundCount: number;
  gameCount: number;
  newPlayerCount: number;
  /** The games by which the replaced rounds are longer than their replacements. */
  lostGameCount: number;
}

export function countImportChanges(
  plan: ImportPlan,
  resolutionsByRoundId: Readonly<Record<string, ConflictResolution>>,
): ImportChanges {
  const changes = {
    roundCount: plan.newRoundCount,
    gameCount: plan.newGameCount,
    newPlayerCount: plan.newPlayers.length,
    lostGameCount: 0,
  };
  for (const { localRound, fileGameCount } of plan.conflicts) {
    const resolution = resolutionsByRoundId[localRound.id];
    if (resolution === "skip") continue;
    changes.roundCount += 1;
    changes.gameCount += fileGameCount;
    if (resolution === "replace") {
      changes.lostGameCount += Math.max(0, localRound.gameCount - fileGameCount);
    }
  }
  return changes;
}
