import { mkdir, writeFile } from "node:fs/promises";
import type { Browser } from "@playwright/test";
import { captureScene, openVariantPage, type VariantPage } from "./captureScene";
import { composeImages, type Figure } from "./composeImages";
import type { Scene } from "./types";
import { formatVariant, VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = "build/screenshots";
const WORKER_COUNT = 2;

/** A failed capture is reported, and shows the screen on which its steps stopped. */
async function captureFigure(variantPage: VariantPage, scene: Scene): Promise<Figure> {
  const { variant, page } = variantPage;
  const caption = formatVariant(variant);
  const { width } = variant.viewport;
  try {
    return { png: await captureScene(variantPage, scene), width, caption };
  } catch (error) {
    console.error(`${scene.name} failed (${caption}): ${error}`);
    process.exitCode = 1;
    return { png: await page.screenshot(), width, caption: `FAILED: ${caption}` };
  }
}

async function runWorker(browser: Browser, baseURL: string, sceneQueue: Scene[]): Promise<void> {
  const sheetPage = await browser.newPage();
  const variantPages = await Promise.all(
    VARIANTS.map((variant) => openVariantPage(browser, variant, { baseURL, deviceScaleFactor: 1 })),
  );
  for (let scene = sceneQueue.shift(); scene; scene = sceneQueue.shift()) {
    const figures: Figure[] = [];
    for (const variantPage of variantPages) figures.push(await captureFigure(variantPage, scene));
    const path = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
    await writeFile(path, await composeImages(sheetPage, figures));
    console.log(path);
  }
}

/** Writes one PNG per scene, with its variants side by side. */
export async function writeContactSheets(browser: Browser, baseURL: string, scenes: Scene[]) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const sceneQueue = [...scenes];
  await Promise.all(
    Array.from({ length: WORKER_COUNT }, () => runWorker(browser, baseURL, sceneQueue)),
  );
}
