import {
  buildNormalInput,
  buildPlayer,
  buildRound,
  getTotals,
  PASSED,
  recordGames,
} from "@test/builders";
import { getNextDeal } from "../deals";
import { finishRound } from "../roundActions";
import { addPlayer, removePlayer, reorderSeats, setDealer, setPlayerActive } from "../seatActions";

const FIVE_PLAYER_ROUND = buildRound({ names: [..."ABCDE"], dealerId: "B" });
const JOINER = buildPlayer("J");

function setInactive(round, ...playerIds) {
  return playerIds.reduce(
    (current, playerId) => setPlayerActive(current, playerId, false)._unsafeUnwrap(),
    round,
  );
}

const getSeats = (round) => getNextDeal(round)._unsafeUnwrap().seatIds;

describe("setPlayerActive", () => {
  it("passes the deal on when the next dealer is set inactive", () => {
    const round = setInactive(FIVE_PLAYER_ROUND, "B");
    expect(round.dealerId).toBe("C");
    expect(getSeats(round)).toEqual(["D", "E", "A"]);
  });

  it("skips an inactive player in the rotation", () => {
    expect(recordGames(setInactive(FIVE_PLAYER_ROUND, "C"), PASSED).dealerId).toBe("D");
  });

  it("returns a reactivated player to their seat", () => {
    const round = setPlayerActive(setInactive(FIVE_PLAYER_ROUND, "D"), "D", true)._unsafeUnwrap();
    expect(getSeats(round)).toEqual(["C", "D", "E"]);
  });

  it("gives the deal to the first player who is reactivated", () => {
    const round = setInactive(buildRound(), "A", "B", "C");
    expect(setPlayerActive(round, "B", true)._unsafeUnwrap().dealerId).toBe("B");
  });

  it("uses the official five-player seats when five of six are active", () => {
    const round = buildRound({ names: [..."ABCDEF"], officialFivePlayerTable: true });
    expect(getSeats(setInactive(round, "B"))).toEqual(["A", "C", "E"]);
  });
});

describe("setDealer", () => {
  it("continues the rotation from the chosen player", () => {
    const round = recordGames(setDealer(FIVE_PLAYER_ROUND, "D")._unsafeUnwrap(), PASSED);
    expect(round).toMatchObject({ games: [{ dealerId: "D" }], dealerId: "E" });
  });

  it("rejects an inactive player", () => {
    const result = setDealer(setInactive(FIVE_PLAYER_ROUND, "D"), "D");
    expect(result.error).toEqual({ code: "playerNotActive", playerId: "D" });
  });
});

describe("addPlayer", () => {
  it.each([
    [0, "JABC"],
    [2, "ABJC"],
    [3, "ABCJ"],
  ])("seats the player at index %i and keeps the dealer", (seatIndex, expected) => {
    expect(addPlayer(buildRound(), JOINER, seatIndex)._unsafeUnwrap()).toMatchObject({
      seatOrder: [...expected],
      dealerId: "C",
      playerNames: { J: "J" },
    });
  });

  it.each([
    ["classic", undefined, 0],
    ["bierlachs", undefined, 48],
    ["bierlachs", 30, 30],
    ["bierlachs", 0, 0],
  ])("under %s with startingScore %s starts at %i", (method, startingScore, expected) => {
    const round = recordGames(buildRound({ method }), buildNormalInput("A", "grand"));
    expect(getTotals(addPlayer(round, JOINER, 3, startingScore)._unsafeUnwrap())[3]).toBe(expected);
  });

  it.each([
    ["average", "gamesAttended"],
    ["pairwise", "pairwise"],
  ])("maps settlement mode %s to %s", (settlementMode, expected) => {
    const round = addPlayer(buildRound({ settlementMode }), JOINER, 0)._unsafeUnwrap();
    expect(round.settlementMode).toBe(expected);
  });

  it("rejects a player who is already seated", () => {
    const result = addPlayer(buildRound(), buildPlayer("A"), 0);
    expect(result.error).toEqual({ code: "playerAlreadySeated", playerId: "A" });
  });

  it("rejects a finished round", () => {
    const round = finishRound(buildRound())._unsafeUnwrap();
    expect(addPlayer(round, JOINER, 0).error).toEqual({ code: "roundFinished" });
  });
});

describe("removePlayer", () => {
  it("removes every reference to a player who was active in no game", () => {
    const round = buildRound({ method: "bierlachs", settlementMode: "pairwise" });
    const joined = setInactive(addPlayer(round, JOINER, 1, 30)._unsafeUnwrap(), "J");
    const removed = removePlayer(recordGames(joined, PASSED), "J")._unsafeUnwrap();
    expect(removed).toEqual(recordGames(round, PASSED));
  });

  it.each([
    ["B", "C"],
    ["E", "A"],
  ])("passes the deal from removed dealer %s to %s", (dealerId, expected) => {
    const round = buildRound({ names: [..."ABCDE"], dealerId });
    expect(removePlayer(round, dealerId)._unsafeUnwrap().dealerId).toBe(expected);
  });

  it("rejects a player who was active and sat out", () => {
    const result = removePlayer(recordGames(FIVE_PLAYER_ROUND, PASSED), "A");
    expect(result.error).toEqual({ code: "playerHasGames", playerId: "A" });
  });

  it("rejects a seated player of a game whose scoreDelta omits zeros", () => {
    const round = recordGames(FIVE_PLAYER_ROUND, PASSED);
    const games = [{ ...round.games[0], scoreDelta: {} }];
    expect(removePlayer({ ...round, games }, "C").error).toMatchObject({ code: "playerHasGames" });
  });

  it("keeps at least three players", () => {
    expect(removePlayer(buildRound(), "A").error).toEqual({ code: "tooFewPlayers" });
  });
});

describe("reorderSeats", () => {
  it("changes the next seats and not those of earlier games", () => {
    const round = reorderSeats(recordGames(FIVE_PLAYER_ROUND, PASSED), [..."EDCBA"]);
    expect(getSeats(round._unsafeUnwrap())).toEqual(["B", "A", "E"]);
    expect(round._unsafeUnwrap().games[0].seatIds).toEqual(["C", "D", "E"]);
  });

  it.each(["AB", "ABB", "ABJ", "ABCA"])("rejects %s as an order of ABC", (seatOrder) => {
    expect(reorderSeats(buildRound(), [...seatOrder]).error).toEqual({ code: "seatOrderMismatch" });
  });
});
