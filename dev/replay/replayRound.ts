import { getGameDeal } from "@/lib/round/deals";
import { getGameInput } from "@/lib/round/gameInput";
import type { Game } from "@/lib/schema/game";
import type { Round } from "@/lib/schema/round";
import { scoreGame } from "@/lib/scoring/scoreGame";
import { computeSettlement } from "@/lib/scoring/settlement";
import type { GameScore } from "@/lib/scoring/types";

interface RoundReport {
  gameValues: number[];
  /** In seat order, like `amountsCents`. */
  playerTotals: number[];
  amountsCents: number[];
  mismatchCount: number;
}

function hasScore(game: Game, { value, scoreDelta }: GameScore): boolean {
  const deltas = Object.entries(scoreDelta);
  return game.value === value && deltas.every(([id, delta]) => game.scoreDelta[id] === delta);
}

/** Re-scores every game from its inputs. The totals and amounts follow from the new scores. */
export function replayRound(round: Round): RoundReport {
  const replayed = round.games.map((game) => ({
    game,
    score: scoreGame(getGameInput(game), getGameDeal(round, game), round),
  }));
  const games = replayed.map(({ game, score }) => ({ ...game, ...score }));
  const { entries } = computeSettlement({ ...round, games });
  return {
    gameValues: games.map(({ value }) => value),
    playerTotals: entries.map(({ total }) => total),
    amountsCents: entries.map(({ amountCents }) => amountCents),
    mismatchCount: replayed.filter(({ game, score }) => !hasScore(game, score)).length,
  };
}
