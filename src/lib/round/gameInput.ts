import { err, ok, type Result } from "neverthrow";
import type { Game, SeatIds } from "../schema/game";
import { isNullGame, isOverbid, isTrumpGame } from "../scoring/gameValue";
import { NO_MODIFIERS, resolveModifiers } from "../scoring/modifiers";
import { hasPlayerWithEveryTrick, TOTAL_CARD_POINTS } from "../scoring/ramsch";
import { isGameWon, scoreGame } from "../scoring/scoreGame";
import type { Deal, GameInput, NormalGameInput, RamschInput, ScoringRules } from "../scoring/types";
import type { GameInputError } from "./types";

const EMPTY_INPUT_FIELDS = {
  declarerId: null,
  matadors: 0,
  withMatadors: false,
  ...NO_MODIFIERS,
  won: false,
  ramschPoints: null,
};

/** Returns the inputs from which `game` was scored. */
export function getGameInput(game: Game): GameInput {
  if (game.kind === "ramsch" && game.ramschPoints) {
    return {
      kind: "ramsch",
      ramschPoints: game.ramschPoints,
      noTrickPlayerIds: game.noTrickPlayerIds ?? [],
      durchmarsch: game.durchmarsch ?? false,
      pushCount: game.pushCount ?? 0,
    };
  }
  const { declarerId, type, matadors, withMatadors, won, bid, tiedAtSixty } = game;
  if (game.kind === "normal" && declarerId && (isTrumpGame(type) || isNullGame(type))) {
    const declaration = { type, matadors, withMatadors, ...resolveModifiers(game), bid };
    return { kind: "normal", declarerId, ...declaration, won, tiedAtSixty };
  }
  return { kind: "passed" };
}

export function validateGameInput(
  input: GameInput,
  seatIds: SeatIds,
): Result<void, GameInputError> {
  if (input.kind === "normal") return validateNormalGame(input, seatIds);
  if (input.kind === "ramsch") return validateRamsch(input, seatIds);
  return ok();
}

function validateNormalGame(
  input: NormalGameInput,
  seatIds: SeatIds,
): Result<void, GameInputError> {
  const { declarerId, type, matadors } = input;
  if (!seatIds.includes(declarerId))
    return err({ code: "declarerNotSeated", playerId: declarerId });
  if (isTrumpGame(type) && !(Number.isInteger(matadors) && matadors >= 1 && matadors <= 11)) {
    return err({ code: "matadorsOutOfRange", matadors });
  }
  return ok();
}

function validateRamsch(input: RamschInput, seatIds: SeatIds): Result<void, GameInputError> {
  const points = Object.values(input.ramschPoints);
  if (points.length !== seatIds.length || !seatIds.every((id) => id in input.ramschPoints)) {
    return err({ code: "ramschPlayersMismatch" });
  }
  const pointSum = points.reduce((sum, value) => sum + value, 0);
  const areWholeNumbers = points.every((value) => Number.isInteger(value) && value >= 0);
  if (!areWholeNumbers || pointSum !== TOTAL_CARD_POINTS) {
    return err({ code: "ramschPointsInvalid", pointSum });
  }
  const invalidId = input.noTrickPlayerIds.find(
    (id, index, ids) => input.ramschPoints[id] !== 0 || ids.indexOf(id) !== index,
  );
  if (invalidId) return err({ code: "noTrickPlayerInvalid", playerId: invalidId });
  if (input.durchmarsch && !hasPlayerWithEveryTrick(input)) {
    return err({ code: "durchmarschWithoutEveryTrick" });
  }
  return ok();
}

function getNormalGameFields(input: NormalGameInput) {
  const { declarerId, type, matadors, withMatadors } = input;
  const modifiers = resolveModifiers(input);
  const won = isGameWon(input);
  const fields = { ...EMPTY_INPUT_FIELDS, declarerId, type, won };
  if (isNullGame(type)) return { ...fields, contra: modifiers.contra, re: modifiers.re };
  return {
    ...fields,
    matadors,
    withMatadors,
    ...modifiers,
    bid: isOverbid(input) ? input.bid : undefined,
    tiedAtSixty: (input.tiedAtSixty && !won) || undefined,
  };
}

function getInputFields(input: GameInput) {
  if (input.kind === "normal") return getNormalGameFields(input);
  if (input.kind === "passed") return { ...EMPTY_INPUT_FIELDS, type: input.kind };
  return {
    ...EMPTY_INPUT_FIELDS,
    type: input.kind,
    ramschPoints: input.ramschPoints,
    noTrickPlayerIds: input.noTrickPlayerIds.length > 0 ? input.noTrickPlayerIds : undefined,
    durchmarsch: input.durchmarsch || undefined,
    pushCount: input.pushCount || undefined,
  };
}

/** Validates and scores `input`. Fields that do not apply to it are stored as 0, false or absent. */
export function buildGame(
  identity: Pick<Game, "id" | "roundId" | "index">,
  input: GameInput,
  deal: Deal,
  rules: ScoringRules,
): Result<Game, GameInputError> {
  return validateGameInput(input, deal.seatIds).map(() => ({
    id: identity.id,
    roundId: identity.roundId,
    index: identity.index,
    kind: input.kind,
    dealerId: deal.dealerId,
    seatIds: deal.seatIds,
    ...getInputFields(input),
    ...scoreGame(input, deal, rules),
    bock: deal.bock || undefined,
    ramschRound: deal.ramschRound || undefined,
  }));
}
