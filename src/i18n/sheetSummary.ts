import type { TFunction } from "i18next";
import type { ScoreSheet, SheetColumn } from "@/lib/scoring/scoreSheet";
import { formatScore } from "./formatScore";

export interface SummaryRow {
  label: string;
  /** In seat order. */
  cells: string[];
}

function buildRow(sheet: ScoreSheet, label: string, formatCell: (column: SheetColumn) => string) {
  return { label, cells: sheet.columns.map(formatCell) };
}

/** The row above the games: the late joiners' starting penalties. Null if there are none. */
export function buildStartingRow(t: TFunction, sheet: ScoreSheet): SummaryRow | null {
  if (sheet.columns.every(({ startingScore }) => startingScore === 0)) return null;
  return buildRow(sheet, t("skat.sheet.startingScore"), ({ startingScore }) =>
    startingScore === 0 ? "" : formatScore(startingScore),
  );
}

/** The rows between the games and the total. */
export function buildSummaryRows(t: TFunction, sheet: ScoreSheet): SummaryRow[] {
  const wonLost = buildRow(
    sheet,
    t("skat.sheet.wonLost"),
    (column) => `${column.wonCount}:${column.lostCount}`,
  );
  if (!sheet.hasBonusRows) return [wonLost];
  const bonus = sheet.opponentBonusPerLoss;
  const opponentBonusLabel =
    bonus === null ? t("skat.sheet.mixedOpponentBonus") : t("skat.sheet.opponentBonus", { bonus });
  return [
    buildRow(sheet, t("skat.sheet.gamePoints"), (column) => formatScore(column.gamePoints)),
    wonLost,
    buildRow(sheet, t("skat.sheet.declarerBonus"), (column) => formatScore(column.declarerBonus)),
    buildRow(sheet, opponentBonusLabel, (column) => formatScore(column.opponentBonus)),
  ];
}

export function buildTotalRow(t: TFunction, sheet: ScoreSheet): SummaryRow {
  return buildRow(sheet, t("skat.sheet.total"), ({ total }) => formatScore(total));
}
