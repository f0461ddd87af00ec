import type { ParseKeys, TFunction } from "i18next";
import { setStorageMode } from "../automation/setStorageMode";
import type { StorageMode } from "../services/storageMode";
import type { Step } from "./types";

type Values = Record<string, string | number>;

const CONTROL_ROLES = ["button", "radio", "checkbox", "switch", "tab"] as const;

/** Matches a translation, with any text for a missing value and optional details after a comma. */
function createPattern(t: TFunction, key: ParseKeys, values: Values = {}): RegExp {
  const source = t(key, { replace: values })
    .replace(/[.*+?^$()|[\]\\]/g, "\\$&")
    .replace(/\{\{\w+\}\}/g, ".+");
  return new RegExp(`^${source}(,|$)`);
}

/** Presses the last match, because dialogs and sheets are at the end of the document. */
export function pressControl(key: ParseKeys, values?: Values): Step {
  return ({ page, t }) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name: createPattern(t, key, values) }))
      .reduce((union, locator) => union.or(locator))
      .last()
      .click();
}

export function pressTestId(testId: string): Step {
  return ({ page }) => page.getByTestId(testId).filter({ visible: true }).first().click();
}

/** `pressDurationMs` above 500 makes it a long press. */
export function pressPlayer(name: string, pressDurationMs = 0): Step {
  return ({ page }) => page.getByRole("button", { name }).last().click({ delay: pressDurationMs });
}

export function fillField(key: ParseKeys, text: string, values?: Values): Step {
  return ({ page, t }) =>
    page.getByRole("textbox", { name: createPattern(t, key, values) }).fill(text);
}

export function chooseFile(key: ParseKeys, text: string): Step {
  return async (context) => {
    const [fileChooser] = await Promise.all([
      context.page.waitForEvent("filechooser"),
      pressControl(key)(context),
    ]);
    const name = "Wenzel-Backup-2027-01-08.json";
    await fileChooser.setFiles({ name, mimeType: "application/json", buffer: Buffer.from(text) });
  };
}

export function switchStorage(mode: StorageMode): Step {
  return ({ page }) => setStorageMode(page, mode);
}

export function waitForText(key: ParseKeys): Step {
  return ({ page, t }) => {
    const pattern = createPattern(t, key);
    const matches = page.getByText(pattern).or(page.getByLabel(pattern));
    return matches.filter({ visible: true }).first().waitFor();
  };
}

/** Scrolls the content under the middle of the screen to its end. */
export const scrollToEnd: Step = async ({ page }) => {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 10_000);
};

export const openRound = pressTestId("round-card");
