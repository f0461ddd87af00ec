import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { err, Result } from "neverthrow";
import { checkImportSize } from "@/lib/import-export/limits";
import { parseExportFile } from "@/lib/import-export/parseExportFile";
import { describeImportError } from "./describeImportError";
import { replayRound } from "./replayRound";

const readFileText = Result.fromThrowable(
  (path: string) => checkImportSize(statSync(path).size).map(() => readFileSync(path, "utf8")),
  (error) => `The file cannot be read. ${error}`,
);

function replayFile([filePath, ...otherArguments]: string[]): Result<string, string> {
  if (!filePath || otherArguments.length > 0) return err("Usage: npm run --silent replay -- FILE");
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  return readFileText(resolve(process.env.INIT_CWD ?? ".", filePath))
    .andThen((text) => text.andThen(parseExportFile).mapErr(describeImportError))
    .map(({ rounds }) => JSON.stringify({ rounds: rounds.map(replayRound) }));
}

replayFile(process.argv.slice(2)).match(
  (report) => console.log(report),
  (message) => {
    console.error(message);
    process.exitCode = 1;
  },
);
