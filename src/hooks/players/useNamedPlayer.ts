import { err, ok, type Result } from "neverthrow";
import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { formatNameError } from "@/i18n/errorText";
import { findPlayerByName, validatePlayerName } from "@/lib/players/playerName";
import type { Player } from "@/lib/schema/player";

type ObtainPlayer = (name: string, seatedIds: string[]) => Promise<Result<Player, string>>;

/**
 * Returns a function that finds the saved player with a typed name, or else saves a new one.
 * Its error is a message for the name field.
 */
export function useNamedPlayer(): ObtainPlayer {
  const { t } = useTranslation();
  const { players, createPlayer, savePlayer } = useSavedPlayers();
  return async (text, seatedIds) => {
    const existing = findPlayerByName(players, text);
    if (existing && !seatedIds.includes(existing.id)) return ok(existing);
    const name = validatePlayerName(text, players);
    if (name.isErr()) return err(formatNameError(t, name.error));
    const player = createPlayer(name.value);
    return savePlayer(player)
      .map(() => player)
      .mapErr(() => t("common.notSaved"));
  };
}
