import { useTranslation } from "react-i18next";
import { showToast } from "@/ui";

/** Returns the function that reports a failed read. */
export function useNotReadToast(): () => void {
  const { t } = useTranslation();
  return () => showToast({ message: t("storage.notRead"), icon: "warning-outline" });
}
