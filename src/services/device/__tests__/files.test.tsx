import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { files } from "../files";

jest.mock("expo-document-picker");

/** The asset has no `size`, as with some Android document providers. */
function mockPickedDocument(text) {
  const copy = new File(Paths.cache, "copy.json");
  copy.write(text);
  const asset = { uri: copy.uri, name: "Skat.json" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

test("returns the picked file's name and byte count", async () => {
  mockPickedDocument("Jörg");

  expect(await files.pickFile()).toMatchObject({ name: "Skat.json", byteCount: 5 });
});

test("reads UTF-8 text", async () => {
  mockPickedDocument("Jörg");

  expect(await (await files.pickFile()).readText()).toBe("Jörg");
});

test("accepts every file type", async () => {
  mockPickedDocument("{}");

  await files.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: "*/*" }));
});

test("resolves to null if the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test("writes a cache file under the given name", async () => {
  const uri = await files.writeCacheFile("Skat #1 für Jörg.json", "{}");

  expect(decodeURIComponent(uri)).toBe("file:///mock/cache/exports/Skat #1 für Jörg.json");
});

test("replaces an earlier cache file of the same name", async () => {
  await files.writeCacheFile("Skat.json", "first export");

  const uri = await files.writeCacheFile("Skat.json", "second");

  expect(await new File(uri).text()).toBe("second");
});
