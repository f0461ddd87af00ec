import type { ScoreSheet, SheetRow } from "../scoring/scoreSheet";

export const GAMES_PER_PAGE = 60;

export interface SheetPage {
  /** Counted from 1. */
  pageNumber: number;
  pageCount: number;
  firstGameNumber: number;
  rows: SheetRow[];
  /** In seat order: the running scores before the first row and after the last. */
  openingScores: number[];
  closingScores: number[];
}

function applyRow(scores: number[], { runningScores }: SheetRow): number[] {
  return scores.map((score, seatIndex) => runningScores[seatIndex] ?? score);
}

/** A sheet without games has one page without rows. */
export function splitIntoPages(sheet: ScoreSheet): SheetPage[] {
  const pageCount = Math.max(1, Math.ceil(sheet.rows.length / GAMES_PER_PAGE));
  let closingScores = sheet.columns.map(({ startingScore }) => startingScore);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const firstRowIndex = pageIndex * GAMES_PER_PAGE;
    const rows = sheet.rows.slice(firstRowIndex, firstRowIndex + GAMES_PER_PAGE);
    const openingScores = closingScores;
    closingScores = rows.reduce(applyRow, openingScores);
    return {
      pageNumber: pageIndex + 1,
      pageCount,
      firstGameNumber: firstRowIndex + 1,
      rows,
      openingScores,
      closingScores,
    };
  });
}
