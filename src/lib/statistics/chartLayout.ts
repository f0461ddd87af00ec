import type { TotalSeries } from "./roundStatistics";

const MAX_POINT_COUNT = 200;
const MAX_TICK_INTERVAL_COUNT = 5;
export const GAME_TICK_WIDTH = 40;
/** Keeps the axis readable while all totals are 0. */
const MIN_TOTAL_RANGE = 10;

export interface ChartLine {
  playerId: string;
  points: { x: number; y: number }[];
  /** The y of the last point. */
  endY: number;
  /** The centre of the line's label. */
  labelY: number;
}

/** Coordinates have their origin at the plot's top left corner. */
export interface ChartLayout {
  /** Top to bottom by `labelY`. */
  lines: ChartLine[];
  /** Top to bottom. */
  totalTicks: { total: number; y: number }[];
  gameTicks: { gameNumber: number; x: number }[];
}

interface PlotSize {
  width: number;
  /** At least `labelHeight × (series.length − 1)`, so that all labels fit. */
  height: number;
  labelHeight: number;
}

/** Returns the smallest whole step of 1, 2 or 5 times a power of 10 that is at least `minStep`. */
function getTickStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

function listSteps(first: number, last: number, step: number): number[] {
  const stepCount = Math.floor((last - first) / step);
  return Array.from({ length: stepCount + 1 }, (_, index) => first + index * step);
}

/** Moves the ascending `positions` apart to at least `minDistance`, within 0 to `maxPosition`. */
function spreadPositions(positions: number[], minDistance: number, maxPosition: number): number[] {
  let previous = -minDistance;
  return positions.map((position, index) => {
    const limit = maxPosition - (positions.length - 1 - index) * minDistance;
    previous = Math.min(Math.max(position, previous + minDistance), limit);
    return previous;
  });
}

/** `series` must cover at least one game. A long one is sampled, and keeps its last point. */
export function computeChartLayout(series: TotalSeries[], plot: PlotSize): ChartLayout {
  const gameCount = Math.max(...series.map(({ totals }) => totals.length - 1));
  const lowest = Math.min(0, ...series.map(({ totals }) => Math.min(...totals)));
  const highest = Math.max(0, ...series.map(({ totals }) => Math.max(...totals)));
  const range = Math.max(highest - lowest, MIN_TOTAL_RANGE);
  const totalStep = getTickStep(range / MAX_TICK_INTERVAL_COUNT);
  const axisMin = Math.floor(lowest / totalStep) * totalStep;
  const axisMax = Math.ceil((lowest + range) / totalStep) * totalStep;

  const fittingIntervalCount = Math.max(1, plot.width / GAME_TICK_WIDTH);
  const gameStep = getTickStep(gameCount / Math.min(MAX_TICK_INTERVAL_COUNT, fittingIntervalCount));

  const getX = (gameNumber: number) => (plot.width * gameNumber) / gameCount;
  const getY = (total = 0) => (plot.height * (axisMax - total)) / (axisMax - axisMin);

  const sampleStep = Math.ceil(gameCount / MAX_POINT_COUNT);
  const sampledGameNumbers = [...listSteps(0, gameCount - 1, sampleStep), gameCount];
  const lines = series
    .map(({ playerId, totals }) => ({
      playerId,
      points: sampledGameNumbers.map((number) => ({ x: getX(number), y: getY(totals[number]) })),
      endY: getY(totals[gameCount]),
    }))
    .sort((first, second) => first.endY - second.endY);
  const endYs = lines.map(({ endY }) => endY);
  const labelYs = spreadPositions(endYs, plot.labelHeight, plot.height);

  return {
    lines: lines.map((line, index) => ({ ...line, labelY: labelYs[index] ?? line.endY })),
    totalTicks: listSteps(axisMax, axisMin, -totalStep).map((total) => ({ total, y: getY(total) })),
    gameTicks: listSteps(0, gameCount, gameStep).map((gameNumber) => ({
      gameNumber,
      x: getX(gameNumber),
    })),
  };
}
