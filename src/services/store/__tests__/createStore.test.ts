import { buildPlayer, getTotals } from "@test/builders";
import storedKeys from "@test/fixtures/stored-keys-1.json";
import { DEFAULT_SETTINGS } from "@/lib/schema/settings";
import {
  buildEntries,
  buildPlayedRound,
  listRoundIds,
  openStore,
  readAfterRestart,
  unwrapError,
  unwrapResult,
} from "./helpers";

test("a fresh install is empty and writes nothing", async () => {
  const { storage, store } = openStore();
  expect(await unwrapResult(store.getPlayers())).toEqual([]);
  expect(await unwrapResult(store.getSettings())).toEqual(DEFAULT_SETTINGS);
  expect(await unwrapResult(store.listRounds())).toEqual({ summaries: [], unreadableKeys: [] });
  expect(storage.getWrittenKeys()).toEqual([]);
});

test("the stored keys of schema version 1 open", async () => {
  const { storage, store } = openStore(storedKeys);
  const { roundsById, players } = await readAfterRestart(storage);
  expect(Object.keys(roundsById)).toEqual(["five-players", "bierlachs", "classic"]);
  expect(getTotals(roundsById.classic)).toEqual([216, 46, -60, -632]);
  expect(getTotals(roundsById.bierlachs)).toEqual([0, 321, 33, 33]);
  expect(getTotals(roundsById["five-players"])).toEqual([-86, 24, 24, 24, 24]);
  expect(players.map(({ name }) => name)).toEqual(["Greta", "Jörg", "Mehmet", "Wiebke"]);
  expect(await unwrapResult(store.getSettings())).toMatchObject({
    theme: "dark",
    defaultRateDivisor: 4,
  });
});

test("concurrent settings updates are both kept", async () => {
  const { store } = openStore();
  await Promise.all([
    store.updateSettings({ theme: "dark" }),
    store.updateSettings({ language: "de" }),
  ]);
  expect(await unwrapResult(store.getSettings())).toMatchObject({ theme: "dark", language: "de" });
});

describe("players", () => {
  test("renaming a player keeps their position and changes no total", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    await store.savePlayer(buildPlayer("A", { name: "Anna" }));
    const { roundsById, players } = await readAfterRestart(storage);
    expect(players.map(({ name }) => name)).toEqual(["Anna", "B", "C"]);
    expect(getTotals(roundsById.first)).toEqual([74, 0, 0]);
  });

  test("a deleted player's current name stays in their rounds and in the index", async () => {
    const { store } = openStore(await buildEntries(buildPlayedRound("first")));
    await store.savePlayer(buildPlayer("A", { name: "Anna" }));
    expect(await unwrapResult(store.deletePlayer("A"))).toEqual([
      buildPlayer("B"),
      buildPlayer("C"),
    ]);
    expect((await unwrapResult(store.listRounds())).summaries[0].playerNames.A).toBe("Anna");
    expect((await unwrapResult(store.loadRound("first"))).playerNames.A).toBe("Anna");
  });
});

describe("rounds", () => {
  test("are listed newest first, across time zones", async () => {
    const { store } = openStore(
      await buildEntries(
        buildPlayedRound("later", 1, { createdAt: "2027-01-08T19:30:00Z" }),
        buildPlayedRound("earlier", 1, { createdAt: "2027-01-08T20:00:00+01:00" }),
      ),
    );
    expect(await listRoundIds(store)).toEqual(["later", "earlier"]);
  });

  test("listing reads only the index", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    await store.listRounds();
    expect(storage.getReadKeys()).toEqual(["rounds:index"]);
  });

  test("a save reads nothing, and writes the round and then the index", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    await store.listRounds();
    await store.saveRound(buildPlayedRound("first", 2));
    expect(storage.getReadKeys()).toEqual(["rounds:index"]);
    expect(storage.getWrittenKeys()).toEqual(["round:first", "rounds:index"]);
  });

  test("saves run in call order while the first write is delayed", async () => {
    const { storage, store } = openStore();
    storage.holdWrites();
    const saves = [1, 2].map((gameCount) => store.saveRound(buildPlayedRound("first", gameCount)));
    await new Promise(setImmediate);
    expect(storage.getWrittenKeys()).toEqual(["round:first"]);
    storage.releaseWrites();
    await Promise.all(saves);
    expect((await readAfterRestart(storage)).roundsById.first.games).toHaveLength(2);
  });

  test("a failed save can be retried", async () => {
    const { storage, store } = openStore();
    const round = buildPlayedRound("first");
    storage.failAtWrite(2);
    const error = await unwrapError(store.saveRound(round));
    expect(error).toEqual({ code: "writeFailed", key: "rounds:index" });
    await unwrapResult(store.saveRound(round));
    expect((await readAfterRestart(storage)).roundsById).toEqual({ first: round });
  });

  test("a delete removes the stored value", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    await store.deleteRound("first");
    expect(Object.keys(storage.dumpEntries())).toEqual(["players", "rounds:index"]);
  });

  test("a deleted round stays deleted if its value cannot be removed", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    storage.failAtWrite(2);
    await unwrapResult(store.deleteRound("first"));
    expect(await unwrapError(store.loadRound("first"))).toMatchObject({ code: "roundNotFound" });
  });
});

describe("opening a round", () => {
  async function openStoreWithStaleIndex() {
    const { "rounds:index": staleIndex } = await buildEntries(buildPlayedRound("first", 1));
    const entries = await buildEntries(buildPlayedRound("first", 2));
    return openStore({ ...entries, "rounds:index": staleIndex });
  }

  test("writes nothing if its index entry is current", async () => {
    const { storage, store } = openStore(await buildEntries(buildPlayedRound("first")));
    await unwrapResult(store.loadRound("first"));
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  test("refreshes a stale index entry", async () => {
    const { storage, store } = await openStoreWithStaleIndex();
    await store.loadRound("first");
    const { summaries } = await unwrapResult(openStore(storage.dumpEntries()).store.listRounds());
    expect(summaries[0].gameCount).toBe(2);
  });

  test("succeeds if the index cannot be written", async () => {
    const { storage, store } = await openStoreWithStaleIndex();
    storage.failWrites();
    expect((await unwrapResult(store.loadRound("first"))).games).toHaveLength(2);
  });

  test("succeeds if the index cannot be read", async () => {
    const { storage, store } = await openStoreWithStaleIndex();
    storage.failReads("rounds:index");
    expect((await unwrapResult(store.loadRound("first"))).games).toHaveLength(2);
  });
});
