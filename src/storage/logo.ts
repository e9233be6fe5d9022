import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const MAX_LOGO_BYTES = 5_000_000;
const LONGEST_SIDE = 480;

/**
 * Draws the image anew as a small PNG data URL. That proves it is an image, and drops a photo's
 * location. Rejects if it is none.
 */
export async function prepareLogo(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const { base64 } = await (
    await context.renderAsync()
  ).saveAsync({ format: SaveFormat.PNG, base64: true });
  return `data:image/png;base64,${base64}`;
}
