import { createStore, del, entries, set } from "idb-keyval";
import { err, ResultAsync } from "neverthrow";
import type { PhotoError, PhotoService } from "@/services/types";
import { chooseFile } from "../browser/chooseFile";
import { createElement } from "../browser/createElement";
import { DATABASE_NAMES, OBJECT_STORE_NAME } from "./databases";

const PHOTO_SIZE = 512;

/** An `Image` fails to load this URI, as it does a missing file on a phone. */
const MISSING_PHOTO_URI = "data:,";

/** Returns the centre square of `file` as a JPEG data URI. */
async function cropToSquare(file: File): Promise<string> {
  const image = await createImageBitmap(file);
  const sideLength = Math.min(image.width, image.height);
  const left = (image.width - sideLength) / 2;
  const top = (image.height - sideLength) / 2;
  const canvas = createElement("canvas", { width: PHOTO_SIZE, height: PHOTO_SIZE });
  canvas
    .getContext("2d")
    ?.drawImage(image, left, top, sideLength, sideLength, 0, 0, PHOTO_SIZE, PHOTO_SIZE);
  return canvas.toDataURL("image/jpeg");
}

/** Both photo sources open the file chooser. */
export async function createPhotos(options: { isCameraDenied: boolean }): Promise<PhotoService> {
  const database = createStore(DATABASE_NAMES.photos, OBJECT_STORE_NAME);
  // `resolvePhotoUri` is synchronous, so the database is mirrored in memory.
  const dataUris = new Map(await entries<string, string>(database));

  async function choosePhoto(): Promise<string | null> {
    const file = await chooseFile("image/*");
    if (!file) return null;
    const photoUri = `photos/${crypto.randomUUID()}.jpg`;
    const dataUri = await cropToSquare(file);
    await set(photoUri, dataUri, database);
    dataUris.set(photoUri, dataUri);
    return photoUri;
  }

  return {
    async pickPhoto(source) {
      if (source === "camera" && options.isCameraDenied) return err({ code: "cameraDenied" });
      return ResultAsync.fromPromise(choosePhoto(), (): PhotoError => ({ code: "photoFailed" }));
    },

    resolvePhotoUri: (photoUri) => dataUris.get(photoUri) ?? MISSING_PHOTO_URI,

    async deletePhotosExcept(photoUris) {
      const orphanUris = [...dataUris.keys()].filter((photoUri) => !photoUris.includes(photoUri));
      for (const photoUri of orphanUris) dataUris.delete(photoUri);
      await Promise.allSettled(orphanUris.map((photoUri) => del(photoUri, database)));
    },
  };
}
