import { writeFile } from "node:fs/promises";
import type { Browser } from "@playwright/test";
import { captureScene, openVariantPage } from "./captureScene";
import { composeImages, type Figure } from "./composeImages";
import { compressPng } from "./compressPng";
import { SCENES } from "./scenes";
import { DEFAULT_VARIANT } from "./variants";

const OUTPUT_PATH = "docs/screenshots.png";
const MAX_BYTE_COUNT = 500_000;
const SCALE = 2;
const STRIP_CSS = "img { border-radius: 24px; }";
const SCREENS = [
  { sceneName: "round-list", colorScheme: "light" },
  { sceneName: "entry-suit", colorScheme: "light" },
  { sceneName: "table", colorScheme: "light" },
  { sceneName: "settlement", colorScheme: "dark" },
] as const;

export async function writeReadmeStrip(browser: Browser, baseURL: string): Promise<void> {
  const figures: Figure[] = [];
  for (const { sceneName, colorScheme } of SCREENS) {
    const scene = SCENES.find(({ name }) => name === sceneName);
    if (!scene) throw new Error(`No scene has the name "${sceneName}"`);
    const variant = { ...DEFAULT_VARIANT, colorScheme };
    const page = await openVariantPage(browser, variant, { baseURL, deviceScaleFactor: SCALE });
    figures.push({ png: await captureScene(page, scene), width: variant.viewport.width });
  }

  const stripPage = await browser.newPage({ deviceScaleFactor: SCALE });
  const png = await compressPng(stripPage, await composeImages(stripPage, figures, STRIP_CSS));
  if (png.byteLength > MAX_BYTE_COUNT) {
    throw new Error(`The strip has ${png.byteLength} bytes, more than ${MAX_BYTE_COUNT}`);
  }
  await writeFile(OUTPUT_PATH, png);
  console.log(OUTPUT_PATH);
}
