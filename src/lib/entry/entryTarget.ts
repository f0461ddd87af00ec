import { changeDealer, getGameDeal, getNextDeal } from "../round/deals";
import { insertGame, recordGame, updateGame } from "../round/gameActions";
import type { RoundAction } from "../round/types";
import type { Round } from "../schema/round";
import type { Deal, GameInput } from "../scoring/types";
import { createEditForm, createEntryForm, type EntryForm } from "./entryForm";

/** The row that Game entry writes. A new game without `declarerId` opens on Ramsch. */
export type EntryTarget =
  | { mode: "record"; declarerId?: string }
  | { mode: "edit"; gameId: string }
  | { mode: "insert"; beforeGameId: string; dealerId: string };

/** Throws if `target` does not exist in `round`: the screens offer only targets that do. */
export function openEntryForm(round: Round, target: EntryTarget): EntryForm {
  if (target.mode === "record") {
    const deal = getNextDeal(round);
    if (deal.isErr()) throw new Error(`round ${round.id} has no next deal: ${deal.error.code}`);
    const kind = deal.value.ramschRound || !target.declarerId ? "ramsch" : "normal";
    return createEntryForm(deal.value, kind, target.declarerId);
  }
  const gameId = target.mode === "edit" ? target.gameId : target.beforeGameId;
  const game = round.games.find(({ id }) => id === gameId);
  if (!game) throw new Error(`gameId ${gameId} is not in round ${round.id}`);
  const deal = getGameDeal(round, game);
  if (target.mode === "edit") return createEditForm(game, deal);
  const kind = deal.ramschRound ? "ramsch" : "normal";
  return createEntryForm(changeDealer(round, deal, target.dealerId), kind);
}

interface EntrySubmission {
  input: GameInput;
  deal: Deal;
  /** Unused by an edit. */
  newGameId: string;
}

export function createEntryAction(
  target: EntryTarget,
  { input, deal, newGameId }: EntrySubmission,
): RoundAction {
  const changes = { dealerId: deal.dealerId, bock: deal.bock };
  return (round) => {
    switch (target.mode) {
      case "record":
        return recordGame(round, newGameId, input);
      case "edit":
        return updateGame(round, target.gameId, input, changes);
      case "insert":
        return insertGame(
          round,
          { gameId: newGameId, beforeGameId: target.beforeGameId },
          input,
          changes,
        );
    }
  };
}
