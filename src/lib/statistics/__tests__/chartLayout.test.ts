import fc from "fast-check";
import { computeChartLayout } from "../chartLayout";

const PLOT = { width: 200, height: 360, labelHeight: 18 };
const TOLERANCE = 1e-6;

function computeLayout(...totalLists) {
  const series = totalLists.map((totals, index) => ({ playerId: `player-${index}`, totals }));
  return computeChartLayout(series, PLOT);
}

function assertForAnyTotals(assertLayout) {
  const totalArbitrary = fc.oneof(
    fc.integer({ min: -9, max: 9 }),
    fc.integer({ min: -1e5, max: 1e5 }),
  );
  fc.assert(
    fc.property(fc.array(totalArbitrary, { minLength: 3, maxLength: 20, size: "max" }), (totals) =>
      assertLayout(computeLayout(...totals.map((total) => [0, total]))),
    ),
    { seed: 1 },
  );
}

test("the axis covers the totals in round steps", () => {
  const { totalTicks } = computeLayout([0, 449], [0, -110]);
  expect(totalTicks.map(({ total }) => total)).toEqual([600, 400, 200, 0, -200]);
});

test("the axis has a range while all totals are 0", () => {
  const { totalTicks } = computeLayout([0, 0], [0, 0]);
  expect(totalTicks.map(({ total }) => total)).toEqual([10, 8, 6, 4, 2, 0]);
});

test("game ticks are whole numbers", () => {
  const { gameTicks } = computeLayout([0, 24, 48]);
  expect(gameTicks.map(({ gameNumber }) => gameNumber)).toEqual([0, 1, 2]);
});

test("a narrow plot has fewer game ticks, so that their labels do not overlap", () => {
  const series = [{ playerId: "A", totals: Array(1001).fill(0) }];
  const { gameTicks } = computeChartLayout(series, { ...PLOT, width: 140 });
  expect(gameTicks.map(({ gameNumber }) => gameNumber)).toEqual([0, 500, 1000]);
});

test("a label is level with its line if there is room", () => {
  const { lines } = computeLayout([0, 100], [0, -100]);
  expect(lines.map(({ labelY }) => labelY)).toEqual([0, PLOT.height]);
});

test("labels never overlap", () => {
  assertForAnyTotals(({ lines }) => {
    const distances = lines.slice(1).map(({ labelY }, index) => labelY - lines[index].labelY);
    expect(Math.min(...distances)).toBeGreaterThan(PLOT.labelHeight - TOLERANCE);
  });
});

test("labels and lines stay inside the plot", () => {
  assertForAnyTotals(({ lines }) => {
    const positions = lines.flatMap(({ labelY, endY }) => [labelY, endY]);
    expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...positions)).toBeLessThanOrEqual(PLOT.height);
  });
});

test("a series of 2,000 games is sampled and ends on its last total", () => {
  const [{ points }] = computeLayout(Array.from({ length: 2001 }, (_, index) => index)).lines;
  expect(points).toHaveLength(201);
  expect(points.at(-1)).toEqual({ x: PLOT.width, y: 0 });
});
