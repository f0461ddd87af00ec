import { createContext, type ReactNode, useMemo, useState } from "react";
import { pickColorIndex } from "@/lib/players/playerColor";
import type { Player } from "@/lib/schema/player";
import type { StoreResult } from "@/services/store/types";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

interface SavedPlayers {
  /** Sorted by name. It changes only after a write succeeds. */
  players: Player[];
  /** Returns an unsaved player with a new id and the least used colour. */
  createPlayer: (name: string) => Player;
  savePlayer: (player: Player) => StoreResult;
  deletePlayer: (playerId: string) => StoreResult;
  reloadPlayers: () => StoreResult;
}

const PlayersContext = createContext<SavedPlayers | null>(null);

interface PlayersProviderProps {
  initialPlayers: Player[];
  children: ReactNode;
}

export function PlayersProvider({ initialPlayers, children }: PlayersProviderProps) {
  const { store, ids, clock } = useServices();
  const [players, setPlayers] = useState(initialPlayers);
  const value = useMemo<SavedPlayers>(
    () => ({
      players: [...players].sort((first, second) => first.name.localeCompare(second.name)),
      createPlayer: (name) => ({
        id: ids.createId(),
        name,
        photoUri: null,
        createdAt: clock.getTimestamp(),
        colorIndex: pickColorIndex(players.map(({ colorIndex }) => colorIndex)),
      }),
      savePlayer: (player) => store.savePlayer(player).map(setPlayers),
      deletePlayer: (playerId) => store.deletePlayer(playerId).map(setPlayers),
      reloadPlayers: () => store.getPlayers().map(setPlayers),
    }),
    [players, store, ids, clock],
  );
  return <PlayersContext value={value}>{children}</PlayersContext>;
}

export function useSavedPlayers(): SavedPlayers {
  return useRequiredContext(PlayersContext, "PlayersContext");
}
