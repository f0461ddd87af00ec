import { generatePlayers, SAMPLE_NAMES } from "./generatePlayers";
import { generateRound } from "./generateRound";
import type { SampleData } from "./writeSampleData";

/** The data behind the `?sample` switch. */
export function generateSampleSet(): SampleData {
  const players = generatePlayers(SAMPLE_NAMES.slice(0, 8));
  const rounds = [
    generateRound({ title: "Friday Skat", players: players.slice(0, 4), gameCount: 12, seed: 124 }),
    generateRound({
      title: "New Year’s Eve",
      createdAt: "2026-12-31T19:00:00.000Z",
      players: [...players.slice(4), ...players.slice(0, 4)],
      method: "bierlachs",
      gameCount: Number.POSITIVE_INFINITY,
      seed: 2,
    }),
    generateRound({
      title: "Friday Skat",
      createdAt: "2026-12-18T18:30:00.000Z",
      players: players.slice(1, 4),
      method: "plus",
      gameCount: 36,
      isFinished: true,
      seed: 1,
    }),
    generateRound({
      title: "Club night",
      createdAt: "2026-12-08T18:00:00.000Z",
      players: players.slice(2, 7),
      method: "classic",
      rateDivisor: 4,
      listLength: 40,
      bockTriggers: ["lostContra", "wonGrandHand"],
      ramschAfterBock: true,
      schieberamsch: true,
      gameCount: 14,
      seed: 4,
    }),
  ];
  return { players, rounds };
}
