import { err, ok, Result } from "neverthrow";
import { z } from "zod";
import { gameSchema } from "../schema/game";
import { type Player, playerSchema } from "../schema/player";
import type { Round } from "../schema/round";
import { checkUnique, extendLocation, formatValue, isObject, parseRecord } from "./fieldChecks";
import { MAX_IMPORT_PLAYER_COUNT } from "./limits";
import {
  assembleRound,
  type GameEntry,
  getRoundLocation,
  parseRoundHeader,
  type RoundHeader,
} from "./parseRound";
import { runSteps, type Steps } from "./steps";
import { EXPORT_FORMAT, type ImportError, type ParsedExportFile } from "./types";

type ParseResult = Result<ParsedExportFile, ImportError>;

const fileSchema = z.object({
  players: z.array(z.unknown()).max(MAX_IMPORT_PLAYER_COUNT),
  rounds: z.array(z.unknown()),
  games: z.array(z.unknown()),
});
const filePlayerSchema = playerSchema.omit({ photoUri: true });
const gamePositionSchema = gameSchema.pick({ roundId: true, index: true });

const parseJson = Result.fromThrowable(
  (text: string): unknown => JSON.parse(text),
  (error): ImportError => ({ code: "notJson", reason: String(error) }),
);

function parseSections(text: string): Result<z.infer<typeof fileSchema>, ImportError> {
  // A UTF-8 decoder writes U+FFFD in place of each invalid byte sequence.
  if (text.includes("\uFFFD")) return err({ code: "notUtf8" });
  return parseJson(text.replace(/^\uFEFF/, "")).andThen((root) => {
    const format = isObject(root) ? root.format : undefined;
    if (format === EXPORT_FORMAT) return parseRecord(fileSchema, root, { path: "" });
    const value = format === undefined ? null : formatValue(format);
    return err({ code: "unknownFormat", value } as const);
  });
}

function parsePlayers(records: unknown[]): Result<Player[], ImportError> {
  const results = records.map((record, index) =>
    parseRecord(filePlayerSchema, record, { path: `players[${index}]` }),
  );
  return Result.combine(results)
    .map((players) => players.map((player) => ({ ...player, photoUri: null })))
    .andThrough((players) =>
      checkUnique(
        players.map(({ id }) => id),
        (index) => ({ path: `players[${index}].id` }),
      ),
    );
}

/** Appends the game to the entries of its round. */
function addGameEntry(
  record: unknown,
  fileIndex: number,
  entriesByRoundId: ReadonlyMap<string, GameEntry[]>,
): Result<void, ImportError> {
  const location = { path: `games[${fileIndex}]` };
  return parseRecord(gamePositionSchema, record, location).andThen(({ roundId, index }) => {
    const entries = entriesByRoundId.get(roundId);
    if (!entries) {
      return err({
        code: "unknownReference",
        location: extendLocation(location, "roundId"),
        value: formatValue(roundId),
      } as const);
    }
    entries.push({ record, fileIndex, index });
    return ok();
  });
}

/** Validates a whole export file and stops at the first error. Never throws. */
export function* parseExportFileInSteps(text: string): Steps<ParseResult> {
  const sections = parseSections(text);
  if (sections.isErr()) return err(sections.error);
  const players = parsePlayers(sections.value.players);
  if (players.isErr()) return err(players.error);

  // Each round and each game is visited twice: once to group the games, once to assemble the round.
  const totalCount = 2 * (sections.value.rounds.length + sections.value.games.length);
  let completedCount = 0;
  const advance = (recordCount: number) => {
    completedCount += recordCount;
    return { completedCount, totalCount };
  };

  const namesById = new Map(players.value.map(({ id, name }) => [id, name]));
  const headers: RoundHeader[] = [];
  for (const [roundIndex, record] of sections.value.rounds.entries()) {
    const header = parseRoundHeader(record, roundIndex, namesById);
    if (header.isErr()) return err(header.error);
    headers.push(header.value);
    yield advance(1);
  }
  const roundIds = headers.map(({ id }) => id);
  const uniqueness = checkUnique(roundIds, (index) =>
    extendLocation(getRoundLocation(index), "id"),
  );
  if (uniqueness.isErr()) return err(uniqueness.error);

  const entriesByRoundId = new Map<string, GameEntry[]>(roundIds.map((id) => [id, []]));
  for (const [fileIndex, record] of sections.value.games.entries()) {
    const grouping = addGameEntry(record, fileIndex, entriesByRoundId);
    if (grouping.isErr()) return err(grouping.error);
    yield advance(1);
  }

  const rounds: Round[] = [];
  for (const [roundIndex, header] of headers.entries()) {
    const entries = entriesByRoundId.get(header.id) ?? [];
    const round = assembleRound(header, roundIndex + 1, entries);
    if (round.isErr()) return err(round.error);
    rounds.push(round.value);
    yield advance(1 + entries.length);
  }
  return ok({ players: players.value, rounds });
}

export function parseExportFile(text: string): ParseResult {
  return runSteps(parseExportFileInSteps(text));
}
