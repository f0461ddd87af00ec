import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { summarizeRound } from "@/lib/round/summarizeRound";
import { createI18n } from "../createI18n";
import { formatNameList, formatRoundResult, shortenName } from "../roundText";

const { t } = createI18n("en");

test.each([
  [["Anna"], "Anna"],
  [["Anna", "Ben"], "Anna and Ben"],
  [["Anna", "Ben", "Clara"], "Anna, Ben and Clara"],
])("formatNameList(%j) is %s", (names, expected) => {
  expect(formatNameList(t, names)).toBe(expected);
});

test.each([
  ["No games yet", "classic", []],
  ["All level", "classic", [PASSED]],
  ["A leads with 24", "classic", [buildNormalInput("A", "clubs")]],
  [
    "B and C buy the beer",
    "bierlachs",
    [buildNormalInput("A", "grand", { ouvert: true, re: true })],
  ],
])("formatRoundResult reads %s", (expected, method, inputs) => {
  const summary = summarizeRound(recordGames(buildRound({ method }), ...inputs));
  expect(formatRoundResult(t, summary, (playerId) => playerId)).toBe(expected);
});

test.each([
  ["x".repeat(14), "x".repeat(14)],
  ["x".repeat(15), `${"x".repeat(13)}…`],
  ["🂡".repeat(15), `${"🂡".repeat(13)}…`],
])("shortenName(%s) is %s", (name, expected) => {
  expect(shortenName(name)).toBe(expected);
});
