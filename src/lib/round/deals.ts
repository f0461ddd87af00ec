import { err, ok, type Result } from "neverthrow";
import type { Game } from "../schema/game";
import type { Round } from "../schema/round";
import { getActivePlayerIds, getGamePlayerIds, getSeatIds } from "../scoring/seating";
import type { Deal } from "../scoring/types";
import type { RoundError } from "./types";

/** Returns the deal of the next game, or the reason why no game can be entered. */
export function getNextDeal(round: Round): Result<Deal, RoundError> {
  if (round.status === "finished") return err({ code: "roundFinished" });
  const activePlayerIds = getActivePlayerIds(round);
  const seatIds = getSeatIds(activePlayerIds, round.dealerId, round);
  if (!seatIds) {
    return err({ code: "tooFewActivePlayers", activePlayerCount: activePlayerIds.length });
  }
  const specialRound = round.queue[0]?.kind;
  return ok({
    dealerId: round.dealerId,
    seatIds,
    activePlayerIds,
    bock: specialRound === "bock",
    ramschRound: specialRound === "ramsch",
  });
}

/** Returns the deal in which `game` was played, regardless of who is active now. */
export function getGameDeal(round: Round, game: Game): Deal {
  const playerIds = getGamePlayerIds(game);
  return {
    dealerId: game.dealerId,
    seatIds: game.seatIds,
    activePlayerIds: game.seatOrder ?? round.seatOrder.filter((id) => playerIds.includes(id)),
    bock: game.bock ?? false,
    ramschRound: game.ramschRound ?? false,
  };
}

/** Returns `deal` with the seats that follow from `dealerId`, one of its active players. */
export function changeDealer(round: Round, deal: Deal, dealerId: string): Deal {
  if (dealerId === deal.dealerId) return deal;
  const seatIds = getSeatIds(deal.activePlayerIds, dealerId, round) ?? deal.seatIds;
  return { ...deal, dealerId, seatIds };
}
