import { buildRamschInput } from "@test/builders";
import { createRamschDraft, EMPTY_RAMSCH_DRAFT, resolveRamschDraft } from "../ramschDraft";

const SEAT_IDS = ["A", "B", "C"];

function resolvePoints(typedPoints, overrides = {}) {
  return resolveRamschDraft({ ...EMPTY_RAMSCH_DRAFT, typedPoints, ...overrides }, SEAT_IDS);
}

test("the third number is the remainder to 120", () => {
  expect(resolvePoints({ A: 70, C: 20 }).input).toEqual(buildRamschInput({ A: 70, B: 30, C: 20 }));
});

test.each([
  [{}, { code: "pointsMissing" }],
  [{ A: 70 }, { code: "pointsMissing" }],
  [{ A: 121 }, { code: "pointSumInvalid", pointSum: 121 }],
  [
    { A: 70, B: 30, C: 19 },
    { code: "pointSumInvalid", pointSum: 119 },
  ],
  [{ A: 120 }, { code: "outcomeMissing" }],
])("%j has the problem %j", (typedPoints, problem) => {
  expect(resolvePoints(typedPoints)).toMatchObject({ input: null, problem });
});

test("a filled-in 0 counts as no trick", () => {
  expect(resolvePoints({ A: 60, B: 60 }).input.noTrickPlayerIds).toEqual(["C"]);
});

test("120 card points are no Durchmarsch if another player took a trick", () => {
  const { input } = resolvePoints({ A: 120 }, { zeroPointTrickIds: ["B"], durchmarsch: true });
  expect(input).toMatchObject({ noTrickPlayerIds: ["C"], durchmarsch: false });
});

test("the points of a player who is no longer seated are ignored", () => {
  expect(resolvePoints({ D: 50, A: 70, B: 30 }).points).toEqual({ A: 70, B: 30, C: 20 });
});

test.each([
  buildRamschInput({ A: 47, B: 73, C: 0 }, { pushCount: 2 }),
  buildRamschInput({ A: 0, B: 60, C: 60 }, { noTrickPlayerIds: ["A"] }),
  buildRamschInput({ A: 0, B: 0, C: 120 }, { noTrickPlayerIds: ["A", "B"] }),
  buildRamschInput({ A: 0, B: 0, C: 120 }, { noTrickPlayerIds: ["A", "B"], durchmarsch: true }),
])("the draft of an edit resolves to its input (case %#)", (input) => {
  expect(resolveRamschDraft(createRamschDraft(input, SEAT_IDS), SEAT_IDS).input).toEqual(input);
});
