import { expect, test } from "./support/fixtures";
import {
  createSeatedPlayers,
  enterGame,
  expectTotals,
  fillEntry,
  getBanner,
  getVisibleByTestId,
  pressControl,
  selectMenuOption,
  selectSheetOption,
  startRoundWithAutoSave,
  submitEntry,
} from "./support/steps";

// The expected figures are computed from the rules, without the engine. Under Seeger-Fabian a won
// game scores value + 50. A lost one scores −2 × value − 50, and +30 for each other active player.
// Games have the numbers under which they were entered. "." marks a player who was not active.
//
//  #  Dealer  Game                                    Value        Anna   Ben Clara Dieter Emil  Sum
//  1  Dieter  Anna wins Clubs with 1                  2×12           74     0     0     0     .   74
//     Anna    inserted: Dieter wins Grand with 1      2×24            0     0     0    98     .   98
//  2  Anna    Ben loses Hearts without 2              3×10           30  −110    30    30     .  −20
//  3  Ben     edited: Clara loses Spades with 2       3×11           30    30  −116    30     .  −26
//  4  Clara   Emil loses Diamonds with 1              2×9            30    30    30    30   −86   34
//  5  Emil    Anna wins Grand Hand with 2             4×24          146     0     0     .     0  146
//  6  Anna    Bock: Ben wins Spades with 2            3×11×2          0   116     0     .     0  116
//  7  Ben     passed, which uses no Bock deal         0               0     0     0     .     0    0
//  8  Clara   Bock: Emil wins Null                    23×2            0     0     0     .    96   96
//  9  Emil    Bock: Clara loses Clubs with 1          2×12×2         30    30  −146     .    30  −56
// 10  Anna    Bock: Clara wins Hearts with 2          3×10×2          0     0   110     .     0  110
// 11  Ben     Ramsch: Clara has 70                    70              0     0   −70     .     0  −70
// 12  Clara   Ben wins Grand Hand with 1              3×24            0   122     0     .     0  122
// 13  Clara   Ramsch: Ben has 73, Emil no trick       73×2            0  −146     0     .     0 −146
// 14  Emil    Ramsch: Anna and Ben have 50 each       50            −50   −50     0     .     0 −100
// 15  Anna    Ramsch: Emil has 65                     65              0     0     0     .   −65  −65
// 16  Ben     Anna wins Diamonds with 1               2×9            68     0     0     .     0   68
//     Total                                                         358    22  −162   188   −25  381
//
// A late joiner changes the settlement to games attended: each player's total, less the mean score
// of every game in which they were active. The means add up to 126 / 4 = 31.5 before Emil arrives,
// 34 / 5 = 6.8 with all five, and 221 / 4 = 55.25 after Dieter leaves.
//
//          Total   Means                Difference   × 1/4 cent   Rounded
//  Anna      358   31.5 + 6.8 + 55.25       264.45        66.11        66, +1 leftover = 67
//  Ben        22   31.5 + 6.8 + 55.25       −71.55       −17.89       −18
//  Clara    −162   31.5 + 6.8 + 55.25      −255.55       −63.89       −64
//  Dieter    188   31.5 + 6.8               149.70        37.43        37
//  Emil      −25          6.8 + 55.25       −87.05       −21.76       −22
const EXPECTED_TOTALS = { Anna: "358", Ben: "22", Clara: "−162", Dieter: "188", Emil: "−25" };
const EXPECTED_BALANCES = [
  /^Anna, 358 points, .* receives €0\.67$/,
  /^Dieter, 188 points, .* receives €0\.37$/,
  /^Ben, 22 points, .* owes €0\.18$/,
  /^Emil, −25 points, .* owes €0\.22$/,
  /^Clara, −162 points, .* owes €0\.64$/,
];

/** Enters the card points of two players, from which the form derives the third's. */
async function enterRamsch(page, cardPoints) {
  await pressControl(page, "Ramsch");
  for (const [name, points] of Object.entries(cardPoints)) {
    await page.getByRole("textbox", { name: `Card points of ${name}` }).fill(`${points}`);
  }
  await submitEntry(page, "Save");
}

async function selectGameOption(page, gameNumber, label) {
  const row = page.getByTestId("game-row").filter({ hasText: `#${gameNumber} ` });
  await row.click();
  await selectSheetOption(page, label);
}

function expectDealer(page, name) {
  return expect(getVisibleByTestId(page, "next-dealer")).toContainText(name);
}

test("an evening with house rules and corrections settles as computed", async ({ page }) => {
  test.slow();

  await test.step("four players start at 1/4 cent", async () => {
    await page.goto("/");
    await pressControl(page, "New round");
    await createSeatedPlayers(page, ["Anna", "Ben", "Clara", "Dieter"]);
    await page.getByRole("textbox", { name: "Rate per point" }).fill("0.25");
    await pressControl(page, "House rules");
    await pressControl(page, "A won Grand Hand", "switch");
    await pressControl(page, "Ramsch round after Bock", "switch");
    await pressControl(page, "Back");
    await startRoundWithAutoSave(page);
    await enterGame(page, "Anna", { options: ["Clubs"], result: "Won" });
    await enterGame(page, "Ben", { options: ["Hearts", "without 2"], result: "Lost" });
    await enterGame(page, "Clara", { options: ["Null"], result: "Won" });
  });

  await test.step("Emil arrives", async () => {
    await selectMenuOption(page, "Players and seats");
    await pressControl(page, "Add a player");
    await page.getByRole("textbox", { name: "Who joins?" }).fill("Emil");
    await pressControl(page, "Add to the round");
    await pressControl(page, "Back");
    await enterGame(page, "Emil", { options: ["Diamonds"], result: "Lost" });
  });

  await test.step("Dieter leaves when he is due to deal", async () => {
    await expectDealer(page, "Dieter");
    await pressControl(page, "Set Dieter inactive");
    await expectDealer(page, "Emil");
  });

  await test.step("a won Grand Hand starts a Bock round", async () => {
    await enterGame(page, "Anna", { options: ["with 2"], extras: ["Hand"], result: "Won" });
    await expect(getBanner(page)).toContainText("Bock: 4 left");
    await enterGame(page, "Ben", { options: ["Spades", "with 2"], result: "Won" });
    await pressControl(page, "Passed in");
    await expectDealer(page, "Clara");
    await enterGame(page, "Emil", { options: ["Null"], result: "Won" });
    await enterGame(page, "Clara", { options: ["Clubs"], result: "Lost" });
  });

  await test.step("the last Bock game is undone and entered again", async () => {
    await enterGame(page, "Ben", { result: "Won" });
    await expect(getBanner(page)).toContainText("Ramsch: 4 left");
    await pressControl(page, "Undo last game");
    await expect(getBanner(page)).toContainText("Bock: 1 left");
    await expectDealer(page, "Anna");
    await enterGame(page, "Clara", { options: ["Hearts", "with 2"], result: "Won" });
  });

  await test.step("a Grand Hand repeats a deal of the Ramsch round", async () => {
    await enterRamsch(page, { Clara: 70, Emil: 30 });
    await pressControl(page, "Ramsch");
    await pressControl(page, "Grand Hand instead", "switch");
    await fillEntry(page, { options: ["Ben"], result: "Won" });
    await expect(getBanner(page)).toContainText("Ramsch: 3 left");
    await expectDealer(page, "Clara");
    await enterRamsch(page, { Emil: 0, Anna: 47 });
    await enterRamsch(page, { Anna: 50, Ben: 50 });
    await enterRamsch(page, { Ben: 10, Clara: 45 });
    await enterGame(page, "Anna", { options: ["Diamonds"], result: "Won" });
  });

  await test.step("game 3 is edited and a game is inserted", async () => {
    await pressControl(page, "Games", "tab");
    await selectGameOption(page, 3, "Edit game");
    await fillEntry(page, { options: ["Spades", "with 2"], result: "Lost" });
    await selectGameOption(page, 2, "Insert a game before this one");
    await page.getByTestId("option-sheet").getByLabel("Anna").click();
    await fillEntry(page, { options: ["Dieter"], result: "Won" });
    await expectDealer(page, "Clara");
  });

  await pressControl(page, "List", "tab");
  await expectTotals(page, EXPECTED_TOTALS);
  await pressControl(page, "Settlement");
  for (const balance of EXPECTED_BALANCES) await expect(page.getByLabel(balance)).toBeVisible();
});
