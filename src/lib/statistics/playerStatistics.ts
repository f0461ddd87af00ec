import type { Game } from "../schema/game";
import type { Round } from "../schema/round";
import { computeSettlement } from "../scoring/settlement";
import { computeStandings } from "../scoring/standings";
import { computeDeclarerRecord, type DeclarerRecord } from "./declarerRecord";

const MAX_RECENT_ROUND_COUNT = 10;

export interface RecentRound
  extends Pick<Round, "id" | "title" | "createdAt" | "method" | "bierlachsLimit"> {
  playerCount: number;
  total: number;
  /** Null while the round has no games. */
  rank: number | null;
}

export interface MoneyBalance {
  currency: string;
  amountCents: number;
  roundCount: number;
}

/** It references no round, so a round can be released as soon as it is added. */
export interface PlayerStatistics extends DeclarerRecord {
  roundCount: number;
  /** The `createdAt` of the round that contains `bestGame`. */
  bestGameTimestamp: string | null;
  /** One per currency symbol. Rounds at a rate of 0 or without games are omitted. */
  balances: MoneyBalance[];
  recentRounds: RecentRound[];
}

export const EMPTY_PLAYER_STATISTICS: PlayerStatistics = {
  roundCount: 0,
  gameCount: 0,
  wonCount: 0,
  bestGame: null,
  bestGameTimestamp: null,
  balances: [],
  recentRounds: [],
};

function findPlayerEntry<Entry extends { playerId: string }>(entries: Entry[], playerId: string) {
  const entry = entries.find((candidate) => candidate.playerId === playerId);
  if (!entry) throw new Error(`playerId ${playerId} is not in seatOrder`);
  return entry;
}

function addBalance(balances: MoneyBalance[], round: Round, playerId: string): MoneyBalance[] {
  if (round.rateCents === 0 || round.games.length === 0) return balances;
  const { currency } = round;
  const { amountCents } = findPlayerEntry(computeSettlement(round).entries, playerId);
  const existing = balances.find((balance) => balance.currency === currency);
  if (!existing) return [...balances, { currency, amountCents, roundCount: 1 }];
  const updated = {
    currency,
    amountCents: existing.amountCents + amountCents,
    roundCount: existing.roundCount + 1,
  };
  return balances.map((balance) => (balance === existing ? updated : balance));
}

function buildRecentRound(round: Round, playerId: string): RecentRound {
  const { id, title, createdAt, method, bierlachsLimit, seatOrder, games } = round;
  const { total, rank } = findPlayerEntry(computeStandings(round), playerId);
  const result = { playerCount: seatOrder.length, total, rank: games.length > 0 ? rank : null };
  return { id, title, createdAt, method, bierlachsLimit, ...result };
}

function getValue(game: Game | null): number {
  return game?.value ?? 0;
}

/** Rounds must be added newest first, and must contain `playerId`. */
export function addPlayerRound(
  statistics: PlayerStatistics,
  round: Round,
  playerId: string,
): PlayerStatistics {
  const { gameCount, wonCount, bestGame } = computeDeclarerRecord(round.games, playerId);
  const isNewBest = getValue(bestGame) > getValue(statistics.bestGame);
  const recentRounds = [...statistics.recentRounds, buildRecentRound(round, playerId)];
  return {
    roundCount: statistics.roundCount + 1,
    gameCount: statistics.gameCount + gameCount,
    wonCount: statistics.wonCount + wonCount,
    bestGame: isNewBest ? bestGame : statistics.bestGame,
    bestGameTimestamp: isNewBest ? round.createdAt : statistics.bestGameTimestamp,
    balances: addBalance(statistics.balances, round, playerId),
    recentRounds: recentRounds.slice(0, MAX_RECENT_ROUND_COUNT),
  };
}
