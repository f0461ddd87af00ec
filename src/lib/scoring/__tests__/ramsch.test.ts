import { buildRamschInput, buildRound, recordGames } from "@test/builders";
import { computeRamschValue } from "../ramsch";

const EVERY_TRICK = { A: 120, B: 0, C: 0 };

/** D deals and sits out. */
function recordRamsch(method, ramschPoints, overrides) {
  const round = buildRound({ names: ["A", "B", "C", "D"], method });
  return recordGames(round, buildRamschInput(ramschPoints, overrides)).games[0];
}

it.each([
  ["classic", -70],
  ["plus", -70],
  ["minus", -70],
  ["seegerFabian", -70],
  ["bierlachs", 70],
])("scores 70/30/20 under %s as %i for the loser, with no bonus", (method, expected) => {
  const game = recordRamsch(method, { A: 70, B: 30, C: 20 });
  expect(game.value).toBe(70);
  expect(game.scoreDelta).toEqual({ A: expected, B: 0, C: 0, D: 0 });
});

it.each([
  ["a tie of two", { A: 50, B: 20, C: 50 }, [], [-50, 0, -50]],
  ["a tie of three", { A: 40, B: 40, C: 40 }, [], [-40, -40, -40]],
  ["a tie with no trick", { A: 0, B: 60, C: 60 }, ["A"], [0, -120, -120]],
  ["a trick worth 0 points", { A: 0, B: 47, C: 73 }, [], [0, 0, -73]],
  ["one player with no trick", { A: 0, B: 47, C: 73 }, ["A"], [0, 0, -146]],
  ["two players with no trick", EVERY_TRICK, ["B", "C"], [-240, 0, 0]],
  ["two players with tricks worth 0 points", EVERY_TRICK, [], [-120, 0, 0]],
])("scores %s", (_description, ramschPoints, noTrickPlayerIds, [A, B, C]) => {
  const game = recordRamsch("seegerFabian", ramschPoints, { noTrickPlayerIds });
  expect(game.scoreDelta).toEqual({ A, B, C, D: 0 });
});

it.each([
  ["classic", [120, 0, 0]],
  ["plus", [120, 0, 0]],
  ["minus", [0, 0, 0]],
  ["seegerFabian", [120, 0, 0]],
  ["bierlachs", [0, 120, 120]],
])("scores a Durchmarsch under %s as %j", (method, [A, B, C]) => {
  const overrides = { noTrickPlayerIds: ["B", "C"], durchmarsch: true };
  const game = recordRamsch(method, EVERY_TRICK, overrides);
  expect(game.value).toBe(120);
  expect(game.scoreDelta).toEqual({ A, B, C, D: 0 });
});

it.each([
  [1, 140],
  [2, 280],
  [3, 560],
])("doubles 70 card points for each of %i pushes", (pushCount, expected) => {
  expect(recordRamsch("classic", { A: 70, B: 30, C: 20 }, { pushCount }).value).toBe(expected);
});

it("multiplies the doublings of no trick, a push and Bock", () => {
  const input = buildRamschInput({ A: 0, B: 47, C: 73 }, { noTrickPlayerIds: ["A"], pushCount: 1 });
  expect(computeRamschValue(input, true)).toEqual({
    playerIds: ["C"],
    cardPoints: 73,
    hasNoTrickDoubling: true,
    value: 584,
  });
});
