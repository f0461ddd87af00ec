const PREFERRED_SCALE = 2;
/** The largest texture side that every phone supports. */
const MAX_SIDE_PIXELS = 4096;
/** A bitmap of this size takes 40 MB. */
const MAX_PIXEL_COUNT = 10_000_000;

export interface PixelSize {
  pixelWidth: number;
  pixelHeight: number;
}

/** Returns the size at which a drawing of `width` × `height` units is rendered. */
export function computePixelSize({ width, height }: { width: number; height: number }): PixelSize {
  const scale = Math.min(
    PREFERRED_SCALE,
    MAX_SIDE_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  return { pixelWidth: Math.floor(width * scale), pixelHeight: Math.floor(height * scale) };
}
