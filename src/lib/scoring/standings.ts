import type { Round } from "../schema/round";

export interface Standing {
  playerId: string;
  total: number;
  /** Games won and lost as declarer. A Ramsch is neither. */
  wonCount: number;
  lostCount: number;
  /** 1 is best. Players who are level share a rank. */
  rank: number;
}

type Tally = Omit<Standing, "rank">;

function tallyPlayer(round: Round, playerId: string): Tally {
  const tally = { playerId, total: round.startingScores[playerId] ?? 0, wonCount: 0, lostCount: 0 };
  for (const game of round.games) {
    tally.total += game.scoreDelta[playerId] ?? 0;
    if (game.kind === "normal" && game.declarerId === playerId) {
      tally[game.won ? "wonCount" : "lostCount"] += 1;
    }
  }
  return tally;
}

/** Returns 1 if a higher total is better, and −1 under Bierlachs, where totals are penalties. */
export function getScoreDirection({ method }: Pick<Round, "method">): 1 | -1 {
  return method === "bierlachs" ? -1 : 1;
}

/** Returns every player's standing, in seat order. */
export function computeStandings(round: Round): Standing[] {
  const tallies = round.seatOrder.map((playerId) => tallyPlayer(round, playerId));
  const ranksAbove = (first: Tally, second: Tally) =>
    (getScoreDirection(round) * (first.total - second.total) ||
      first.wonCount - second.wonCount ||
      second.lostCount - first.lostCount) > 0;
  return tallies.map((tally) => ({
    ...tally,
    rank: 1 + tallies.filter((other) => ranksAbove(other, tally)).length,
  }));
}

export function sortByRank(standings: Standing[]): Standing[] {
  return [...standings].sort((first, second) => first.rank - second.rank);
}

/** Returns the players of rank 1, or nobody while all players are level. */
export function getLeaders(standings: Standing[]): Standing[] {
  const leaders = standings.filter(({ rank }) => rank === 1);
  return leaders.length === standings.length ? [] : leaders;
}

export function getHighestTotal(standings: Standing[]): number {
  return Math.max(...standings.map(({ total }) => total));
}

/** Returns the players with the highest Bierlachs penalty, or nobody while no penalty exists. */
export function getBeerBuyers(standings: Standing[]): Standing[] {
  const highestTotal = getHighestTotal(standings);
  return standings.filter(({ total }) => total > 0 && total === highestTotal);
}

export function isBierlachsLimitReached(round: Round): boolean {
  if (round.method !== "bierlachs" || round.bierlachsLimit === null) return false;
  return getHighestTotal(computeStandings(round)) >= round.bierlachsLimit;
}
