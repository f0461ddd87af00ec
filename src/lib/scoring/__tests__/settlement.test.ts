import { buildNormalInput, buildRound, recordGames } from "@test/builders";
import { addPlayer, setPlayerActive } from "../../round/seatActions";
import { SETTLEMENT_MODES } from "../../schema/round";
import { computeSettlement } from "../settlement";

/** Sets the totals through `startingScores`, which Average and Pairwise include. */
function buildRoundWithTotals(totals, overrides) {
  const names = [..."ABCDEFGH"].slice(0, totals.length);
  const startingScores = Object.fromEntries(names.map((name, index) => [name, totals[index]]));
  return { ...buildRound({ names, ...overrides }), startingScores };
}

function getAmounts(round) {
  return computeSettlement(round).entries.map(({ amountCents }) => amountCents);
}

describe("average", () => {
  it.each([
    ["a rate of 5 cents", [100, 0, -100], { rateCents: 5 }, [500, 0, -500]],
    ["a rate of 0", [100, 0, -100], { rateCents: 0 }, [0, 0, 0]],
    ["thirds", [48, 40, 40], {}, [6, -3, -3]],
    ["a negative leftover", [0, 0, 1], {}, [-1, 0, 1]],
    ["halves, rounded away from zero", [0, 0, 1, 1], {}, [-1, -1, 1, 1]],
    ["a small debt, without −0", [1, 0, 0, 0], {}, [0, 0, 0, 0]],
    ["1/2 cent", [0, 101, -101], { rateDivisor: 2 }, [0, 51, -51]],
    ["1/4 cent", [0, 90, -90], { rateDivisor: 4 }, [0, 23, -23]],
    ["1/10 cent", [0, 144, -144], { rateDivisor: 10 }, [0, 14, -14]],
    ["a quotient that is rounded only once", [0, 0, 1], { rateDivisor: 2 }, [0, 0, 0]],
    ["Bierlachs, inverted", [300, 200, 100], { method: "bierlachs" }, [-100, 0, 100]],
  ])("settles %s", (_description, totals, overrides, expected) => {
    expect(getAmounts(buildRoundWithTotals(totals, overrides))).toEqual(expected);
  });

  it("includes inactive players in the mean", () => {
    const round = setPlayerActive(buildRoundWithTotals([120, 0, 0, 0]), "D", false)._unsafeUnwrap();
    expect(getAmounts(round)).toEqual([90, -30, -30, -30]);
  });

  it("reports the average and each difference from it", () => {
    expect(computeSettlement(buildRoundWithTotals([90, 40, -10]))).toMatchObject({
      averageTotal: 40,
      entries: [{ pointDifference: 50 }, { pointDifference: 0 }, { pointDifference: -50 }],
    });
  });
});

describe("pairwise", () => {
  it.each([
    [{}, [170, -10, -160]],
    [{ rateDivisor: 4 }, [43, -3, -40]],
    [{ method: "bierlachs" }, [-170, 10, 160]],
  ])("settles totals 100, 40 and −10 with %j", (overrides, expected) => {
    const options = { settlementMode: "pairwise", ...overrides };
    expect(getAmounts(buildRoundWithTotals([100, 40, -10], options))).toEqual(expected);
  });
});

describe("games attended", () => {
  function buildRoundWithLateJoiner(method) {
    const round = recordGames(buildRound({ method }), buildNormalInput("A", "grand"));
    return addPlayer(round, { id: "D", name: "D" }, 3)._unsafeUnwrap();
  }

  it("charges nobody for a game that they missed", () => {
    // Game 1 among three: 32, −16, −16. Game 2 among four: −6, 18, −6, −6.
    const round = recordGames(buildRoundWithLateJoiner("classic"), buildNormalInput("B", "clubs"));
    expect(getAmounts(round)).toEqual([26, 2, -22, -6]);
  });

  it("does not charge a Bierlachs starting penalty", () => {
    expect(getAmounts(buildRoundWithLateJoiner("bierlachs"))).toEqual([32, -16, -16, 0]);
  });

  it("rounds once, after summing the games", () => {
    const hearts = buildNormalInput("A", "hearts");
    const round = buildRound({ method: "classic", settlementMode: "gamesAttended" });
    expect(getAmounts(recordGames(round, hearts, hearts, hearts))).toEqual([40, -20, -20]);
  });

  it("counts the seats and the dealer of a game whose scoreDelta omits zeros", () => {
    const names = ["A", "B", "C", "D"];
    const round = recordGames(
      buildRound({ names, method: "classic", settlementMode: "gamesAttended" }),
      buildNormalInput("A", "grand"),
    );
    const games = [{ ...round.games[0], scoreDelta: { A: 48 } }];
    expect(getAmounts({ ...round, games })).toEqual([36, -12, -12, -12]);
  });
});

it.each(SETTLEMENT_MODES)("settles a round without games at 0 in mode %s", (settlementMode) => {
  const entry = { total: 0, pointDifference: 0, amountCents: 0 };
  expect(computeSettlement(buildRound({ method: "bierlachs", settlementMode }))).toMatchObject({
    averageTotal: 0,
    entries: [entry, entry, entry],
    payments: [],
  });
});

it("lets the largest debtor pay the largest creditor until all are level", () => {
  expect(computeSettlement(buildRoundWithTotals([30, -40, 70, -60])).payments).toEqual([
    { payerId: "D", payeeId: "C", amountCents: 60 },
    { payerId: "B", payeeId: "A", amountCents: 30 },
    { payerId: "B", payeeId: "C", amountCents: 10 },
  ]);
});
