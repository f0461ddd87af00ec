import { err, ok, type Result } from "neverthrow";
import type { Game } from "../schema/game";
import type { Round } from "../schema/round";
import { getNextActivePlayerId } from "../scoring/seating";
import { advanceQueue, isDealRepeated, revertQueue } from "../scoring/specialRounds";
import type { Deal, GameInput } from "../scoring/types";
import { changeDealer, getGameDeal, getNextDeal } from "./deals";
import { buildGame } from "./gameInput";
import { normalizeRound } from "./normalizeRound";
import type { RoundError, RoundResult } from "./types";

/** The parts of a past deal that a correction can change. */
type DealChanges = Partial<Pick<Deal, "dealerId" | "bock">>;

function findGame(round: Round, gameId: string | undefined): Result<Game, RoundError> {
  const game = round.games.find(({ id }) => id === gameId);
  return game ? ok(game) : err({ code: "gameNotFound" });
}

function replaceGames(round: Round, games: Game[]): Round {
  const renumbered = games.map((game, index) => (game.index === index ? game : { ...game, index }));
  return normalizeRound({ ...round, games: renumbered });
}

function getCorrectedDeal(
  round: Round,
  game: Game,
  changes: DealChanges,
): Result<Deal, RoundError> {
  const deal = getGameDeal(round, game);
  const { dealerId = deal.dealerId, bock = deal.bock } = changes;
  if (!deal.activePlayerIds.includes(dealerId)) {
    return err({ code: "playerNotActive", playerId: dealerId });
  }
  return ok({ ...changeDealer(round, deal, dealerId), bock });
}

/** Appends a game with the next deal, advances the queue and moves the dealer on. */
export function recordGame(round: Round, gameId: string, input: GameInput): RoundResult {
  const identity = { id: gameId, roundId: round.id, index: round.games.length };
  return getNextDeal(round)
    .andThen((deal) => buildGame(identity, input, deal, round))
    .map((game) => {
      const { queue, change } = advanceQueue(round.queue, game, round);
      const dealerId = isDealRepeated(game)
        ? round.dealerId
        : getNextActivePlayerId(round, round.dealerId);
      const games = [...round.games, { ...game, ...change }];
      return normalizeRound({ ...round, games, queue, dealerId });
    });
}

/** Re-scores one game with the players of that game. The queue and the next dealer do not change. */
export function updateGame(
  round: Round,
  gameId: string,
  input: GameInput,
  changes: DealChanges = {},
): RoundResult {
  return findGame(round, gameId).andThen((original) =>
    getCorrectedDeal(round, original, changes)
      .andThen((deal) => buildGame(original, input, deal, round))
      .map((rescored) => {
        const { consumedDeal, appendedQueueIds, seatOrder } = original;
        const updated = { ...rescored, consumedDeal, appendedQueueIds, seatOrder };
        const games = round.games.map((game) => (game === original ? updated : game));
        return replaceGames(round, games);
      }),
  );
}

/** Inserts a game before another one, with that game's players. Later games keep their dealers. */
export function insertGame(
  round: Round,
  { gameId, beforeGameId }: { gameId: string; beforeGameId: string },
  input: GameInput,
  changes: DealChanges = {},
): RoundResult {
  return findGame(round, beforeGameId).andThen((successor) =>
    getCorrectedDeal(round, successor, changes)
      .andThen((deal) => buildGame({ ...successor, id: gameId }, input, deal, round))
      .map((built) => {
        const inserted = { ...built, seatOrder: successor.seatOrder };
        const games = round.games.flatMap((game) => (game === successor ? [inserted, game] : game));
        return replaceGames(round, games);
      }),
  );
}

/** Deleting the last game also gives the deal back to its dealer and reverses its queue change. */
export function deleteGame(round: Round, gameId: string | undefined): RoundResult {
  return findGame(round, gameId).map((deleted) => {
    const games = round.games.filter((game) => game !== deleted);
    if (deleted !== round.games.at(-1)) return replaceGames(round, games);
    const queue = revertQueue(round.queue, deleted);
    return replaceGames({ ...round, queue, dealerId: deleted.dealerId }, games);
  });
}

export function undoLastGame(round: Round): RoundResult {
  return deleteGame(round, round.games.at(-1)?.id);
}
