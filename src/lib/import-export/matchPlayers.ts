import { pickColorIndex } from "../players/playerColor";
import { getNameKey } from "../players/playerName";
import { MAX_PLAYER_NAME_LENGTH, type Player } from "../schema/player";
import type { Round } from "../schema/round";
import type { ParsedExportFile } from "./types";

type Snapshots = Pick<Round, "playerNames">[];

export interface PlayerMatching {
  /** The local id of every player id in the file. No two file ids share a local id. */
  localIdsByFileId: ReadonlyMap<string, string>;
  newPlayers: Player[];
}

function collectSnapshotNames(rounds: Snapshots): Map<string, string> {
  return new Map(rounds.flatMap(({ playerNames }) => Object.entries(playerNames)));
}

/** Matches one to one, first by id and `createdAt`, then by name. */
function matchSavedPlayers(filePlayers: Player[], localPlayers: Player[]): Map<string, string> {
  const localIdsByFileId = new Map<string, string>();
  const localPlayersById = new Map(localPlayers.map((player) => [player.id, player]));
  for (const { id, createdAt } of filePlayers) {
    const local = localPlayersById.get(id);
    if (local && Date.parse(local.createdAt) === Date.parse(createdAt)) {
      localIdsByFileId.set(id, id);
    }
  }
  const unmatchedIdsByNameKey = new Map(
    localPlayers
      .filter(({ id }) => !localIdsByFileId.has(id))
      .map(({ id, name }) => [getNameKey(name), id]),
  );
  for (const { id, name } of filePlayers.filter(({ id }) => !localIdsByFileId.has(id))) {
    const localId = unmatchedIdsByNameKey.get(getNameKey(name));
    if (localId === undefined) continue;
    localIdsByFileId.set(id, localId);
    unmatchedIdsByNameKey.delete(getNameKey(name));
  }
  return localIdsByFileId;
}

/** Returns `name`, or "name (2)", "name (3)" and so on within the length limit. */
function getUniqueName(name: string, usedNameKeys: ReadonlySet<string>): string {
  let uniqueName = name;
  for (let number = 2; usedNameKeys.has(getNameKey(uniqueName)); number += 1) {
    const suffix = ` (${number})`;
    const prefix = [...name].slice(0, MAX_PLAYER_NAME_LENGTH - suffix.length).join("");
    uniqueName = `${prefix.trimEnd()}${suffix}`;
  }
  return uniqueName;
}

export function matchPlayers(
  file: ParsedExportFile,
  localPlayers: Player[],
  localRounds: Snapshots,
  createId: () => string,
): PlayerMatching {
  const localIdsByFileId = matchSavedPlayers(file.players, localPlayers);
  const matchedLocalIds = new Set(localIdsByFileId.values());
  const savedIds = new Set(localPlayers.map(({ id }) => id));
  const localNamesById = collectSnapshotNames(localRounds);
  for (const { id, name } of localPlayers) localNamesById.set(id, name);

  // Names are looked up by id, so sharing an id with another person would rename one of the two.
  const belongsToOtherPerson = (id: string, name: string) =>
    getNameKey(localNamesById.get(id) ?? name) !== getNameKey(name);

  const newPlayers: Player[] = [];
  const usedNameKeys = new Set(localPlayers.map(({ name }) => getNameKey(name)));
  const usedColorIndexes = localPlayers.map(({ colorIndex }) => colorIndex);
  for (const player of file.players.filter(({ id }) => !localIdsByFileId.has(id))) {
    const hasIdClash = savedIds.has(player.id) || belongsToOtherPerson(player.id, player.name);
    const id = hasIdClash ? createId() : player.id;
    const name = getUniqueName(player.name, usedNameKeys);
    const colorIndex = pickColorIndex(usedColorIndexes, player.colorIndex);
    usedNameKeys.add(getNameKey(name));
    usedColorIndexes.push(colorIndex);
    localIdsByFileId.set(player.id, id);
    newPlayers.push({ ...player, id, name, colorIndex });
  }

  // The remaining ids occur only in name snapshots and create no player.
  for (const [id, name] of collectSnapshotNames(file.rounds)) {
    if (localIdsByFileId.has(id)) continue;
    const hasIdClash = matchedLocalIds.has(id) || belongsToOtherPerson(id, name);
    localIdsByFileId.set(id, hasIdClash ? createId() : id);
  }
  return { localIdsByFileId, newPlayers };
}
