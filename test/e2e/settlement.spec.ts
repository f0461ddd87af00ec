import { buildNormalInput } from "../builders";
import { expect, test } from "./support/fixtures";
import { buildSeed } from "./support/seeds";
import { expectTotals, openSeededRound, pressControl } from "./support/steps";

test("totals of 100, 0 and −100 at 1 cent settle at +1.00, 0.00 and −1.00", async ({ page }) => {
  const inputs = [
    buildNormalInput("Anna", "hearts", { matadors: 9 }),
    buildNormalInput("Clara", "hearts", { matadors: 4, won: false }),
  ];
  await openSeededRound(page, buildSeed({ method: "classic", inputs }));
  await expectTotals(page, { Anna: "100", Ben: "0", Clara: "−100" });

  await pressControl(page, "Settlement");

  await expect(page.getByTestId("money-amount")).toHaveText(["+€1.00", "€0.00", "−€1.00"]);
  await expect(page.getByLabel("Clara pays Anna €1.00")).toBeVisible();
});
