import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/**
 * Asks before a screen with unsaved input is closed. Returns a function that disables the
 * question, to be called after the input is saved.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
