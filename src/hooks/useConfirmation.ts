import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a two-button dialog and resolves to true if it is confirmed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive }) => {
      const answer = await dialogs.showDialog({
        title,
        message,
        buttons: [
          { label: cancelLabel, value: false, style: "cancel" },
          { label: confirmLabel, value: true, style: isDestructive ? "destructive" : undefined },
        ],
      });
      return answer === true;
    },
    [dialogs, t],
  );
}
