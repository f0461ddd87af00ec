import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../automation/getLaunchOptions";
import { drawJackFan, drawMonochromeJackFan } from "./drawJackFan";

const BACKGROUND = `
  <radialGradient id="felt" cy="0.4" r="0.7">
    <stop stop-color="#1C5C45"/><stop offset="1" stop-color="#0F3D2E"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#felt)"/>`;

/** Android masks an adaptive icon to as little as the central 61% of its width. */
const ADAPTIVE_ICON_SCALE = 0.61;

function scaleDrawing(drawing: string, scale: number): string {
  return `<g transform="scale(${scale})">${drawing}</g>`;
}

const APP_ICON = BACKGROUND + scaleDrawing(drawJackFan(), 0.96);

const IMAGES = [
  { name: "icon", size: 1024, drawing: APP_ICON },
  { name: "favicon", size: 64, drawing: APP_ICON },
  { name: "splash", size: 1024, drawing: drawJackFan() },
  { name: "adaptive-icon", size: 1024, drawing: scaleDrawing(drawJackFan(), ADAPTIVE_ICON_SCALE) },
  {
    name: "monochrome-icon",
    size: 1024,
    drawing: scaleDrawing(drawMonochromeJackFan(), ADAPTIVE_ICON_SCALE),
  },
];

/** Writes the PNG files in assets/images/. Paths are relative to the project root. */
async function renderIcons(): Promise<void> {
  const font = await readFile("assets/fonts/Fraunces-Bold.ttf", "base64");
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, drawing } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        @font-face { font-family: Fraunces; src: url(data:font/ttf;base64,${font}); }
        body { margin: 0; }
        svg { display: block; }
      </style>
      <svg viewBox="-512 -512 1024 1024">${drawing}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
