import {
  buildNormalInput,
  buildRamschInput,
  buildRound,
  PASSED,
  recordGames,
} from "@test/builders";
import { NO_MODIFIERS } from "../../scoring/modifiers";
import { getGameInput, validateGameInput } from "../gameInput";

const SEAT_IDS = ["A", "B", "C"];

function recordSingleGame(input) {
  return recordGames(buildRound(), input).games[0];
}

describe("validateGameInput", () => {
  it("rejects a declarer without a seat", () => {
    const result = validateGameInput(buildNormalInput("D", "clubs"), SEAT_IDS);
    expect(result.error).toEqual({ code: "declarerNotSeated", playerId: "D" });
  });

  it.each([0, 12, 1.5, Number.NaN])("rejects %d matadors", (matadors) => {
    const result = validateGameInput(buildNormalInput("A", "clubs", { matadors }), SEAT_IDS);
    expect(result.error).toEqual({ code: "matadorsOutOfRange", matadors });
  });

  it.each([
    [{ A: 70, B: 30, C: 19 }, {}, "ramschPointsInvalid"],
    [{ A: 70, B: 30, C: 21 }, {}, "ramschPointsInvalid"],
    [{ A: 130, B: -10, C: 0 }, {}, "ramschPointsInvalid"],
    [{ A: 70.5, B: 29.5, C: 20 }, {}, "ramschPointsInvalid"],
    [{ A: 70, B: 50 }, {}, "ramschPlayersMismatch"],
    [{ A: 70, B: 30, D: 20 }, {}, "ramschPlayersMismatch"],
    [{ A: 70, B: 30, C: 20 }, { noTrickPlayerIds: ["C"] }, "noTrickPlayerInvalid"],
    [{ A: 70, B: 50, C: 0 }, { noTrickPlayerIds: ["C", "C"] }, "noTrickPlayerInvalid"],
    [{ A: 120, B: 0, C: 0 }, { durchmarsch: true }, "durchmarschWithoutEveryTrick"],
  ])("rejects Ramsch %j %j with %s", (ramschPoints, overrides, code) => {
    const result = validateGameInput(buildRamschInput(ramschPoints, overrides), SEAT_IDS);
    expect(result.error).toMatchObject({ code });
  });
});

describe("stored fields", () => {
  it("include the implied levels and Contra", () => {
    const input = buildNormalInput("A", "clubs", { schneiderAnnounced: true, re: true });
    expect(recordSingleGame(input)).toMatchObject({ hand: true, schneider: true, contra: true });
  });

  it("are 0 and false for the matadors and levels of a Null game", () => {
    const input = buildNormalInput("A", "nullHand", { matadors: 3, ouvert: true, contra: true });
    expect(recordSingleGame(input)).toMatchObject({
      ...NO_MODIFIERS,
      contra: true,
      matadors: 0,
      withMatadors: false,
      value: 70,
    });
  });

  it("omit a bid that the value reaches", () => {
    const game = recordSingleGame(buildNormalInput("A", "hearts", { bid: 20 }));
    expect(game.bid).toBeUndefined();
    expect(game.won).toBe(true);
  });
});

it.each([
  buildNormalInput("B", "spades", { matadors: 3, withMatadors: false, hand: true, contra: true }),
  buildNormalInput("B", "hearts", { won: false, bid: 24, tiedAtSixty: true }),
  buildRamschInput({ A: 0, B: 47, C: 73 }, { noTrickPlayerIds: ["A"], pushCount: 2 }),
  PASSED,
])("getGameInput returns the recorded $kind input (case %#)", (input) => {
  expect(getGameInput(recordSingleGame(input))).toEqual(input);
});
