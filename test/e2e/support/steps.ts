import { expect, seedPreview } from "./fixtures";

/** A control's accessible name is its label, optionally followed by a comma and details. */
export function getControl(scope, label, role = "button") {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  return scope.getByRole(role, { name: new RegExp(`^${escapedLabel}(,|$)`) });
}

export function pressControl(scope, label, role = "button") {
  return getControl(scope, label, role).click();
}

/** Screens lower in the stack stay mounted, so a test id can occur more than once. */
export function getVisibleByTestId(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getBanner(page) {
  return getVisibleByTestId(page, "status-banner");
}

export function answerDialog(page, label) {
  return pressControl(page.getByRole("alertdialog"), label);
}

export async function selectSheetOption(page, label) {
  await pressControl(page.getByTestId("option-sheet"), label);
}

export async function selectMenuOption(page, label) {
  await pressControl(page, "More");
  await selectSheetOption(page, label);
}

async function startApp(page, seed) {
  await seedPreview(page, seed);
  await page.goto("/");
}

export async function openFirstRound(page) {
  await page.getByTestId("round-card").first().click();
  await expect(getBanner(page)).toBeVisible();
}

export async function openSeededRound(page, seed) {
  await startApp(page, seed);
  await openFirstRound(page);
}

export async function createSeatedPlayers(page, names) {
  const nameField = page.getByRole("textbox", { name: "New player’s name" });
  for (const name of names) {
    await nameField.fill(name);
    await nameField.press("Enter");
    await expect(getControl(page, `Remove ${name}`)).toBeVisible();
  }
}

export async function startRoundWithAutoSave(page) {
  await pressControl(page, "Start");
  await answerDialog(page, "Yes");
  await expect(getBanner(page)).toContainText("No games yet");
}

/** Game entry closes only after the write has settled. */
export async function submitEntry(page, label) {
  await pressControl(page, label);
  await expect(page.getByRole("tablist")).toBeVisible();
}

/** Selects `options` (declarer, type, matadors) and `extras` in the open form, and submits it. */
export async function fillEntry(page, { options = [], extras = [], result }) {
  for (const option of options) await pressControl(page, option, "radio");
  for (const extra of extras) await pressControl(page, extra, "checkbox");
  await submitEntry(page, result);
}

export async function enterGame(page, declarerName, entry) {
  await page.getByTestId(`tile-${declarerName}`).click();
  await fillEntry(page, entry);
}

export async function expectTotals(page, expectedTotals) {
  for (const [name, total] of Object.entries(expectedTotals)) {
    await expect(page.getByTestId(`total-${name}`), `total of ${name}`).toHaveText(total);
  }
}

export async function chooseFile(page, label, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, label);
  await (await fileChooser).setFiles(file);
}

/** Returns the download that stands in for the share sheet. */
export async function captureDownload(page, action) {
  const download = page.waitForEvent("download");
  await action();
  return download;
}
