import type { Round } from "../schema/round";
import { getNextActivePlayerId } from "../scoring/seating";
import { isBierlachsLimitReached } from "../scoring/standings";

/** Restores the invariants that hold after every action: an active dealer and a current status. */
export function normalizeRound(round: Round): Round {
  const dealerId = round.inactive.includes(round.dealerId)
    ? getNextActivePlayerId(round, round.dealerId)
    : round.dealerId;
  const isFinished = round.finishedManually || isBierlachsLimitReached(round);
  return { ...round, dealerId, status: isFinished ? "finished" : "open" };
}
