import fixture from "@test/fixtures/skatpad-1.json";
import { summarizeRound } from "../../round/summarizeRound";
import { buildExportFile, serializeExportFile } from "../buildExportFile";
import { buildImportBatchInSteps } from "../buildImportBatch";
import { parseExportFile } from "../parseExportFile";
import { planImport } from "../planImport";
import { runSteps } from "../steps";

export const FIXTURE_TEXT = JSON.stringify(fixture);

/** Parses the fixture after `mutate` has changed a copy of it. */
export function parseFixture(mutate = () => {}) {
  const file = JSON.parse(FIXTURE_TEXT);
  mutate(file);
  return parseExportFile(JSON.stringify(file));
}

export function exportText(rounds, players) {
  return serializeExportFile(buildExportFile(rounds, players));
}

/** Imports `text` on a phone that has `players` and `rounds`. New ids are `new-1`, `new-2`, … */
export function importText(text, { players = [], rounds = [], resolutions = {} } = {}) {
  let idCount = 0;
  const createId = () => `new-${++idCount}`;
  const local = { players, rounds, summaries: rounds.map(summarizeRound) };
  const plan = planImport(parseExportFile(text)._unsafeUnwrap(), local, createId);
  const result = runSteps(buildImportBatchInSteps(plan, resolutions, createId));
  return { plan, result, ...result.unwrapOr({}) };
}
