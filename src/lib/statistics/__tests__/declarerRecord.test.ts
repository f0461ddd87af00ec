import { buildNormalInput, buildRamschInput, buildRound, recordGames } from "@test/builders";
import { computeDeclarerRecord, findBestGame, getWinPercentage } from "../declarerRecord";

const { games } = recordGames(
  buildRound(),
  buildNormalInput("A", "clubs"),
  buildNormalInput("A", "grand", { matadors: 4, won: false }),
  buildNormalInput("A", "grand"),
  buildNormalInput("B", "grand"),
  buildRamschInput({ A: 120, B: 0, C: 0 }, { noTrickPlayerIds: ["B", "C"], durchmarsch: true }),
);

test("a record counts the player's games as declarer, and no Ramsch", () => {
  expect(computeDeclarerRecord(games, "A")).toMatchObject({ gameCount: 3, wonCount: 2 });
});

test("the best game is the earliest won declarer's game of the highest value", () => {
  expect(findBestGame(games)).toBe(games[2]);
});

test("the win percentage is rounded to a whole number", () => {
  expect(getWinPercentage(computeDeclarerRecord(games, "A"))).toBe(67);
});

test("a player who never declared has no best game and no win percentage", () => {
  const record = computeDeclarerRecord(games, "C");
  expect([record.bestGame, getWinPercentage(record)]).toEqual([null, null]);
});
