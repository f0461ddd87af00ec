import type { LaunchOptions } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** Launches the Chromium on PATH, so that Playwright downloads no browser. */
export function getLaunchOptions(): LaunchOptions {
  for (const command of CHROMIUM_COMMANDS) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return { executablePath };
  }
  throw new Error(`None of these commands is on PATH: ${CHROMIUM_COMMANDS.join(", ")}`);
}
