import { buildNormalInput, buildRound, getTotals, PASSED, recordGames } from "@test/builders";
import { setPlayerActive } from "../../round/seatActions";
import { COUNTING_METHODS } from "../../schema/round";

const FOUR_NAMES = ["A", "B", "C", "D"];
const WON_CLUBS = buildNormalInput("A", "clubs");
const LOST_CLUBS = buildNormalInput("A", "clubs", { won: false });

describe("a game of value 24 while D deals and sits out", () => {
  it.each([
    ["classic", [24, 0, 0, 0]],
    ["plus", [24, 0, 0, 0]],
    ["minus", [0, 0, 0, 0]],
    ["seegerFabian", [74, 0, 0, 0]],
    ["bierlachs", [0, 24, 24, 0]],
  ])("scores a win under %s as %j", (method, [A, B, C, D]) => {
    const round = recordGames(buildRound({ names: FOUR_NAMES, method }), WON_CLUBS);
    expect(round.games[0].scoreDelta).toEqual({ A, B, C, D });
  });

  it.each([
    ["classic", [-48, 0, 0, 0]],
    ["plus", [0, 24, 24, 0]],
    ["minus", [-48, 0, 0, 0]],
    ["seegerFabian", [-98, 30, 30, 30]],
    ["bierlachs", [48, 0, 0, 0]],
  ])("scores a loss under %s as %j", (method, [A, B, C, D]) => {
    const round = recordGames(buildRound({ names: FOUR_NAMES, method }), LOST_CLUBS);
    expect(round.games[0]).toMatchObject({ value: 24, scoreDelta: { A, B, C, D } });
  });
});

it.each(COUNTING_METHODS)("scores a passed deal as 0 under %s", (method) => {
  const round = recordGames(buildRound({ method }), PASSED);
  expect(round.games[0]).toMatchObject({ value: 0, scoreDelta: { A: 0, B: 0, C: 0 } });
});

it("scores an overbid game as lost, even if it is entered as won", () => {
  const input = buildNormalInput("A", "hearts", { bid: 24, won: true });
  const round = recordGames(buildRound({ method: "classic" }), input);
  expect(round.games[0]).toMatchObject({ won: false, value: 30, scoreDelta: { A: -60 } });
});

it("counts the implied levels of a lost game", () => {
  const input = buildNormalInput("A", "hearts", { schneiderAnnounced: true, won: false });
  expect(getTotals(recordGames(buildRound({ method: "classic" }), input))).toEqual([-100, 0, 0]);
});

describe("Seeger-Fabian bonuses", () => {
  it.each([
    [3, false, 40],
    [4, false, 30],
    [5, false, 30],
    [8, false, 30],
    [3, true, 40],
    [4, true, 30],
    [5, true, 24],
    [6, true, 30],
  ])("%i players with officialFivePlayerTable %s get %i", (playerCount, isOfficial, bonus) => {
    const names = [..."ABCDEFGH"].slice(0, playerCount);
    const round = buildRound({ names, officialFivePlayerTable: isOfficial });
    const expected = [-98, ...Array(playerCount - 1).fill(bonus)];
    expect(getTotals(recordGames(round, LOST_CLUBS))).toEqual(expected);
  });

  it("counts and rewards only the active players", () => {
    const round = setPlayerActive(buildRound({ names: FOUR_NAMES }), "B", false)._unsafeUnwrap();
    expect(recordGames(round, LOST_CLUBS).games[0].scoreDelta).toEqual({ A: -98, C: 40, D: 40 });
  });

  it.each([
    [true, [146, 0, 0]],
    [false, [-242, 40, 40]],
  ])("does not multiply a bonus by Contra and Re (won %s)", (won, expected) => {
    const input = buildNormalInput("A", "clubs", { re: true, won });
    expect(getTotals(recordGames(buildRound(), input))).toEqual(expected);
  });
});

it("treats the first, second and fourth player as seated at the official five-player table", () => {
  const names = ["A", "B", "C", "D", "E"];
  const round = buildRound({ names, method: "plus", officialFivePlayerTable: true });
  expect(getTotals(recordGames(round, LOST_CLUBS))).toEqual([0, 24, 0, 24, 0]);
});
