import { ok, type Result } from "neverthrow";
import { z } from "zod";
import { getGameInput, validateGameInput } from "../round/gameInput";
import type { GameInputError } from "../round/types";
import { type Game, gameSchema, NULL_GAME_TYPES, TRUMP_GAME_TYPES } from "../schema/game";
import { checkIdFields, extendLocation, parseRecord, rejectField } from "./fieldChecks";
import type { FileLocation, ImportError } from "./types";

const { declarerId, ramschPoints } = gameSchema.shape;

/** `type` is meaningful only for a normal game. For the other kinds it is derived from `kind`. */
const fileGameSchema = z.discriminatedUnion("kind", [
  gameSchema.extend({
    kind: z.literal("normal"),
    type: z.enum([...TRUMP_GAME_TYPES, ...NULL_GAME_TYPES]),
    declarerId: declarerId.unwrap(),
    ramschPoints: ramschPoints.optional(),
  }),
  gameSchema.extend({
    kind: z.literal("ramsch"),
    type: z.string(),
    declarerId: declarerId.optional(),
    ramschPoints: ramschPoints.unwrap(),
  }),
  gameSchema.extend({
    kind: z.literal("passed"),
    type: z.string(),
    declarerId: z.never("A passed deal has no declarer").optional(),
    ramschPoints: ramschPoints.optional(),
  }),
]);

const INPUT_ERRORS: Record<GameInputError["code"], { field: keyof Game; reason: string }> = {
  declarerNotSeated: { field: "declarerId", reason: "Expected one of seatIds" },
  matadorsOutOfRange: { field: "matadors", reason: "Expected 1 to 11" },
  ramschPlayersMismatch: { field: "ramschPoints", reason: "Expected the keys to equal seatIds" },
  ramschPointsInvalid: { field: "ramschPoints", reason: "Expected a sum of 120" },
  noTrickPlayerInvalid: {
    field: "noTrickPlayerIds",
    reason: "Expected distinct players with 0 card points",
  },
  durchmarschWithoutEveryTrick: { field: "durchmarsch", reason: "Expected two noTrickPlayerIds" },
};

/** Clears the fields of other kinds, and adds a delta of 0 for a seated player or dealer without one. */
function normalizeGame(game: z.infer<typeof fileGameSchema>): Game {
  const scoreDelta = { ...game.scoreDelta };
  for (const playerId of [...game.seatIds, game.dealerId]) scoreDelta[playerId] ??= 0;
  if (game.kind === "ramsch") return { ...game, scoreDelta, type: "ramsch", declarerId: null };
  const withoutRamsch = { scoreDelta, ramschPoints: null, noTrickPlayerIds: undefined };
  if (game.kind === "normal") return { ...game, ...withoutRamsch };
  return { ...game, ...withoutRamsch, type: "passed", declarerId: null };
}

function checkReferences(
  game: Game,
  roundPlayerIds: ReadonlySet<string>,
  location: FileLocation,
): Result<void, ImportError> {
  const { seatIds, dealerId, scoreDelta, seatOrder } = game;
  const activeIds = Object.keys(scoreDelta);
  const idsByField = { seatIds, dealerId: [dealerId], scoreDelta: activeIds };
  return checkIdFields(idsByField, roundPlayerIds, location).andThen(() => {
    if (!seatOrder) return ok();
    if (seatOrder.length === activeIds.length) {
      return checkIdFields({ seatOrder }, new Set(activeIds), location);
    }
    const reason = "Expected the keys of scoreDelta";
    return rejectField(extendLocation(location, "seatOrder"), seatOrder, reason);
  });
}

function checkInput(game: Game, location: FileLocation): Result<void, ImportError> {
  return validateGameInput(getGameInput(game), game.seatIds).orElse(({ code }) => {
    const { field, reason } = INPUT_ERRORS[code];
    return rejectField(extendLocation(location, field), game[field], reason);
  });
}

/** Validates one game of a file. Its `value` and deltas are kept, not re-scored. */
export function parseGame(
  record: unknown,
  roundPlayerIds: ReadonlySet<string>,
  location: FileLocation,
): Result<Game, ImportError> {
  return parseRecord(fileGameSchema, record, location)
    .map(normalizeGame)
    .andThrough((game) => checkReferences(game, roundPlayerIds, location))
    .andThrough((game) => checkInput(game, location));
}
