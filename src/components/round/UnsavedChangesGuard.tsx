import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useRoundCommands, useSaveStatus } from "@/contexts/RoundContext";
import { useServices } from "@/contexts/ServicesContext";
import { useNotSavedToast } from "@/hooks/useNotSavedToast";
import { hideToast } from "@/ui";

/** Asks Save, Discard or Cancel on every way of leaving a round that has unsaved changes. */
export function UnsavedChangesGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { saveRound } = useRoundCommands();
  const { isDirty } = useSaveStatus();
  const showNotSavedToast = useNotSavedToast();

  usePreventRemove(isDirty, async ({ data }) => {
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
    if (answer === "save" && !(await saveRound())) return showNotSavedToast();
    navigation.dispatch(data.action);
  });

  // A toast's Undo must not outlive the round that it would change.
  useEffect(() => hideToast, []);

  return null;
}
