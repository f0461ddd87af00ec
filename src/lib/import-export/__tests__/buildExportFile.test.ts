import { buildNormalInput, buildPlayer, buildRound, getTotals, recordGames } from "@test/builders";
import { buildExportFile, buildRoundExportFile, serializeExportFile } from "../buildExportFile";
import { getFullExportFileName, getRoundFileName } from "../exportFileName";
import { exportText, importText } from "./helpers";

const players = ["A", "B", "C", "D"].map((name) => buildPlayer(name, { photoUri: "photos/1.jpg" }));
const round = recordGames(
  buildRound(),
  buildNormalInput("A", "grand", { matadors: 2, hand: true }),
  buildNormalInput("A", "clubs", { won: false }),
);

test("an exported round that was deleted is restored with identical totals", () => {
  const text = serializeExportFile(buildRoundExportFile(round, players));
  const { rounds, newPlayers } = importText(text, { players });
  expect({ rounds, newPlayers }).toEqual({ rounds: [round], newPlayers: [] });
  expect(getTotals(rounds[0])).toEqual([48, 40, 40]);
});

test("a round without games is exported and imported", () => {
  expect(importText(exportText([buildRound()], players)).rounds).toEqual([buildRound()]);
});

test("a round's export has only its players, and a full export has all", () => {
  expect(buildRoundExportFile(round, players).players).toHaveLength(3);
  expect(buildExportFile([round], players).players).toHaveLength(4);
});

test("photos are omitted", () => {
  expect(exportText([round], players)).not.toContain("photo");
});

test("snapshots have the current names, and keep those of deleted players", () => {
  const { rounds } = buildExportFile([round], [buildPlayer("A", { name: "Anna" })]);
  expect(rounds[0].playerNames).toEqual({ A: "Anna", B: "B", C: "C" });
});

test.each(['=1+"2"\\', "Jörg 🃏", "J\uFFFDrg"])("the name %s is imported unchanged", (name) => {
  expect(importText(exportText([], [buildPlayer("A", { name })])).newPlayers[0].name).toBe(name);
});

describe("file name", () => {
  const createdAt = new Date(2027, 0, 8, 23, 30).toISOString();

  test.each([
    ["", "Wenzel-2027-01-08.json"],
    ["Bei Jörg", "Wenzel-Bei-Jörg-2027-01-08.json"],
    ['../a/b:*?"<>|#% 🃏', "Wenzel-a-b-2027-01-08.json"],
  ])("of a round titled %j", (title, expectedName) => {
    expect(getRoundFileName({ title, createdAt })).toBe(expectedName);
  });

  test("of a full export", () => {
    expect(getFullExportFileName(createdAt)).toBe("Wenzel-Backup-2027-01-08.json");
  });
});
