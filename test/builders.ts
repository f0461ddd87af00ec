import { recordGame } from "@/lib/round/gameActions";
import { createRound, NO_HOUSE_RULES } from "@/lib/round/roundActions";
import { NO_MODIFIERS } from "@/lib/scoring/modifiers";
import { computeStandings } from "@/lib/scoring/standings";

export const TEST_TIMESTAMP = "2027-01-08T19:00:00.000Z";

export const PASSED = { kind: "passed" };

/** The player's id is their name, so that tests can refer to them by one string. */
export function buildPlayer(name, overrides = {}) {
  return { id: name, name, photoUri: null, createdAt: TEST_TIMESTAMP, ...overrides };
}

/** A Seeger-Fabian round without games. The last of `names` deals first. */
export function buildRound({ names = ["A", "B", "C"], ...overrides } = {}) {
  return createRound({
    id: "round-1",
    createdAt: TEST_TIMESTAMP,
    title: "",
    method: "seegerFabian",
    bierlachsLimit: 501,
    rateCents: 1,
    rateDivisor: 1,
    currency: "€",
    autoSave: true,
    settlementMode: "average",
    dealerId: names.at(-1),
    players: names.map((name) => buildPlayer(name)),
    ...NO_HOUSE_RULES,
    ...overrides,
  })._unsafeUnwrap();
}

/** A won game with 1 matador, unless `overrides` says otherwise. */
export function buildNormalInput(declarerId, type, overrides = {}) {
  const declaration = { type, matadors: 1, withMatadors: true, ...NO_MODIFIERS };
  return { kind: "normal", declarerId, won: true, ...declaration, ...overrides };
}

export function buildRamschInput(ramschPoints, overrides = {}) {
  const options = { noTrickPlayerIds: [], durchmarsch: false, pushCount: 0, ...overrides };
  return { kind: "ramsch", ramschPoints, ...options };
}

/** Records `inputs` in order. Game ids are `<round id>-game-<number>`. */
export function recordGames(round, ...inputs) {
  return inputs.reduce((current, input) => {
    const gameId = `${current.id}-game-${current.games.length + 1}`;
    return recordGame(current, gameId, input)._unsafeUnwrap();
  }, round);
}

/** Returns the totals in seat order. */
export function getTotals(round) {
  return computeStandings(round).map(({ total }) => total);
}
