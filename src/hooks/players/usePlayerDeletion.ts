import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import type { Player } from "@/lib/schema/player";
import { showToast } from "@/ui";
import { usePhotoCleanup } from "./usePhotoCleanup";

/** Returns a function that asks, then deletes a player. It resolves to true if they were deleted. */
export function usePlayerDeletion(): (player: Player) => Promise<boolean> {
  const { t } = useTranslation();
  const { deletePlayer } = useSavedPlayers();
  const requestConfirmation = useConfirmation();
  const deleteUnusedPhotos = usePhotoCleanup();

  return async ({ id, name }) => {
    const isConfirmed = await requestConfirmation({
      title: t("players.deleteTitle", { name }),
      message: t("players.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const result = await deletePlayer(id);
    if (result.isOk()) deleteUnusedPhotos();
    else showToast({ message: t("roundList.notDeleted"), icon: "warning-outline" });
    return result.isOk();
  };
}
