import type { FileService } from "@/services/types";
import { chooseFile } from "../browser/chooseFile";

export const files: FileService = {
  async pickFile() {
    const file = await chooseFile("*/*");
    return file && { name: file.name, byteCount: file.size, readText: () => file.text() };
  },

  async writeCacheFile(_fileName, text) {
    return URL.createObjectURL(new Blob([text]));
  },
};
