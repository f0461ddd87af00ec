import type { TFunction } from "i18next";
import { getGameOutcome } from "@/lib/round/gameOutcome";
import type { Game } from "@/lib/schema/game";
import { BASE_VALUES, isNullGame, isOverbid, isTrumpGame } from "@/lib/scoring/gameValue";
import { LEVELS, resolveModifiers } from "@/lib/scoring/modifiers";
import type { ScoreSheet } from "@/lib/scoring/scoreSheet";
import type { SheetPage } from "@/lib/table-image/sheetPages";
import { formatScore, formatSignedScore } from "./formatScore";
import { buildStartingRow, buildSummaryRows, buildTotalRow, type SummaryRow } from "./sheetSummary";

const MARK = "×";

/** A column between the game's name and the players' scores. */
export interface GameColumn {
  label: string;
  kind: "mark" | "number" | "won" | "lost";
  /** Returns "" for an empty cell. */
  formatCell: (game: Game) => string;
}

function buildMarkColumn(label: string, isMarked: (game: Game) => boolean | undefined): GameColumn {
  return { label, kind: "mark", formatCell: (game) => (isMarked(game) ? MARK : "") };
}

function buildNumberColumn(label: string, getNumber: (game: Game) => number): GameColumn {
  return { label, kind: "number", formatCell: (game) => `${getNumber(game) || ""}` };
}

function buildResultColumn(label: string, kind: "won" | "lost"): GameColumn {
  function formatCell(game: Game) {
    const { signedValue } = getGameOutcome(game);
    const isShown = kind === "won" ? signedValue > 0 : signedValue < 0;
    return isShown ? formatSignedScore(signedValue) : "";
  }
  return { label, kind, formatCell };
}

function getBaseValue({ type }: Game): number {
  return isTrumpGame(type) || isNullGame(type) ? BASE_VALUES[type] : 0;
}

function getMatadors(game: Game, withMatadors: boolean): number {
  return isTrumpGame(game.type) && game.withMatadors === withMatadors ? game.matadors : 0;
}

function getOverbid({ type, ...game }: Game): number {
  return isTrumpGame(type) && isOverbid({ ...game, type }) ? (game.bid ?? 0) : 0;
}

/** The official sheet's columns, plus one for each further rule that a game of `games` used. */
export function buildGameColumns(t: TFunction, games: Game[]): GameColumn[] {
  const modifierColumns = [...LEVELS, "contra" as const, "re" as const].map((modifier) =>
    buildMarkColumn(t(`skat.modifiers.${modifier}`), (game) => resolveModifiers(game)[modifier]),
  );
  const optionalColumns = [
    buildNumberColumn(t("tableImage.columns.overbid"), getOverbid),
    buildMarkColumn(
      t("tableImage.columns.noTrick"),
      (game) => Boolean(game.noTrickPlayerIds?.length) && !game.durchmarsch,
    ),
    buildNumberColumn(t("tableImage.columns.pushCount"), (game) => game.pushCount ?? 0),
    buildMarkColumn(t("skat.specialRounds.bock"), (game) => game.bock),
    buildMarkColumn(t("skat.specialRounds.ramsch"), (game) => game.ramschRound),
  ];
  return [
    buildNumberColumn(t("tableImage.columns.baseValue"), getBaseValue),
    buildNumberColumn(t("tableImage.columns.with"), (game) => getMatadors(game, true)),
    buildNumberColumn(t("tableImage.columns.without"), (game) => getMatadors(game, false)),
    ...modifierColumns,
    ...optionalColumns.filter(({ formatCell }) => games.some(formatCell)),
    buildResultColumn(t("tableImage.columns.won"), "won"),
    buildResultColumn(t("tableImage.columns.lost"), "lost"),
  ];
}

/** The row above a page's games. */
export function buildOpeningRow(t: TFunction, sheet: ScoreSheet, page: SheetPage) {
  if (page.pageNumber === 1) return buildStartingRow(t, sheet);
  return { label: t("tableImage.broughtForward"), cells: page.openingScores.map(formatScore) };
}

/** The rows below a page's games. Only the last page has the summary and the total. */
export function buildClosingRows(t: TFunction, sheet: ScoreSheet, page: SheetPage): SummaryRow[] {
  if (page.pageNumber === page.pageCount) {
    return [...buildSummaryRows(t, sheet), buildTotalRow(t, sheet)];
  }
  return [{ label: t("tableImage.carriedForward"), cells: page.closingScores.map(formatScore) }];
}

export function formatPageNumber(t: TFunction, { pageNumber, pageCount }: SheetPage): string {
  return t("tableImage.page", { pageNumber, pageCount });
}

/** "Games 61 to 120". */
export function formatGameRange(t: TFunction, { firstGameNumber, rows }: SheetPage): string {
  const last = firstGameNumber + rows.length - 1;
  return t("tableImage.gameRange", { first: firstGameNumber, last, count: rows.length });
}
