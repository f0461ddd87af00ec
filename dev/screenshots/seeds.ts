import { buildExportFile, serializeExportFile } from "@/lib/import-export/buildExportFile";
import { getNextDeal } from "@/lib/round/deals";
import { recordGame } from "@/lib/round/gameActions";
import type { Round } from "@/lib/schema/round";
import { NO_MODIFIERS } from "@/lib/scoring/modifiers";
import { getRoundKey, INDEX_KEY, PLAYERS_KEY } from "@/services/store/keys";
import { generatePlayers, SAMPLE_NAMES } from "../sample-data/generatePlayers";
import { generateRound, type SampleRoundOptions } from "../sample-data/generateRound";
import { generateSampleSet } from "../sample-data/generateSampleSet";
import { drawPortraits } from "./drawPortraits";
import type { Seed } from "./types";

/** Each has the maximum length of 30 characters. */
export const LONG_NAMES = [
  "Maximiliane Oberhuber-Wittmann",
  "Wolfgang-Amadeus von Wermsdorf",
  "Donaudampfschifffahrtskapitaen",
  "Anne-Marie Müller-Lüdenscheidt",
] as const;

const UNREADABLE_TEXT = '{"version":';

interface RoundSeedOptions extends Partial<SampleRoundOptions> {
  names?: readonly string[];
  /** Changes the generated round. */
  transform?: (round: Round) => Round;
}

/** By default, the four players and twelve games of the sample set's open round. */
function createRoundSeed(options: RoundSeedOptions = {}): Seed {
  const { names = SAMPLE_NAMES.slice(0, 4), transform = (round) => round, ...setup } = options;
  const players = generatePlayers([...names]);
  const round = generateRound({
    title: "Friday Skat",
    gameCount: 12,
    seed: 124,
    players,
    ...setup,
  });
  return { players, rounds: [transform(round)] };
}

/** Gives the first players a photo. The others keep their initials. */
function addPhotos(seed: Seed): Seed {
  const photos = Object.fromEntries(drawPortraits().map((uri, index) => [`photos/${index}`, uri]));
  const photoUris = Object.keys(photos);
  const players = seed.players?.map((player, index) => ({
    ...player,
    photoUri: photoUris[index] ?? null,
  }));
  return { ...seed, players, photos };
}

/** Appends 24 lost Grand Ouvert games with Re, which take each of four totals to five digits. */
function addLargeLosses(round: Round): Round {
  const declaration = { type: "grand", matadors: 4, withMatadors: true } as const;
  const loss = { ...declaration, ...NO_MODIFIERS, ouvert: true, re: true, won: false };
  return Array.from({ length: 24 }, (_, index) => `loss-${index}`).reduce(
    (current, gameId) =>
      getNextDeal(current)
        .andThen(({ seatIds: [declarerId] }) =>
          recordGame(current, gameId, { kind: "normal", declarerId, ...loss }),
        )
        ._unsafeUnwrap(),
    round,
  );
}

function setThirdSeatInactive(round: Round): Round {
  return { ...round, inactive: round.seatOrder.slice(2, 3) };
}

function queueRounds(...kinds: ("bock" | "ramsch")[]) {
  return (round: Round): Round => ({
    ...round,
    queue: kinds.map((kind) => ({ id: kind, kind, remainingDealCount: round.seatOrder.length })),
  });
}

/** Rendering a declarer who is not in the round throws, which shows the error boundary. */
function breakDeclarerIds(round: Round): Round {
  return { ...round, games: round.games.map((game) => ({ ...game, declarerId: "unknown" })) };
}

const sampleSet = generateSampleSet();
const eightNames = SAMPLE_NAMES.slice(0, 8);

export const EXPORT_FILE_TEXT = serializeExportFile(
  buildExportFile(sampleSet.rounds, sampleSet.players),
);

export const SEEDS = {
  empty: {},
  sampleSet: addPhotos(sampleSet),
  playersOnly: { players: sampleSet.players },
  noGames: createRoundSeed({ gameCount: 0, title: "" }),
  threePlayers: createRoundSeed({ names: SAMPLE_NAMES.slice(0, 3), method: "plus" }),
  fourPlayers: createRoundSeed(),
  photos: addPhotos(createRoundSeed()),
  eightPlayers: createRoundSeed({
    names: eightNames,
    method: "bierlachs",
    gameCount: 12,
    transform: setThirdSeatInactive,
  }),
  twentyPlayers: createRoundSeed({ names: SAMPLE_NAMES, gameCount: 40 }),
  sixtyGames: createRoundSeed({ names: eightNames, gameCount: 60 }),
  twoImagePages: createRoundSeed({ gameCount: 72 }),
  extremes: addPhotos(
    createRoundSeed({
      names: LONG_NAMES,
      title: "Stammtisch im Gasthaus zum Goldenen Ochs",
      rateCents: 25,
      transform: addLargeLosses,
    }),
  ),
  bock: createRoundSeed({
    gameCount: 30,
    listLength: 48,
    bockTriggers: ["lostContra", "wonGrandHand", "tiedAtSixty"],
    transform: queueRounds("bock", "ramsch"),
  }),
  ramsch: createRoundSeed({ schieberamsch: true, transform: queueRounds("ramsch") }),
  manualSave: createRoundSeed({ autoSave: false }),
  lastListGame: createRoundSeed({ listLength: 13 }),
  finished: addPhotos(createRoundSeed({ isFinished: true })),
  bierlachsFinished: createRoundSeed({ method: "bierlachs", gameCount: Number.POSITIVE_INFINITY }),
  crashingRound: createRoundSeed({ transform: breakDeclarerIds }),
  unreadablePlayers: { rawValues: { [PLAYERS_KEY]: UNREADABLE_TEXT } },
  unreadableRound: {
    ...sampleSet,
    rawValues: { [INDEX_KEY]: UNREADABLE_TEXT, [getRoundKey("damaged")]: UNREADABLE_TEXT },
  },
} satisfies Record<string, Seed>;
