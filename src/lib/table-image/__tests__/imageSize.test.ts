import { estimateTextWidth } from "../estimateTextWidth";
import { computePixelSize } from "../imageSize";

test("a usual sheet is rendered at twice its size", () => {
  expect(computePixelSize({ width: 1200, height: 1900 })).toEqual({
    pixelWidth: 2400,
    pixelHeight: 3800,
  });
});

test("a wide sheet is limited to 4096 pixels a side", () => {
  expect(computePixelSize({ width: 8192, height: 400 })).toEqual({
    pixelWidth: 4096,
    pixelHeight: 200,
  });
});

test("a large sheet is limited to 10 million pixels", () => {
  const { pixelWidth, pixelHeight } = computePixelSize({ width: 2000, height: 2000 });
  expect([pixelWidth, pixelHeight]).toEqual([3162, 3162]);
});

test.each([
  ["iiii", 12],
  ["WWWW", 42],
  ["🍺", 13],
])("the estimated width of %s at size 10 is %i", (text, expectedWidth) => {
  expect(estimateTextWidth(text, 10)).toBe(expectedWidth);
});
