import { err, ok, type Result } from "neverthrow";
import { exceedsRoundSizeLimit } from "../round/roundSize";
import { summarizeRound } from "../round/summarizeRound";
import type { Player } from "../schema/player";
import type { Round } from "../schema/round";
import { exceedsIndexSizeLimit } from "./limits";
import type { ImportPlan } from "./planImport";
import { remapPlayerIds } from "./remapPlayerIds";
import type { Steps } from "./steps";
import type { ImportError } from "./types";

export type ConflictResolution = "keepBoth" | "replace" | "skip";

/** Gives a new id to each game whose id is in `usedGameIds`, and adds the resulting ids to it. */
function assignIds(
  round: Round,
  roundId: string,
  usedGameIds: Set<string>,
  createId: () => string,
): Round {
  const games = round.games.map((game) => {
    const id = usedGameIds.has(game.id) ? createId() : game.id;
    usedGameIds.add(id);
    return { ...game, id, roundId };
  });
  return { ...round, id: roundId, games };
}

/** Returns what `Store.importBatch` writes. A conflict without a resolution keeps both rounds. */
export function* buildImportBatchInSteps(
  { file, local, conflicts, newPlayers, localIdsByFileId }: ImportPlan,
  resolutionsByRoundId: Readonly<Record<string, ConflictResolution>>,
  createId: () => string,
): Steps<Result<{ newPlayers: Player[]; rounds: Round[] }, ImportError>> {
  const resolutions = new Map(
    conflicts.map(({ localRound: { id } }) => [id, resolutionsByRoundId[id] ?? "keepBoth"]),
  );
  const isRetained = ({ id }: { id: string }) => resolutions.get(id) !== "replace";
  const usedGameIds = new Set(
    local.rounds.filter(isRetained).flatMap(({ games }) => games.map(({ id }) => id)),
  );
  const summaries = local.summaries.filter(isRetained);
  const totalCount = file.rounds.reduce((count, { games }) => count + 1 + games.length, 0);
  let completedCount = 0;

  const rounds: Round[] = [];
  for (const [roundIndex, fileRound] of file.rounds.entries()) {
    const gameCount = fileRound.games.length;
    const resolution = resolutions.get(fileRound.id);
    if (resolution !== "skip") {
      const roundId = resolution === "keepBoth" ? createId() : fileRound.id;
      const remapped = remapPlayerIds(fileRound, localIdsByFileId);
      const round = assignIds(remapped, roundId, usedGameIds, createId);
      // The new ids can be longer than those of the file.
      if (exceedsRoundSizeLimit(round)) {
        return err({ code: "roundTooLarge", roundNumber: roundIndex + 1, gameCount });
      }
      rounds.push(round);
      summaries.push(summarizeRound(round));
    }
    completedCount += 1 + gameCount;
    yield { completedCount, totalCount };
  }
  if (exceedsIndexSizeLimit(summaries)) {
    return err({ code: "tooManyRounds", roundCount: summaries.length });
  }
  return ok({ newPlayers, rounds });
}
