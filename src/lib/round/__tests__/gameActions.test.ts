import {
  buildNormalInput,
  buildPlayer,
  buildRamschInput,
  buildRound,
  getTotals,
  PASSED,
  recordGames,
} from "@test/builders";
import { roundSchema } from "../../schema/round";
import { NO_MODIFIERS } from "../../scoring/modifiers";
import { deleteGame, insertGame, recordGame, undoLastGame, updateGame } from "../gameActions";
import { finishRound, queueSpecialRound } from "../roundActions";
import { addPlayer, reorderSeats, setDealer, setPlayerActive } from "../seatActions";

const FOUR_PLAYER_ROUND = buildRound({ names: ["A", "B", "C", "D"] });
const CLUBS = buildNormalInput("A", "clubs");
const LOST_CLUBS = { ...CLUBS, won: false };

const getDealerIds = (round) => round.games.map(({ dealerId }) => dealerId);
const getIndexes = (round) => round.games.map(({ index }) => index);

function updateFirstGame(round, input, changes) {
  return updateGame(round, round.games[0].id, input, changes)._unsafeUnwrap();
}

describe("recordGame", () => {
  it("passes the deal around the table", () => {
    const round = recordGames(FOUR_PLAYER_ROUND, ...Array(5).fill(PASSED));
    expect(getDealerIds(round)).toEqual(["D", "A", "B", "C", "D"]);
  });

  it("rejects the dealer who sits out as declarer", () => {
    const result = recordGame(FOUR_PLAYER_ROUND, "game", buildNormalInput("D", "clubs"));
    expect(result.error).toEqual({ code: "declarerNotSeated", playerId: "D" });
  });

  it("rejects a game with two active players", () => {
    const round = setPlayerActive(buildRound(), "B", false)._unsafeUnwrap();
    const result = recordGame(round, "game", PASSED);
    expect(result.error).toEqual({ code: "tooFewActivePlayers", activePlayerCount: 2 });
  });
});

describe("updateGame", () => {
  it("turns a stored passed deal into one won Null", () => {
    const stored = roundSchema.parse(JSON.parse(JSON.stringify(recordGames(buildRound(), PASSED))));
    const round = updateFirstGame(stored, buildNormalInput("B", "null"));
    expect(round.games).toMatchObject([{ kind: "normal", type: "null", won: true, value: 23 }]);
  });

  it("leaves no level of the replaced game", () => {
    const input = buildNormalInput("A", "grand", { hand: true, schneider: true, contra: true });
    const round = updateFirstGame(recordGames(buildRound(), input), CLUBS);
    expect(round.games).toMatchObject([{ ...NO_MODIFIERS, type: "clubs", value: 24 }]);
  });

  it.each([
    buildRamschInput({ A: 0, B: 60, C: 60 }, { noTrickPlayerIds: ["A"], pushCount: 1 }),
    buildNormalInput("B", "hearts", { bid: 24, tiedAtSixty: true }),
  ])("leaves no field of the replaced $kind game", (input) => {
    const round = updateFirstGame(recordGames(buildRound(), input), CLUBS);
    expect(round).toEqual(recordGames(buildRound(), CLUBS));
  });

  it("includes a player who has become inactive since", () => {
    const round = setPlayerActive(recordGames(FOUR_PLAYER_ROUND, CLUBS), "B", false);
    const updated = updateFirstGame(round._unsafeUnwrap(), LOST_CLUBS);
    expect(getTotals(updated)).toEqual([-98, 30, 30, 30]);
  });

  it("excludes a player who has joined since", () => {
    const round = addPlayer(recordGames(buildRound(), CLUBS), buildPlayer("D"), 3)._unsafeUnwrap();
    expect(getTotals(updateFirstGame(round, LOST_CLUBS))).toEqual([-98, 40, 40, 0]);
  });

  it("includes the seats and the dealer of a game whose scoreDelta omits zeros", () => {
    const round = recordGames(FOUR_PLAYER_ROUND, CLUBS);
    const games = [{ ...round.games[0], scoreDelta: { A: 74 } }];
    expect(getTotals(updateFirstGame({ ...round, games }, LOST_CLUBS))).toEqual([-98, 30, 30, 30]);
  });

  it("derives the seats from a changed dealer", () => {
    const round = updateFirstGame(recordGames(FOUR_PLAYER_ROUND, CLUBS), CLUBS, { dealerId: "B" });
    expect(round.games[0]).toMatchObject({ dealerId: "B", seatIds: ["C", "D", "A"] });
    expect(round.dealerId).toBe("A");
  });

  it("derives the seats from the seat order at the time of the game", () => {
    const round = reorderSeats(recordGames(FOUR_PLAYER_ROUND, CLUBS), [..."DCBA"])._unsafeUnwrap();
    const [game] = updateFirstGame(round, CLUBS, { dealerId: "B" }).games;
    expect(game.seatIds).toEqual(["C", "D", "A"]);
  });

  it.each([
    ["A", "declarerNotSeated"],
    ["E", "playerNotActive"],
  ])("rejects dealer %s for a game of A with %s", (dealerId, code) => {
    const round = recordGames(FOUR_PLAYER_ROUND, CLUBS);
    expect(updateGame(round, round.games[0].id, CLUBS, { dealerId }).error).toMatchObject({ code });
  });

  it("rejects an unknown gameId", () => {
    expect(updateGame(buildRound(), "unknown", CLUBS).error).toEqual({ code: "gameNotFound" });
  });
});

describe("insertGame", () => {
  function insertFirstGame(round, input, changes) {
    const position = { gameId: "inserted", beforeGameId: round.games[0].id };
    return insertGame(round, position, input, changes)._unsafeUnwrap();
  }

  it("renumbers the later games and keeps their dealers and the next dealer", () => {
    const round = recordGames(FOUR_PLAYER_ROUND, PASSED, PASSED);
    const inserted = insertFirstGame(round, CLUBS, { dealerId: "C" });
    expect(inserted.games[0]).toMatchObject({ id: "inserted", seatIds: ["D", "A", "B"] });
    expect(getIndexes(inserted)).toEqual([0, 1, 2]);
    expect(getDealerIds(inserted)).toEqual(["C", "D", "A"]);
    expect(inserted.dealerId).toBe("B");
  });

  it("uses the players of the game that it precedes", () => {
    const round = addPlayer(recordGames(buildRound(), PASSED), buildPlayer("D"), 3)._unsafeUnwrap();
    expect(getTotals(insertFirstGame(round, LOST_CLUBS))).toEqual([-98, 40, 40, 0]);
  });

  it("neither uses up a queued deal nor triggers a Bock round", () => {
    const queued = queueSpecialRound(buildRound({ bockTriggers: ["re"] }), "entry", "bock");
    const round = recordGames(queued._unsafeUnwrap(), CLUBS);
    expect(insertFirstGame(round, { ...CLUBS, re: true }).queue).toEqual(round.queue);
  });

  it("works in a finished round", () => {
    const round = finishRound(recordGames(buildRound(), PASSED))._unsafeUnwrap();
    const inserted = insertFirstGame(round, CLUBS);
    expect(getTotals(inserted)).toEqual([74, 0, 0]);
    expect(inserted.status).toBe("finished");
  });
});

describe("deleteGame and undoLastGame", () => {
  const round = recordGames(FOUR_PLAYER_ROUND, CLUBS, PASSED, PASSED);

  it("closes up the game numbers and keeps all dealers when an earlier game is deleted", () => {
    const deleted = deleteGame(round, round.games[0].id)._unsafeUnwrap();
    expect(getIndexes(deleted)).toEqual([0, 1]);
    expect(getDealerIds(deleted)).toEqual(["A", "B"]);
    expect(deleted.dealerId).toBe("C");
    expect(getTotals(deleted)).toEqual([0, 0, 0, 0]);
  });

  it("treats deleting the last game as undo", () => {
    const deleted = deleteGame(round, round.games[2].id)._unsafeUnwrap();
    expect(deleted).toEqual(recordGames(FOUR_PLAYER_ROUND, CLUBS, PASSED));
  });

  it("gives the deal back to the row's dealer after a manual change", () => {
    expect(setDealer(round, "A").andThen(undoLastGame)._unsafeUnwrap().dealerId).toBe("B");
  });

  it("gives the deal to the next active player if the row's dealer is inactive", () => {
    const undone = setPlayerActive(round, "B", false).andThen(undoLastGame)._unsafeUnwrap();
    expect(undone.dealerId).toBe("C");
  });

  it("rejects undo without games", () => {
    expect(undoLastGame(buildRound()).error).toEqual({ code: "gameNotFound" });
  });
});
