import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/ui";

/** Returns the function that reports a failed write. */
export function useNotSavedToast(): () => void {
  const { t } = useTranslation();
  return useCallback(
    () => showToast({ message: t("common.notSaved"), icon: "warning-outline" }),
    [t],
  );
}
