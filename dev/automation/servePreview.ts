import { execSync, spawn } from "node:child_process";
import { createInterface } from "node:readline";

const HOST = "127.0.0.1";
const PREFERRED_PORT = "4190";

interface PreviewServer {
  baseURL: string;
  close(): void;
}

/** Exports the preview to `previewDirectory`, which is relative to the project root. */
export function buildPreview(previewDirectory: string): void {
  execSync(`npm run build:preview -- --output-dir ../${previewDirectory}`, {
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/**
 * Serves an exported preview. If `PREFERRED_PORT` is in use, sirv chooses a free port. The caller
 * must run as an npm script, which puts sirv on PATH.
 */
export async function servePreview(previewDirectory: string): Promise<PreviewServer> {
  const server = spawn(
    "sirv",
    [previewDirectory, "--host", HOST, "--port", PREFERRED_PORT, "--no-logs", "--no-clear"],
    { stdio: ["ignore", "pipe", "inherit"] },
  );
  for await (const line of createInterface(server.stdout)) {
    const [baseURL] = line.match(/http:\/\/[\d.]+:\d+/) ?? [];
    if (baseURL) return { baseURL, close: () => server.kill() };
  }
  throw new Error(`sirv exited without serving ${previewDirectory}`);
}
