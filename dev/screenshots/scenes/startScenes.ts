import { SEEDS } from "../seeds";
import { openRound, pressControl, scrollToEnd } from "../steps";
import type { Scene } from "../types";

const openSetup = pressControl("roundList.newRound");
const seatFourPlayers = ["Anna", "Ben", "Clara", "Dieter"].map((name) =>
  pressControl("setup.seatPlayer", { name }),
);
const playAgain = [
  openRound,
  pressControl("round.menu.open"),
  pressControl("round.menu.playAgain"),
];

export const START_SCENES: Scene[] = [
  {
    name: "startup-loading",
    seed: SEEDS.empty,
    query: "?storage=readsPending",
    steps: [],
    expectedKey: "common.loading",
  },
  {
    name: "startup-storage-error",
    seed: SEEDS.empty,
    query: "?storage=readsFail",
    steps: [],
    expectedKey: "storage.failureTitle",
  },
  {
    name: "startup-unreadable-players",
    seed: SEEDS.unreadablePlayers,
    steps: [],
    expectedKey: "storage.unreadableTitles.players",
  },
  { name: "rounds-empty", seed: SEEDS.empty, steps: [], expectedKey: "roundList.emptyTitle" },
  { name: "rounds", seed: SEEDS.sampleSet, steps: [], expectedKey: "roundList.status.open" },
  {
    name: "rounds-long-names",
    seed: SEEDS.extremes,
    steps: [],
    expectedKey: "roundList.status.open",
  },
  {
    name: "rounds-unreadable",
    seed: SEEDS.unreadableRound,
    steps: [],
    expectedKey: "storage.unreadableTitles.round",
  },
  {
    name: "rounds-delete-dialog",
    seed: SEEDS.fourPlayers,
    steps: [pressControl("roundList.deleteRound")],
    expectedKey: "roundList.deleteMessage",
  },
  {
    name: "setup-empty-error",
    seed: SEEDS.empty,
    steps: [openSetup, pressControl("setup.start")],
    expectedKey: "setup.tooFewPlayers",
  },
  {
    name: "setup",
    seed: SEEDS.sampleSet,
    steps: [openSetup, ...seatFourPlayers],
    expectedKey: "setup.firstDealer",
  },
  {
    name: "setup-options",
    seed: SEEDS.playersOnly,
    steps: [openSetup, pressControl("skat.methods.bierlachs"), scrollToEnd],
    expectedKey: "setup.bierlachsLimit",
  },
  {
    name: "setup-long-names",
    seed: SEEDS.extremes,
    steps: [...playAgain],
    expectedKey: "setup.firstDealer",
  },
  {
    name: "setup-house-rules",
    seed: SEEDS.empty,
    steps: [openSetup, pressControl("setup.houseRules.title")],
    expectedKey: "setup.houseRules.table",
  },
  {
    name: "setup-auto-save-dialog",
    seed: SEEDS.fourPlayers,
    steps: [...playAgain, pressControl("setup.start")],
    expectedKey: "setup.autoSaveTitle",
  },
];
