import { err, ok, type Result } from "neverthrow";
import { MAX_PLAYER_NAME_LENGTH, type Player, playerNameSchema } from "../schema/player";

export type PlayerNameError =
  | { code: "nameEmpty" }
  | { code: "nameTooLong"; maxLength: number }
  | { code: "nameTaken"; name: string };

/** Names with the same key are equal regardless of letter case and Unicode normalization form. */
export function getNameKey(name: string): string {
  return name.trim().normalize("NFKC").toLowerCase().toUpperCase();
}

export function findPlayerByName<Named extends Pick<Player, "name">>(
  players: Named[],
  name: string,
): Named | undefined {
  const nameKey = getNameKey(name);
  return players.find((player) => getNameKey(player.name) === nameKey);
}

/** Returns the trimmed name. `otherPlayers` excludes the player who is being renamed. */
export function validatePlayerName(
  text: string,
  otherPlayers: Player[],
): Result<string, PlayerNameError> {
  if (text.trim() === "") return err({ code: "nameEmpty" });
  const parsed = playerNameSchema.safeParse(text);
  if (!parsed.success) return err({ code: "nameTooLong", maxLength: MAX_PLAYER_NAME_LENGTH });
  const duplicate = findPlayerByName(otherPlayers, parsed.data);
  return duplicate ? err({ code: "nameTaken", name: duplicate.name }) : ok(parsed.data);
}
