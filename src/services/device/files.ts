import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FileService } from "../types";
import { prepareExportFile } from "./cacheFiles";

export const files: FileService = {
  async pickFile() {
    // Android can report a JSON file as application/octet-stream, so every type is accepted.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readText: () => file.text(),
    };
  },

  async writeCacheFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.write(text);
    return file.uri;
  },
};
