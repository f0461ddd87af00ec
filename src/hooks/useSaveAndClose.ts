import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/contexts/ServicesContext";
import type { StoreResult } from "@/services/store/types";
import { hideToast } from "@/ui";
import { useDiscardGuard } from "./useDiscardGuard";
import { useNotSavedToast } from "./useNotSavedToast";
import { usePendingTask } from "./usePendingTask";

interface SaveAndClose {
  isSaving: boolean;
  /** Closes the screen once `write` succeeds. After a failure the input stays. */
  saveAndClose: (write: () => StoreResult) => Promise<void>;
  disableDiscardGuard: () => void;
}

/** For a form that writes to the store. It asks before unsaved input is discarded. */
export function useSaveAndClose(hasUnsavedInput: boolean): SaveAndClose {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const disableDiscardGuard = useDiscardGuard(hasUnsavedInput);
  const showNotSavedToast = useNotSavedToast();
  const { isPending, runTask } = usePendingTask();

  function closeScreen() {
    hideToast();
    haptics.playSuccess();
    disableDiscardGuard();
    // The user can leave while the write is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isSaving: isPending,
    saveAndClose: (write) => runTask(() => write().match(closeScreen, showNotSavedToast)),
    disableDiscardGuard,
  };
}
