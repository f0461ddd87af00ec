import { err, ok, okAsync, type Result, ResultAsync } from "neverthrow";
import { summarizeRound } from "@/lib/round/summarizeRound";
import type { Player } from "@/lib/schema/player";
import { type Round, roundSchema } from "@/lib/schema/round";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import { getRoundKey, PLAYERS_KEY } from "./keys";
import { type RoundIndex, upsertSummaries } from "./roundIndex";
import {
  copyToQuarantine,
  parseValue,
  readPlayers,
  readText,
  removeKey,
  writeText,
  writeValue,
} from "./storedValues";
import type { ImportBatch, KeyValueStorage, RoundListing, StoreError, StoreResult } from "./types";

/** The text of each written key before the import, in write order. Null if the key was absent. */
type UndoLog = Map<string, string | null>;

function addPlayers(storage: KeyValueStorage, newPlayers: Player[], undoLog: UndoLog): StoreResult {
  if (newPlayers.length === 0) return okAsync();
  return readText(storage, PLAYERS_KEY).andThen((previousText) =>
    readPlayers(storage).andThen((players) => {
      undoLog.set(PLAYERS_KEY, previousText);
      return writeValue(storage, PLAYERS_KEY, [...players, ...newPlayers]);
    }),
  );
}

/** An unreadable value under the round's key is quarantined first, so a backup can repair it. */
function writeRound(storage: KeyValueStorage, round: Round, undoLog: UndoLog): StoreResult {
  const key = getRoundKey(round.id);
  return readText(storage, key)
    .andThrough((previousText) =>
      previousText !== null && parseValue(key, previousText, roundSchema).isErr()
        ? copyToQuarantine(storage, key, previousText)
        : ok(),
    )
    .andThen((previousText) => {
      undoLog.set(key, previousText);
      return writeValue(storage, key, round);
    });
}

/** The new players stay if a round cannot be restored, because that round refers to them. */
async function rollBack(storage: KeyValueStorage, undoLog: UndoLog): Promise<void> {
  let hasFailed = false;
  // Added rounds come first in the log. Removing them frees storage for the replaced ones.
  const roundEntries = [...undoLog].filter(([key]) => key !== PLAYERS_KEY);
  const restore = (key: string, text: string | null) =>
    text === null ? removeKey(storage, key) : writeText(storage, key, text);
  for (const [key, previousText] of roundEntries) {
    if ((await restore(key, previousText)).isErr()) hasFailed = true;
  }
  const previousPlayersText = undoLog.get(PLAYERS_KEY);
  if (previousPlayersText !== undefined && !hasFailed) {
    await restore(PLAYERS_KEY, previousPlayersText);
  }
}

/** Replacing a round takes effect before the commit, so those writes are delayed to the end. */
function sortReplacementsLast(rounds: Round[], listing: RoundListing): Round[] {
  const listedIds = new Set(listing.summaries.map(({ id }) => id));
  return [
    ...rounds.filter(({ id }) => !listedIds.has(id)),
    ...rounds.filter(({ id }) => listedIds.has(id)),
  ];
}

/** Writes the players, then the rounds, then the index. A failure rolls the writes back. */
export function writeImportBatch(
  storage: KeyValueStorage,
  index: RoundIndex,
  { newPlayers, rounds }: ImportBatch,
  onProgress?: (roundCount: number) => void,
): StoreResult {
  const undoLog: UndoLog = new Map();

  async function writeRounds(listing: RoundListing): Promise<Result<void, StoreError>> {
    const summaries: RoundSummary[] = [];
    for (const round of sortReplacementsLast(rounds, listing)) {
      const write = await writeRound(storage, round, undoLog);
      if (write.isErr()) return err(write.error);
      summaries.push(summarizeRound(round));
      onProgress?.(summaries.length);
    }
    return index.commitListing(upsertSummaries(listing, summaries));
  }

  // Without a stored index, a restart would rebuild one from the rounds written so far.
  const storedListing = index.loadListing().andThrough(index.commitListing);
  return storedListing
    .andThrough(() => addPlayers(storage, newPlayers, undoLog))
    .andThen((listing) => new ResultAsync(writeRounds(listing)))
    .orTee(() => rollBack(storage, undoLog));
}
