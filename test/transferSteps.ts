import { buildExportFile, serializeExportFile } from "@/lib/import-export/buildExportFile";
import { buildPlayer } from "./builders";
import { pressControl } from "./renderApp";

export function buildExportText(
  rounds,
  players = ["A", "B", "C"].map((name) => buildPlayer(name)),
) {
  return serializeExportFile(buildExportFile(rounds, players));
}

/** Makes the next file picker return a file that contains `text`. */
export function stubPickedFile(app, text, overrides = {}) {
  const file = { name: "evening.json", byteCount: text.length, readText: async () => text };
  app.services.files.pickFile.mockResolvedValueOnce({ ...file, ...overrides });
}

/** Picks a file from Settings, which opens the Import screen. */
export async function openImport(app, text, overrides = {}) {
  stubPickedFile(app, text, overrides);
  await pressControl("Settings");
  await pressControl("Import a file");
}

/** Returns the name and the text of the file that was shared last. */
export function getSharedFile({ services }) {
  const [{ uri, fileName }] = services.sharing.shareFile.mock.lastCall;
  return { fileName, text: services.files.textByUri.get(uri) };
}
