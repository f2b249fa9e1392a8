import { JPEG_QUALITY, keptSize, type Size } from '../photo-size.ts';
import type { PickedPhoto } from '../types.ts';

type Area = Size & { x: number; y: number };

/** Encodes an area of a picture, the whole of it by default, and frees the picture. */
export async function encodeJpeg(
  picture: ImageBitmap,
  area: Area = { x: 0, y: 0, width: picture.width, height: picture.height },
): Promise<PickedPhoto> {
  const { width, height } = keptSize(area);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, area.x, area.y, area.width, area.height, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}
