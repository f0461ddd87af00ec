import { buildPlayer } from "@test/builders";
import { validatePlayerName } from "../playerName";

const PLAYERS = [buildPlayer("Anna"), buildPlayer("J\u00fcrgen")];

describe("validatePlayerName", () => {
  it.each([
    ["one character", "B", "B"],
    ["surrounding whitespace", "  Ben\n", "Ben"],
    ["30 characters", "x".repeat(30), "x".repeat(30)],
    ["30 emoji", "🃏".repeat(30), "🃏".repeat(30)],
    ["a name that differs by a diacritic", "Jurgen", "Jurgen"],
    ["a decomposed name", "Bjo\u0308rn", "Bj\u00f6rn"],
  ])("accepts %s", (_description, text, expected) => {
    expect(validatePlayerName(text, PLAYERS).value).toBe(expected);
  });

  it.each(["", "   "])("rejects '%s' as empty", (text) => {
    expect(validatePlayerName(text, PLAYERS).error).toEqual({ code: "nameEmpty" });
  });

  it("rejects 31 characters", () => {
    const result = validatePlayerName("x".repeat(31), PLAYERS);
    expect(result.error).toEqual({ code: "nameTooLong", maxLength: 30 });
  });

  it.each([
    ["letter case", "aNNA", "Anna"],
    ["whitespace", " Anna ", "Anna"],
    ["normalization form", "Ju\u0308rgen", "J\u00fcrgen"],
    ["letter case and normalization form", "JU\u0308RGEN", "J\u00fcrgen"],
  ])("rejects a name that differs only in %s", (_description, text, name) => {
    expect(validatePlayerName(text, PLAYERS).error).toEqual({ code: "nameTaken", name });
  });
});
