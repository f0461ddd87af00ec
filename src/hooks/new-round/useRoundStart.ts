import { StackActions, useNavigation } from "@react-navigation/native";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSavedPlayers } from "@/contexts/PlayersContext";
import { useServices } from "@/contexts/ServicesContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { usePendingTask } from "@/hooks/usePendingTask";
import { parseRate } from "@/lib/round/rate";
import { createRound } from "@/lib/round/roundActions";
import type { Player } from "@/lib/schema/player";
import type { Round } from "@/lib/schema/round";
import { MIN_ACTIVE_PLAYER_COUNT } from "@/lib/scoring/seating";
import { getFirstDealerId, type SetupValues } from "./useSetupForm";
import { useSetupSeats } from "./useSetupSeats";

/** Validates the New round form, asks about auto-save and opens the round. */
export function useRoundStart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, dialogs, ids, clock } = useServices();
  const { players } = useSavedPlayers();
  const { control, getValues, setError, trigger } = useFormContext<SetupValues>();
  const { dirtyFields } = useFormState<SetupValues>();
  const { seatTypedName } = useSetupSeats();
  const { isPending, runTask } = usePendingTask();
  const hasPendingName = useWatch({ control, name: "pendingNameKeys" }).length > 0;
  const showNotSavedToast = useNotSavedToast();
  const disableDiscardGuard = useDiscardGuard(dirtyFields.title === true);

  function askAutoSave() {
    return dialogs.showDialog({
      title: t("setup.autoSaveTitle"),
      message: t("setup.autoSaveMessage"),
      buttons: [
        { label: t("common.no"), value: false },
        { label: t("common.yes"), value: true },
      ],
    });
  }

  function buildRound(knownPlayers: Player[], autoSave: boolean): Round | null {
    const { seatOrder, rateText, typedName, pendingNameKeys, houseRules, title, ...values } =
      getValues();
    const rate = parseRate(rateText);
    const dealerId = getFirstDealerId({ seatOrder, dealerId: values.dealerId });
    if (!rate || !dealerId) return null;
    return createRound({
      ...values,
      ...houseRules,
      ...rate,
      id: ids.createId(),
      createdAt: clock.getTimestamp(),
      title: title.trim(),
      autoSave,
      dealerId,
      players: seatOrder.flatMap((id) => knownPlayers.find((player) => player.id === id) ?? []),
    }).unwrapOr(null);
  }

  /** A round whose first write fails opens unsaved, so that the evening can begin. */
  async function openRound(round: Round) {
    const isSaved = round.autoSave && (await store.saveRound(round)).isOk();
    if (round.autoSave && !isSaved) showNotSavedToast();
    disableDiscardGuard();
    const params = isSaved ? { roundId: round.id } : { unsavedRound: round };
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace("Round", params));
  }

  async function validateAndStart() {
    // A player who is still being written would be missing from the round.
    if (getValues("pendingNameKeys").length > 0) return;
    const hasTypedName = getValues("typedName").trim() !== "";
    const typedPlayer = hasTypedName ? await seatTypedName() : null;
    if (hasTypedName && !typedPlayer) return;
    if (getValues("seatOrder").length < MIN_ACTIVE_PLAYER_COUNT) {
      return setError("seatOrder", { message: t("setup.tooFewPlayers") });
    }
    if (!(await trigger("rateText", { shouldFocus: true }))) return;
    const autoSave = await askAutoSave();
    if (autoSave === null) return;
    const round = buildRound(typedPlayer ? [...players, typedPlayer] : players, autoSave);
    if (round) await openRound(round);
  }

  return { isStarting: isPending || hasPendingName, startRound: () => runTask(validateAndStart) };
}
