import { computeRoleDeltas } from "./countingMethods";
import { computeGameValue, isOverbid } from "./gameValue";
import { computeRamschDeltas, computeRamschValue } from "./ramsch";
import type {
  Deal,
  GameInput,
  GameScore,
  NormalGameInput,
  RamschInput,
  ScoringRules,
} from "./types";

/** An overbid game is lost, whatever `input.won` says. */
export function isGameWon(input: NormalGameInput): boolean {
  return input.won && !isOverbid(input);
}

export function scoreGame(input: GameInput, deal: Deal, rules: ScoringRules): GameScore {
  switch (input.kind) {
    case "normal":
      return scoreNormalGame(input, deal, rules);
    case "ramsch":
      return scoreRamsch(input, deal, rules);
    case "passed":
      return { value: 0, scoreDelta: buildScoreDelta(deal, () => 0) };
  }
}

function scoreNormalGame(input: NormalGameInput, deal: Deal, rules: ScoringRules): GameScore {
  const { value } = computeGameValue(input, deal.bock);
  const won = isGameWon(input);
  const deltas = computeRoleDeltas({ value, won }, rules, deal.activePlayerIds.length);
  const scoreDelta = buildScoreDelta(deal, (playerId) => {
    if (playerId === input.declarerId) return deltas.declarer;
    return deal.seatIds.includes(playerId) ? deltas.defender : deltas.sittingOut;
  });
  return { value, scoreDelta };
}

function scoreRamsch(input: RamschInput, deal: Deal, rules: ScoringRules): GameScore {
  const { value, playerIds } = computeRamschValue(input, deal.bock);
  const deltas = computeRamschDeltas(value, input.durchmarsch, rules.method);
  const scoreDelta = buildScoreDelta(deal, (playerId) => {
    if (playerIds.includes(playerId)) return deltas.highest;
    return deal.seatIds.includes(playerId) ? deltas.other : 0;
  });
  return { value, scoreDelta };
}

function buildScoreDelta(deal: Deal, getDelta: (playerId: string) => number) {
  return Object.fromEntries(deal.activePlayerIds.map((playerId) => [playerId, getDelta(playerId)]));
}
