import { buildNormalInput, buildPlayer, buildRound, recordGames } from "@test/builders";
import { createFakeStorage } from "@test/fakeStore";
import { createStore } from "../createStore";

export async function unwrapResult(result) {
  return (await result)._unsafeUnwrap();
}

export async function unwrapError(result) {
  return (await result)._unsafeUnwrapErr();
}

/** A round in which A has won `gameCount` games, worth 74 points each. */
export function buildPlayedRound(id, gameCount = 1, overrides = {}) {
  const inputs = Array.from({ length: gameCount }, () => buildNormalInput("A", "clubs"));
  return recordGames(buildRound({ id, ...overrides }), ...inputs);
}

/** Returns the stored entries after saving the players A, B and C and `rounds`. */
export async function buildEntries(...rounds) {
  const storage = createFakeStorage();
  const store = createStore(storage);
  for (const name of ["A", "B", "C"]) await unwrapResult(store.savePlayer(buildPlayer(name)));
  for (const round of rounds) await unwrapResult(store.saveRound(round));
  return storage.dumpEntries();
}

export function openStore(entries = {}) {
  const storage = createFakeStorage(entries);
  return { storage, store: createStore(storage) };
}

export async function listRoundIds(store) {
  return (await unwrapResult(store.listRounds())).summaries.map(({ id }) => id);
}

/** Opens a new store over the current entries. Throws if a listed round does not open. */
export async function readAfterRestart(storage) {
  const { store } = openStore(storage.dumpEntries());
  const roundsById = {};
  for (const id of await listRoundIds(store))
    roundsById[id] = await unwrapResult(store.loadRound(id));
  return { roundsById, players: await unwrapResult(store.getPlayers()) };
}
