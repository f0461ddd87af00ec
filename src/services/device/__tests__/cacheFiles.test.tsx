import { File, Paths } from "expo-file-system";
import { deleteCacheFiles } from "../cacheFiles";

function createFile(directory, path) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  return file;
}

test.each(["exports", "ImagePicker", "DocumentPicker"])("deletes the files in %s", (name) => {
  const file = createFile(Paths.cache, `${name}/file`);

  deleteCacheFiles();

  expect(file.exists).toBe(false);
});

test("keeps stored photos and other cache files", () => {
  const keptFiles = [createFile(Paths.document, "photos/a.jpg"), createFile(Paths.cache, "other")];

  deleteCacheFiles();

  expect(keptFiles.map((file) => file.exists)).toEqual([true, true]);
});
