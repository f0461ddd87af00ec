import { err, ok } from "neverthrow";
import type { SpecialRoundKind } from "../schema/game";
import type { Player } from "../schema/player";
import type { HouseRules, Rate, Round } from "../schema/round";
import { getActivePlayerIds, MIN_ACTIVE_PLAYER_COUNT } from "../scoring/seating";
import { normalizeRound } from "./normalizeRound";
import type { RoundResult } from "./types";

export const NO_HOUSE_RULES: HouseRules = {
  listLength: null,
  officialFivePlayerTable: false,
  schieberamsch: false,
  bockTriggers: [],
  ramschAfterBock: false,
};

export interface RoundSetup
  extends HouseRules,
    Rate,
    Pick<Round, "id" | "createdAt" | "title" | "method" | "bierlachsLimit" | "currency">,
    Pick<Round, "autoSave" | "dealerId" | "settlementMode"> {
  /** In seat order. */
  players: Pick<Player, "id" | "name">[];
}

/** The options that can change during a round. None of them re-scores a game. */
type RoundOptions = Rate &
  Omit<HouseRules, "officialFivePlayerTable"> &
  Pick<Round, "title" | "settlementMode">;

export function createRound({ players, ...setup }: RoundSetup): RoundResult {
  const seatOrder = players.map(({ id }) => id);
  if (seatOrder.length < MIN_ACTIVE_PLAYER_COUNT) return err({ code: "tooFewPlayers" });
  if (!seatOrder.includes(setup.dealerId)) {
    return err({ code: "playerNotActive", playerId: setup.dealerId });
  }
  return ok({
    ...setup,
    bierlachsLimit: setup.method === "bierlachs" ? setup.bierlachsLimit : null,
    seatOrder,
    playerNames: Object.fromEntries(players.map(({ id, name }) => [id, name])),
    inactive: [],
    status: "open",
    finishedManually: false,
    queue: [],
    startingScores: {},
    games: [],
  });
}

export function updateRoundOptions(round: Round, options: Partial<RoundOptions>): RoundResult {
  return ok({ ...round, ...options });
}

export function finishRound(round: Round): RoundResult {
  return ok(normalizeRound({ ...round, finishedManually: true }));
}

/** A round at its Bierlachs limit stays finished until a correction lowers the penalty. */
export function reopenRound(round: Round): RoundResult {
  return ok(normalizeRound({ ...round, finishedManually: false }));
}

/** Appends one deal per active player to the queue. */
export function queueSpecialRound(round: Round, id: string, kind: SpecialRoundKind): RoundResult {
  const activePlayerCount = getActivePlayerIds(round).length;
  if (activePlayerCount < MIN_ACTIVE_PLAYER_COUNT) {
    return err({ code: "tooFewActivePlayers", activePlayerCount });
  }
  const entry = { id, kind, remainingDealCount: activePlayerCount };
  return ok({ ...round, queue: [...round.queue, entry] });
}

export function cancelSpecialRound(round: Round, entryId: string): RoundResult {
  return ok({ ...round, queue: round.queue.filter(({ id }) => id !== entryId) });
}

export function isListComplete(round: Round): boolean {
  return round.games.length === round.listLength;
}
