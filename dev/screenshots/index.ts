// Usage: npm run screenshots -- [--skip-build] [--readme] [part of a scene name ...]
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../automation/getLaunchOptions";
import { buildPreview, servePreview } from "../automation/servePreview";
import { SCENES } from "./scenes";
import type { Scene } from "./types";
import { writeContactSheets } from "./writeContactSheets";
import { writeReadmeStrip } from "./writeReadmeStrip";

const PREVIEW_DIRECTORY = "build/screenshots-preview";

function selectScenes(filters: string[]): Scene[] {
  if (filters.length === 0) return SCENES;
  const scenes = SCENES.filter(({ name }) => filters.some((filter) => name.includes(filter)));
  if (scenes.length > 0) return scenes;
  const names = SCENES.map(({ name }) => name).join(", ");
  throw new Error(`No scene name contains "${filters.join('" or "')}". The scenes are: ${names}`);
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { readme: { type: "boolean" }, "skip-build": { type: "boolean" } },
  });
  const scenes = selectScenes(positionals);
  if (!values["skip-build"]) buildPreview(PREVIEW_DIRECTORY);

  // A phone draws text without subpixel antialiasing.
  const browser = await chromium.launch({ ...getLaunchOptions(), args: ["--disable-lcd-text"] });
  const server = await servePreview(PREVIEW_DIRECTORY);
  try {
    if (values.readme) await writeReadmeStrip(browser, server.baseURL);
    else await writeContactSheets(browser, server.baseURL, scenes);
  } finally {
    server.close();
    await browser.close();
  }
}

runCommand();
