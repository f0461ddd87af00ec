import { ResultAsync } from "neverthrow";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/ServicesContext";
import type { ImageCaptureService } from "@/services/types";
import { showToast } from "@/ui";

type ShareView = (...capture: Parameters<ImageCaptureService["captureView"]>) => Promise<void>;

/** Returns a function that shares a view as a PNG. It reports a failure and never rejects. */
export function useImageSharing(): ShareView {
  const { t } = useTranslation();
  const { imageCapture, sharing } = useServices();
  return async (viewRef, options) => {
    const result = await ResultAsync.fromPromise(imageCapture.captureView(viewRef, options), () =>
      t("tableImage.failed"),
    ).andThen((uri) =>
      ResultAsync.fromPromise(
        sharing.shareFile({ uri, fileName: options.fileName, mimeType: "image/png" }),
        () => t("common.shareFailed"),
      ),
    );
    if (result.isErr()) showToast({ message: result.error, icon: "warning-outline" });
  };
}
