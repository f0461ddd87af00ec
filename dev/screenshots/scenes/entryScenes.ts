import { LONG_NAMES, SEEDS } from "../seeds";
import { fillField, openRound, pressControl, pressTestId, switchStorage } from "../steps";
import type { Scene } from "../types";

const openEntry = [openRound, pressTestId("tile-Ben")];
const openRamsch = [openRound, pressControl("skat.types.ramsch")];

function fillCardPoints(annaPoints: number, benPoints: number) {
  return [
    fillField("entry.ramsch.cardPointsOf", `${annaPoints}`, { name: "Anna" }),
    fillField("entry.ramsch.cardPointsOf", `${benPoints}`, { name: "Ben" }),
  ];
}

export const ENTRY_SCENES: Scene[] = [
  {
    name: "entry-suit",
    seed: SEEDS.photos,
    steps: [
      ...openEntry,
      pressControl("skat.types.clubs"),
      pressControl("skat.notation.with", { matadors: 2 }),
      pressControl("skat.modifiers.hand"),
    ],
    expectedKey: "entry.matadors",
  },
  {
    name: "entry-null",
    seed: SEEDS.fourPlayers,
    steps: [...openEntry, pressControl("skat.types.nullOuvertHand")],
    expectedKey: "entry.extras",
  },
  {
    name: "entry-extremes",
    seed: SEEDS.extremes,
    steps: [
      openRound,
      pressTestId(`tile-${LONG_NAMES[0]}`),
      pressControl("skat.modifiers.ouvert"),
      pressControl("skat.modifiers.re"),
    ],
    expectedKey: "entry.extras",
  },
  {
    name: "entry-overbid-sheet",
    seed: SEEDS.fourPlayers,
    steps: [...openEntry, pressControl("entry.overbid")],
    expectedKey: "entry.bidTitle",
  },
  {
    name: "entry-pending",
    seed: SEEDS.fourPlayers,
    steps: [...openEntry, switchStorage("writesPending"), pressControl("entry.won")],
    expectedKey: "entry.won",
  },
  {
    name: "entry-ramsch",
    seed: SEEDS.ramsch,
    steps: [...openRamsch, ...fillCardPoints(0, 47)],
    expectedKey: "entry.ramsch.noTrick",
  },
  {
    name: "entry-ramsch-error",
    seed: SEEDS.fourPlayers,
    steps: [...openRamsch, ...fillCardPoints(90, 47)],
    expectedKey: "entry.ramsch.problems.pointSumInvalid",
  },
  {
    name: "entry-ramsch-durchmarsch",
    seed: SEEDS.fourPlayers,
    steps: [...openRamsch, ...fillCardPoints(0, 0)],
    expectedKey: "entry.ramsch.outcomeTitle",
  },
  {
    name: "entry-ramsch-grand-hand",
    seed: SEEDS.ramsch,
    steps: [...openRamsch, pressControl("entry.ramsch.grandHand")],
    expectedKey: "entry.declarer",
  },
  {
    name: "entry-edit",
    seed: SEEDS.bock,
    steps: [
      openRound,
      pressControl("round.tabs.games"),
      pressTestId("game-row"),
      pressControl("round.gameMenu.edit"),
    ],
    expectedKey: "entry.editing",
  },
];
