import { SEEDS } from "../seeds";
import { openRound, pressControl, pressTestId } from "../steps";
import type { Scene } from "../types";

const openTable = [openRound, pressControl("round.tabs.table")];
const openGames = [openRound, pressControl("round.tabs.games")];

export const SHEET_SCENES: Scene[] = [
  {
    name: "table-empty",
    seed: SEEDS.noGames,
    steps: [...openTable],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "table",
    seed: SEEDS.fourPlayers,
    steps: [...openTable],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "table-8-players",
    seed: SEEDS.eightPlayers,
    steps: [...openTable],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "table-20-players",
    seed: SEEDS.twentyPlayers,
    steps: [...openTable],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "table-extremes",
    seed: SEEDS.extremes,
    steps: [...openTable],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "table-page-sheet",
    seed: SEEDS.twoImagePages,
    steps: [...openTable, pressControl("round.exportImage")],
    expectedKey: "tableImage.choosePage",
  },
  {
    name: "table-image",
    seed: SEEDS.sixtyGames,
    capturesDownload: true,
    steps: [...openTable, pressControl("round.exportImage")],
    expectedKey: "skat.sheet.total",
  },
  {
    name: "games-empty",
    seed: SEEDS.noGames,
    steps: [...openGames],
    expectedKey: "round.noGamesMessage",
  },
  { name: "games", seed: SEEDS.photos, steps: [...openGames], expectedKey: "round.tabs.games" },
  {
    name: "games-extremes",
    seed: SEEDS.extremes,
    steps: [...openGames],
    expectedKey: "round.tabs.games",
  },
  {
    name: "games-menu",
    seed: SEEDS.fourPlayers,
    steps: [...openGames, pressTestId("game-row")],
    expectedKey: "round.gameMenu.edit",
  },
];
