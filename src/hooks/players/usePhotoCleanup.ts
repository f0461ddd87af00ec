import { useCallback } from "react";
import { useServices } from "@/contexts/ServicesContext";

/**
 * Returns a function that deletes the photo files of no saved player. It reads the players from the
 * store, so it runs after any pending write, and it deletes nothing if that read fails.
 */
export function usePhotoCleanup(): () => void {
  const { store, photos } = useServices();
  return useCallback(() => {
    store
      .getPlayers()
      .map((players) =>
        photos.deletePhotosExcept(players.flatMap(({ photoUri }) => photoUri ?? [])),
      );
  }, [store, photos]);
}
