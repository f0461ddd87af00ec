import type { Game, SpecialRoundKind } from "../schema/game";
import type { BockTrigger, HouseRules, QueueEntry } from "../schema/round";
import { getGamePlayerIds } from "./seating";

type QueueChange = Pick<Game, "consumedDeal" | "appendedQueueIds">;

function isGrandHand(game: Game): boolean {
  return game.type === "grand" && game.hand;
}

const TRIGGER_CONDITIONS: Record<BockTrigger, (game: Game) => boolean> = {
  lostContra: (game) => game.contra && !game.won,
  re: (game) => game.re,
  wonGrandHand: (game) => isGrandHand(game) && game.won,
  tiedAtSixty: (game) => game.tiedAtSixty === true,
};

/** After a Grand Hand in a Ramsch round, the same dealer deals again. */
export function isDealRepeated(game: Game): boolean {
  return game.ramschRound === true && isGrandHand(game);
}

function consumesQueuedDeal(game: Game): boolean {
  return game.kind !== "passed" && !isDealRepeated(game);
}

function getTriggeredRounds(game: Game, rules: HouseRules): SpecialRoundKind[] {
  const isTriggered = rules.bockTriggers.some((trigger) => TRIGGER_CONDITIONS[trigger](game));
  if (!isTriggered || game.ramschRound) return [];
  return rules.ramschAfterBock ? ["bock", "ramsch"] : ["bock"];
}

function addDeals(queue: QueueEntry[], entryId: string | undefined, dealCount: number) {
  return queue
    .map((entry) =>
      entry.id === entryId
        ? { ...entry, remainingDealCount: entry.remainingDealCount + dealCount }
        : entry,
    )
    .filter(({ remainingDealCount }) => remainingDealCount > 0);
}

/** Returns the queue after `game`, and the change that `revertQueue` needs to reverse it. */
export function advanceQueue(
  queue: QueueEntry[],
  game: Game,
  rules: HouseRules,
): { queue: QueueEntry[]; change: QueueChange } {
  const consumed = consumesQueuedDeal(game) ? queue[0] : undefined;
  const appended = getTriggeredRounds(game, rules).map((kind) => ({
    id: `${game.id}:${kind}`,
    kind,
    remainingDealCount: getGamePlayerIds(game).length,
  }));
  return {
    queue: [...addDeals(queue, consumed?.id, -1), ...appended],
    change: {
      consumedDeal: consumed && { id: consumed.id, kind: consumed.kind },
      appendedQueueIds: appended.length > 0 ? appended.map(({ id }) => id) : undefined,
    },
  };
}

/** Removes the entries that the game appended and restores its one deal, even of a cancelled entry. */
export function revertQueue(queue: QueueEntry[], change: QueueChange): QueueEntry[] {
  const { consumedDeal, appendedQueueIds = [] } = change;
  const remaining = queue.filter(({ id }) => !appendedQueueIds.includes(id));
  if (!consumedDeal) return remaining;
  return remaining.some(({ id }) => id === consumedDeal.id)
    ? addDeals(remaining, consumedDeal.id, 1)
    : [{ ...consumedDeal, remainingDealCount: 1 }, ...remaining];
}

/** Merges consecutive entries of one kind, for display. */
export function mergeQueueEntries(queue: QueueEntry[]): QueueEntry[] {
  const merged: QueueEntry[] = [];
  for (const entry of queue) {
    const last = merged.at(-1);
    if (last?.kind === entry.kind) last.remainingDealCount += entry.remainingDealCount;
    else merged.push({ ...entry });
  }
  return merged;
}
