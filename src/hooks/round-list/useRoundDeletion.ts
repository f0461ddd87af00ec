import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useFormatters } from "@/hooks/useFormatters";
import { formatRoundTitle } from "@/i18n/roundText";
import type { RoundSummary } from "@/lib/schema/roundSummary";
import { showToast } from "@/ui";

/** Returns a function that deletes a round after a confirmation, and then calls `onSettled`. */
export function useRoundDeletion(onSettled: () => void): (summary: RoundSummary) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useServices();
  const formatters = useFormatters();
  const requestConfirmation = useConfirmation();
  return async (summary) => {
    const isConfirmed = await requestConfirmation({
      title: t("roundList.deleteTitle", { title: formatRoundTitle(formatters, summary) }),
      message: t("roundList.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await store.deleteRound(summary.id);
    if (result.isErr()) showToast({ message: t("roundList.notDeleted"), icon: "warning-outline" });
    onSettled();
  };
}
