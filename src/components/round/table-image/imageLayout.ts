import type { TFunction } from "i18next";
import type { SummaryRow } from "@/i18n/sheetSummary";
import {
  buildClosingRows,
  buildGameColumns,
  buildOpeningRow,
  type GameColumn,
} from "@/i18n/tableImageText";
import type { RoundPlayer } from "@/lib/players/roundPlayers";
import type { ScoreSheet } from "@/lib/scoring/scoreSheet";
import { estimateTextWidth } from "@/lib/table-image/estimateTextWidth";
import type { SheetPage } from "@/lib/table-image/sheetPages";

export const MARGIN = 24;
export const TITLE_BAND_HEIGHT = 92;
export const ROW_HEIGHT = 24;
export const CELL_PADDING = 7;
export const FONT_SIZE = 13;
export const NAME_COLUMN_X = MARGIN + 44;

const NAME_COLUMN_WIDTH = 140;
const GAME_COLUMN_WIDTHS = { mark: 22, number: 30, won: 56, lost: 56 };
const MIN_PLAYER_WIDTH = 72;
const MAX_PLAYER_WIDTH = 100;
const MIN_HEADER_HEIGHT = 150;
const LEGEND_HEIGHT = 52;

export interface Span {
  x: number;
  width: number;
}

/** The content and the coordinates of one page, in SVG user units. */
export interface ImageLayout {
  width: number;
  height: number;
  gameColumns: (GameColumn & Span)[];
  playerColumns: (RoundPlayer & Span)[];
  /** True if a name is too long for its column, so that all names are written upwards. */
  areNamesRotated: boolean;
  openingRow: SummaryRow | null;
  closingRows: SummaryRow[];
  /** The top edges of the table's parts, and its bottom edge. */
  headerY: number;
  openingY: number;
  gamesY: number;
  closingY: number;
  bottomY: number;
}

export function computeImageLayout(
  t: TFunction,
  sheet: ScoreSheet,
  page: SheetPage,
  players: RoundPlayer[],
): ImageLayout {
  const nameWidths = players.map(({ name }) => estimateTextWidth(name, FONT_SIZE));
  const nameLength = Math.max(...nameWidths) + 2 * CELL_PADDING;
  const areNamesRotated = nameLength > MAX_PLAYER_WIDTH;
  const playerWidth = Math.max(MIN_PLAYER_WIDTH, areNamesRotated ? 0 : nameLength);

  let right = NAME_COLUMN_X + NAME_COLUMN_WIDTH;
  function appendSpan(width: number): Span {
    right += width;
    return { x: right - width, width };
  }
  const games = sheet.rows.map(({ game }) => game);
  const gameColumns = buildGameColumns(t, games).map((column) => ({
    ...column,
    ...appendSpan(GAME_COLUMN_WIDTHS[column.kind]),
  }));
  const playerColumns = players.map((player) => ({ ...player, ...appendSpan(playerWidth) }));

  const openingRow = buildOpeningRow(t, sheet, page);
  const closingRows = buildClosingRows(t, sheet, page);
  const headerY = TITLE_BAND_HEIGHT + MARGIN;
  const openingY = headerY + Math.max(MIN_HEADER_HEIGHT, nameLength + CELL_PADDING);
  const gamesY = openingY + (openingRow ? ROW_HEIGHT : 0);
  // A round without games keeps one empty row.
  const closingY = gamesY + ROW_HEIGHT * Math.max(1, page.rows.length);
  const bottomY = closingY + ROW_HEIGHT * closingRows.length;

  return {
    width: right + MARGIN,
    height: bottomY + LEGEND_HEIGHT,
    gameColumns,
    playerColumns,
    areNamesRotated,
    openingRow,
    closingRows,
    headerY,
    openingY,
    gamesY,
    closingY,
    bottomY,
  };
}
