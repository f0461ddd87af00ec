import type { Result } from "neverthrow";
import type { RefObject } from "react";
import type { View } from "react-native";
import type { Settings } from "@/lib/schema/settings";
import type { Store } from "./store/types";

export type PhotoSource = "camera" | "gallery";

export type PhotoError = { code: "cameraDenied" } | { code: "photoFailed" };

export interface PhotoService {
  /**
   * Picks a photo, crops it square, scales it down and stores it in the document directory.
   * Resolves to its `photoUri`, or to null if the user cancels.
   */
  pickPhoto(source: PhotoSource): Promise<Result<string | null, PhotoError>>;
  /** Returns the absolute URI of a stored `photoUri`, for an `Image`. */
  resolvePhotoUri(photoUri: string): string;
  /** Deletes every stored photo that is not in `photoUris`. Never rejects. */
  deletePhotosExcept(photoUris: string[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** The methods reject if the file system or the picker fails. */
export interface FileService {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to the URI of the written file. */
  writeCacheFile(fileName: string, text: string): Promise<string>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: "application/json" | "image/png" | "text/plain";
}

/** The methods reject if the share sheet cannot open. */
export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ImageCaptureService {
  /** Renders a fully laid-out view to a PNG of the given pixel size, and resolves to its URI. */
  captureView(
    viewRef: RefObject<View | null>,
    options: { fileName: string; pixelWidth: number; pixelHeight: number },
  ): Promise<string>;
}

export interface DialogButton<Value> {
  label: string;
  value: Value;
  style?: "cancel" | "destructive";
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  /** At most three, because Android drops the rest. The affirmative button comes last. */
  buttons: DialogButton<Value>[];
}

export interface DialogService {
  /** Resolves to the pressed button's `value`, or to null if the dialog is dismissed. */
  showDialog<Value>(dialog: Dialog<Value>): Promise<Value | null>;
}

/** Everything that the app needs from its platform. */
export interface Services {
  store: Store;
  photos: PhotoService;
  files: FileService;
  sharing: SharingService;
  imageCapture: ImageCaptureService;
  dialogs: DialogService;
  haptics: { playSelection(): void; playSuccess(): void };
  keepAwake: { activate(): void; deactivate(): void };
  /** The user's BCP 47 language tags, most preferred first. */
  locale: { getLanguageTags(): string[] };
  /** `setColorScheme` themes native views, such as dialogs and the keyboard. */
  appearance: { setColorScheme(theme: Settings["theme"]): void; hideSplashScreen(): void };
  ids: { createId(): string };
  /** `getTimestamp` returns the current time as an ISO 8601 string. */
  clock: { getTimestamp(): string };
  appVersion: string;
}
