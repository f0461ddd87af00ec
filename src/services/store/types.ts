import type { ResultAsync } from "neverthrow";
import type { Player } from "@/lib/schema/player";
import type { Round } from "@/lib/schema/round";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import type { Settings } from "@/lib/schema/settings";

/** The subset of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type StoreError =
  | { code: "writeFailed"; key: string }
  | { code: "readFailed"; key: string }
  /** The value was read but is not valid JSON of a known schema version. */
  | { code: "valueUnreadable"; key: string }
  | { code: "roundNotFound"; roundId: string };

export type StoreResult<Value = void> = ResultAsync<Value, StoreError>;

export interface RoundListing {
  /** Newest first. */
  summaries: RoundSummary[];
  /** The `round:` keys that were unreadable when the index was rebuilt. */
  unreadableKeys: string[];
}

export interface ImportBatch {
  newPlayers: Player[];
  /** A round whose id is already stored replaces the stored one. */
  rounds: Round[];
}

/** Operations run one at a time, in call order. */
export interface Store {
  getPlayers(): StoreResult<Player[]>;
  /** Adds or replaces the player. Resolves to all players. */
  savePlayer(player: Player): StoreResult<Player[]>;
  /** Writes the player's name into the snapshots of their rounds. Resolves to the other players. */
  deletePlayer(playerId: string): StoreResult<Player[]>;
  getSettings(): StoreResult<Settings>;
  /** Resolves to the merged settings. */
  updateSettings(changes: Partial<Settings>): StoreResult<Settings>;
  listRounds(): StoreResult<RoundListing>;
  loadRound(roundId: string): StoreResult<Round>;
  saveRound(round: Round): StoreResult;
  deleteRound(roundId: string): StoreResult;
  /** Adds no round if a write fails. `onProgress` receives the number of rounds written. */
  importBatch(batch: ImportBatch, onProgress?: (roundCount: number) => void): StoreResult;
  /** Returns the stored text of an unreadable value, so that the user can share it. */
  readRawValue(key: string): StoreResult<string>;
  /** Moves an unreadable value to `corrupt:<key>`. */
  quarantineValue(key: string): StoreResult;
}
