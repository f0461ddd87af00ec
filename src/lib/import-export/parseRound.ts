import { err, ok, type Result, safeTry } from "neverthrow";
import { normalizeRound } from "../round/normalizeRound";
import { exceedsRoundSizeLimit } from "../round/roundSize";
import type { Game } from "../schema/game";
import { type Round, roundHeaderSchema } from "../schema/round";
import { isBierlachsLimitReached } from "../scoring/standings";
import { checkIdFields, checkUnique, extendLocation, parseRecord } from "./fieldChecks";
import { MAX_IMPORT_GAME_COUNT_PER_ROUND, MAX_IMPORT_PLAYER_COUNT } from "./limits";
import { parseGame } from "./parseGame";
import type { FileLocation, ImportError } from "./types";

export type RoundHeader = Omit<Round, "games">;

/** An element of the file's `games`, of which only `roundId` and `index` are validated yet. */
export interface GameEntry {
  record: unknown;
  /** The element's position in the file's `games`. */
  fileIndex: number;
  index: number;
}

const { bierlachsLimit, seatOrder } = roundHeaderSchema.shape;

const fileRoundSchema = roundHeaderSchema
  .extend({
    bierlachsLimit: bierlachsLimit.default(null),
    seatOrder: seatOrder.max(MAX_IMPORT_PLAYER_COUNT),
  })
  .refine((round) => round.method !== "bierlachs" || round.bierlachsLimit !== null, {
    path: ["bierlachsLimit"],
  });

export function getRoundLocation(roundIndex: number): FileLocation {
  return { path: `rounds[${roundIndex}]`, roundNumber: roundIndex + 1 };
}

/** A seated player needs a name, from the round's snapshot or else from `fileNamesById`. */
export function parseRoundHeader(
  record: unknown,
  roundIndex: number,
  fileNamesById: ReadonlyMap<string, string>,
): Result<RoundHeader, ImportError> {
  const location = getRoundLocation(roundIndex);
  return safeTry(function* () {
    const header = yield* parseRecord(fileRoundSchema, record, location);
    const playerNames: RoundHeader["playerNames"] = {};
    for (const playerId of header.seatOrder) {
      const name = header.playerNames[playerId] ?? fileNamesById.get(playerId);
      if (name !== undefined) playerNames[playerId] = name;
    }
    const idsByField = {
      seatOrder: header.seatOrder,
      dealerId: [header.dealerId],
      inactive: header.inactive,
      startingScores: Object.keys(header.startingScores),
    };
    yield* checkIdFields(idsByField, new Set(Object.keys(playerNames)), location);
    const limit = header.method === "bierlachs" ? header.bierlachsLimit : null;
    return ok({ ...header, playerNames, bierlachsLimit: limit });
  });
}

/** Returns the games in the order of their `index`, renumbered from 0. */
function parseGames(
  header: RoundHeader,
  roundNumber: number,
  entries: GameEntry[],
): Result<Game[], ImportError> {
  const sortedEntries = [...entries].sort((first, second) => first.index - second.index);
  const getLocation = (index: number): FileLocation => ({
    path: `games[${sortedEntries[index]?.fileIndex}]`,
    roundNumber,
    gameNumber: index + 1,
  });
  const playerIds = new Set(header.seatOrder);
  return safeTry(function* () {
    const games: Game[] = [];
    for (const [index, { record }] of sortedEntries.entries()) {
      games.push(yield* parseGame(record, playerIds, getLocation(index)));
    }
    for (const field of ["id", "index"] as const) {
      const values = games.map((game) => game[field]);
      yield* checkUnique(values, (index) => extendLocation(getLocation(index), field));
    }
    return ok(games.map((game, index) => ({ ...game, index })));
  });
}

/** A finished round counts as finished manually unless its Bierlachs limit explains the status. */
function resolveStatus(round: Round): Round {
  const finishedManually =
    round.status === "finished" && (round.finishedManually || !isBierlachsLimitReached(round));
  return normalizeRound({ ...round, finishedManually });
}

export function assembleRound(
  header: RoundHeader,
  roundNumber: number,
  entries: GameEntry[],
): Result<Round, ImportError> {
  const sizeError: ImportError = { code: "roundTooLarge", roundNumber, gameCount: entries.length };
  if (entries.length > MAX_IMPORT_GAME_COUNT_PER_ROUND) return err(sizeError);
  return parseGames(header, roundNumber, entries)
    .map((games) => resolveStatus({ ...header, games }))
    .andThen((round) => (exceedsRoundSizeLimit(round) ? err(sizeError) : ok(round)));
}
