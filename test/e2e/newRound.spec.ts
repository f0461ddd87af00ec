import { expect, test } from "./support/fixtures";
import {
  createSeatedPlayers,
  enterGame,
  expectTotals,
  getBanner,
  openFirstRound,
  pressControl,
  startRoundWithAutoSave,
} from "./support/steps";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "No rounds yet" })).toBeVisible();
  await pressControl(page, "New round");
  await createSeatedPlayers(page, ["Anna", "Ben", "Clara"]);
});

test("the first game of an empty install survives a reload", async ({ page }) => {
  await startRoundWithAutoSave(page);
  await enterGame(page, "Anna", { options: ["with 2"], extras: ["Hand"], result: "Won" });

  await page.reload();
  await openFirstRound(page);

  await expect(getBanner(page)).toContainText("Anna won Grand 96");
  await expectTotals(page, { Anna: "146", Ben: "0", Clara: "0" });
});

test("Return keeps the name field focused for the next name", async ({ page }) => {
  await expect(page.getByLabel("New player’s name")).toBeFocused();
});

test("a declarer chosen in the sheet applies before the next tap", async ({ page }) => {
  await startRoundWithAutoSave(page);
  await page.getByTestId("tile-Anna").click();
  await page.getByRole("button", { name: /Change the declarer/ }).click();

  await page.getByRole("radio", { name: "Ben" }).click();
  await page.getByRole("button", { name: /^Won/ }).click();

  await expectTotals(page, { Anna: "0", Ben: "98", Clara: "0" });
});

test("dragging a seat changes the seat order", async ({ page }) => {
  const seats = page.getByTestId("seat");
  const handle = page.getByTestId("drag-Anna");
  const sourceBox = await handle.boundingBox();
  const targetBox = await page.getByTestId("drag-Clara").boundingBox();
  const x = sourceBox.x + sourceBox.width / 2;

  await handle.hover();
  await page.mouse.down();
  // The list ignores pointer events on its rows once the drag has started.
  await expect(handle).toHaveCSS("pointer-events", "none");
  await page.mouse.move(x, targetBox.y + targetBox.height, { steps: 30 });
  await page.mouse.up();

  await expect(seats).toHaveText([/Ben/, /Clara/, /Anna/]);
  await startRoundWithAutoSave(page);
  await expect(page.getByTestId("next-front")).toContainText("Ben");
});
