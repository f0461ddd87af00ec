import { buildPlayer } from "@test/builders";
import {
  buildEntries,
  buildPlayedRound,
  listRoundIds,
  openStore,
  unwrapError,
  unwrapResult,
} from "./helpers";

const TRUNCATED = '{"schemaVersion":1,"da';

async function openStoreWith(overrides) {
  const entries = await buildEntries(buildPlayedRound("first"), buildPlayedRound("second"));
  return openStore({ ...entries, ...overrides });
}

describe.each([
  ["truncated JSON", TRUNCATED],
  ["an empty string", ""],
  ["a newer schema version", '{"schemaVersion":2,"data":[]}'],
  ["data of the wrong shape", '{"schemaVersion":1,"data":7}'],
])("%s", (_description, text) => {
  test.each([
    ["players", (store) => store.getPlayers()],
    ["players", (store) => store.savePlayer(buildPlayer("D"))],
    ["players", (store) => store.deletePlayer("A")],
    ["players", (store) => store.importBatch({ newPlayers: [buildPlayer("D")], rounds: [] })],
    ["settings", (store) => store.updateSettings({ theme: "dark" })],
    ["round:first", (store) => store.loadRound("first")],
  ])("under %s is reported and not overwritten (%#)", async (key, runOperation) => {
    const { storage, store } = await openStoreWith({ [key]: text });
    expect(await unwrapError(runOperation(store))).toEqual({ code: "valueUnreadable", key });
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  test("under rounds:index is rebuilt", async () => {
    const { store } = await openStoreWith({ "rounds:index": text });
    expect(await listRoundIds(store)).toEqual(["first", "second"]);
  });
});

test("a save does not overwrite a round that failed to open", async () => {
  const { store } = await openStoreWith({ "round:first": TRUNCATED });
  await store.loadRound("first");
  await unwrapError(store.saveRound(buildPlayedRound("first")));
  expect(await unwrapResult(store.readRawValue("round:first"))).toBe(TRUNCATED);
});

test("an unreadable round does not prevent deleting a player", async () => {
  const { store } = await openStoreWith({ "round:second": TRUNCATED });
  await store.savePlayer(buildPlayer("A", { name: "Anna" }));
  await unwrapResult(store.deletePlayer("A"));
  expect((await unwrapResult(store.loadRound("first"))).playerNames.A).toBe("Anna");
});

test("importing over an unreadable round quarantines it and repairs the round", async () => {
  const { storage, store } = await openStoreWith({ "round:first": TRUNCATED });
  const round = buildPlayedRound("first");
  await store.importBatch({ newPlayers: [], rounds: [round] });
  expect(await unwrapResult(store.loadRound("first"))).toEqual(round);
  expect(storage.dumpEntries()["corrupt:round:first"]).toBe(TRUNCATED);
});

describe("a rejected read", () => {
  test.each([
    ["players", (store) => store.savePlayer(buildPlayer("D"))],
    ["settings", (store) => store.updateSettings({ theme: "dark" })],
    ["rounds:index", (store) => store.saveRound(buildPlayedRound("third"))],
    ["round:first", (store) => store.quarantineValue("round:first")],
  ])("of %s is not treated as a missing value", async (key, runOperation) => {
    const { storage, store } = await openStoreWith({});
    storage.failReads(key);
    expect(await unwrapError(runOperation(store))).toEqual({ code: "readFailed", key });
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  test("during a rebuild hides the round only until the read succeeds", async () => {
    const { storage, store } = await openStoreWith({ "rounds:index": TRUNCATED });
    storage.failReads("round:first");
    expect((await unwrapResult(store.listRounds())).unreadableKeys).toEqual(["round:first"]);
    storage.clearFaults();
    expect(await listRoundIds(store)).toEqual(["first", "second"]);
  });
});

describe("rebuilding the index", () => {
  test("lists the rounds if the index is missing, even if it cannot be written", async () => {
    const { "rounds:index": _index, ...entries } = await buildEntries(buildPlayedRound("first"));
    const { storage, store } = openStore(entries);
    storage.failWrites();
    expect(await listRoundIds(store)).toEqual(["first"]);
  });

  test("reports an unreadable round across saves and restarts, and lists the others", async () => {
    const { storage, store } = await openStoreWith({ "rounds:index": "", "round:first": "" });
    await store.saveRound(buildPlayedRound("second", 2));
    expect(await unwrapResult(openStore(storage.dumpEntries()).store.listRounds())).toMatchObject({
      summaries: [{ id: "second" }],
      unreadableKeys: ["round:first"],
    });
  });
});

describe("quarantine", () => {
  test.each([
    ["a listed round", {}],
    ["a round found by a rebuild", { "rounds:index": "" }],
  ])("moves %s aside and drops it from the index", async (_description, overrides) => {
    const { storage, store } = await openStoreWith({ "round:first": TRUNCATED, ...overrides });
    await unwrapResult(store.quarantineValue("round:first"));
    const entries = storage.dumpEntries();
    expect([entries["round:first"], entries["corrupt:round:first"]]).toEqual([
      undefined,
      TRUNCATED,
    ]);
    expect(await unwrapResult(store.listRounds())).toMatchObject({
      summaries: [{ id: "second" }],
      unreadableKeys: [],
    });
  });

  test("keeps earlier copies", async () => {
    const { storage, store } = openStore({ players: "new", "corrupt:players": "old" });
    await store.quarantineValue("players");
    expect(storage.dumpEntries()).toEqual({ "corrupt:players": "old", "corrupt:players:2": "new" });
  });

  test("keeps the value if the copy fails", async () => {
    const { storage, store } = openStore({ players: TRUNCATED });
    storage.failAtWrite(1);
    await unwrapError(store.quarantineValue("players"));
    expect(storage.dumpEntries()).toEqual({ players: TRUNCATED });
  });
});
