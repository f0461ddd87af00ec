import type { DeclaredGameType, GameType, NullGameType, TrumpGameType } from "../schema/game";
import { LEVELS, resolveModifiers } from "./modifiers";
import type { Declaration, Level } from "./types";

export const BASE_VALUES: Record<DeclaredGameType, number> = {
  diamonds: 9,
  hearts: 10,
  spades: 11,
  clubs: 12,
  grand: 24,
  null: 23,
  nullHand: 35,
  nullOuvert: 46,
  nullOuvertHand: 59,
};

export const MAX_MATADORS: Record<TrumpGameType, number> = {
  diamonds: 11,
  hearts: 11,
  spades: 11,
  clubs: 11,
  grand: 4,
};

/** Each step from a declaration to its value. */
export interface ValueBreakdown {
  baseValue: number;
  /** The counted levels, implied ones included. Empty for Null. */
  levels: Level[];
  multiplier: number;
  /** `baseValue × multiplier`. */
  playedValue: number;
  /** The smallest multiplier that reaches the bid, or null if the game is not overbid. */
  overbidMultiplier: number | null;
  doublings: ("contra" | "re" | "bock")[];
  value: number;
}

export function isTrumpGame(type: GameType): type is TrumpGameType {
  return type in MAX_MATADORS;
}

export function isNullGame(type: GameType): type is NullGameType {
  return type in BASE_VALUES && !isTrumpGame(type);
}

export function computeGameValue(declaration: Declaration, bock: boolean): ValueBreakdown {
  const { type, matadors, bid = 0 } = declaration;
  const modifiers = { ...resolveModifiers(declaration), bock };
  const baseValue = BASE_VALUES[type];
  const levels = isTrumpGame(type) ? LEVELS.filter((level) => modifiers[level]) : [];
  const multiplier = isTrumpGame(type) ? matadors + 1 + levels.length : 1;
  const playedValue = baseValue * multiplier;
  const exceedsValue = isTrumpGame(type) && bid > playedValue;
  const overbidMultiplier = exceedsValue ? Math.ceil(bid / baseValue) : null;
  const doublings = (["contra", "re", "bock"] as const).filter((doubling) => modifiers[doubling]);
  const value = baseValue * (overbidMultiplier ?? multiplier) * 2 ** doublings.length;
  return { baseValue, levels, multiplier, playedValue, overbidMultiplier, doublings, value };
}

export function isOverbid(declaration: Declaration): boolean {
  return computeGameValue(declaration, false).overbidMultiplier !== null;
}

/** A lost game counts double. The `value` 0 of a passed deal stays 0, not −0. */
export function getSignedValue(value: number, won: boolean): number {
  return won || value === 0 ? value : -2 * value;
}

function listGameValues(type: DeclaredGameType): number[] {
  if (!isTrumpGame(type)) return [BASE_VALUES[type]];
  const multiplierCount = MAX_MATADORS[type] + LEVELS.length;
  return Array.from({ length: multiplierCount }, (_, index) => BASE_VALUES[type] * (index + 2));
}

const LEGAL_BIDS = [
  ...new Set((Object.keys(BASE_VALUES) as DeclaredGameType[]).flatMap(listGameValues)),
].sort((first, second) => first - second);

/** Returns the legal bids at which `declaration` is overbid, ascending. */
export function listOverbids(declaration: Declaration): number[] {
  return LEGAL_BIDS.filter((bid) => isOverbid({ ...declaration, bid }));
}

/** False for Null, and for a game that is worth the highest legal bid. */
export function canBeOverbid(declaration: Declaration): boolean {
  return isOverbid({ ...declaration, bid: LEGAL_BIDS.at(-1) });
}
