import { LONG_NAMES, SEEDS } from "../seeds";
import { fillField, pressControl, pressPlayer } from "../steps";
import type { Scene } from "../types";

const LONG_PRESS_DURATION_MS = 700;

const openPlayers = pressControl("common.tabs.players");
const addPlayer = [openPlayers, pressControl("players.add")];

export const PLAYER_SCENES: Scene[] = [
  {
    name: "players-empty",
    seed: SEEDS.empty,
    steps: [openPlayers],
    expectedKey: "players.emptyTitle",
  },
  { name: "players", seed: SEEDS.sampleSet, steps: [openPlayers], expectedKey: "players.add" },
  {
    name: "players-menu-long-names",
    seed: SEEDS.extremes,
    steps: [openPlayers, pressPlayer(LONG_NAMES[0], LONG_PRESS_DURATION_MS)],
    expectedKey: "players.deletePlayer",
  },
  {
    name: "player-statistics-empty",
    seed: SEEDS.playersOnly,
    steps: [openPlayers, pressPlayer("Anna")],
    expectedKey: "statistics.player.emptyMessage",
  },
  {
    name: "player-statistics",
    seed: SEEDS.sampleSet,
    steps: [openPlayers, pressPlayer("Clara")],
    expectedKey: "statistics.player.winRate",
  },
  {
    name: "player-statistics-extremes",
    seed: SEEDS.extremes,
    steps: [openPlayers, pressPlayer(LONG_NAMES[2])],
    expectedKey: "statistics.player.winRate",
  },
  {
    name: "player-editor-photo",
    seed: SEEDS.sampleSet,
    steps: [openPlayers, pressPlayer("Anna"), pressControl("statistics.player.edit")],
    expectedKey: "players.photo.remove",
  },
  {
    name: "player-editor-error-toast",
    seed: SEEDS.playersOnly,
    query: "?camera=denied",
    steps: [
      ...addPlayer,
      fillField("players.name", "Anna"),
      pressControl("common.save"),
      pressControl("players.photo.camera"),
    ],
    expectedKey: "players.photo.cameraDenied",
  },
  {
    name: "player-editor-discard-dialog",
    seed: SEEDS.empty,
    steps: [...addPlayer, fillField("players.name", "Anna"), pressControl("common.close")],
    expectedKey: "common.discardTitle",
  },
];
