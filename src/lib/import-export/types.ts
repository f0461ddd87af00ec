import type { Player } from "../schema/player";
import type { Round } from "../schema/round";

export const EXPORT_FORMAT = "skatpad-1";

/** The validated content of an export file, in file order, with the file's own ids. */
export interface ParsedExportFile {
  players: Player[];
  rounds: Round[];
}

export interface FileLocation {
  /** The field's path in the file, such as `games[12].matadors`. Array indexes count from 0. */
  path: string;
  /** The round's position in the file, from 1. Absent if the field belongs to no known round. */
  roundNumber?: number;
  /** The game's number in its round, from 1. */
  gameNumber?: number;
}

/** `value` is the rejected value as JSON, shortened for display. */
export type ImportError =
  | { code: "fileTooLarge"; maxMegabyteCount: number }
  | { code: "notUtf8" }
  /** `reason` is the JSON parser's message, for developers. */
  | { code: "notJson"; reason: string }
  /** `value` is null if the file has no `format`. */
  | { code: "unknownFormat"; value: string | null }
  | { code: "fieldMissing"; location: FileLocation }
  /** `reason` is technical English, for developers. */
  | { code: "fieldInvalid"; location: FileLocation; value: string; reason: string }
  /** An id, or a game's `index`, occurs twice. */
  | { code: "duplicateValue"; location: FileLocation; value: string }
  /** An id refers to a round that the file lacks, or to a player who is not in that round. */
  | { code: "unknownReference"; location: FileLocation; value: string }
  | { code: "roundTooLarge"; roundNumber: number; gameCount: number }
  /** The stored and the imported rounds together exceed the capacity of the rounds index. */
  | { code: "tooManyRounds"; roundCount: number };
