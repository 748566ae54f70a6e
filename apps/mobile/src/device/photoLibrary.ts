import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The largest size that the server stores. */
const MAX_SIDE_PIXELS = 512;
const JPEG_QUALITY = 0.85;

/**
 * Opens the system's photo picker, which needs no permission. Returns the chosen picture as a small
 * base64 square, or undefined when the player cancels.
 */
export async function pickSquareImage(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return undefined;

  // The picker can report a size of 0, and the iOS editor can return a picture that is not square.
  const context = ImageManipulator.manipulate(asset.uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const origin = { originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2) };
  const image = await context
    .crop({ ...origin, width: side, height: side })
    .resize({ width: Math.min(side, MAX_SIDE_PIXELS) })
    .renderAsync();
  // JPEG would turn a logo's transparent background black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  return base64;
}
