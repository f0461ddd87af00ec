import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

/** jest-expo's `manipulate` returns nothing. This one saves a cache file that holds the source URI. */
export function mockImageManipulator() {
  const image = { saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, "manipulate").mockImplementation((sourceUri) => {
    image.saveAsync.mockImplementation(async () => {
      const file = new File(Paths.cache, "manipulated");
      file.write(sourceUri);
      return { uri: file.uri };
    });
    return context;
  });
  return { context, image };
}
