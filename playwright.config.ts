import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/automation/getLaunchOptions";

// Concurrent runs in one checkout set distinct ports, and so get distinct output directories.
const port = Number(process.env.PREVIEW_PORT ?? 4173);
const outputDirectory = `build/e2e-${port}`;
const previewDirectory = `${outputDirectory}/preview`;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "**/*.spec.ts",
  outputDir: `${outputDirectory}/results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: {
    command: [
      `npm run build:preview -- --output-dir ../${previewDirectory}`,
      `sirv ${previewDirectory} --host 127.0.0.1 --port ${port} --quiet`,
    ].join(" && "),
    url: baseURL,
    timeout: 600_000,
  },
});
