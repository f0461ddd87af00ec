import type { TFunction } from "i18next";
import { getGameOutcome } from "@/lib/round/gameOutcome";
import type { Game } from "@/lib/schema/game";
import { isNullGame, isOverbid, isTrumpGame } from "@/lib/scoring/gameValue";
import { LEVELS, resolveModifiers } from "@/lib/scoring/modifiers";
import type { Modifier } from "@/lib/scoring/types";
import { formatScore, formatSignedScore } from "./formatScore";
import { formatNameList, type GetPlayerName } from "./roundText";

/** Returns Hand and the highest other level, then Contra or Re, then overbid. */
function listNotationTerms(game: Game): (Modifier | "overbid")[] {
  if (game.kind !== "normal") return [];
  const modifiers = resolveModifiers(game);
  const doubling = (["re", "contra"] as const).filter((name) => modifiers[name]).slice(0, 1);
  const { type } = game;
  if (!isTrumpGame(type)) return doubling;
  const otherLevels = LEVELS.filter((level) => modifiers[level] && level !== "hand");
  return [
    ...(modifiers.hand ? (["hand"] as const) : []),
    ...otherLevels.slice(-1),
    ...doubling,
    ...(isOverbid({ ...game, type }) ? (["overbid"] as const) : []),
  ];
}

function formatGameType(t: TFunction, game: Game): string {
  return t(game.durchmarsch ? "skat.notation.durchmarsch" : `skat.types.${game.type}`);
}

/** "Grand Hand schneider", "Null Ouvert Contra", "passed". */
export function formatGameName(t: TFunction, game: Game): string {
  const terms = listNotationTerms(game).map((term) => t(`skat.notation.${term}`));
  return [formatGameType(t, game), ...terms].join(" ");
}

/** The text beside the suit icon in the table: "w2 H Sn", "Null O", "Ramsch". */
export function formatGameAbbreviation(t: TFunction, game: Game): string {
  const { type, matadors, withMatadors } = game;
  const terms = listNotationTerms(game).map((term) => t(`skat.abbreviations.${term}`));
  if (isNullGame(type)) return [t(`skat.abbreviations.${type}`), ...terms].join(" ");
  if (type === "passed") return t("skat.abbreviations.passed");
  if (type === "ramsch")
    return t(game.durchmarsch ? "skat.abbreviations.durchmarsch" : "skat.types.ramsch");
  const matadorText = t(`skat.abbreviations.${withMatadors ? "with" : "without"}`, { matadors });
  return [matadorText, ...terms].join(" ");
}

/** The banner's sentence: "Anna won Grand 96", "Clara lost Ramsch −146", "Passed in". */
export function formatGameResult(t: TFunction, game: Game, getName: GetPlayerName): string {
  if (game.kind === "passed") return t("skat.results.passed");
  const { playerIds, signedValue } = getGameOutcome(game);
  const names = formatNameList(t, playerIds.map(getName));
  const values = { game: formatGameType(t, game), value: formatScore(signedValue) };
  return signedValue > 0
    ? t("skat.results.won", { name: names, ...values })
    : t("skat.results.lost", { names, count: playerIds.length, ...values });
}

/** The pieces of a row: "#7", "Anna:", "Grand Hand schneider", "+120", "(dealer Ben)". */
export function getGameNotation(t: TFunction, game: Game, getName: GetPlayerName) {
  const { playerIds, signedValue } = getGameOutcome(game);
  const pieces = {
    number: `#${game.index + 1}`,
    players: playerIds.length > 0 ? `${formatNameList(t, playerIds.map(getName))}: ` : "",
    name: formatGameName(t, game),
    value: formatSignedScore(signedValue),
    dealer: t("skat.notation.dealer", { name: getName(game.dealerId) }),
  };
  const { number, players, name, value, dealer } = pieces;
  return { ...pieces, text: `${number} ${players}${name} ${value} ${dealer}` };
}
