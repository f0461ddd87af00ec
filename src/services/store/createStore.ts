import { err, ok, type Result, ResultAsync } from "neverthrow";
import { summarizeRound } from "@/lib/round/summarizeRound";
import type { Player } from "@/lib/schema/player";
import type { Round } from "@/lib/schema/round";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/lib/schema/settings";
import { getRoundIdFromKey, getRoundKey, PLAYERS_KEY, SETTINGS_KEY } from "./keys";
import {
  createRoundIndex,
  isRoundListed,
  removeRound,
  sortNewestFirst,
  upsertSummaries,
} from "./roundIndex";
import {
  copyToQuarantine,
  readPlayers,
  readRound,
  readText,
  readValue,
  removeKey,
  writeValue,
} from "./storedValues";
import type { KeyValueStorage, RoundListing, Store, StoreError, StoreResult } from "./types";
import { writeImportBatch } from "./writeImportBatch";

/** Returns a function that starts each operation after the previous one has settled. */
function createSerialQueue() {
  let previous: Promise<unknown> = Promise.resolve();
  return <Value>(operation: () => StoreResult<Value>): StoreResult<Value> => {
    const result = previous.then(operation);
    previous = result.catch(() => undefined);
    return new ResultAsync(result);
  };
}

export function createStore(storage: KeyValueStorage): Store {
  const enqueue = createSerialQueue();
  const index = createRoundIndex(storage);
  /** `saveRound` reads nothing, so this set is how it avoids overwriting an unreadable value. */
  const unreadableRoundIds = new Set<string>();

  function writePlayers(players: Player[]): StoreResult<Player[]> {
    return writeValue(storage, PLAYERS_KEY, players).map(() => players);
  }

  function savePlayer(player: Player): StoreResult<Player[]> {
    return readPlayers(storage).andThen((players) =>
      writePlayers(
        players.some(({ id }) => id === player.id)
          ? players.map((saved) => (saved.id === player.id ? player : saved))
          : [...players, player],
      ),
    );
  }

  /** Rounds that are unreadable or absent are skipped. */
  async function writeNameSnapshots(
    listing: RoundListing,
    { id, name }: Player,
  ): Promise<Result<void, StoreError>> {
    const updatedSummaries: RoundSummary[] = [];
    for (const summary of listing.summaries) {
      if (!summary.seatOrder.includes(id) || summary.playerNames[id] === name) continue;
      const update = await readRound(storage, summary.id)
        .map((round) => ({ ...round, playerNames: { ...round.playerNames, [id]: name } }))
        .andThrough((round) => writeValue(storage, getRoundKey(round.id), round));
      if (update.isOk()) updatedSummaries.push(summarizeRound(update.value));
      else if (["readFailed", "writeFailed"].includes(update.error.code)) return err(update.error);
    }
    return index.commitListing(upsertSummaries(listing, updatedSummaries));
  }

  function deletePlayer(playerId: string): StoreResult<Player[]> {
    return readPlayers(storage).andThen((players) => {
      const deleted = players.find(({ id }) => id === playerId);
      if (!deleted) return ok(players);
      const remaining = players.filter((player) => player !== deleted);
      return index
        .loadListing()
        .andThen((listing) => new ResultAsync(writeNameSnapshots(listing, deleted)))
        .andThen(() => writePlayers(remaining));
    });
  }

  function getSettings(): StoreResult<Settings> {
    return readValue(storage, SETTINGS_KEY, settingsSchema).map(
      (settings) => settings ?? DEFAULT_SETTINGS,
    );
  }

  function updateSettings(changes: Partial<Settings>): StoreResult<Settings> {
    return getSettings()
      .map((settings) => ({ ...settings, ...changes }))
      .andThrough((merged) => writeValue(storage, SETTINGS_KEY, merged));
  }

  /** A failure to read or refresh the index does not prevent opening the round. */
  async function loadRound(roundId: string): Promise<Result<Round, StoreError>> {
    const round = await readRound(storage, roundId);
    if (round.isErr()) {
      if (round.error.code === "valueUnreadable") unreadableRoundIds.add(roundId);
      return round;
    }
    unreadableRoundIds.delete(roundId);
    const listing = await index.loadListing();
    if (listing.isErr()) return round;
    // An unlisted value is the remainder of an interrupted save, import or delete.
    if (!isRoundListed(listing.value, roundId)) return err({ code: "roundNotFound", roundId });
    await index.refreshSummary(summarizeRound(round.value));
    return round;
  }

  function saveRound(round: Round): StoreResult {
    const key = getRoundKey(round.id);
    return index.loadListing().andThen((listing) => {
      if (unreadableRoundIds.has(round.id) || listing.unreadableKeys.includes(key)) {
        return err({ code: "valueUnreadable", key } as const);
      }
      return writeValue(storage, key, round).andThen(() =>
        index.commitListing(upsertSummaries(listing, [summarizeRound(round)])),
      );
    });
  }

  function unlistRound(roundId: string): StoreResult {
    return index
      .loadListing()
      .andThen((listing) => index.commitListing(removeRound(listing, roundId)))
      .andTee(() => unreadableRoundIds.delete(roundId));
  }

  /** The round is deleted once it is unlisted, also if its value cannot be removed. */
  function deleteRound(roundId: string): StoreResult {
    return unlistRound(roundId).andThen(() =>
      removeKey(storage, getRoundKey(roundId)).orElse(() => ok()),
    );
  }

  function readRawValue(key: string): StoreResult<string> {
    return readText(storage, key).andThen((text) =>
      text === null ? err({ code: "readFailed", key } as const) : ok(text),
    );
  }

  function quarantineValue(key: string): StoreResult {
    const roundId = getRoundIdFromKey(key);
    return readText(storage, key)
      .andThen((text) => (text === null ? ok() : copyToQuarantine(storage, key, text)))
      .andThen(() => (roundId === null ? removeKey(storage, key) : deleteRound(roundId)));
  }

  return {
    getPlayers: () => enqueue(() => readPlayers(storage)),
    savePlayer: (player) => enqueue(() => savePlayer(player)),
    deletePlayer: (playerId) => enqueue(() => deletePlayer(playerId)),
    getSettings: () => enqueue(getSettings),
    updateSettings: (changes) => enqueue(() => updateSettings(changes)),
    listRounds: () => enqueue(() => index.loadAndRetryUnreadable().map(sortNewestFirst)),
    loadRound: (roundId) => enqueue(() => new ResultAsync(loadRound(roundId))),
    saveRound: (round) => enqueue(() => saveRound(round)),
    deleteRound: (roundId) => enqueue(() => deleteRound(roundId)),
    importBatch: (batch, onProgress) =>
      enqueue(() =>
        writeImportBatch(storage, index, batch, onProgress).andTee(() => {
          for (const { id } of batch.rounds) unreadableRoundIds.delete(id);
        }),
      ),
    readRawValue: (key) => enqueue(() => readRawValue(key)),
    quarantineValue: (key) => enqueue(() => quarantineValue(key)),
  };
}
