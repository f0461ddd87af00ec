import type { ScoreSheet } from "@/lib/scoring/scoreSheet";

const DIGIT_WIDTH = 9;
const CELL_PADDING = 10;

/** Sizes in points. The system font scale is applied here, because rows have a fixed height. */
export interface TableMetrics {
  fontSize: number;
  smallFontSize: number;
  rowHeight: number;
  numberWidth: number;
  gameWidth: number;
  valueWidth: number;
  playerWidth: number;
  totalWidth: number;
}

/** The longest text in each kind of column, in characters. */
interface ColumnLengths {
  numberLength: number;
  valueLength: number;
  scoreLength: number;
}

function getMaxLength(values: number[]): number {
  return values.reduce((maxLength, value) => Math.max(maxLength, String(value).length), 0);
}

export function measureColumns({ rows, columns }: ScoreSheet): ColumnLengths {
  const scores = rows.flatMap(({ runningScores }) => runningScores.map((score) => score ?? 0));
  return {
    numberLength: Math.max(2, String(rows.length).length),
    valueLength: Math.max(4, getMaxLength(rows.map(({ game }) => -2 * game.value))),
    scoreLength: Math.max(
      4,
      getMaxLength([
        ...scores,
        ...columns.flatMap(({ total, declarerBonus }) => [total, declarerBonus]),
      ]),
    ),
  };
}

/** The columns share any spare width. Without any, the table is wider than `availableWidth`. */
export function computeTableMetrics(
  { numberLength, valueLength, scoreLength }: ColumnLengths,
  {
    playerCount,
    availableWidth,
    fontScale,
  }: Record<"playerCount" | "availableWidth" | "fontScale", number>,
): TableMetrics {
  const getWidth = (length: number) => Math.ceil((length * DIGIT_WIDTH + CELL_PADDING) * fontScale);
  const numberWidth = getWidth(numberLength);
  const valueWidth = getWidth(valueLength);
  const minGameWidth = Math.ceil(70 * fontScale);
  const minPlayerWidth = getWidth(playerCount > 4 ? Math.max(5, scoreLength) : scoreLength);
  const minTotalWidth = numberWidth + minGameWidth + valueWidth + playerCount * minPlayerWidth;
  const spareWidth = Math.max(0, Math.floor(availableWidth) - minTotalWidth);
  const extraPlayerWidth = Math.floor(spareWidth / (playerCount + 3));
  const extraGameWidth =
    minTotalWidth > availableWidth ? 16 : spareWidth - playerCount * extraPlayerWidth;
  const gameWidth = minGameWidth + extraGameWidth;
  const playerWidth = minPlayerWidth + extraPlayerWidth;
  return {
    fontSize: Math.round(14 * fontScale),
    smallFontSize: Math.round(12 * fontScale),
    rowHeight: Math.ceil(30 * fontScale),
    numberWidth,
    gameWidth,
    valueWidth,
    playerWidth,
    totalWidth: numberWidth + gameWidth + valueWidth + playerCount * playerWidth,
  };
}
