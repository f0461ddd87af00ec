import fc from "fast-check";
import { changeDealer, getGameDeal, getNextDeal } from "@/lib/round/deals";
import {
  deleteGame,
  insertGame,
  recordGame,
  undoLastGame,
  updateGame,
} from "@/lib/round/gameActions";
import {
  cancelSpecialRound,
  finishRound,
  queueSpecialRound,
  reopenRound,
  updateRoundOptions,
} from "@/lib/round/roundActions";
import {
  addPlayer,
  removePlayer,
  reorderSeats,
  setDealer,
  setPlayerActive,
} from "@/lib/round/seatActions";
import { NULL_GAME_TYPES, TRUMP_GAME_TYPES } from "@/lib/schema/game";
import {
  BIERLACHS_LIMITS,
  BOCK_TRIGGERS,
  COUNTING_METHODS,
  RATE_DIVISORS,
  SETTLEMENT_MODES,
} from "@/lib/schema/round";
import { NO_MODIFIERS } from "@/lib/scoring/modifiers";
import { buildNormalInput, buildPlayer, buildRamschInput, buildRound, PASSED } from "./builders";

const PLAYER_IDS = [..."ABCDEFGHIJKL"];

/** Returns the item at `index` modulo the length, or undefined if `items` is empty. */
export function selectItem(items, index) {
  return items[index % items.length];
}

const indexArbitrary = fc.nat(59);
const cardPointsArbitrary = fc.oneof(fc.nat(120), fc.constantFrom(0, 60, 120));

/** A game that refers to its players by seat index. `buildInputForSeats` resolves it. */
export const gameSpecArbitrary = fc.record({
  kind: fc.constantFrom("normal", "normal", "normal", "ramsch", "passed"),
  seatIndex: indexArbitrary,
  type: fc.constantFrom(...TRUMP_GAME_TYPES, "grand", ...NULL_GAME_TYPES),
  declaration: fc.record({
    matadors: fc.integer({ min: 1, max: 11 }),
    withMatadors: fc.boolean(),
    won: fc.boolean(),
    tiedAtSixty: fc.boolean(),
    bid: fc.constantFrom(undefined, undefined, undefined, 18, 36, 59, 264),
  }),
  modifiers: fc.subarray(Object.keys(NO_MODIFIERS), { maxLength: 3 }),
  cardPointBounds: fc.tuple(cardPointsArbitrary, cardPointsArbitrary),
  hasNoTrick: fc.boolean(),
  durchmarsch: fc.boolean(),
  pushCount: fc.nat(3),
});

function buildRamschForSeats({ cardPointBounds, hasNoTrick, durchmarsch, pushCount }, seatIds) {
  const [lower, upper] = [Math.min(...cardPointBounds), Math.max(...cardPointBounds)];
  const [front, middle, back] = seatIds;
  const ramschPoints = { [front]: lower, [middle]: upper - lower, [back]: 120 - upper };
  const noTrickPlayerIds = seatIds.filter((id) => hasNoTrick && ramschPoints[id] === 0);
  return buildRamschInput(ramschPoints, {
    noTrickPlayerIds,
    durchmarsch: durchmarsch && noTrickPlayerIds.length === 2,
    pushCount,
  });
}

export function buildInputForSeats(gameSpec, seatIds) {
  const { kind, seatIndex, type, declaration, modifiers } = gameSpec;
  if (kind === "passed") return PASSED;
  if (kind === "ramsch") return buildRamschForSeats(gameSpec, seatIds);
  const enabledModifiers = Object.fromEntries(modifiers.map((modifier) => [modifier, true]));
  const declarerId = selectItem(seatIds, seatIndex);
  return buildNormalInput(declarerId, type, { ...declaration, ...enabledModifiers });
}

const optionArbitraries = {
  rateCents: fc.nat(25),
  rateDivisor: fc.constantFrom(...RATE_DIVISORS),
  settlementMode: fc.constantFrom(...SETTLEMENT_MODES),
  listLength: fc.constantFrom(null, 12, 36),
  schieberamsch: fc.boolean(),
  bockTriggers: fc.subarray([...BOCK_TRIGGERS]),
  ramschAfterBock: fc.boolean(),
};

/** Half of the rounds have 3 to 5 players, where the seating rules differ. */
const playerCountArbitrary = fc.oneof(
  fc.integer({ min: 3, max: 5 }),
  fc.integer({ min: 6, max: PLAYER_IDS.length }),
);

const setupArbitrary = fc.record({
  ...optionArbitraries,
  names: playerCountArbitrary.map((playerCount) => PLAYER_IDS.slice(0, playerCount)),
  method: fc.constantFrom(...COUNTING_METHODS),
  bierlachsLimit: fc.constantFrom(...BIERLACHS_LIMITS),
  officialFivePlayerTable: fc.boolean(),
});

/** Returns the arguments that `updateGame` and `insertGame` share. */
function resolveCorrection(round, { index, otherIndex, gameSpec, flag }) {
  const game = selectItem(round.games, index);
  if (!game) return { input: PASSED };
  const deal = getGameDeal(round, game);
  const dealerId = selectItem(deal.activePlayerIds, otherIndex);
  const input = buildInputForSeats(gameSpec, changeDealer(round, deal, dealerId).seatIds);
  return { gameId: game.id, input, changes: { dealerId, bock: flag } };
}

/** Each action maps a round, a step and an unused id to a `RoundResult`. */
const ACTIONS = {
  recordGame: (round, { gameSpec }, id) =>
    getNextDeal(round).andThen(({ seatIds }) =>
      recordGame(round, id, buildInputForSeats(gameSpec, seatIds)),
    ),
  updateGame: (round, step) => {
    const { gameId, input, changes } = resolveCorrection(round, step);
    return updateGame(round, gameId, input, changes);
  },
  insertGame: (round, step, id) => {
    const { gameId, input, changes } = resolveCorrection(round, step);
    return insertGame(round, { gameId: id, beforeGameId: gameId }, input, changes);
  },
  deleteGame: (round, { index }) => deleteGame(round, selectItem(round.games, index)?.id),
  undoLastGame,
  setDealer: (round, { index }) => setDealer(round, selectItem(round.seatOrder, index)),
  deactivatePlayer: (round, { index }) =>
    setPlayerActive(round, selectItem(round.seatOrder, index), false),
  activatePlayer: (round, { index }) =>
    setPlayerActive(round, selectItem(round.inactive, index) ?? round.dealerId, true),
  addPlayer: (round, { index, otherIndex, flag }) => {
    const playerId = PLAYER_IDS.find((id) => !round.seatOrder.includes(id)) ?? round.dealerId;
    const seatIndex = otherIndex % (round.seatOrder.length + 1);
    const startingScore = round.method === "bierlachs" && flag ? index : undefined;
    return addPlayer(round, buildPlayer(playerId), seatIndex, startingScore);
  },
  removePlayer: (round, { index }) => removePlayer(round, selectItem(round.seatOrder, index)),
  reorderSeats: (round, { index }) => {
    const movedId = selectItem(round.seatOrder, index);
    return reorderSeats(round, [movedId, ...round.seatOrder.filter((id) => id !== movedId)]);
  },
  queueSpecialRound: (round, { flag }, id) =>
    queueSpecialRound(round, id, flag ? "bock" : "ramsch"),
  cancelSpecialRound: (round, { index }) =>
    cancelSpecialRound(round, selectItem(round.queue, index)?.id),
  updateRoundOptions: (round, { options }) => updateRoundOptions(round, options),
  finishRound,
  reopenRound,
};

/** The weights favour recording, unlocking entry and late joiners. */
const actionNameArbitrary = fc.oneof(
  { arbitrary: fc.constant("recordGame"), weight: 4 },
  { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 5 },
  { arbitrary: fc.constantFrom("reopenRound", "activatePlayer", "addPlayer"), weight: 1 },
);

const stepArbitrary = fc.record({
  actionName: actionNameArbitrary,
  index: indexArbitrary,
  otherIndex: indexArbitrary,
  flag: fc.boolean(),
  gameSpec: gameSpecArbitrary,
  options: fc.record(optionArbitraries),
});

/** A new round, then the round after each of 5 to 40 actions. A rejected action adds no entry. */
export const historyArbitrary = fc
  .tuple(setupArbitrary, fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: "max" }))
  .map(([setup, steps]) => {
    const history = [buildRound(setup)];
    steps.forEach((step, stepIndex) => {
      const result = ACTIONS[step.actionName](history.at(-1), step, `step-${stepIndex}`);
      if (result.isOk()) history.push(result.value);
    });
    return history;
  });

/** A round with 3 to 12 players and random house rules, reached through the round actions. */
export const roundArbitrary = historyArbitrary.map((history) => history.at(-1));
