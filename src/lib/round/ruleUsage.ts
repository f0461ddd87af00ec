import type { HouseRules, Round } from "../schema/round";

/** True if the round has a Bock trigger, a queued Bock round or a Bock game. */
export function usesBock({ bockTriggers, queue, games }: Round): boolean {
  return (
    bockTriggers.length > 0 ||
    queue.some(({ kind }) => kind === "bock") ||
    games.some((game) => game.bock || game.consumedDeal?.kind === "bock")
  );
}

export function countHouseRules(rules: HouseRules): number {
  const { listLength, officialFivePlayerTable, schieberamsch, bockTriggers, ramschAfterBock } =
    rules;
  const switches = [listLength !== null, officialFivePlayerTable, schieberamsch, ramschAfterBock];
  return switches.filter(Boolean).length + bockTriggers.length;
}
