import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_COMPRESSION = 0.8;

/** Saves an upright JPEG copy whose longest edge is at most 1600 px, and returns its URI. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  // Unlike `resize`, these bounds never enlarge, and they avoid decoding the full-size bitmap.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_COMPRESSION })
    .finally(() => image.release());
  return uri;
}
