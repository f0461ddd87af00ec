import { ResultAsync } from "neverthrow";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import type { SharedFile } from "@/services/types";
import { showToast } from "@/ui";

type TextFile = Omit<SharedFile, "uri"> & { text: string };

/** Returns a function that shares `text` as a file. It reports a failure and resolves to false. */
export function useFileSharing(): (file: TextFile) => Promise<boolean> {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  return ({ fileName, mimeType, text }) =>
    ResultAsync.fromPromise(files.writeCacheFile(fileName, text), () =>
      t("transfer.export.fileNotWritten"),
    )
      .andThen((uri) =>
        ResultAsync.fromPromise(sharing.shareFile({ uri, fileName, mimeType }), () =>
          t("common.shareFailed"),
        ),
      )
      .orTee((message) => showToast({ message, icon: "warning-outline" }))
      .map(() => true)
      .unwrapOr(false);
}
