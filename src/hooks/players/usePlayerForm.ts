import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { usePendingTask } from "@/hooks/usePendingTask";
import { useSaveAndClose } from "@/hooks/useSaveAndClose";
import { formatNameError } from "@/i18n/errorText";
import { validatePlayerName } from "@/lib/players/playerName";
import { type Player, playerNameSchema } from "@/lib/schema/player";
import { usePhotoCleanup } from "./usePhotoCleanup";
import { usePlayerDeletion } from "./usePlayerDeletion";

export type PlayerFormValues = Pick<Player, "name" | "photoUri">;

/** Edits the player with `playerId`, or a new player if it is undefined. */
export function usePlayerForm(playerId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { players, createPlayer, savePlayer } = useSavedPlayers();
  const [player] = useState(() => players.find(({ id }) => id === playerId) ?? createPlayer(""));
  const { control, handleSubmit, formState } = useForm<PlayerFormValues>({
    defaultValues: { name: player.name, photoUri: player.photoUri },
  });
  const { isSaving, saveAndClose, disableDiscardGuard } = useSaveAndClose(formState.isDirty);
  const confirmAndDeletePlayer = usePlayerDeletion();
  const deletion = usePendingTask();

  // A picked photo is stored at once, so closing the form can leave unused files.
  const deleteUnusedPhotos = usePhotoCleanup();
  useEffect(() => deleteUnusedPhotos, [deleteUnusedPhotos]);

  function validateName(text: string | null): string | true {
    const otherPlayers = players.filter(({ id }) => id !== player.id);
    const result = validatePlayerName(text ?? "", otherPlayers);
    return result.isOk() || formatNameError(t, result.error);
  }

  async function deleteAndClose() {
    if (!(await confirmAndDeletePlayer(player))) return;
    disableDiscardGuard();
    navigation.dispatch(StackActions.popTo("Tabs"));
  }

  return {
    control,
    colorIndex: player.colorIndex,
    isSaving,
    isDeleting: deletion.isPending,
    validateName,
    submitForm: handleSubmit(({ name, photoUri }) =>
      saveAndClose(() => savePlayer({ ...player, name: playerNameSchema.parse(name), photoUri })),
    ),
    deletePlayer: () => deletion.runTask(deleteAndClose),
  };
}
