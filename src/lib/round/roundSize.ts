import type { Game } from "../schema/game";
import type { Round } from "../schema/round";

/** Android's AsyncStorage writes a value above about 2 MB but cannot read it back. */
const MAX_ROUND_BYTE_COUNT = 1_800_000;

/** Games are immutable, so the check after each action measures only the new ones. */
const byteCountByGame = new WeakMap<Game, number>();

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function countGameBytes(game: Game): number {
  const byteCount = byteCountByGame.get(game) ?? countJsonBytes(game);
  byteCountByGame.set(game, byteCount);
  return byteCount;
}

export function exceedsRoundSizeLimit(round: Round): boolean {
  const commaCount = Math.max(0, round.games.length - 1);
  const byteCount = round.games.reduce(
    (sum, game) => sum + countGameBytes(game),
    countJsonBytes({ ...round, games: [] }) + commaCount,
  );
  return byteCount > MAX_ROUND_BYTE_COUNT;
}
