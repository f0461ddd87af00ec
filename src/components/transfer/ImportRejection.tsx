import { useTranslation } from "react-i18next";
import { useFileImport } from "@/hooks/transfer/useFileImport";
import { formatImportFailure } from "@/i18n/importText";
import type { ImportFailure } from "@/lib/import-export/importSource";
import { Button } from "@/ui";
import { ImportOutcome } from "./ImportOutcome";

interface ImportRejectionProps {
  failure: ImportFailure;
  onRetry: () => void;
}

export function ImportRejection({ failure, onRetry }: ImportRejectionProps) {
  const { t } = useTranslation();
  const importFile = useFileImport();
  const cause = formatImportFailure(t, failure);
  const isStoreFailure = failure.code === "storeNotRead" || failure.code === "storeNotWritten";
  return (
    <ImportOutcome
      isSuccess={false}
      title={t("transfer.import.failureTitle")}
      message={isStoreFailure ? cause : `${cause}\n\n${t("transfer.import.nothingChanged")}`}
    >
      {isStoreFailure ? (
        <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
      ) : (
        <Button label={t("transfer.import.chooseOtherFile")} onPress={importFile} />
      )}
    </ImportOutcome>
  );
}
