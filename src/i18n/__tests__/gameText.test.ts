import {
  buildNormalInput,
  buildRamschInput,
  buildRound,
  PASSED,
  recordGames,
} from "@test/builders";
import { createI18n } from "../createI18n";
import {
  formatDeclarationArithmetic,
  formatRamschArithmetic,
  listGameArithmetic,
} from "../gameArithmetic";
import { formatGameAbbreviation, formatGameResult, getGameNotation } from "../gameNotation";

const { t } = createI18n("en");
const NAMES = { A: "Anna", B: "Ben", C: "Clara" };
const getName = (playerId) => NAMES[playerId];

const GRAND = buildNormalInput("A", "grand", { matadors: 2, hand: true, schneider: true });
const OUVERT = buildNormalInput("A", "grand", { matadors: 4, ouvert: true, re: true });
const LOST_CLUBS = buildNormalInput("A", "clubs", { withMatadors: false, won: false });
const OVERBID = buildNormalInput("A", "hearts", { bid: 24, contra: true, won: false });
const NULL = buildNormalInput("A", "nullOuvert", { contra: true });
const RAMSCH = buildRamschInput({ A: 0, B: 47, C: 73 }, { noTrickPlayerIds: ["A"] });
const TIED_RAMSCH = buildRamschInput({ A: 50, B: 20, C: 50 });
const DURCHMARSCH = buildRamschInput(
  { A: 0, B: 120, C: 0 },
  { noTrickPlayerIds: ["A", "C"], durchmarsch: true },
);

/** Ben deals. */
function buildGame(input) {
  return recordGames(buildRound({ dealerId: "B" }), input).games[0];
}

test.each([
  ["#1 Anna: Grand Hand schneider +120 (dealer Ben)", GRAND],
  ["#1 Anna: Grand Hand ouvert Re +1056 (dealer Ben)", OUVERT],
  ["#1 Anna: Hearts Contra overbid −120 (dealer Ben)", OVERBID],
  ["#1 Anna: Null Ouvert Contra +92 (dealer Ben)", NULL],
  ["#1 Clara: Ramsch −146 (dealer Ben)", RAMSCH],
  ["#1 passed 0 (dealer Ben)", PASSED],
])("the notation reads %s", (expected, input) => {
  expect(getGameNotation(t, buildGame(input), getName).text).toBe(expected);
});

test("the German notation uses the players' terms", () => {
  const { text } = getGameNotation(createI18n("de").t, buildGame(OVERBID), getName);
  expect(text).toBe("#1 Anna: Herz Kontra überreizt −120 (Geber Ben)");
});

test.each([
  ["Anna won Grand 120", GRAND],
  ["Anna lost Clubs −48", LOST_CLUBS],
  ["Clara lost Ramsch −146", RAMSCH],
  ["Clara and Anna lost Ramsch −50", TIED_RAMSCH],
  ["Ben won Durchmarsch 120", DURCHMARSCH],
  ["Passed in", PASSED],
])("the banner reads %s", (expected, input) => {
  expect(formatGameResult(t, buildGame(input), getName)).toBe(expected);
});

test.each([
  ["w2 H Sn", GRAND],
  ["wo1", LOST_CLUBS],
  ["Null O C", NULL],
  ["Ramsch", RAMSCH],
])("the abbreviation reads %s", (expected, input) => {
  expect(formatGameAbbreviation(t, buildGame(input))).toBe(expected);
});

test.each([
  ["with 2, game 3, Hand 4, Schneider 5 × 24", GRAND, false],
  ["with 1, bid 24: 3 × 10, Contra × 2", OVERBID, false],
  ["Null Ouvert 46, Contra × 2, Bock × 2", NULL, true],
])("the entry arithmetic reads %s", (expected, input, bock) => {
  expect(formatDeclarationArithmetic(t, input, bock)).toBe(expected);
});

test.each([
  ["50 card points", TIED_RAMSCH, false],
  ["73 × 2, Anna took no trick", RAMSCH, false],
  ["120 card points", DURCHMARSCH, false],
  ["50 × 4 × 2, 2 pushes, Bock", { ...TIED_RAMSCH, pushCount: 2 }, true],
])("the Ramsch arithmetic reads %s", (expected, input, bock) => {
  expect(formatRamschArithmetic(t, input, bock, getName)).toBe(expected);
});

test.each([
  [["with 2", "5 × 24"], GRAND],
  [["without 1", "2 × 12 × 2"], LOST_CLUBS],
  [["with 1", "bid 24", "3 × 10 × 2 × 2"], OVERBID],
  [["46 × 2"], NULL],
  [[], PASSED],
])("a row's arithmetic is %j", (expected, input) => {
  expect(listGameArithmetic(t, buildGame(input), getName)).toEqual(expected);
});
