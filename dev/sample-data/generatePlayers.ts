import { PLAYER_COLOR_COUNT, type Player } from "@/lib/schema/player";
import { createRandom } from "./createRandom";

export const SAMPLE_NAMES = [
  ...["Anna", "Ben", "Clara", "Dieter", "Emil", "Frieda", "Gustav", "Hanne", "Ingo", "Jutta"],
  ...["Karl", "Lotte", "Moritz", "Nele", "Otto", "Paula", "Rudi", "Sabine", "Theo", "Ulla"],
];

export function generatePlayers(names: string[]): Player[] {
  const random = createRandom(0);
  return names.map((name, index) => ({
    id: random.drawId(),
    name,
    photoUri: null,
    createdAt: "2026-01-02T18:00:00.000Z",
    colorIndex: index % PLAYER_COLOR_COUNT,
  }));
}
