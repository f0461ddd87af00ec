import { domToBlob } from "modern-screenshot";
import type { ImageCaptureService } from "@/services/types";

export const imageCapture: ImageCaptureService = {
  async captureView(viewRef, { pixelWidth }) {
    const view = viewRef.current;
    if (!(view instanceof HTMLElement)) throw new Error("viewRef is not attached to a view");
    const image = await domToBlob(view, {
      type: "image/png",
      scale: pixelWidth / view.offsetWidth,
    });
    return URL.createObjectURL(image);
  },
};
