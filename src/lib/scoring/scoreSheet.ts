import type { Game } from "../schema/game";
import type { Round } from "../schema/round";
import {
  getDeclarerBonus,
  getOpponentBonus,
  SEEGER_FABIAN_DECLARER_BONUS,
} from "./countingMethods";
import { getGamePlayerIds } from "./seating";
import { isDealRepeated } from "./specialRounds";
import { computeStandings, type Standing } from "./standings";

export interface SheetRow {
  game: Game;
  /** In seat order: the new running score, or null if this game did not change it. */
  runningScores: (number | null)[];
  /** True if this game completes a full turn of the deal. */
  endsRotation: boolean;
}

export interface SheetColumn extends Standing {
  startingScore: number;
  /** The last running score. It equals `total`, except under Seeger-Fabian. */
  gamePoints: number;
  declarerBonus: number;
  opponentBonus: number;
}

export interface ScoreSheet {
  rows: SheetRow[];
  /** In seat order. */
  columns: SheetColumn[];
  /** True if the running scores exclude bonuses, which the summary rows then add. */
  hasBonusRows: boolean;
  /** The bonus for another player's loss, or null if it differs between the games. */
  opponentBonusPerLoss: number | null;
}

/** Returns the player's delta without Seeger-Fabian bonuses. */
function getGamePoints(round: Round, game: Game, playerId: string): number {
  const delta = game.scoreDelta[playerId] ?? 0;
  if (round.method !== "seegerFabian" || game.kind !== "normal") return delta;
  return playerId === game.declarerId ? delta - getDeclarerBonus(game.won) : 0;
}

function getUniformOpponentBonus(round: Round): number | null {
  const bonuses = round.games
    .filter((game) => game.kind === "normal" && !game.won)
    .map((game) => getOpponentBonus(round, getGamePlayerIds(game).length));
  const [bonus = getOpponentBonus(round, round.seatOrder.length)] = bonuses;
  return bonuses.every((other) => other === bonus) ? bonus : null;
}

function buildRows(round: Round): { rows: SheetRow[]; gamePoints: Record<string, number> } {
  const gamePoints = { ...round.startingScores };
  let rotationDealCount = 0;
  const rows = round.games.map((game) => {
    const runningScores = round.seatOrder.map((playerId) => {
      const points = getGamePoints(round, game, playerId);
      if (points === 0) return null;
      gamePoints[playerId] = (gamePoints[playerId] ?? 0) + points;
      return gamePoints[playerId];
    });
    if (!isDealRepeated(game)) rotationDealCount += 1;
    const endsRotation = rotationDealCount >= getGamePlayerIds(game).length;
    if (endsRotation) rotationDealCount = 0;
    return { game, runningScores, endsRotation };
  });
  return { rows, gamePoints };
}

/** Lays a round out like the official score sheet. */
export function buildScoreSheet(round: Round): ScoreSheet {
  const hasBonusRows = round.method === "seegerFabian";
  const { rows, gamePoints: gamePointsById } = buildRows(round);
  const columns = computeStandings(round).map((standing) => {
    const gamePoints = gamePointsById[standing.playerId] ?? 0;
    const netWinCount = hasBonusRows ? standing.wonCount - standing.lostCount : 0;
    const declarerBonus = netWinCount * SEEGER_FABIAN_DECLARER_BONUS;
    return {
      ...standing,
      startingScore: round.startingScores[standing.playerId] ?? 0,
      gamePoints,
      declarerBonus,
      opponentBonus: standing.total - gamePoints - declarerBonus,
    };
  });
  return { rows, columns, hasBonusRows, opponentBonusPerLoss: getUniformOpponentBonus(round) };
}
