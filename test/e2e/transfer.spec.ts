import { buildNormalInput, buildRamschInput, PASSED } from "../builders";
import { expect, test } from "./support/fixtures";
import { buildSeed } from "./support/seeds";
import {
  answerDialog,
  captureDownload,
  chooseFile,
  expectTotals,
  openFirstRound,
  openSeededRound,
  pressControl,
  selectMenuOption,
} from "./support/steps";

test("a round that is exported, deleted and imported keeps its totals", async ({ page }) => {
  const inputs = [
    buildNormalInput("Anna", "grand", { matadors: 2, hand: true }),
    buildNormalInput("Anna", "clubs", { won: false }),
    PASSED,
    buildRamschInput({ Anna: 20, Ben: 70, Clara: 30 }),
  ];
  const expectedTotals = { Anna: "48", Ben: "−30", Clara: "40" };
  await openSeededRound(page, buildSeed({ title: "Friday Skat", inputs }));
  await expectTotals(page, expectedTotals);

  const download = await captureDownload(page, () => selectMenuOption(page, "Export round"));
  expect(download.suggestedFilename()).toBe("Wenzel-Friday-Skat-2027-01-08.json");

  await pressControl(page, "Back");
  await pressControl(page, "Delete Friday Skat");
  await answerDialog(page, "Delete");

  await chooseFile(page, "Import a round file", await download.path());
  await expect(page.getByText("What will be imported")).toBeVisible();
  await pressControl(page, "Import");
  await pressControl(page, "Show rounds");

  await openFirstRound(page);
  await expectTotals(page, expectedTotals);
});
