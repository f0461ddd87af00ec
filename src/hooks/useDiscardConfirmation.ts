import { useTranslation } from "react-i18next";
import { useConfirmation } from "./useConfirmation";

/** Returns a function that resolves to true if the user agrees to discard their input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t("common.discardTitle"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    });
}
