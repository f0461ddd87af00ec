import { EXPORT_FILE_TEXT, SEEDS } from "../seeds";
import { chooseFile, fillField, pressControl, switchStorage, waitForText } from "../steps";
import type { Scene } from "../types";

const openSettings = pressControl("common.tabs.settings");
const chooseExportFile = chooseFile("roundList.import", EXPORT_FILE_TEXT);
const openImportSummary = [chooseExportFile, waitForText("transfer.import.changes")];
const confirmImport = pressControl("transfer.import.confirm");

export const SETTINGS_SCENES: Scene[] = [
  { name: "settings", seed: SEEDS.empty, steps: [openSettings], expectedKey: "settings.display" },
  {
    name: "settings-method-sheet",
    seed: SEEDS.empty,
    steps: [openSettings, pressControl("skat.methodLabel")],
    expectedKey: "skat.methodDescriptions.plus",
  },
  {
    name: "settings-rate-error",
    seed: SEEDS.empty,
    steps: [
      openSettings,
      pressControl("common.rate.label"),
      fillField("common.rate.label", "0.33"),
      pressControl("common.save"),
    ],
    expectedKey: "common.rate.invalid",
  },
  {
    name: "settings-currency",
    seed: SEEDS.empty,
    steps: [openSettings, pressControl("settings.currency.label")],
    expectedKey: "settings.currency.example",
  },
  {
    name: "settings-export-sheet",
    seed: SEEDS.sampleSet,
    steps: [openSettings, pressControl("transfer.export.one")],
    expectedKey: "common.cancel",
  },
  {
    name: "about",
    seed: SEEDS.empty,
    steps: [openSettings, pressControl("settings.about.title")],
    expectedKey: "settings.about.privacyTitle",
  },
  {
    name: "import-conflicts",
    seed: SEEDS.sampleSet,
    steps: [...openImportSummary],
    expectedKey: "transfer.import.allConflicts",
  },
  {
    name: "import-pending",
    seed: SEEDS.empty,
    steps: [...openImportSummary, switchStorage("writesPending"), confirmImport],
    expectedKey: "transfer.import.writing",
  },
  {
    name: "import-done",
    seed: SEEDS.empty,
    steps: [...openImportSummary, confirmImport],
    expectedKey: "transfer.import.doneTitle",
  },
  {
    name: "import-rejected",
    seed: SEEDS.empty,
    steps: [chooseFile("roundList.import", EXPORT_FILE_TEXT.slice(0, 500))],
    expectedKey: "transfer.import.failureTitle",
  },
];
