import type { Game } from "../schema/game";
import type { Round } from "../schema/round";

/** Replaces every player id in `round` that is a key of `newIdsByOldId`. */
export function remapPlayerIds(round: Round, newIdsByOldId: ReadonlyMap<string, string>): Round {
  const mapId = (id: string) => newIdsByOldId.get(id) ?? id;
  if (round.seatOrder.every((id) => mapId(id) === id)) return round;

  const mapKeys = <Value>(record: Record<string, Value>) =>
    Object.fromEntries(Object.entries(record).map(([id, value]) => [mapId(id), value]));
  const mapGame = (game: Game): Game => ({
    ...game,
    dealerId: mapId(game.dealerId),
    seatIds: [mapId(game.seatIds[0]), mapId(game.seatIds[1]), mapId(game.seatIds[2])],
    declarerId: game.declarerId && mapId(game.declarerId),
    ramschPoints: game.ramschPoints && mapKeys(game.ramschPoints),
    scoreDelta: mapKeys(game.scoreDelta),
    noTrickPlayerIds: game.noTrickPlayerIds?.map(mapId),
    seatOrder: game.seatOrder?.map(mapId),
  });
  return {
    ...round,
    seatOrder: round.seatOrder.map(mapId),
    playerNames: mapKeys(round.playerNames),
    inactive: round.inactive.map(mapId),
    dealerId: mapId(round.dealerId),
    startingScores: mapKeys(round.startingScores),
    games: round.games.map(mapGame),
  };
}
