import { readFile } from "node:fs/promises";
import { SAMPLE_NAMES } from "../../dev/sample-data/generatePlayers";
import { generateSampleData } from "../../dev/sample-data/generateSampleData";
import { expect, test } from "./support/fixtures";
import { captureDownload, openSeededRound, pressControl } from "./support/steps";

const PNG_SIGNATURE = "89504e470d0a1a0a";
const GAME_COUNT = 60;

/** Decodes `png`, and counts the runs of pixel rows that contain dark pixels on a light ground. */
function measureImage(page, png) {
  return page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    context.drawImage(image, 0, 0);

    let textLineCount = 0;
    let wasInText = false;
    for (let y = 0; y < height; y++) {
      const { data } = context.getImageData(0, y, width, 1);
      // Every fourth byte is red. Text is darker than 60, and grid lines are lighter.
      const isInText = data[0] > 200 && data.some((byte, index) => index % 4 === 0 && byte < 60);
      if (isInText && !wasInText) textLineCount++;
      wasInText = isInText;
    }
    return { width, height, textLineCount };
  }, png.toString("base64"));
}

test("the table of 8 players and 60 games is shared as one complete PNG", async ({ page }) => {
  const names = SAMPLE_NAMES.slice(0, 8);
  await openSeededRound(page, generateSampleData({ names, gameCount: GAME_COUNT }));
  await pressControl(page, "Table", "tab");

  const download = await captureDownload(page, () => pressControl(page, "Export image"));

  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toMatch(/\.png$/);
  expect(png.toString("hex", 0, 8)).toBe(PNG_SIGNATURE);
  expect(png.byteLength).toBeLessThan(2_000_000);
  const { width, height, textLineCount } = await measureImage(page, png);
  expect(Math.min(width, height)).toBeGreaterThan(1500);
  expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
  expect(textLineCount).toBeGreaterThan(GAME_COUNT);
});
