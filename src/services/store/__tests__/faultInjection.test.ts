import { buildPlayer } from "@test/builders";
import {
  buildEntries,
  buildPlayedRound,
  openStore,
  readAfterRestart,
  unwrapResult,
} from "./helpers";

const first = buildPlayedRound("first", 2);
const second = buildPlayedRound("second", 3);
const longerFirst = buildPlayedRound("first", 3);
const names = ["A", "B", "D"];
const imported = ["third", "fourth"].map((id) => buildPlayedRound(id, 1, { names }));
const batch = { newPlayers: [buildPlayer("D")], rounds: [longerFirst, ...imported] };

/**
 * Injects the fault at each write of `runOperation` in turn. Returns, for each, whether the operation
 * was confirmed, the stored entries, and the rounds and players after a restart.
 */
async function injectAtEachWrite(faultName, entries, runOperation) {
  const reference = openStore(entries);
  await unwrapResult(runOperation(reference.store));
  const outcomes = [];
  for (const writeIndex of reference.storage.getWrittenKeys().keys()) {
    const { storage, store } = openStore(entries);
    const stopped = storage[faultName](writeIndex + 1) ?? new Promise(() => {});
    const result = await Promise.race([runOperation(store), stopped]);
    const isConfirmed = result?.isOk() ?? false;
    outcomes.push({
      isConfirmed,
      entries: storage.dumpEntries(),
      ...(await readAfterRestart(storage)),
    });
  }
  expect(outcomes.length).toBeGreaterThan(1);
  return outcomes;
}

describe.each(["failAtWrite", "failWrites", "stopAtWrite"])("%s at each write", (faultName) => {
  async function injectFault(runOperation) {
    return injectAtEachWrite(faultName, await buildEntries(first, second), runOperation);
  }

  test("of a save is not confirmed and keeps every confirmed game", async () => {
    for (const { isConfirmed, roundsById } of await injectFault((store) =>
      store.saveRound(longerFirst),
    )) {
      expect(isConfirmed).toBe(false);
      expect(roundsById.first.games.slice(0, 2)).toEqual(first.games);
      expect(roundsById.second).toEqual(second);
    }
  });

  test("of a delete leaves the round whole or absent", async () => {
    for (const { isConfirmed, roundsById } of await injectFault((store) =>
      store.deleteRound("first"),
    )) {
      expect(isConfirmed ? [{ second }] : [{ second }, { first, second }]).toContainEqual(
        roundsById,
      );
    }
  });

  test("of an import adds no round", async () => {
    for (const { isConfirmed, roundsById } of await injectFault((store) =>
      store.importBatch(batch),
    )) {
      expect(isConfirmed).toBe(false);
      expect([
        { first, second },
        { first: longerFirst, second },
      ]).toContainEqual(roundsById);
    }
  });

  test("of an import leaves no stored round without its players", async () => {
    for (const { entries, players } of await injectFault((store) => store.importBatch(batch))) {
      if ("round:third" in entries) expect(players).toContainEqual(buildPlayer("D"));
    }
  });

  test("of the first import on a fresh install adds no round", async () => {
    const outcomes = await injectAtEachWrite(faultName, {}, (store) => store.importBatch(batch));
    for (const { roundsById } of outcomes) expect(roundsById).toEqual({});
  });

  test("of deleting a renamed player keeps the player until every round has the name", async () => {
    const { storage, store } = openStore(await buildEntries(first, second));
    await store.savePlayer(buildPlayer("A", { name: "Anna" }));
    const outcomes = await injectAtEachWrite(faultName, storage.dumpEntries(), (faultyStore) =>
      faultyStore.deletePlayer("A"),
    );
    for (const { roundsById, players } of outcomes) {
      expect(players[0].name).toBe("Anna");
      expect([roundsById.first.games, roundsById.second.games]).toEqual([
        first.games,
        second.games,
      ]);
    }
  });
});

test("an import with one failed write restores every stored entry", async () => {
  const entries = await buildEntries(first, second);
  const outcomes = await injectAtEachWrite("failAtWrite", entries, (store) =>
    store.importBatch(batch),
  );
  for (const outcome of outcomes) expect(outcome.entries).toEqual(entries);
});

test("an import without a fault adds and replaces rounds and reports its progress", async () => {
  const { storage, store } = openStore(await buildEntries(first, second));
  const roundCounts = [];
  await unwrapResult(store.importBatch(batch, (roundCount) => roundCounts.push(roundCount)));
  const [third, fourth] = imported;
  const { roundsById } = await readAfterRestart(storage);
  expect(roundsById).toEqual({ first: longerFirst, second, third, fourth });
  expect(roundCounts).toEqual([1, 2, 3]);
});
