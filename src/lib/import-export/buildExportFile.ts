import type { Game } from "../schema/game";
import type { Player } from "../schema/player";
import type { Round } from "../schema/round";
import { EXPORT_FORMAT } from "./types";

interface ExportFile {
  format: typeof EXPORT_FORMAT;
  players: Omit<Player, "photoUri">[];
  rounds: Omit<Round, "games">[];
  games: Game[];
}

/** Exports `rounds` and all of `savedPlayers`, without photos. Snapshots get the current names. */
export function buildExportFile(rounds: Round[], savedPlayers: Player[]): ExportFile {
  const namesById = new Map(savedPlayers.map(({ id, name }) => [id, name]));
  return {
    format: EXPORT_FORMAT,
    players: savedPlayers.map(({ photoUri: _photoUri, ...player }) => player),
    rounds: rounds.map(({ games: _games, ...header }) => ({
      ...header,
      playerNames: Object.fromEntries(
        Object.entries(header.playerNames).map(([id, name]) => [id, namesById.get(id) ?? name]),
      ),
    })),
    games: rounds.flatMap(({ games }) => games),
  };
}

/** Exports one round with only its own players. */
export function buildRoundExportFile(round: Round, savedPlayers: Player[]): ExportFile {
  const seatedPlayers = savedPlayers.filter(({ id }) => round.seatOrder.includes(id));
  return buildExportFile([round], seatedPlayers);
}

/** U+FFFD is escaped, because the import takes a literal one for a decoding error. */
export function serializeExportFile(file: ExportFile): string {
  return JSON.stringify(file).replaceAll("\uFFFD", "\\ufffd");
}
