import type { TFunction } from "i18next";
import { getGameInput } from "@/lib/round/gameInput";
import type { Game } from "@/lib/schema/game";
import { computeGameValue, isTrumpGame, type ValueBreakdown } from "@/lib/scoring/gameValue";
import { computeRamschValue } from "@/lib/scoring/ramsch";
import type { Declaration, RamschInput } from "@/lib/scoring/types";
import { formatNameList, type GetPlayerName } from "./roundText";

function formatMatadors(t: TFunction, { withMatadors, matadors }: Declaration): string {
  return t(`skat.notation.${withMatadors ? "with" : "without"}`, { matadors });
}

function listDoublings(t: TFunction, { doublings }: ValueBreakdown): string[] {
  return doublings.map((doubling) => `${t(`skat.modifiers.${doubling}`)} × 2`);
}

/** Counts a game up as players say it: "with 2, game 3, Hand 4 × 12, Contra × 2". */
export function formatDeclarationArithmetic(
  t: TFunction,
  declaration: Declaration,
  bock: boolean,
): string {
  const breakdown = computeGameValue(declaration, bock);
  const { baseValue, levels, overbidMultiplier } = breakdown;
  const { type, matadors, bid = 0 } = declaration;
  const doublings = listDoublings(t, breakdown);
  if (!isTrumpGame(type))
    return [`${t(`skat.types.${type}`)} ${baseValue}`, ...doublings].join(", ");
  const steps = overbidMultiplier
    ? [`${t("skat.notation.bid", { bid })}: ${overbidMultiplier}`]
    : [
        t("skat.notation.game", { multiplier: matadors + 1 }),
        ...levels.map((level, index) => `${t(`skat.modifiers.${level}`)} ${matadors + 2 + index}`),
      ];
  const product = `${[formatMatadors(t, declaration), ...steps].join(", ")} × ${baseValue}`;
  return [product, ...doublings].join(", ");
}

/** "73 × 2, Anna took no trick", "70 × 4 × 2, 2 pushes, Bock". */
export function formatRamschArithmetic(
  t: TFunction,
  input: RamschInput,
  bock: boolean,
  getName: GetPlayerName,
): string {
  const { cardPoints, hasNoTrickDoubling } = computeRamschValue(input, bock);
  const { noTrickPlayerIds, pushCount } = input;
  const names = formatNameList(t, noTrickPlayerIds.map(getName));
  const factors = [
    {
      factor: hasNoTrickDoubling ? 2 : 1,
      reason: t("skat.notation.noTrick", { names, count: noTrickPlayerIds.length }),
    },
    { factor: 2 ** pushCount, reason: t("skat.notation.pushCount", { count: pushCount }) },
    { factor: bock ? 2 : 1, reason: t("skat.modifiers.bock") },
  ].filter(({ factor }) => factor > 1);
  if (factors.length === 0) return t("skat.notation.cardPoints", { cardPoints });
  const product = [cardPoints, ...factors.map(({ factor }) => factor)].join(" × ");
  return [product, ...factors.map(({ reason }) => reason)].join(", ");
}

/** The parts of a games row's second line: ["without 1", "2 × 12 × 2"]. */
export function listGameArithmetic(t: TFunction, game: Game, getName: GetPlayerName): string[] {
  const input = getGameInput(game);
  const bock = game.bock ?? false;
  if (input.kind === "passed") return [];
  if (input.kind === "ramsch") return [formatRamschArithmetic(t, input, bock, getName)];
  const { baseValue, multiplier, overbidMultiplier, doublings } = computeGameValue(input, bock);
  const factors = [baseValue, ...doublings.map(() => 2), ...(game.won ? [] : [2])];
  if (!isTrumpGame(input.type)) return factors.length > 1 ? [factors.join(" × ")] : [];
  return [
    formatMatadors(t, input),
    ...(overbidMultiplier ? [t("skat.notation.bid", { bid: input.bid ?? 0 })] : []),
    ...(input.tiedAtSixty ? [t("skat.notation.tiedAtSixty")] : []),
    [overbidMultiplier ?? multiplier, ...factors].join(" × "),
  ];
}
