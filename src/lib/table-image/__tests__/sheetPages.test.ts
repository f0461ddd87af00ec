import { buildNormalInput, buildRound, PASSED, recordGames } from "@test/builders";
import { buildScoreSheet } from "../../scoring/scoreSheet";
import { getImageFileName } from "../imageFileName";
import { splitIntoPages } from "../sheetPages";

function buildPages(...inputs) {
  return splitIntoPages(buildScoreSheet(recordGames(buildRound(), ...inputs)));
}

test.each([
  [0, [0]],
  [60, [60]],
  [61, [60, 1]],
  [130, [60, 60, 10]],
])("%i games are split into pages of %j", (gameCount, expectedRowCounts) => {
  const pages = buildPages(...Array(gameCount).fill(PASSED));
  expect(pages.map(({ rows }) => rows.length)).toEqual(expectedRowCounts);
});

test("a page opens with the running scores on which the previous one closed", () => {
  const pages = buildPages(
    buildNormalInput("A", "clubs"),
    buildNormalInput("B", "grand", { won: false }),
    ...Array(58).fill(PASSED),
    buildNormalInput("A", "clubs"),
  );
  expect(pages).toMatchObject([
    { firstGameNumber: 1, openingScores: [0, 0, 0], closingScores: [24, -96, 0] },
    { firstGameNumber: 61, openingScores: [24, -96, 0], closingScores: [48, -96, 0] },
  ]);
});

test.each([
  [1, "Wenzel-Friday-Skat-2027-01-08.png"],
  [2, "Wenzel-Friday-Skat-2027-01-08.2.png"],
])("the file name of the last of %i pages is %s", (pageCount, expectedName) => {
  const round = { title: "Friday Skat!", createdAt: "2027-01-08T19:00:00" };
  expect(getImageFileName(round, { pageNumber: pageCount, pageCount })).toBe(expectedName);
});
