import { generatePlayers, SAMPLE_NAMES } from "./generatePlayers";
import { generateRound, SAMPLE_TIMESTAMP, type SampleRoundOptions } from "./generateRound";
import type { SampleData } from "./writeSampleData";

const WEEK_MILLISECONDS = 7 * 24 * 60 * 60 * 1000;

interface SampleDataOptions extends Omit<SampleRoundOptions, "players" | "id" | "createdAt"> {
  names?: string[];
  roundCount?: number;
}

/** Generates weekly rounds of the same players, newest first. All but the newest are finished. */
export function generateSampleData(options: SampleDataOptions): SampleData {
  const { names = SAMPLE_NAMES.slice(0, 4), roundCount = 1, seed = 1, ...roundOptions } = options;
  const players = generatePlayers(names);
  const rounds = Array.from({ length: roundCount }, (_, index) =>
    generateRound({
      isFinished: index > 0,
      ...roundOptions,
      players,
      seed: seed + index,
      createdAt: new Date(Date.parse(SAMPLE_TIMESTAMP) - index * WEEK_MILLISECONDS).toISOString(),
    }),
  );
  return { players, rounds };
}
