import { Directory, File, Paths } from "expo-file-system";

const EXPORT_DIRECTORY_NAME = "exports";

/** The image and document pickers leave a copy of every picked file in these directories. */
const PICKER_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker"];

/** Returns the location of a file to share. The share sheet shows and passes on `fileName`. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/**
 * Deletes exported and picked files. Runs at start-up, because an Android app that receives a
 * shared file can still be reading it after the share sheet has closed.
 */
export function deleteCacheFiles(): void {
  for (const name of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch (error) {
      console.warn(`Cannot delete the cache directory "${name}"`, error);
    }
  }
}
