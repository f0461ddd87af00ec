import { File } from "expo-file-system";
import type { ImageManipulatorContext, SaveOptions } from "expo-image-manipulator";

/** Renders `context` into `destination`, and releases the native bitmaps. */
export async function saveImage(
  context: ImageManipulatorContext,
  destination: File,
  options: SaveOptions,
): Promise<void> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image.saveAsync(options).finally(() => image.release());
  await new File(uri).move(destination, { overwrite: true });
}
