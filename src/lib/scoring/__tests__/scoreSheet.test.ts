import {
  buildNormalInput,
  buildRamschInput,
  buildRound,
  PASSED,
  recordGames,
} from "@test/builders";
import { queueSpecialRound } from "../../round/roundActions";
import { addPlayer } from "../../round/seatActions";
import { buildScoreSheet } from "../scoreSheet";

const LOST_CLUBS = buildNormalInput("A", "clubs", { won: false });
const INPUTS = [
  buildNormalInput("A", "grand", { matadors: 2, hand: true }),
  LOST_CLUBS,
  PASSED,
  buildRamschInput({ A: 20, B: 70, C: 30 }),
  buildNormalInput("C", "null"),
];

const getRunningScores = (sheet) => sheet.rows.map(({ runningScores }) => runningScores);
const getRotationEnds = (sheet) => sheet.rows.map(({ endsRotation }) => endsRotation);
const addLateJoiner = (round) => addPlayer(round, { id: "D", name: "D" }, 3)._unsafeUnwrap();

describe("under Seeger-Fabian", () => {
  const sheet = buildScoreSheet(recordGames(buildRound(), ...INPUTS));

  it("keeps bonuses out of the running scores", () => {
    expect(getRunningScores(sheet)).toEqual([
      [96, null, null],
      [48, null, null],
      [null, null, null],
      [null, -70, null],
      [null, null, 23],
    ]);
  });

  it("sums the bonuses in the summary", () => {
    expect(sheet).toMatchObject({
      hasBonusRows: true,
      opponentBonusPerLoss: 40,
      columns: [
        { gamePoints: 48, declarerBonus: 0, opponentBonus: 0, total: 48 },
        { gamePoints: -70, declarerBonus: 0, opponentBonus: 40, total: -30 },
        { gamePoints: 23, declarerBonus: 50, opponentBonus: 40, total: 113 },
      ],
    });
  });

  it("has no bonus per loss when the player count changed between losses", () => {
    const round = recordGames(addLateJoiner(recordGames(buildRound(), LOST_CLUBS)), {
      ...LOST_CLUBS,
      declarerId: "B",
    });
    expect(buildScoreSheet(round).opponentBonusPerLoss).toBeNull();
  });
});

it("shows running totals under another method", () => {
  const sheet = buildScoreSheet(recordGames(buildRound({ method: "plus" }), ...INPUTS));
  expect(sheet.hasBonusRows).toBe(false);
  expect(getRunningScores(sheet)).toEqual([
    [96, null, null],
    [null, 24, 24],
    [null, null, null],
    [null, -46, null],
    [null, null, 47],
  ]);
});

it("continues a late joiner's column from their starting score", () => {
  const round = addLateJoiner(recordGames(buildRound({ method: "bierlachs" }), LOST_CLUBS));
  const sheet = buildScoreSheet(recordGames(round, buildNormalInput("B", "hearts")));
  expect(sheet.rows[1].runningScores).toEqual([null, null, 20, 68]);
  expect(sheet.columns[3]).toMatchObject({ startingScore: 48, gamePoints: 68, total: 68 });
});

it("has zero columns and no rows without games", () => {
  const column = { gamePoints: 0, declarerBonus: 0, opponentBonus: 0, total: 0 };
  expect(buildScoreSheet(buildRound())).toMatchObject({
    rows: [],
    columns: [column, column, column],
  });
});

describe("rotations", () => {
  it("end after one deal per active player", () => {
    const sheet = buildScoreSheet(recordGames(buildRound(), ...INPUTS));
    expect(getRotationEnds(sheet)).toEqual([false, false, true, false, false]);
  });

  it("exclude a repeated deal", () => {
    const round = queueSpecialRound(buildRound(), "entry", "ramsch")._unsafeUnwrap();
    const sheet = buildScoreSheet(recordGames(round, INPUTS[0], PASSED, PASSED, PASSED));
    expect(getRotationEnds(sheet)).toEqual([false, false, false, true]);
  });

  it("count the seated players of a game whose scoreDelta omits zeros", () => {
    const round = recordGames(buildRound(), PASSED, PASSED, PASSED);
    const games = round.games.map((game) => ({ ...game, scoreDelta: {} }));
    expect(getRotationEnds(buildScoreSheet({ ...round, games }))).toEqual([false, false, true]);
  });
});
