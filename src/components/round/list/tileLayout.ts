import type { Size } from "@/hooks/useLayoutSize";

export const TILE_GAP = 8;
const MIN_HEIGHT = 88;
const MIN_MEDIUM_HEIGHT = 124;
const MIN_LARGE_HEIGHT = 190;
/** The width of a bold tabular digit, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.66;

export interface TileLayout extends Size {
  /**
   * `wide` fills the row. `large` stacks the avatar above the name. `medium` has them side by side,
   * and `small` also puts the badge beside the total.
   */
  variant: "wide" | "large" | "medium" | "small";
  /** True if the tiles do not fit into the area and must scroll. */
  overflows: boolean;
}

function getVariant(columnCount: number, height: number): TileLayout["variant"] {
  if (columnCount === 1) return "wide";
  if (height >= MIN_LARGE_HEIGHT) return "large";
  return height >= MIN_MEDIUM_HEIGHT ? "medium" : "small";
}

/** Returns a height at which half a row is cut off, which shows that the grid scrolls. */
function getScrollingHeight(area: Size): number {
  const wholeRowCount = Math.floor(area.height / (MIN_MEDIUM_HEIGHT + TILE_GAP) - 0.5);
  const height = Math.floor(area.height / (wholeRowCount + 0.5)) - TILE_GAP;
  // The first two rows hold the next game's players, so both must fit.
  return wholeRowCount < 2 ? MIN_MEDIUM_HEIGHT : height;
}

export function computeTileLayout(area: Size, playerCount: number): TileLayout {
  const columnCount = playerCount === 3 ? 1 : 2;
  const rowCount = Math.ceil(playerCount / columnCount);
  const width = Math.floor((area.width - TILE_GAP * (columnCount - 1)) / columnCount);
  const fittedHeight = Math.floor((area.height - TILE_GAP * (rowCount - 1)) / rowCount);
  const overflows = fittedHeight < MIN_HEIGHT;
  const scrollingHeight = columnCount === 1 ? MIN_HEIGHT : getScrollingHeight(area);
  const height = overflows ? scrollingHeight : fittedHeight;
  return { variant: getVariant(columnCount, height), width, height, overflows };
}

export function isTileSpacious({ variant, height }: TileLayout): boolean {
  return variant === "large" || (variant === "wide" && height >= MIN_MEDIUM_HEIGHT);
}

/** Returns the largest font size at which `text` fits into `box`, up to `maxFontSize`. */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
  const sizeByWidth = box.width / (text.length * DIGIT_WIDTH_RATIO);
  return Math.floor(Math.min(maxFontSize, sizeByWidth, box.height / 1.2));
}
