import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharedFile, SharingService } from "../types";

/** The iOS equivalents of the MIME types. */
const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile["mimeType"], string> = {
  "application/json": "public.json",
  "image/png": "public.png",
  "text/plain": "public.plain-text",
};

export const sharing: SharingService = {
  shareFile: ({ uri, fileName, mimeType }) =>
    shareAsync(uri, { dialogTitle: fileName, mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
