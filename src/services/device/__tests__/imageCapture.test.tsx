import { File } from "expo-file-system";
import { captureRef, releaseCapture } from "react-native-view-shot";
import { imageCapture } from "../imageCapture";
import { mockImageManipulator } from "./mockImageManipulator";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const CAPTURE_URI = "/tmp/ReactNative/capture.png";
const VIEW_REF = { current: {} };
const OPTIONS = { fileName: "Table.png", pixelWidth: 1600, pixelHeight: 3000 };

let manipulator;

beforeEach(() => {
  jest.resetAllMocks();
  manipulator = mockImageManipulator();
  captureRef.mockResolvedValue(CAPTURE_URI);
});

test("saves the capture as a PNG under the given name", async () => {
  const uri = await imageCapture.captureView(VIEW_REF, OPTIONS);

  expect(uri).toBe("file:///mock/cache/exports/Table.png");
  expect(await new File(uri).text()).toBe(CAPTURE_URI);
  expect(manipulator.image.saveAsync).toHaveBeenCalledWith({ format: "png" });
});

test("captures the view at its own size and resizes the result", async () => {
  await imageCapture.captureView(VIEW_REF, OPTIONS);

  expect(captureRef).toHaveBeenCalledWith(VIEW_REF, { format: "png", useRenderInContext: true });
  expect(manipulator.context.resize).toHaveBeenCalledWith({ width: 1600, height: 3000 });
});

test("releases the temporary file and the bitmaps", async () => {
  await imageCapture.captureView(VIEW_REF, OPTIONS);

  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
  expect(manipulator.context.release).toHaveBeenCalled();
  expect(manipulator.image.release).toHaveBeenCalled();
});

test("rejects and releases the temporary file if resizing fails", async () => {
  manipulator.context.renderAsync.mockRejectedValue(new Error("Out of memory"));

  await expect(imageCapture.captureView(VIEW_REF, OPTIONS)).rejects.toThrow("Out of memory");
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});
