import type { SeatIds } from "@/lib/schema/game";
import { isTrumpGame } from "@/lib/scoring/gameValue";
import { NO_MODIFIERS } from "@/lib/scoring/modifiers";
import { TOTAL_CARD_POINTS } from "@/lib/scoring/ramsch";
import type { Deal, GameInput, NormalGameInput, RamschInput } from "@/lib/scoring/types";
import type { Random } from "./createRandom";

// Weights and percentages approximate the 9,022 games of github.com/lehela/skatliste.
const PASSED_PERCENTAGE = 3;
const WON_PERCENTAGE = 82;
const SCHNEIDER_PERCENTAGE = 24;
const HAND_PERCENTAGE = 7;
const TYPE_WEIGHTS = [
  ["grand", 28],
  ["clubs", 18],
  ["spades", 17],
  ["hearts", 15],
  ["diamonds", 13],
  ["null", 4],
  ["nullOuvert", 2],
] as const;
const MATADOR_WEIGHTS = [
  [1, 55],
  [2, 28],
  [3, 11],
  [4, 6],
] as const;

// Estimates.
const WITH_MATADORS_PERCENTAGE = 65;
const CONTRA_PERCENTAGE_OF_LOST_GAMES = 20;

function drawNormalGame(random: Random, seatIds: SeatIds): NormalGameInput {
  const won = random.drawBoolean(WON_PERCENTAGE);
  const game: NormalGameInput = {
    kind: "normal",
    declarerId: random.drawItem(seatIds),
    type: random.drawWeighted(TYPE_WEIGHTS),
    won,
    matadors: 0,
    withMatadors: false,
    ...NO_MODIFIERS,
    contra: !won && random.drawBoolean(CONTRA_PERCENTAGE_OF_LOST_GAMES),
  };
  if (!isTrumpGame(game.type)) return game;
  return {
    ...game,
    matadors: random.drawWeighted(MATADOR_WEIGHTS),
    withMatadors: random.drawBoolean(WITH_MATADORS_PERCENTAGE),
    hand: random.drawBoolean(HAND_PERCENTAGE),
    schneider: won && random.drawBoolean(SCHNEIDER_PERCENTAGE),
  };
}

function drawRamsch(random: Random, [frontId, middleId, backId]: SeatIds): RamschInput {
  const frontPoints = random.drawInteger(10, 65);
  const middlePoints = random.drawInteger(10, 50);
  const backPoints = TOTAL_CARD_POINTS - frontPoints - middlePoints;
  return {
    kind: "ramsch",
    ramschPoints: { [frontId]: frontPoints, [middleId]: middlePoints, [backId]: backPoints },
    noTrickPlayerIds: [],
    durchmarsch: false,
    pushCount: 0,
  };
}

export function drawGameInput(random: Random, deal: Deal): GameInput {
  if (deal.ramschRound) return drawRamsch(random, deal.seatIds);
  if (random.drawBoolean(PASSED_PERCENTAGE)) return { kind: "passed" };
  return drawNormalGame(random, deal.seatIds);
}
