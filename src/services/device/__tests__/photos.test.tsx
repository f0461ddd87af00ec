import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { photos } from "../photos";
import { mockImageManipulator } from "./mockImageManipulator";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-image-picker");

const ASSET = { uri: "file:///mock/cache/ImagePicker/picked.jpg", width: 1200, height: 801 };

let manipulator;

beforeEach(async () => {
  jest.resetAllMocks();
  manipulator = mockImageManipulator();
  randomUUID.mockReturnValueOnce("first").mockReturnValueOnce("second");
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  await photos.deletePhotosExcept([]);
});

test.each(["camera", "gallery"])("stores a %s photo under a relative URI", async (source) => {
  const result = await photos.pickPhoto(source);

  expect(result.value).toBe("photos/first.jpg");
  expect(await new File(Paths.document, "photos/first.jpg").text()).toBe(ASSET.uri);
});

test("resolves a relative URI against the current document directory", () => {
  expect(photos.resolvePhotoUri("photos/a.jpg")).toBe("file:///mock/document/photos/a.jpg");
});

test("crops the centre square and scales it to 512 pixels", async () => {
  await photos.pickPhoto("gallery");

  const { crop, resize } = manipulator.context;
  expect(crop).toHaveBeenCalledWith({ originX: 199, originY: 0, width: 801, height: 801 });
  expect(resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

test("requests no permission for the gallery", async () => {
  await photos.pickPhoto("gallery");

  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("reports a denied camera permission without opening the camera", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect((await photos.pickPhoto("camera")).error).toEqual({ code: "cameraDenied" });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("resolves to null if the user cancels", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect((await photos.pickPhoto("gallery")).value).toBeNull();
});

test("reports an image that cannot be decoded", async () => {
  manipulator.context.renderAsync.mockRejectedValue(new Error("Corrupted image data"));

  expect((await photos.pickPhoto("gallery")).error).toEqual({ code: "photoFailed" });
});

test("deletes only the photos that are not listed", async () => {
  await photos.pickPhoto("gallery");
  await photos.pickPhoto("gallery");

  await photos.deletePhotosExcept(["photos/second.jpg"]);

  expect(new File(Paths.document, "photos/first.jpg").exists).toBe(false);
  expect(new File(Paths.document, "photos/second.jpg").exists).toBe(true);
});
