import type { ImportError } from "./types";

/** A rejected file, or a failure of the file system or the store during an import. */
export type ImportFailure =
  ImportError | { code: "fileNotRead" } | { code: "storeNotRead" } | { code: "storeNotWritten" };

/** A picked file: its text, or the reason why it was not read. */
export type ImportSource = { fileName: string } & ({ text: string } | { failure: ImportFailure });
