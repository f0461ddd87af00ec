import { useEffect, useState } from "react";
import { useOpenRound, useSaveStatus } from "@/contexts/RoundContext";

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * True while a write is pending and briefly after the games change. The second tap of a double tap
 * on "Passed in", "Won" or "Lost" would otherwise record or undo a game.
 */
export function useDoubleTapLock(): boolean {
  const { games } = useOpenRound();
  const { isSaving } = useSaveStatus();
  const [settledGames, setSettledGames] = useState(games);

  useEffect(() => {
    if (isSaving || games === settledGames) return;
    const timeout = setTimeout(() => setSettledGames(games), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [games, settledGames, isSaving]);

  return isSaving || games !== settledGames;
}
