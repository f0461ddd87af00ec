import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { computeTotalSeries, countGameTypes } from "../roundStatistics";

test("a series holds the total after each game, bonuses included", () => {
  const round = recordGames(
    buildRound(),
    buildNormalInput("A", "grand", { matadors: 2, hand: true }),
    PASSED,
    buildNormalInput("A", "clubs", { won: false }),
  );
  expect(computeTotalSeries(round).map(({ totals }) => totals)).toEqual([
    [0, 146, 146, 48],
    [0, 0, 0, 40],
    [0, 0, 0, 40],
  ]);
});

test("a late joiner's series starts at their starting score", () => {
  const round = { ...buildRound({ method: "bierlachs" }), startingScores: { C: 90 } };
  expect(computeTotalSeries(round)[2]).toEqual({ playerId: "C", totals: [90] });
});

test("game types combine the Null games and omit types that were not played", () => {
  const { games } = recordGames(
    buildRound(),
    buildNormalInput("A", "null"),
    PASSED,
    buildNormalInput("B", "nullOuvertHand"),
    buildNormalInput("C", "grand"),
  );
  expect(countGameTypes(games)).toEqual([
    { type: "grand", gameCount: 1 },
    { type: "null", gameCount: 2 },
    { type: "passed", gameCount: 1 },
  ]);
});
