import { buildNormalInput, buildPlayer, buildRound, PASSED, recordGames } from "@test/builders";
import { deleteGame, recordGame, undoLastGame, updateGame } from "../gameActions";
import {
  createRound,
  finishRound,
  isListComplete,
  queueSpecialRound,
  reopenRound,
  updateRoundOptions,
} from "../roundActions";
import { exceedsRoundSizeLimit } from "../roundSize";
import { setPlayerActive } from "../seatActions";
import { summarizeRound } from "../summarizeRound";

const LOST_GRAND = buildNormalInput("A", "grand", { matadors: 4, won: false });

/** The penalties are 480, 0 and 0 at limit 301. */
const ROUND_AT_LIMIT = recordGames(
  buildRound({ method: "bierlachs", bierlachsLimit: 301 }),
  LOST_GRAND,
  LOST_GRAND,
);

describe("createRound", () => {
  it.each([
    ["AB", "A", "tooFewPlayers"],
    ["ABC", "D", "playerNotActive"],
  ])("rejects players %s with dealer %s as %s", (names, dealerId, code) => {
    const players = [...names].map((name) => buildPlayer(name));
    expect(createRound({ players, dealerId }).error).toMatchObject({ code });
  });

  it("stores no Bierlachs limit under another method", () => {
    expect(buildRound({ method: "plus", bierlachsLimit: 301 }).bierlachsLimit).toBeNull();
  });
});

describe("Bierlachs limit", () => {
  it.each([
    [301, 276, "open"],
    [301, 277, "finished"],
    [501, 476, "open"],
    [501, 477, "finished"],
  ])("%i with penalty %i + 24 leaves the round %s", (bierlachsLimit, penalty, expected) => {
    const round = buildRound({ method: "bierlachs", bierlachsLimit });
    const nearLimit = { ...round, startingScores: { B: penalty } };
    expect(recordGames(nearLimit, buildNormalInput("A", "clubs")).status).toBe(expected);
  });

  it.each([
    ["undo", undoLastGame],
    ["a deletion", (round) => deleteGame(round, round.games[0].id)],
    ["an edit", (round) => updateGame(round, round.games[0].id, PASSED)],
  ])("reopens the round after %s lowers the penalty", (_description, action) => {
    expect(action(ROUND_AT_LIMIT)._unsafeUnwrap().status).toBe("open");
  });

  it("finishes the round when an edit raises the penalty", () => {
    const round = undoLastGame(ROUND_AT_LIMIT)._unsafeUnwrap();
    const result = updateGame(round, round.games[0].id, { ...LOST_GRAND, contra: true });
    expect(result._unsafeUnwrap().status).toBe("finished");
  });

  it("overrides reopening by hand", () => {
    expect(reopenRound(ROUND_AT_LIMIT)._unsafeUnwrap().status).toBe("finished");
  });
});

describe("a round finished by hand", () => {
  const round = finishRound(recordGames(buildRound(), PASSED))._unsafeUnwrap();

  it("locks entry", () => {
    expect(recordGame(round, "game", PASSED).error).toEqual({ code: "roundFinished" });
  });

  it("stays finished after undo", () => {
    expect(undoLastGame(round)._unsafeUnwrap()).toMatchObject({ games: [], status: "finished" });
  });

  it("can be reopened", () => {
    expect(reopenRound(round)._unsafeUnwrap().status).toBe("open");
  });
});

it("re-scores no game and queues nothing when the options change", () => {
  const round = recordGames(buildRound(), { ...LOST_GRAND, re: true });
  const options = { bockTriggers: ["re"], schieberamsch: true, rateCents: 5 };
  expect(updateRoundOptions(round, options)._unsafeUnwrap()).toEqual({ ...round, ...options });
});

it("queues no special round for two active players", () => {
  const round = setPlayerActive(buildRound(), "A", false)._unsafeUnwrap();
  const result = queueSpecialRound(round, "entry", "bock");
  expect(result.error).toEqual({ code: "tooFewActivePlayers", activePlayerCount: 2 });
});

it.each([
  [null, false],
  [3, false],
  [2, true],
])("isListComplete with listLength %s after two passed deals is %s", (listLength, expected) => {
  expect(isListComplete(recordGames(buildRound({ listLength }), PASSED, PASSED))).toBe(expected);
});

describe("summarizeRound", () => {
  it("highlights nobody without games", () => {
    expect(summarizeRound(buildRound())).toMatchObject({ gameCount: 0, highlight: null });
  });

  it("highlights the leaders", () => {
    const { highlight } = summarizeRound(recordGames(buildRound(), LOST_GRAND));
    expect(highlight).toEqual({ playerIds: ["B", "C"], total: 40 });
  });

  it("highlights the beer buyer of a finished Bierlachs round", () => {
    expect(summarizeRound(ROUND_AT_LIMIT).highlight).toEqual({ playerIds: ["A"], total: 480 });
  });
});

it.each([
  [890_000, false],
  [910_000, true],
])("exceedsRoundSizeLimit with %i two-byte characters is %s", (characterCount, expected) => {
  const round = { ...buildRound(), title: "ä".repeat(characterCount) };
  expect(exceedsRoundSizeLimit(round)).toBe(expected);
});
