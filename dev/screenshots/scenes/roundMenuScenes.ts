import { SEEDS } from "../seeds";
import { openRound, pressControl, scrollToEnd, waitForText } from "../steps";
import type { Scene } from "../types";

const openSettlement = [openRound, pressControl("round.menu.settlement")];
const openMenu = [openRound, pressControl("round.menu.open")];
const openStatistics = [...openMenu, pressControl("round.menu.statistics")];
const openSeats = [...openMenu, pressControl("round.menu.seats")];

export const ROUND_MENU_SCENES: Scene[] = [
  {
    name: "settlement-empty",
    seed: SEEDS.noGames,
    steps: [...openSettlement],
    expectedKey: "settlement.noPayments.noGames",
  },
  {
    name: "settlement",
    seed: SEEDS.photos,
    steps: [...openSettlement],
    expectedKey: "settlement.payments",
  },
  {
    name: "settlement-extremes",
    seed: SEEDS.extremes,
    steps: [...openSettlement],
    expectedKey: "settlement.payments",
  },
  {
    name: "settlement-finished-end",
    seed: SEEDS.bierlachsFinished,
    steps: [...openSettlement, scrollToEnd],
    expectedKey: "settlement.limitReached",
  },
  {
    name: "statistics-empty",
    seed: SEEDS.noGames,
    steps: [...openStatistics],
    expectedKey: "statistics.emptyMessage",
  },
  {
    name: "statistics",
    seed: SEEDS.photos,
    steps: [...openStatistics],
    expectedKey: "statistics.chartTitle",
  },
  {
    name: "statistics-20-players",
    seed: SEEDS.twentyPlayers,
    steps: [...openStatistics],
    expectedKey: "statistics.chartTitle",
  },
  {
    name: "statistics-extremes",
    seed: SEEDS.extremes,
    steps: [...openStatistics],
    expectedKey: "statistics.chartTitle",
  },
  {
    name: "statistics-end",
    seed: SEEDS.sixtyGames,
    steps: [...openStatistics, waitForText("statistics.chartTitle"), scrollToEnd],
    expectedKey: "statistics.gameTypes",
  },
  { name: "seats", seed: SEEDS.eightPlayers, steps: [...openSeats], expectedKey: "setup.players" },
  {
    name: "seats-late-joiner-error",
    seed: SEEDS.eightPlayers,
    steps: [
      ...openSeats,
      pressControl("setup.lateJoiner.title"),
      pressControl("setup.lateJoiner.add"),
    ],
    expectedKey: "common.nameErrors.nameEmpty",
  },
  {
    name: "house-rules",
    seed: SEEDS.bock,
    steps: [...openMenu, pressControl("setup.houseRules.title")],
    expectedKey: "setup.houseRules.queue",
  },
  {
    name: "title-and-rate",
    seed: SEEDS.fourPlayers,
    steps: [...openMenu, pressControl("round.menu.details")],
    expectedKey: "setup.titleNote",
  },
];
