import { AppError } from '@scuba-social/core/errors';
import { imageDimensionsFromData } from 'image-dimensions';
import { checkByteLimit, checkPixelLimit } from '../photo-size.ts';
import type { PickedPhoto } from '../types.ts';
import { encodeJpeg } from './encode-jpeg.ts';

/** The format comes from the content, since files get renamed. Both limits are checked before anything is decoded. */
export async function readPhoto(file: File): Promise<PickedPhoto> {
  checkByteLimit(file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const header = imageDimensionsFromData(bytes);
  if (!header) throw new AppError('invalid_input', 'Use a JPEG, HEIC, PNG, WebP, AVIF or GIF photo.');
  checkPixelLimit(header);
  const source = header.type === 'heic' ? await (await import('./decode-heic.ts')).decodeHeic(bytes) : file;
  return encodeJpeg(await createImageBitmap(source));
}
