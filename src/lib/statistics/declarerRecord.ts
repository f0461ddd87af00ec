import type { Game } from "../schema/game";

/** A Ramsch counts as neither won nor lost. */
export interface DeclarerRecord {
  gameCount: number;
  wonCount: number;
  bestGame: Game | null;
}

/** Returns the won declarer's game of the highest value, the earliest one on a tie. */
export function findBestGame(games: Game[]): Game | null {
  return games
    .filter((game) => game.kind === "normal" && game.won)
    .reduce<Game | null>((best, game) => (best && best.value >= game.value ? best : game), null);
}

export function computeDeclarerRecord(games: Game[], playerId: string): DeclarerRecord {
  const declaredGames = games.filter(
    (game) => game.kind === "normal" && game.declarerId === playerId,
  );
  return {
    gameCount: declaredGames.length,
    wonCount: declaredGames.filter(({ won }) => won).length,
    bestGame: findBestGame(declaredGames),
  };
}

/** Returns a whole percentage, or null if `gameCount` is 0. */
export function getWinPercentage({ gameCount, wonCount }: DeclarerRecord): number | null {
  return gameCount === 0 ? null : Math.round((100 * wonCount) / gameCount);
}
