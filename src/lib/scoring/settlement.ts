import type { Round } from "../schema/round";
import { getGamePlayerIds } from "./seating";
import { computeStandings, getScoreDirection, type Standing } from "./standings";

export interface SettlementEntry {
  playerId: string;
  total: number;
  /** The points that the rate multiplies under the round's mode. For display: it is not exact. */
  pointDifference: number;
  /** Positive if the player receives money. */
  amountCents: number;
}

export interface Payment {
  payerId: string;
  payeeId: string;
  amountCents: number;
}

export interface Settlement {
  averageTotal: number;
  /** In seat order. The amounts sum to 0. */
  entries: SettlementEntry[];
  payments: Payment[];
}

/** An exact number of points. BigInt, because common denominators overflow at large tables. */
interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function roundHalfAwayFromZero({ numerator, denominator }: Fraction): number {
  const sign = numerator < 0n ? -1n : 1n;
  return Number((2n * numerator + sign * denominator) / (2n * denominator));
}

/** Sums `delta − mean delta` over the games in which the player was active. */
function sumAttendedDifferences(round: Round, playerId: string): Fraction {
  const numeratorByPlayerCount = new Map<number, number>();
  for (const game of round.games) {
    const playerIds = getGamePlayerIds(game);
    if (!playerIds.includes(playerId)) continue;
    const delta = game.scoreDelta[playerId] ?? 0;
    const numerator = playerIds.length * delta - sumValues(Object.values(game.scoreDelta));
    const previous = numeratorByPlayerCount.get(playerIds.length) ?? 0;
    numeratorByPlayerCount.set(playerIds.length, previous + numerator);
  }
  return [...numeratorByPlayerCount].reduce<Fraction>(
    (sum, [playerCount, numerator]) => ({
      numerator: sum.numerator * BigInt(playerCount) + BigInt(numerator) * sum.denominator,
      denominator: sum.denominator * BigInt(playerCount),
    }),
    { numerator: 0n, denominator: 1n },
  );
}

function computePointDifference(round: Round, standing: Standing, sumOfTotals: number): Fraction {
  const playerCount = round.seatOrder.length;
  const pairwiseDifference = BigInt(playerCount * standing.total - sumOfTotals);
  switch (round.settlementMode) {
    case "average":
      return { numerator: pairwiseDifference, denominator: BigInt(playerCount) };
    case "pairwise":
      return { numerator: pairwiseDifference, denominator: 1n };
    case "gamesAttended":
      return sumAttendedDifferences(round, standing.playerId);
  }
}

/** The largest debtor pays the largest creditor until all are level. Ties go by seat order. */
function planPayments(entries: SettlementEntry[]): Payment[] {
  const balances = entries.map(({ playerId, amountCents }) => ({ playerId, cents: amountCents }));
  const payments: Payment[] = [];
  while (balances.some(({ cents }) => cents !== 0)) {
    const debtor = balances.reduce((min, balance) => (balance.cents < min.cents ? balance : min));
    const creditor = balances.reduce((max, balance) => (balance.cents > max.cents ? balance : max));
    const amountCents = Math.min(-debtor.cents, creditor.cents);
    payments.push({ payerId: debtor.playerId, payeeId: creditor.playerId, amountCents });
    debtor.cents += amountCents;
    creditor.cents -= amountCents;
  }
  return payments;
}

export function computeSettlement(round: Round): Settlement {
  const standings = computeStandings(round);
  const sumOfTotals = sumValues(standings.map(({ total }) => total));
  const roundedEntries = standings.map((standing) => {
    const { numerator, denominator } = computePointDifference(round, standing, sumOfTotals);
    return {
      playerId: standing.playerId,
      total: standing.total,
      pointDifference: Number(numerator) / Number(denominator),
      amountCents: roundHalfAwayFromZero({
        numerator: numerator * BigInt(getScoreDirection(round) * round.rateCents),
        denominator: denominator * BigInt(round.rateDivisor),
      }),
    };
  });
  const leftoverCents = sumValues(roundedEntries.map(({ amountCents }) => amountCents));
  const entries = roundedEntries.map((entry, seatIndex) =>
    seatIndex === 0 ? { ...entry, amountCents: entry.amountCents - leftoverCents } : entry,
  );
  return { averageTotal: sumOfTotals / standings.length, entries, payments: planPayments(entries) };
}
