import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "./useConfirmation";

/**
 * Asks before a screen with unsaved input is closed. Returns a function that disables the
 * question, to be called after the input is saved.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await requestConfirmation({
        title: t("common.discardTitle"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
