import { computeTileLayout, fitFontSize, TILE_GAP } from "../tileLayout";

const AREA = { width: 358, height: 440 };

test.each([
  [3, "wide", false],
  [4, "large", false],
  [8, "small", false],
  [20, "medium", true],
])("%i players get %s tiles, with overflows %s", (playerCount, variant, overflows) => {
  expect(computeTileLayout(AREA, playerCount)).toMatchObject({ variant, overflows });
});

test("three players get the full width", () => {
  expect(computeTileLayout(AREA, 3).width).toBe(AREA.width);
});

test.each([4, 5, 6, 7, 8])("two columns of %i tiles fit the area", (playerCount) => {
  const { width, height } = computeTileLayout(AREA, playerCount);
  const rowCount = Math.ceil(playerCount / 2);
  expect(2 * width + TILE_GAP).toBeLessThanOrEqual(AREA.width);
  expect(rowCount * (height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(AREA.height);
});

describe("fitFontSize", () => {
  const box = { width: 140, height: 100 };

  test("uses the maximum for a short total", () => {
    expect(fitFontSize("98", box, 56)).toBe(56);
  });

  test("shrinks a five-digit negative total", () => {
    expect(fitFontSize("−12345", box, 56)).toBeLessThan(fitFontSize("−123", box, 56));
  });

  test("stays below the height of the box", () => {
    expect(fitFontSize("98", { ...box, height: 36 }, 56)).toBeLessThan(36);
  });
});
