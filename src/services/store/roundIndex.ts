import { ok, okAsync, ResultAsync } from "neverthrow";
import { z } from "zod";
import { summarizeRound } from "@/lib/round/summarizeRound";
import { type RoundSummary, roundSummarySchema } from "@/lib/schema/roundSummary";
import { getRoundIdFromKey, getRoundKey, INDEX_KEY } from "./keys";
import {
  listKeys,
  parseValue,
  readRound,
  readText,
  serializeValue,
  writeText,
} from "./storedValues";
import type { KeyValueStorage, RoundListing, StoreResult } from "./types";

const listingSchema = z.object({
  summaries: z.array(roundSummarySchema),
  unreadableKeys: z.array(z.string()),
});

/** The value of `rounds:index`, cached in memory. Its summaries are not sorted. */
export interface RoundIndex {
  /** Reads the index once, and rebuilds it if it is missing or unreadable. */
  loadListing(): StoreResult<RoundListing>;
  /** Like `loadListing`, and reads the `unreadableKeys` again, because a read can fail transiently. */
  loadAndRetryUnreadable(): StoreResult<RoundListing>;
  /** Writes `listing` unless it is already stored. The cache changes only on success. */
  commitListing(listing: RoundListing): StoreResult;
  /** Updates the entry of a round that was just read, if it differs. */
  refreshSummary(summary: RoundSummary): StoreResult<RoundListing>;
}

export function isRoundListed(listing: RoundListing, roundId: string): boolean {
  return (
    listing.summaries.some(({ id }) => id === roundId) ||
    listing.unreadableKeys.includes(getRoundKey(roundId))
  );
}

/** Replaces listed rounds at their position and prepends the others. */
export function upsertSummaries(listing: RoundListing, summaries: RoundSummary[]): RoundListing {
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const listedIds = new Set(listing.summaries.map(({ id }) => id));
  const upsertedKeys = new Set(summaries.map(({ id }) => getRoundKey(id)));
  return {
    summaries: [
      ...summaries.filter(({ id }) => !listedIds.has(id)),
      ...listing.summaries.map((summary) => summariesById.get(summary.id) ?? summary),
    ],
    unreadableKeys: listing.unreadableKeys.filter((key) => !upsertedKeys.has(key)),
  };
}

export function removeRound(listing: RoundListing, roundId: string): RoundListing {
  return {
    summaries: listing.summaries.filter(({ id }) => id !== roundId),
    unreadableKeys: listing.unreadableKeys.filter((key) => key !== getRoundKey(roundId)),
  };
}

export function sortNewestFirst({ summaries, unreadableKeys }: RoundListing): RoundListing {
  const sorted = summaries
    .map((summary) => ({ summary, time: Date.parse(summary.createdAt) }))
    .sort((first, second) => second.time - first.time);
  return { summaries: sorted.map(({ summary }) => summary), unreadableKeys };
}

/** Reads the rounds among `keys`. Other keys are ignored. */
async function scanRounds(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<RoundListing> {
  const listing: RoundListing = { summaries: [], unreadableKeys: [] };
  for (const key of keys) {
    const roundId = getRoundIdFromKey(key);
    if (roundId === null) continue;
    const round = await readRound(storage, roundId);
    if (round.isOk()) listing.summaries.push(summarizeRound(round.value));
    else if (round.error.code !== "roundNotFound") listing.unreadableKeys.push(key);
  }
  return listing;
}

export function createRoundIndex(storage: KeyValueStorage): RoundIndex {
  let cachedListing: RoundListing | null = null;
  /** Null if the stored text is unknown or invalid, so that the next commit writes. */
  let storedText: string | null = null;

  function commitListing(listing: RoundListing): StoreResult {
    const text = serializeValue(listing);
    const write = text === storedText ? okAsync() : writeText(storage, INDEX_KEY, text);
    storedText = null;
    return write.andTee(() => {
      cachedListing = listing;
      storedText = text;
    });
  }

  /** A listing that was derived from the stored rounds is valid even if it cannot be written. */
  function adoptListing(listing: RoundListing): StoreResult<RoundListing> {
    cachedListing = listing;
    return commitListing(listing)
      .orElse(() => ok())
      .map(() => listing);
  }

  function rebuildListing(): StoreResult<RoundListing> {
    return listKeys(storage, INDEX_KEY)
      .map((keys) => scanRounds(storage, keys))
      .andThen((listing) => {
        const isEmpty = listing.summaries.length + listing.unreadableKeys.length === 0;
        cachedListing = listing;
        return isEmpty ? ok(listing) : adoptListing(listing);
      });
  }

  function loadListing(): StoreResult<RoundListing> {
    if (cachedListing) return okAsync(cachedListing);
    return readText(storage, INDEX_KEY).andThen((text) => {
      const parsed = text === null ? null : parseValue(INDEX_KEY, text, listingSchema);
      if (!parsed?.isOk()) return rebuildListing();
      cachedListing = parsed.value;
      storedText = text;
      return parsed;
    });
  }

  function loadAndRetryUnreadable(): StoreResult<RoundListing> {
    return loadListing().andThen((listing) => {
      if (listing.unreadableKeys.length === 0) return ok(listing);
      return ResultAsync.fromSafePromise(scanRounds(storage, listing.unreadableKeys)).andThen(
        ({ summaries, unreadableKeys }) =>
          adoptListing(upsertSummaries({ ...listing, unreadableKeys }, summaries)),
      );
    });
  }

  function refreshSummary(summary: RoundSummary): StoreResult<RoundListing> {
    return loadListing().andThen((listing) => {
      const listed = listing.summaries.find(({ id }) => id === summary.id);
      const isCurrent = JSON.stringify(listed) === JSON.stringify(summary);
      return isCurrent ? ok(listing) : adoptListing(upsertSummaries(listing, [summary]));
    });
  }

  return { loadListing, loadAndRetryUnreadable, commitListing, refreshSummary };
}
