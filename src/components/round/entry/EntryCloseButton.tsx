import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useEntryCancellation } from "@/hooks/round/useEntryCancellation";
import { useStableCallback } from "@/hooks/useStableCallback";
import { IconButton } from "@/ui";

export const EntryCloseButton = memo(function EntryCloseButton() {
  const { t } = useTranslation();
  const cancelEntry = useStableCallback(useEntryCancellation());
  return (
    <IconButton
      icon="close"
      size={26}
      color="onRound"
      label={t("common.close")}
      onPress={cancelEntry}
    />
  );
});
