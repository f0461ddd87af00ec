import type { Game, GameType } from "../schema/game";
import type { Round } from "../schema/round";
import { isNullGame } from "../scoring/gameValue";

const COUNTED_GAME_TYPES = [
  "grand",
  "clubs",
  "spades",
  "hearts",
  "diamonds",
  "null",
  "ramsch",
  "passed",
] as const;

export interface TotalSeries {
  playerId: string;
  /** `totals[n]` is the total after `n` games, bonuses included. */
  totals: number[];
}

/** Returns one series per player, in seat order. */
export function computeTotalSeries(round: Round): TotalSeries[] {
  return round.seatOrder.map((playerId) => {
    let total = round.startingScores[playerId] ?? 0;
    const totals = [total];
    for (const game of round.games) {
      total += game.scoreDelta[playerId] ?? 0;
      totals.push(total);
    }
    return { playerId, totals };
  });
}

/** Counts the four Null types as "null", and omits types that were not played. */
export function countGameTypes(games: Game[]): { type: GameType; gameCount: number }[] {
  const types = games.map(({ type }) => (isNullGame(type) ? "null" : type));
  return COUNTED_GAME_TYPES.map((type) => ({
    type,
    gameCount: types.filter((playedType) => playedType === type).length,
  })).filter(({ gameCount }) => gameCount > 0);
}
