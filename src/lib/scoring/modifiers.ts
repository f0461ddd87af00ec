import type { Level, Modifier, Modifiers } from "./types";

/** In the order in which a game is counted up. */
export const LEVELS: readonly Level[] = [
  "hand",
  "schneider",
  "schneiderAnnounced",
  "schwarz",
  "schwarzAnnounced",
  "ouvert",
];

export const NO_MODIFIERS: Modifiers = {
  hand: false,
  schneider: false,
  schneiderAnnounced: false,
  schwarz: false,
  schwarzAnnounced: false,
  ouvert: false,
  contra: false,
  re: false,
};

const MODIFIERS: readonly Modifier[] = [...LEVELS, "contra", "re"];

/** Transitively closed: each list contains indirect implications too. */
const IMPLIED_MODIFIERS: Record<Modifier, readonly Modifier[]> = {
  hand: [],
  schneider: [],
  schneiderAnnounced: ["hand", "schneider"],
  schwarz: ["schneider"],
  schwarzAnnounced: ["hand", "schneider", "schneiderAnnounced", "schwarz"],
  ouvert: ["hand", "schneider", "schneiderAnnounced", "schwarz", "schwarzAnnounced"],
  contra: [],
  re: ["contra"],
};

/** Returns the modifiers of `source` together with all that they imply. */
export function resolveModifiers(source: Modifiers): Modifiers {
  const resolved = { ...NO_MODIFIERS };
  for (const modifier of MODIFIERS.filter((candidate) => source[candidate])) {
    resolved[modifier] = true;
    for (const implied of IMPLIED_MODIFIERS[modifier]) resolved[implied] = true;
  }
  return resolved;
}

/** Enabling `modifier` enables what it implies. Disabling it disables what implies it. */
export function toggleModifier(source: Modifiers, modifier: Modifier): Modifiers {
  if (!source[modifier]) return resolveModifiers({ ...source, [modifier]: true });
  const toggled = { ...resolveModifiers(source), [modifier]: false };
  for (const candidate of MODIFIERS) {
    if (IMPLIED_MODIFIERS[candidate].includes(modifier)) toggled[candidate] = false;
  }
  return toggled;
}
