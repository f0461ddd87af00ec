import type { Player } from "../schema/player";
import type { Round } from "../schema/round";
import { pickColorIndex } from "./playerColor";

/** A player as shown inside one round. */
export interface RoundPlayer {
  id: string;
  name: string;
  photoUri: string | null;
  colorIndex: number;
}

/**
 * Returns the round's players in seat order. A saved player's current name overrides the snapshot,
 * and a colour that an earlier seat already has is replaced by the next free one.
 */
export function resolveRoundPlayers(
  { seatOrder, playerNames }: Pick<Round, "seatOrder" | "playerNames">,
  savedPlayers: Player[],
): RoundPlayer[] {
  const usedColorIndexes: number[] = [];
  return seatOrder.map((id) => {
    const saved = savedPlayers.find((player) => player.id === id);
    const colorIndex = pickColorIndex(usedColorIndexes, saved?.colorIndex);
    usedColorIndexes.push(colorIndex);
    const name = saved?.name ?? playerNames[id] ?? "";
    return { id, name, photoUri: saved?.photoUri ?? null, colorIndex };
  });
}
