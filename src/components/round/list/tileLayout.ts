import type { Size } from "@/hooks/useLayoutSize";

export const TILE_GAP = 8;
const MIN_TILE_HEIGHT = 84;
const MIN_LARGE_TILE_HEIGHT = 180;
/** The width of a bold tabular digit, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.66;

export type TileVariant = "wide" | "large" | "compact";

export interface TileLayout extends Size {
  variant: TileVariant;
  /** True if the tiles do not fit into the area and must scroll. */
  overflows: boolean;
}

export function computeTileLayout(area: Size, playerCount: number): TileLayout {
  const columnCount = playerCount === 3 ? 1 : 2;
  const rowCount = Math.ceil(playerCount / columnCount);
  const width = Math.floor((area.width - TILE_GAP * (columnCount - 1)) / columnCount);
  const fittedHeight = Math.floor((area.height - TILE_GAP * (rowCount - 1)) / rowCount);
  const height = Math.max(fittedHeight, MIN_TILE_HEIGHT);
  const overflows = fittedHeight < MIN_TILE_HEIGHT;
  if (columnCount === 1) return { variant: "wide", width, height, overflows };
  return {
    variant: height >= MIN_LARGE_TILE_HEIGHT ? "large" : "compact",
    width,
    height,
    overflows,
  };
}

/** Returns the largest font size at which `text` fits into `box`, up to `maxFontSize`. */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
  const sizeByWidth = box.width / (text.length * DIGIT_WIDTH_RATIO);
  return Math.floor(Math.min(maxFontSize, sizeByWidth, box.height / 1.2));
}
