import type { Round } from "../schema/round";
import type { RoundSummary } from "../schema/roundSummary";
import { computeStandings, getBeerBuyers, getLeaders } from "../scoring/standings";

/** True if the round's result is who buys the beer, not who won. */
export function hasBeerBuyers({ method, status }: Pick<Round, "method" | "status">): boolean {
  return method === "bierlachs" && status === "finished";
}

export function summarizeRound(round: Round): RoundSummary {
  const { id, createdAt, title, method, bierlachsLimit, status, seatOrder, playerNames } = round;
  const standings = computeStandings(round);
  const highlighted = hasBeerBuyers(round) ? getBeerBuyers(standings) : getLeaders(standings);
  const playerIds = highlighted.map(({ playerId }) => playerId);
  return {
    id,
    createdAt,
    title,
    method,
    bierlachsLimit,
    status,
    seatOrder,
    playerNames,
    gameCount: round.games.length,
    highlight: highlighted[0] ? { playerIds, total: highlighted[0].total } : null,
  };
}
