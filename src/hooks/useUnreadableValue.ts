import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import { useFileSharing } from "@/hooks/transfer/useFileSharing";
import { getRoundFileName } from "@/lib/import-export/exportFileName";
import { showToast } from "@/ui";
import { useConfirmation } from "./useConfirmation";
import { useNotReadToast } from "./useNotReadToast";
import { usePendingTask } from "./usePendingTask";

interface UnreadableValue {
  isPending: boolean;
  shareValue: () => void;
  /** Asks for confirmation first. */
  quarantineValue: () => void;
}

export function useUnreadableValue(storageKey: string, onQuarantined: () => void): UnreadableValue {
  const { t } = useTranslation();
  const { store, clock } = useServices();
  const shareFile = useFileSharing();
  const requestConfirmation = useConfirmation();
  const showNotReadToast = useNotReadToast();
  const { isPending, runTask } = usePendingTask();

  function shareText(text: string) {
    const fileName = getRoundFileName(
      { title: storageKey, createdAt: clock.getTimestamp() },
      "txt",
    );
    return shareFile({ fileName, mimeType: "text/plain", text });
  }

  async function confirmAndQuarantine() {
    const isConfirmed = await requestConfirmation({
      title: t("storage.moveAsideTitle"),
      message: t("storage.moveAsideMessage"),
      confirmLabel: t("storage.moveAside"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await store.quarantineValue(storageKey);
    if (result.isOk()) onQuarantined();
    else showToast({ message: t("storage.notMoved"), icon: "warning-outline" });
  }

  return {
    isPending,
    shareValue: () =>
      runTask(() => store.readRawValue(storageKey).match(shareText, showNotReadToast)),
    quarantineValue: () => runTask(confirmAndQuarantine),
  };
}
