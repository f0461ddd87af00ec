import { err, ok } from "neverthrow";
import type { Game } from "../schema/game";
import type { Player } from "../schema/player";
import type { Round } from "../schema/round";
import { getActivePlayerIds, getGamePlayerIds, MIN_ACTIVE_PLAYER_COUNT } from "../scoring/seating";
import { computeStandings, getHighestTotal } from "../scoring/standings";
import { getGameDeal } from "./deals";
import { normalizeRound } from "./normalizeRound";
import type { RoundResult } from "./types";

export function setDealer(round: Round, playerId: string): RoundResult {
  if (!getActivePlayerIds(round).includes(playerId)) {
    return err({ code: "playerNotActive", playerId });
  }
  return ok({ ...round, dealerId: playerId });
}

export function setPlayerActive(round: Round, playerId: string, isActive: boolean): RoundResult {
  const inactive = round.seatOrder.filter((id) =>
    id === playerId ? !isActive : round.inactive.includes(id),
  );
  return ok(normalizeRound({ ...round, inactive }));
}

/** A late joiner starts at 0, or under Bierlachs at the highest current penalty. */
export function getDefaultStartingScore(round: Round): number {
  return round.method === "bierlachs" ? getHighestTotal(computeStandings(round)) : 0;
}

/** Seats a late joiner. Settlement by average becomes settlement by games attended. */
export function addPlayer(
  round: Round,
  player: Pick<Player, "id" | "name">,
  seatIndex: number,
  startingScore = getDefaultStartingScore(round),
): RoundResult {
  const { seatOrder, startingScores, settlementMode } = round;
  if (round.status === "finished") return err({ code: "roundFinished" });
  if (seatOrder.includes(player.id))
    return err({ code: "playerAlreadySeated", playerId: player.id });
  return ok(
    normalizeRound({
      ...round,
      seatOrder: [...seatOrder.slice(0, seatIndex), player.id, ...seatOrder.slice(seatIndex)],
      playerNames: { ...round.playerNames, [player.id]: player.name },
      startingScores:
        startingScore === 0 ? startingScores : { ...startingScores, [player.id]: startingScore },
      settlementMode: settlementMode === "average" ? "gamesAttended" : settlementMode,
    }),
  );
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Removes a player who has been active in no game. */
export function removePlayer(round: Round, playerId: string): RoundResult {
  if (round.games.some((game) => getGamePlayerIds(game).includes(playerId))) {
    return err({ code: "playerHasGames", playerId });
  }
  if (round.seatOrder.length <= MIN_ACTIVE_PLAYER_COUNT) return err({ code: "tooFewPlayers" });
  const seatOrder = round.seatOrder.filter((id) => id !== playerId);
  const successorId = seatOrder[round.seatOrder.indexOf(playerId) % seatOrder.length];
  return ok(
    normalizeRound({
      ...round,
      seatOrder,
      dealerId: round.dealerId === playerId && successorId ? successorId : round.dealerId,
      inactive: round.inactive.filter((id) => id !== playerId),
      playerNames: omitKey(round.playerNames, playerId),
      startingScores: omitKey(round.startingScores, playerId),
    }),
  );
}

/** Earlier games keep a copy of their seat order, from which an edit of their dealer derives seats. */
export function reorderSeats(round: Round, seatOrder: string[]): RoundResult {
  const isPermutation =
    seatOrder.length === round.seatOrder.length &&
    round.seatOrder.every((id) => seatOrder.includes(id));
  if (!isPermutation) return err({ code: "seatOrderMismatch" });
  const reseated = { ...round, seatOrder };
  const preserveSeatOrder = (game: Game): Game => {
    const before = getGameDeal(round, game).activePlayerIds;
    const after = getGameDeal(reseated, game).activePlayerIds;
    return before.every((id, index) => id === after[index]) ? game : { ...game, seatOrder: before };
  };
  return ok({ ...reseated, games: round.games.map(preserveSeatOrder) });
}
