import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { ImageCaptureService } from "../types";
import { prepareExportFile } from "./cacheFiles";
import { saveImage } from "./saveImage";

export const imageCapture: ImageCaptureService = {
  async captureView(viewRef, { fileName, pixelWidth, pixelHeight }) {
    // Without `useRenderInContext`, iOS returns a blank image for a large view. With it, `width`
    // and `height` crop in points on iOS but scale in pixels on Android. So the view is captured
    // at its own size and resized afterwards.
    const captureUri = await captureRef(viewRef, { format: "png", useRenderInContext: true });
    try {
      const file = prepareExportFile(fileName);
      const size = { width: pixelWidth, height: pixelHeight };
      const context = ImageManipulator.manipulate(captureUri).resize(size);
      await saveImage(context, file, { format: SaveFormat.PNG });
      return file.uri;
    } finally {
      releaseCapture(captureUri);
    }
  },
};
