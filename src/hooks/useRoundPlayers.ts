import { useMemo } from "react";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { type RoundPlayer, resolveRoundPlayers } from "@/lib/players/roundPlayers";
import type { Round } from "@/lib/schema/round";

export interface RoundPlayers {
  /** In seat order. */
  players: RoundPlayer[];
  getPlayer: (playerId: string) => RoundPlayer;
  getName: (playerId: string) => string;
}

/** Resolves the current names, photos and colours of a round's or a summary's players. */
export function useRoundPlayers({
  seatOrder,
  playerNames,
}: Pick<Round, "seatOrder" | "playerNames">): RoundPlayers {
  const savedPlayers = useSavedPlayers().players;
  return useMemo(() => {
    const players = resolveRoundPlayers({ seatOrder, playerNames }, savedPlayers);
    function getPlayer(playerId: string): RoundPlayer {
      const player = players.find(({ id }) => id === playerId);
      if (!player) throw new Error(`playerId ${playerId} is not in seatOrder`);
      return player;
    }
    return { players, getPlayer, getName: (playerId) => getPlayer(playerId).name };
  }, [seatOrder, playerNames, savedPlayers]);
}
