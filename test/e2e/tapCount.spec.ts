import { expect, test } from "./support/fixtures";
import { buildSeed } from "./support/seeds";
import { enterGame, expectTotals, getBanner, openSeededRound, pressControl } from "./support/steps";

/** Counts the pointer presses that the page receives during `action`. */
async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}

const GAMES = [
  {
    name: "a won Clubs with 1",
    entry: { options: ["Clubs"], result: "Won" },
    expectedTapCount: 3,
    expectedBanner: "Anna won Clubs 24",
    expectedTotals: { Anna: "74", Ben: "0", Clara: "0" },
  },
  {
    name: "a won Grand Hand with 2",
    entry: { options: ["with 2"], extras: ["Hand"], result: "Won" },
    expectedTapCount: 4,
    expectedBanner: "Anna won Grand 96",
    expectedTotals: { Anna: "146", Ben: "0", Clara: "0" },
  },
  {
    name: "a lost Hearts without 2",
    entry: { options: ["Hearts", "without 2"], result: "Lost" },
    expectedTapCount: 4,
    expectedBanner: "Anna lost Hearts −60",
    expectedTotals: { Anna: "−110", Ben: "40", Clara: "40" },
  },
  {
    name: "a won Null",
    entry: { options: ["Null"], result: "Won" },
    expectedTapCount: 3,
    expectedBanner: "Anna won Null 23",
    expectedTotals: { Anna: "73", Ben: "0", Clara: "0" },
  },
];

test.beforeEach(({ page }) => openSeededRound(page, buildSeed()));

for (const { name, entry, expectedTapCount, expectedBanner, expectedTotals } of GAMES) {
  test(`${name} takes ${expectedTapCount} taps`, async ({ page }) => {
    const tapCount = await countTaps(page, () => enterGame(page, "Anna", entry));

    expect(tapCount).toBe(expectedTapCount);
    await expect(getBanner(page)).toContainText(expectedBanner);
    await expectTotals(page, expectedTotals);
  });
}

test("a passed deal takes 1 tap", async ({ page }) => {
  const tapCount = await countTaps(page, () => pressControl(page, "Passed in"));

  expect(tapCount).toBe(1);
  await expect(getBanner(page)).toContainText("Passed in");
  await expect(page.getByTestId("next-dealer")).toContainText("Anna");
});
