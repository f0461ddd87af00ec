import { buildNormalInput, buildPlayer, buildRound, getTotals, recordGames } from "@test/builders";
import { exportText, FIXTURE_TEXT, importText, parseFixture } from "./helpers";

const OTHER_TIMESTAMP = "2020-01-01T00:00:00.000Z";
const players = ["A", "B", "C"].map((name) => buildPlayer(name));
const round = recordGames(buildRound(), buildNormalInput("A", "clubs"));
const text = exportText([round], players);

describe("a file's player", () => {
  test("matches by id and createdAt after a rename", () => {
    const { rounds, newPlayers } = importText(text, {
      players: [buildPlayer("A", { name: "Anna" })],
    });
    expect(newPlayers.map(({ id }) => id)).toEqual(["B", "C"]);
    expect(rounds).toEqual([round]);
  });

  test("matches by name, regardless of letter case", () => {
    const { rounds, plan } = importText(text, { players: [buildPlayer("local", { name: "a" })] });
    expect(plan.matchedPlayerCount).toBe(1);
    expect(rounds[0].games[0].scoreDelta).toEqual({ local: 74, B: 0, C: 0 });
  });

  test("is added under a new id if another person has the id", () => {
    const other = buildPlayer("A", { name: "Otto", createdAt: OTHER_TIMESTAMP });
    const { rounds, newPlayers } = importText(text, { players: [other] });
    expect(newPlayers[0]).toMatchObject({ id: "new-1", name: "A" });
    expect(rounds[0].seatOrder).toEqual(["new-1", "B", "C"]);
  });

  test("is added under a new id if another, deleted person had the id", () => {
    const localRound = {
      ...buildRound({ id: "local" }),
      playerNames: { A: "Otto", B: "B", C: "C" },
    };
    const { newPlayers } = importText(text, { rounds: [localRound] });
    expect(newPlayers.map(({ id }) => id)).toEqual(["new-1", "B", "C"]);
  });

  test("gets a unique name if the namesake is already matched", () => {
    const { newPlayers } = importText(text, { players: [buildPlayer("A", { name: "B" })] });
    expect(newPlayers.map(({ name }) => name)).toEqual(["B (2)", "C"]);
  });

  test("gets a unique name within 30 characters", () => {
    const namesakes = ["A", "B"].map((id) => buildPlayer(id, { name: "x".repeat(30) }));
    const { newPlayers } = importText(exportText([], namesakes));
    expect(newPlayers[1].name).toBe(`${"x".repeat(26)} (2)`);
  });

  test("gets the least used colour", () => {
    const { newPlayers } = importText(text, { players: [buildPlayer("D", { colorIndex: 0 })] });
    expect(newPlayers.map(({ colorIndex }) => colorIndex)).toEqual([1, 2, 3]);
  });

  test("keeps their total if two ids are swapped", () => {
    const swapped = [
      buildPlayer("A", { name: "B", createdAt: OTHER_TIMESTAMP }),
      buildPlayer("B", { name: "A", createdAt: OTHER_TIMESTAMP }),
    ];
    const { rounds } = importText(text, { players: swapped });
    expect(rounds[0].games[0].scoreDelta).toEqual({ B: 74, A: 0, C: 0 });
  });
});

describe("an id found only in a name snapshot", () => {
  const snapshotText = exportText([round], players.slice(1));

  test("creates no player", () => {
    const { rounds, newPlayers } = importText(snapshotText);
    expect(newPlayers.map(({ id }) => id)).toEqual(["B", "C"]);
    expect(rounds).toEqual([round]);
  });

  test("stays linked to a local player with that id and name", () => {
    expect(importText(snapshotText, { players }).rounds).toEqual([round]);
  });

  test("gets a new id if another person has it", () => {
    const { rounds } = importText(snapshotText, { players: [buildPlayer("A", { name: "Otto" })] });
    expect(rounds[0].playerNames).toEqual({ "new-1": "A", B: "B", C: "C" });
  });

  test("gets a new id if a file's player is matched to it", () => {
    const renamedText = exportText([round], [buildPlayer("B", { name: "A" })]);
    const { rounds } = importText(renamedText, { players: [buildPlayer("A")] });
    expect(rounds[0].seatOrder).toEqual(["new-1", "A", "C"]);
  });
});

test("player ids are replaced in every field", () => {
  const file = parseFixture()._unsafeUnwrap();
  const localPlayers = [
    ...file.players.map((player, index) => ({ ...player, id: `local-${index}` })),
    buildPlayer("zoe", { name: "Otto" }),
  ];
  const { rounds } = importText(FIXTURE_TEXT, { players: localPlayers });
  expect(JSON.stringify(rounds)).not.toMatch(/greta|joerg|mehmet|wiebke|zoe/);
  expect(rounds.map(getTotals)).toEqual(file.rounds.map(getTotals));
});

describe("a round that is already stored", () => {
  const local = { players, rounds: [recordGames(round, buildNormalInput("B", "grand"))] };

  test("is named in the summary with both game counts", () => {
    expect(importText(text, local).plan).toMatchObject({
      newRoundCount: 0,
      newGameCount: 0,
      conflicts: [{ localRound: { id: "round-1", gameCount: 2 }, fileGameCount: 1 }],
    });
  });

  test("is kept beside the imported one by default, which gets new ids", () => {
    expect(importText(text, local).rounds).toMatchObject([
      { id: "new-1", games: [{ id: "new-2", roundId: "new-1" }] },
    ]);
  });

  test("can be replaced", () => {
    const resolutions = { "round-1": "replace" };
    expect(importText(text, { ...local, resolutions }).rounds).toEqual([round]);
  });

  test("can be skipped", () => {
    expect(importText(text, { ...local, resolutions: { "round-1": "skip" } }).rounds).toEqual([]);
  });
});

test("a game id that another round has gets a new value", () => {
  const { rounds } = importText(text, { players, rounds: [{ ...round, id: "other" }] });
  expect(rounds).toMatchObject([{ id: "round-1", games: [{ id: "new-1" }] }]);
});

test("an import is refused if the rounds index would exceed its size limit", () => {
  const rounds = Array.from({ length: 8000 }, (_, index) => buildRound({ id: `local-${index}` }));
  const error = importText(text, { rounds }).result._unsafeUnwrapErr();
  expect(error).toEqual({ code: "tooManyRounds", roundCount: 8001 });
});
