import type { Player } from "../schema/player";
import type { Round } from "../schema/round";
import type { RoundSummary } from "../schema/roundSummary";
import { matchPlayers, type PlayerMatching } from "./matchPlayers";
import type { ParsedExportFile } from "./types";

/** What is stored on this phone. */
export interface LocalData {
  players: Player[];
  /** Every listed round. */
  summaries: RoundSummary[];
  /** The listed rounds that could be loaded. Only their ids and their games' ids are read. */
  rounds: Round[];
}

/** A round of the file whose id is already stored. */
export interface RoundConflict {
  localRound: RoundSummary;
  fileGameCount: number;
}

/** The summary to confirm, and the input of `buildImportBatchInSteps`. */
export interface ImportPlan extends PlayerMatching {
  file: ParsedExportFile;
  local: LocalData;
  /** The counts exclude `conflicts`. */
  newRoundCount: number;
  newGameCount: number;
  matchedPlayerCount: number;
  conflicts: RoundConflict[];
}

export function planImport(
  file: ParsedExportFile,
  local: LocalData,
  createId: () => string,
): ImportPlan {
  const matching = matchPlayers(file, local.players, local.summaries, createId);
  const localRoundsById = new Map(local.summaries.map((summary) => [summary.id, summary]));
  const newRounds = file.rounds.filter(({ id }) => !localRoundsById.has(id));
  return {
    ...matching,
    file,
    local,
    newRoundCount: newRounds.length,
    newGameCount: newRounds.reduce((count, { games }) => count + games.length, 0),
    matchedPlayerCount: file.players.length - matching.newPlayers.length,
    conflicts: file.rounds.flatMap(({ id, games }) => {
      const localRound = localRoundsById.get(id);
      return localRound ? [{ localRound, fileGameCount: games.length }] : [];
    }),
  };
}
