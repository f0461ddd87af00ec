import { useTranslation } from "react-i18next";
import { formatUnreadableTitle } from "@/i18n/storageText";
import type { StoreError } from "@/services/store/types";
import { Button, EmptyState } from "@/ui";
import { UnreadableValueActions } from "./UnreadableValueActions";

interface StoreErrorStateProps {
  error: StoreError;
  onRetry: () => void;
  /** Called after an unreadable value is moved aside. Defaults to `onRetry`. */
  onQuarantined?: () => void;
}

/** Fills its parent. */
export function StoreErrorState({ error, onRetry, onQuarantined = onRetry }: StoreErrorStateProps) {
  const { t } = useTranslation();

  if (error.code === "valueUnreadable") {
    return (
      <EmptyState
        icon="warning-outline"
        iconColor="negative"
        title={formatUnreadableTitle(t, error.key)}
        message={t("storage.unreadableMessage")}
      >
        <UnreadableValueActions storageKey={error.key} onQuarantined={onQuarantined} />
      </EmptyState>
    );
  }

  const cause = error.code === "roundNotFound" ? "notFound" : "failure";
  return (
    <EmptyState
      icon="warning-outline"
      iconColor="negative"
      title={t(`storage.${cause}Title`)}
      message={t(`storage.${cause}Message`)}
    >
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
