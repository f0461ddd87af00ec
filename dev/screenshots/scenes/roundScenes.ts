import { SEEDS } from "../seeds";
import { openRound, pressControl, switchStorage, waitForText } from "../steps";
import type { Scene } from "../types";

const passDeal = pressControl("round.passedIn");
const waitForRound = waitForText("round.hint");

export const ROUND_SCENES: Scene[] = [
  {
    name: "round-loading",
    seed: SEEDS.fourPlayers,
    steps: [waitForText("roundList.status.open"), switchStorage("readsPending"), openRound],
    expectedKey: "common.loading",
  },
  {
    name: "round-read-error",
    seed: SEEDS.fourPlayers,
    steps: [waitForText("roundList.status.open"), switchStorage("readsFail"), openRound],
    expectedKey: "storage.failureTitle",
  },
  {
    name: "round-crash",
    seed: SEEDS.crashingRound,
    steps: [openRound],
    expectedKey: "storage.crash.title",
  },
  {
    name: "round-no-games",
    seed: SEEDS.noGames,
    steps: [openRound],
    expectedKey: "skat.results.noGames",
  },
  { name: "round-list", seed: SEEDS.photos, steps: [openRound], expectedKey: "round.hint" },
  {
    name: "round-list-3-players",
    seed: SEEDS.threePlayers,
    steps: [openRound],
    expectedKey: "round.hint",
  },
  {
    name: "round-list-8-players",
    seed: SEEDS.eightPlayers,
    steps: [openRound],
    expectedKey: "skat.seats.inactive",
  },
  {
    name: "round-list-20-players",
    seed: SEEDS.twentyPlayers,
    steps: [openRound],
    expectedKey: "round.hint",
  },
  {
    name: "round-list-extremes",
    seed: SEEDS.extremes,
    steps: [openRound],
    expectedKey: "round.hint",
  },
  {
    name: "round-bock",
    seed: SEEDS.bock,
    steps: [openRound],
    expectedKey: "round.banner.remaining.bock",
  },
  {
    name: "round-too-few-active-toast",
    seed: SEEDS.threePlayers,
    steps: [openRound, pressControl("round.setInactive")],
    expectedKey: "round.errors.tooFewActivePlayers",
  },
  {
    name: "round-undo-toast",
    seed: SEEDS.fourPlayers,
    steps: [openRound, pressControl("round.undoLastGame")],
    expectedKey: "round.restore",
  },
  {
    name: "round-save-pending",
    seed: SEEDS.fourPlayers,
    steps: [openRound, waitForRound, switchStorage("writesPending"), passDeal],
    expectedKey: "round.saving",
  },
  {
    name: "round-save-error",
    seed: SEEDS.fourPlayers,
    steps: [openRound, waitForRound, switchStorage("writesFail"), passDeal],
    expectedKey: "common.notSaved",
  },
  {
    name: "round-leave-dialog",
    seed: SEEDS.manualSave,
    steps: [openRound, passDeal, pressControl("common.back")],
    expectedKey: "round.leaveTitle",
  },
  {
    name: "round-list-complete-dialog",
    seed: SEEDS.lastListGame,
    steps: [openRound, passDeal],
    expectedKey: "round.listCompleteTitle",
  },
  {
    name: "round-dealer-sheet",
    seed: SEEDS.extremes,
    steps: [openRound, pressControl("round.setDealer")],
    expectedKey: "round.setDealerTitle",
  },
  {
    name: "round-menu",
    seed: SEEDS.bock,
    steps: [openRound, pressControl("round.menu.open")],
    expectedKey: "round.menu.queue.bock",
  },
  {
    name: "round-finished",
    seed: SEEDS.finished,
    steps: [openRound],
    expectedKey: "round.finalRanking",
  },
  {
    name: "round-finished-bierlachs",
    seed: SEEDS.bierlachsFinished,
    steps: [openRound],
    expectedKey: "round.finalRanking",
  },
];
