import { createI18n } from "../createI18n";
import { formatImportFailure } from "../importText";

const { t } = createI18n("en");

describe("formatImportFailure", () => {
  test.each([
    [{ path: "games" }, "At the top of the file: “games” is missing."],
    [{ path: "players[2].name" }, "Player 3 of the file: “name” is missing."],
    [{ path: "players[2]" }, "Player 3 of the file: “players[2]” is missing."],
    [{ path: "rounds[1].method", roundNumber: 2 }, "Round 2 of the file: “method” is missing."],
    [{ path: "games[40].roundId" }, "Game 41 of the file: “roundId” is missing."],
    [
      { path: "games[40].seatIds[1]", roundNumber: 2, gameNumber: 5 },
      "Round 2 of the file, game 5: “seatIds[1]” is missing.",
    ],
  ])("names the location %j", (location, expected) => {
    expect(formatImportFailure(t, { code: "fieldMissing", location })).toBe(expected);
  });

  test("names an unknown format", () => {
    expect(formatImportFailure(t, { code: "unknownFormat", value: '"skatpad-2"' })).toBe(
      'The file has the unknown format "skatpad-2". Wenzel reads “skatpad-1”.',
    );
  });

  test("says that a file without a format is not an export", () => {
    expect(formatImportFailure(t, { code: "unknownFormat", value: null })).toMatch(
      /^This is not a Wenzel export/,
    );
  });

  test("does not interpret template syntax in a rejected value", () => {
    const value = '"$t(common.save) {{location}}"';
    const failure = { code: "fieldInvalid", location: { path: "players[0].id" }, value };
    expect(formatImportFailure(t, failure)).toBe(
      `Player 1 of the file: “id” has the invalid value ${value}.`,
    );
  });
});
