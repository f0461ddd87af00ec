import {
  buildNormalInput,
  buildPlayer,
  buildRamschInput,
  buildRound,
  getTotals,
  PASSED,
} from "@test/builders";
import fc from "fast-check";
import { getNextDeal } from "../../round/deals";
import { recordGame, undoLastGame } from "../../round/gameActions";
import { finishRound, queueSpecialRound } from "../../round/roundActions";
import { addPlayer, reorderSeats, setPlayerActive } from "../../round/seatActions";
import { NULL_GAME_TYPES, TRUMP_GAME_TYPES } from "../../schema/game";
import { BOCK_TRIGGERS, COUNTING_METHODS, roundSchema } from "../../schema/round";
import { computeSettlement } from "../../scoring/settlement";
import { parseExportFile } from "../parseExportFile";
import { exportText, FIXTURE_TEXT, importText } from "./helpers";

const SEED = 20_270_108;
const NAMES = ["A", "B", "C", "D", "E", "F"];

const recordInput = (buildInput) => (round, id) =>
  getNextDeal(round).andThen(({ seatIds }) => recordGame(round, id, buildInput(seatIds)));

const normalGameAction = fc
  .record({
    seatIndex: fc.nat(2),
    type: fc.constantFrom(...TRUMP_GAME_TYPES, ...NULL_GAME_TYPES),
    matadors: fc.integer({ min: 1, max: 11 }),
    bid: fc.constantFrom(undefined, 24, 264),
    won: fc.boolean(),
    schwarzAnnounced: fc.boolean(),
    re: fc.boolean(),
    tiedAtSixty: fc.boolean(),
  })
  .map(({ seatIndex, type, ...overrides }) =>
    recordInput((seatIds) => buildNormalInput(seatIds[seatIndex], type, overrides)),
  );

const ramschAction = fc
  .nat(120)
  .map((points) =>
    recordInput(([front, middle, back]) =>
      buildRamschInput(
        { [front]: 0, [middle]: points, [back]: 120 - points },
        { noTrickPlayerIds: [front] },
      ),
    ),
  );

const tableAction = fc.constantFrom(
  recordInput(() => PASSED),
  undoLastGame,
  (round, id) => queueSpecialRound(round, id, "ramsch"),
  (round) => addPlayer(round, buildPlayer("F"), 1),
  (round) => reorderSeats(round, [...round.seatOrder].reverse()),
  (round) => setPlayerActive(round, "B", round.inactive.includes("B")),
  finishRound,
);

const roundArbitrary = fc
  .tuple(
    fc.record({
      names: fc.subarray(NAMES.slice(0, 5), { minLength: 3 }),
      method: fc.constantFrom(...COUNTING_METHODS),
      officialFivePlayerTable: fc.boolean(),
      bockTriggers: fc.subarray([...BOCK_TRIGGERS]),
      ramschAfterBock: fc.boolean(),
    }),
    fc.array(fc.oneof(normalGameAction, ramschAction, tableAction), { maxLength: 25, size: "max" }),
  )
  .map(([setup, actions]) =>
    actions.reduce(
      (round, action, index) => action(round, `id-${index}`).unwrapOr(round),
      buildRound(setup),
    ),
  );

/** Players whose ids and names overlap with the file's in any combination. */
const localPlayersArbitrary = fc
  .tuple(fc.shuffledSubarray(NAMES), fc.constantFrom({}, { createdAt: "2020-01-01T00:00:00Z" }))
  .map(([ids, overrides]) =>
    ids.map((id, index) => buildPlayer(id, { name: NAMES[index], ...overrides })),
  );

function listFields(node) {
  if (typeof node !== "object" || node === null) return [];
  return Object.keys(node).flatMap((key) => [{ parent: node, key }, ...listFields(node[key])]);
}

const mutatedFileArbitrary = fc
  .tuple(
    fc.nat(),
    fc.oneof(
      fc.jsonValue(),
      fc.integer({ min: -1, max: 130 }),
      fc.constantFrom(undefined, true, "zoe", "greta", "classic", "ramsch", "constructor"),
    ),
  )
  .map(([fieldIndex, value]) => {
    const file = JSON.parse(FIXTURE_TEXT);
    const fields = listFields(file);
    const { parent, key } = fields[fieldIndex % fields.length];
    parent[key] = value;
    return file;
  });

test("export then import on an empty phone restores the round", () => {
  const property = fc.property(roundArbitrary, (round) => {
    expect(importText(exportText([round], [])).rounds).toEqual([round]);
  });
  fc.assert(property, { seed: SEED });
});

test("export then import keeps every total, whichever players and ids clash", () => {
  const property = fc.property(
    roundArbitrary,
    fc.subarray(NAMES),
    localPlayersArbitrary,
    (round, savedNames, players) => {
      const text = exportText(
        [round],
        savedNames.map((name) => buildPlayer(name)),
      );
      const { rounds, newPlayers } = importText(text, { players, rounds: [round] });
      expect(getTotals(rounds[0])).toEqual(getTotals(round));
      // A second export is valid only if no ids were merged or duplicated.
      expect(
        parseExportFile(exportText([round, ...rounds], [...players, ...newPlayers])).isOk(),
      ).toBe(true);
    },
  );
  fc.assert(property, { seed: SEED });
});

test("a mutated file is imported whole or rejected", () => {
  const property = fc.property(mutatedFileArbitrary, (file) => {
    const text = JSON.stringify(file);
    if (parseExportFile(text).isErr()) return;
    const { rounds } = importText(text);
    expect(rounds).toHaveLength(file.rounds.length);
    expect(rounds.flatMap(({ games }) => games)).toHaveLength(file.games.length);
    for (const round of rounds) {
      expect(roundSchema.parse(JSON.parse(JSON.stringify(round)))).toEqual(round);
      expect(computeSettlement(round).entries).toHaveLength(round.seatOrder.length);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
