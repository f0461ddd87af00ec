import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { err, ok } from "neverthrow";
import type { PhotoService } from "../types";
import { saveImage } from "./saveImage";

const PHOTO_DIRECTORY_NAME = "photos";
const PHOTO_SIZE = 512;
const JPEG_QUALITY = 0.85;

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: "images",
  allowsEditing: true,
  aspect: [1, 1],
};

/** Crops again because the iOS editor returns a rectangle if the user does not zoom in. */
async function storePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const sideLength = Math.min(width, height);
  const context = ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - sideLength) / 2),
      originY: Math.floor((height - sideLength) / 2),
      width: sideLength,
      height: sideLength,
    })
    .resize({ width: PHOTO_SIZE, height: PHOTO_SIZE });

  new Directory(Paths.document, PHOTO_DIRECTORY_NAME).create({ idempotent: true });
  const photoUri = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  await saveImage(context, new File(Paths.document, photoUri), {
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return photoUri;
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    try {
      // The system's gallery picker needs no permission.
      if (source === "camera") {
        const permission = await requestCameraPermissionsAsync();
        if (!permission.granted) return err({ code: "cameraDenied" });
      }
      const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
      return ok(asset ? await storePhoto(asset) : null);
    } catch {
      return err({ code: "photoFailed" });
    }
  },

  resolvePhotoUri: (photoUri) => Paths.join(Paths.document, photoUri),

  async deletePhotosExcept(photoUris) {
    try {
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
      if (!directory.exists) return;
      for (const file of directory.list()) {
        if (!photoUris.includes(`${PHOTO_DIRECTORY_NAME}/${file.name}`)) file.delete();
      }
    } catch (error) {
      console.warn("Cannot delete unused photos", error);
    }
  },
};
