import { buildNormalInput, buildRound, getTotals, recordGames } from "@test/builders";
import { undoLastGame } from "../../round/gameActions";
import { checkImportSize, MAX_IMPORT_BYTE_COUNT } from "../limits";
import { parseExportFile, parseExportFileInSteps } from "../parseExportFile";
import { runStepsWithPauses } from "../steps";
import { exportText, FIXTURE_TEXT, parseFixture } from "./helpers";

const expected = parseFixture()._unsafeUnwrap();

function setField(file, path, value) {
  const keys = path.match(/[^.[\]]+/g);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], file);
  parent[keys.at(-1)] = value;
}

function parseWithField(path, value) {
  return parseFixture((file) => setField(file, path, value));
}

function exportLongRound(gameCount) {
  const round = recordGames(buildRound(), buildNormalInput("A", "clubs"));
  const games = Array.from({ length: gameCount }, (_, index) => {
    return { ...round.games[0], id: `game-${index}`, index };
  });
  return exportText([{ ...round, games }], []);
}

test("the committed skatpad-1 file opens", () => {
  expect(expected.players.map(({ name }) => name)).toEqual(["Greta", "Jörg", "Mehmet", "Wiebke"]);
  expect(expected.rounds.map(getTotals)).toEqual([
    [216, 46, -60, -632],
    [0, 321, 33, 33],
    [-86, 24, 24, 24, 24],
  ]);
});

describe("makes no difference:", () => {
  test("a byte order mark and CRLF", () => {
    const text = JSON.stringify(JSON.parse(FIXTURE_TEXT), null, 2).replaceAll("\n", "\r\n");
    expect(parseExportFile(`\uFEFF${text}`)._unsafeUnwrap()).toEqual(expected);
  });

  test("the order of the games", () => {
    expect(parseFixture((file) => file.games.reverse())._unsafeUnwrap()).toEqual(expected);
  });

  test.each([
    ["comment", "unknown"],
    ["players[0].photoUri", "file:///another-phone/greta.jpg"],
    ["rounds[0].dirty", true],
    ["rounds[0].bierlachsLimit", 301],
    ["rounds[0].playerNames.greta", undefined],
    ["rounds[0].playerNames.unseated", "Unseated"],
    ["rounds[1].title", null],
    ["rounds[1].finishedManually", undefined],
    ["rounds[1].status", "open"],
    ["rounds[2].finishedManually", undefined],
    ["games[0].bid", null],
    ["games[0].ramschPoints", undefined],
    ["games[2].type", ""],
    ["games[2].scoreDelta", {}],
    ["games[6].index", 40],
  ])("%s = %j", (path, value) => {
    expect(parseWithField(path, value)._unsafeUnwrap()).toEqual(expected);
  });
});

test("stored values and deltas are kept as written", () => {
  const { rounds } = parseFixture((file) => {
    file.games[0].value = 100;
    file.games[0].scoreDelta.greta = 100;
  })._unsafeUnwrap();
  expect([rounds[0].games[0].value, getTotals(rounds[0])[0]]).toEqual([100, 220]);
});

test("a correction reopens a round at its Bierlachs limit, but no other finished round", () => {
  const { rounds } = parseFixture((file) => {
    for (const round of file.rounds) round.finishedManually = undefined;
  })._unsafeUnwrap();
  const statuses = rounds.slice(1).map((round) => undoLastGame(round)._unsafeUnwrap().status);
  expect(statuses).toEqual(["open", "finished"]);
});

test("an inactive dealer passes the deal on", () => {
  const { rounds } = parseWithField("rounds[2].dealerId", "mehmet")._unsafeUnwrap();
  expect(rounds[2].dealerId).toBe("wiebke");
});

describe("rejects", () => {
  test.each(
    [
      ["", "notJson"],
      [FIXTURE_TEXT.slice(0, 500), "notJson"],
      [Buffer.from(FIXTURE_TEXT, "latin1").toString(), "notUtf8"],
      [Buffer.from(`\uFEFF${FIXTURE_TEXT}`, "utf16le").toString(), "notUtf8"],
      ["null", "unknownFormat"],
      ['{"format":"skatpad-2"}', "unknownFormat"],
      [`{"format":${"[".repeat(100_000)}${"]".repeat(100_000)}}`, "unknownFormat"],
    ].map(([text, code]) => ({ text, code })),
  )("text $# as $code", ({ text, code }) => {
    expect(parseExportFile(text)._unsafeUnwrapErr().code).toBe(code);
  });

  test.each([
    ["games", undefined, "fieldMissing"],
    ["players[0].id", 7, "fieldInvalid"],
    ["players[0].id", "__proto__", "fieldInvalid"],
    ["players[0].name", " ", "fieldInvalid"],
    ["players[1].id", "greta", "duplicateValue"],
    ["rounds[0].rateCents", -1, "fieldInvalid"],
    ["rounds[0].seatOrder", ["greta", "joerg", "greta"], "duplicateValue"],
    ["rounds[0].seatOrder", ["greta", "joerg", "unnamed"], "unknownReference"],
    ["rounds[0].dealerId", "zoe", "unknownReference"],
    ["rounds[0].inactive", ["zoe"], "unknownReference"],
    ["rounds[0].startingScores", { zoe: 5 }, "unknownReference"],
    ["rounds[1].bierlachsLimit", null, "fieldMissing"],
    ["rounds[1].id", "classic", "duplicateValue"],
    ["games[0]", 7, "fieldInvalid"],
    ["games[0].roundId", "absent", "unknownReference"],
    ["games[0].kind", "other", "fieldInvalid"],
    ["games[0].type", "passed", "fieldInvalid"],
    ["games[0].declarerId", null, "fieldMissing"],
    ["games[0].declarerId", "wiebke", "fieldInvalid"],
    ["games[0].matadors", 0, "fieldInvalid"],
    ["games[0].won", "true", "fieldInvalid"],
    ["games[0].seatIds", ["greta", "greta", "joerg"], "duplicateValue"],
    ["games[0].scoreDelta", { zoe: 5 }, "unknownReference"],
    ["games[0].scoreDelta.greta", 0.5, "fieldInvalid"],
    ["games[0].seatOrder", ["greta"], "fieldInvalid"],
    ["games[1].id", "classic-game-1", "duplicateValue"],
    ["games[1].index", 0, "duplicateValue"],
    ["games[2].declarerId", "greta", "fieldInvalid"],
    ["games[5].ramschPoints", null, "fieldMissing"],
    ["games[5].ramschPoints", { joerg: 0, mehmet: 47, wiebke: 72 }, "fieldInvalid"],
    ["games[5].noTrickPlayerIds", ["wiebke"], "fieldInvalid"],
  ])("%s = %j as %s", (path, value, code) => {
    expect(parseWithField(path, value)._unsafeUnwrapErr()).toMatchObject({
      code,
      location: { path },
    });
  });

  test("a game with its round, number and value", () => {
    expect(parseWithField("games[8].matadors", 12)._unsafeUnwrapErr()).toMatchObject({
      location: { roundNumber: 2, gameNumber: 2 },
      value: "12",
    });
  });

  test("a round above the size limit", () => {
    const error = parseExportFile(exportLongRound(5000))._unsafeUnwrapErr();
    expect(error).toEqual({ code: "roundTooLarge", roundNumber: 1, gameCount: 5000 });
  });

  test("a file one byte above 64 MB", () => {
    expect(checkImportSize(MAX_IMPORT_BYTE_COUNT).isOk()).toBe(true);
    const error = checkImportSize(67_108_865)._unsafeUnwrapErr();
    expect(error).toEqual({ code: "fileTooLarge", maxMegabyteCount: 64 });
  });
});

test("a long file pauses with increasing progress", async () => {
  const fractions = [];
  const steps = parseExportFileInSteps(exportLongRound(999));
  const result = await runStepsWithPauses(steps, async (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.25, 0.5, 1]);
  expect(result._unsafeUnwrap().rounds[0].games).toHaveLength(999);
});
