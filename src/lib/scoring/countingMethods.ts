import { getSignedValue } from "./gameValue";
import { usesOfficialFivePlayerTable } from "./seating";
import type { ScoringRules } from "./types";

export const SEEGER_FABIAN_DECLARER_BONUS = 50;

/** The points of one game by role. `sittingOut` applies to active players without a seat. */
export interface RoleDeltas {
  declarer: number;
  defender: number;
  sittingOut: number;
}

/** Returns the Seeger-Fabian bonus of every other active player when the declarer loses. */
export function getOpponentBonus(
  rules: Pick<ScoringRules, "officialFivePlayerTable">,
  activePlayerCount: number,
): number {
  if (usesOfficialFivePlayerTable(rules, activePlayerCount)) return 24;
  return activePlayerCount === 3 ? 40 : 30;
}

export function getDeclarerBonus(won: boolean): number {
  return won ? SEEGER_FABIAN_DECLARER_BONUS : -SEEGER_FABIAN_DECLARER_BONUS;
}

export function computeRoleDeltas(
  { value, won }: { value: number; won: boolean },
  rules: ScoringRules,
  activePlayerCount: number,
): RoleDeltas {
  const signedValue = getSignedValue(value, won);
  const zero = { declarer: 0, defender: 0, sittingOut: 0 };
  switch (rules.method) {
    case "classic":
      return { ...zero, declarer: signedValue };
    case "plus":
      return won ? { ...zero, declarer: value } : { ...zero, defender: value };
    case "minus":
      return won ? zero : { ...zero, declarer: signedValue };
    case "bierlachs":
      return won ? { ...zero, defender: value } : { ...zero, declarer: -signedValue };
    case "seegerFabian": {
      const bonus = won ? 0 : getOpponentBonus(rules, activePlayerCount);
      return { declarer: signedValue + getDeclarerBonus(won), defender: bonus, sittingOut: bonus };
    }
  }
}
