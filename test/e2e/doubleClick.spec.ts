import { buildNormalInput } from "../builders";
import { expect, test } from "./support/fixtures";
import { buildSeed } from "./support/seeds";
import { getControl, openSeededRound, pressControl, submitEntry } from "./support/steps";

const FIRST_ROW = /#1 Ben: Clubs \+24/;
const GRAND_ROW = /#2 Anna: Grand \+48/;

async function expectGameRows(page, expectedRows) {
  // The action bar is enabled again once every write has settled.
  await expect(getControl(page, "Undo last game")).toBeEnabled();
  await pressControl(page, "Games", "tab");
  await expect(page.getByTestId("game-row")).toHaveText(expectedRows);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openSeededRound(page, buildSeed({ inputs: [buildNormalInput("Ben", "clubs")] }));
  // With timers paused, the second click is within the double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 600_000);
});

test("a double click on Won records one game", async ({ page }) => {
  await page.getByTestId("tile-Anna").click();

  await getControl(page, "Won").dblclick();

  await page.clock.resume();
  await expectGameRows(page, [GRAND_ROW, FIRST_ROW]);
});

test("a second click that arrives after Game entry has closed undoes nothing", async ({ page }) => {
  const undoBox = await getControl(page, "Undo last game").boundingBox();
  await page.getByTestId("tile-Anna").click();
  await submitEntry(page, "Won");

  await page.mouse.click(undoBox.x + undoBox.width / 2, undoBox.y + undoBox.height / 2);

  await page.clock.resume();
  await expectGameRows(page, [GRAND_ROW, FIRST_ROW]);
});

test("a double click on Passed in records one deal", async ({ page }) => {
  await getControl(page, "Passed in").dblclick({ delay: 50 });

  await page.clock.resume();
  await expectGameRows(page, [/#2 passed 0/, FIRST_ROW]);
});
