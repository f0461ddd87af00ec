import { readFile } from "node:fs/promises";
import type { Browser, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { createI18n } from "@/i18n/createI18n";
import { seedPreview } from "../automation/seedPreview";
import { emulateFontScale } from "./emulateFontScale";
import { waitForText } from "./steps";
import type { Scene } from "./types";
import type { Variant } from "./variants";

const STEP_TIMEOUT_MS = 15_000;
const STABLE_DURATION_MS = 120;

/** A page that emulates one variant. It is reused for every scene, so that its caches stay warm. */
export interface VariantPage {
  variant: Variant;
  page: Page;
  t: TFunction;
}

export async function openVariantPage(
  browser: Browser,
  variant: Variant,
  options: { baseURL: string; deviceScaleFactor: number },
): Promise<VariantPage> {
  const { fontScale, ...emulation } = variant;
  const context = await browser.newContext({
    ...emulation,
    ...options,
    timezoneId: "Europe/Berlin",
    reducedMotion: "reduce",
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  if (fontScale !== 1) await emulateFontScale(context, fontScale);
  return { variant, page: await context.newPage(), t: createI18n(variant.locale).t };
}

/** Resolves once the DOM has not changed for `STABLE_DURATION_MS`. */
function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(
    (durationMs) =>
      new Promise<void>((resolve) => {
        let timeout = setTimeout(resolve, durationMs);
        new MutationObserver(() => {
          clearTimeout(timeout);
          timeout = setTimeout(resolve, durationMs);
        }).observe(document, { subtree: true, childList: true, attributes: true });
      }),
    STABLE_DURATION_MS,
  );
}

async function runSteps(variantPage: VariantPage, { steps, expectedKey }: Scene): Promise<void> {
  for (const step of [...steps, waitForText(expectedKey)]) await step(variantPage);
}

/** Restarts the app on the scene's data, runs its steps and returns a PNG. */
export async function captureScene(variantPage: VariantPage, scene: Scene): Promise<Buffer> {
  const { page } = variantPage;
  await seedPreview(page, scene.seed);
  await page.goto(`/${scene.query ?? ""}`);
  if (scene.capturesDownload) {
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      runSteps(variantPage, scene),
    ]);
    return readFile(await download.path());
  }
  await runSteps(variantPage, scene);
  await waitUntilStable(page);
  return page.screenshot({ animations: "disabled" });
}
