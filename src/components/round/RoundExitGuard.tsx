import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useEntryState } from "@/contexts/EntryContext";
import { useRoundCommands, useSaveStatus } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useEntryCancellation } from "@/hooks/round/useEntryCancellation";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { hideToast } from "@/ui";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks Save, Discard or Cancel on every way of leaving a round that has unsaved changes. While Game
 * entry is open, going back closes it instead.
 */
export function RoundExitGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { saveRound, getLatestRound } = useRoundCommands();
  const { isDirty } = useSaveStatus();
  const showNotSavedToast = useNotSavedToast();
  const isEntryOpen = useEntryState()?.isOpen ?? false;
  const cancelEntry = useEntryCancellation();

  usePreventRemove(isDirty || isEntryOpen, async ({ data }) => {
    if (isEntryOpen && BACK_ACTION_TYPES.includes(data.action.type)) return cancelEntry();
    if (!isDirty) return navigation.dispatch(data.action);
    const answer = await dialogs.showDialog({
      title: t("round.leaveTitle"),
      message: t("round.leaveMessage"),
      buttons: [
        { label: t("common.cancel"), value: "cancel", style: "cancel" },
        { label: t("common.discard"), value: "discard", style: "destructive" },
        { label: t("common.save"), value: "save" },
      ],
    });
    if (answer !== "save" && answer !== "discard") return;
    const answeredRound = getLatestRound();
    if (answer === "save" && !(await saveRound())) return showNotSavedToast();
    // During a slow write, the scorekeeper can change the round again or leave it another way.
    if (getLatestRound() === answeredRound && navigation.isFocused())
      navigation.dispatch(data.action);
  });

  // A toast's Undo must not outlive the round that it would change.
  useEffect(() => hideToast, []);

  return null;
}
