import type { Game, SeatIds } from "../schema/game";
import type { Round } from "../schema/round";

export const MIN_ACTIVE_PLAYER_COUNT = 3;

type Seating = Pick<Round, "seatOrder" | "inactive">;

export function getActivePlayerIds({ seatOrder, inactive }: Seating): string[] {
  return seatOrder.filter((playerId) => !inactive.includes(playerId));
}

/** Returns the active players of `game`, unordered: its `scoreDelta` keys, seats and dealer. */
export function getGamePlayerIds({ scoreDelta, seatIds, dealerId }: Game): string[] {
  return [...new Set([...Object.keys(scoreDelta), ...seatIds, dealerId])];
}

/** Returns `playerIds` clockwise from the seat after `lastId`, ending with `lastId`. */
function rotateAfter(playerIds: string[], lastId: string): string[] {
  const startIndex = playerIds.indexOf(lastId) + 1;
  return [...playerIds.slice(startIndex), ...playerIds.slice(0, startIndex)];
}

/** Returns the next active player after `playerId`, or `playerId` if nobody is active. */
export function getNextActivePlayerId(seating: Seating, playerId: string): string {
  const seatOrder = rotateAfter(seating.seatOrder, playerId);
  return getActivePlayerIds({ seatOrder, inactive: seating.inactive })[0] ?? playerId;
}

export function usesOfficialFivePlayerTable(
  rules: Pick<Round, "officialFivePlayerTable">,
  activePlayerCount: number,
): boolean {
  return rules.officialFivePlayerTable && activePlayerCount === 5;
}

/** Returns the front, middle and back seat, or null with fewer than three active players. */
export function getSeatIds(
  activePlayerIds: string[],
  dealerId: string,
  rules: Pick<Round, "officialFivePlayerTable">,
): SeatIds | null {
  const [front, middle, third, fourth] = rotateAfter(activePlayerIds, dealerId);
  const back = usesOfficialFivePlayerTable(rules, activePlayerIds.length) ? fourth : third;
  return front && middle && back ? [front, middle, back] : null;
}
