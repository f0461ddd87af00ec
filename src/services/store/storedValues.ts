import { err, ok, Result, ResultAsync } from "neverthrow";
import { z } from "zod";
import { type Player, playerSchema } from "@/lib/schema/player";
import { type Round, roundSchema } from "@/lib/schema/round";
import { getQuarantineKey, getRoundKey, PLAYERS_KEY } from "./keys";
import type { KeyValueStorage, StoreError, StoreResult } from "./types";

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });
const playersSchema = z.array(playerSchema);
const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

function callStorage<Value>(call: () => Promise<Value>, error: StoreError): StoreResult<Value> {
  return ResultAsync.fromThrowable(call, () => error)();
}

export function listKeys(storage: KeyValueStorage, errorKey: string) {
  return callStorage(() => storage.getAllKeys(), { code: "readFailed", key: errorKey });
}

/** Resolves to null only if `key` is absent. A rejected read is `readFailed`. */
export function readText(storage: KeyValueStorage, key: string): StoreResult<string | null> {
  return callStorage(() => storage.getItem(key), { code: "readFailed", key });
}

export function writeText(storage: KeyValueStorage, key: string, text: string): StoreResult {
  return callStorage(() => storage.setItem(key, text), { code: "writeFailed", key });
}

export function removeKey(storage: KeyValueStorage, key: string): StoreResult {
  return callStorage(() => storage.removeItem(key), { code: "writeFailed", key });
}

export function serializeValue(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

export function parseValue<Value>(
  key: string,
  text: string,
  schema: z.ZodType<Value>,
): Result<Value, StoreError> {
  const envelope = envelopeSchema.safeParse(parseJson(text).unwrapOr(null));
  const parsed = envelope.success ? schema.safeParse(envelope.data.data) : envelope;
  return parsed.success ? ok(parsed.data) : err({ code: "valueUnreadable", key });
}

/** Resolves to null only if `key` is absent. */
export function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoreResult<Value | null> {
  return readText(storage, key).andThen((text) =>
    text === null ? ok(null) : parseValue(key, text, schema),
  );
}

export function writeValue(storage: KeyValueStorage, key: string, data: unknown): StoreResult {
  return writeText(storage, key, serializeValue(data));
}

export function readPlayers(storage: KeyValueStorage): StoreResult<Player[]> {
  return readValue(storage, PLAYERS_KEY, playersSchema).map((players) => players ?? []);
}

export function readRound(storage: KeyValueStorage, roundId: string): StoreResult<Round> {
  const key = getRoundKey(roundId);
  return readValue(storage, key, roundSchema).andThen((round) => {
    if (!round) return err({ code: "roundNotFound", roundId } as const);
    return round.id === roundId ? ok(round) : err({ code: "valueUnreadable", key } as const);
  });
}

/** Writes `text` to a `corrupt:` key that is not in use. */
export function copyToQuarantine(storage: KeyValueStorage, key: string, text: string): StoreResult {
  return listKeys(storage, key).andThen((keys) =>
    writeText(storage, getQuarantineKey(key, keys), text),
  );
}
