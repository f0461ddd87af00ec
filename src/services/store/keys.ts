export const PLAYERS_KEY = "players";
export const SETTINGS_KEY = "settings";
export const INDEX_KEY = "rounds:index";

const ROUND_KEY_PREFIX = "round:";

export function getRoundKey(roundId: string): string {
  return `${ROUND_KEY_PREFIX}${roundId}`;
}

/** Returns null if `key` does not hold a round. */
export function getRoundIdFromKey(key: string): string | null {
  return key.startsWith(ROUND_KEY_PREFIX) ? key.slice(ROUND_KEY_PREFIX.length) : null;
}

/** Returns `corrupt:<key>`, with a numeric suffix if that is one of `existingKeys`. */
export function getQuarantineKey(key: string, existingKeys: readonly string[]): string {
  let quarantineKey = `corrupt:${key}`;
  for (let suffix = 2; existingKeys.includes(quarantineKey); suffix += 1) {
    quarantineKey = `corrupt:${key}:${suffix}`;
  }
  return quarantineKey;
}
