import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { PHOTO_SIZE_PX, type PhotoSize } from '@scuba-social/core/media';
import type { Sharp } from 'sharp';

/** How JPEG, PNG and WebP files begin. Nothing else reaches sharp, which would also run an SVG through its renderer. */
const ALLOWED_START = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const JPEG_QUALITY = 84;

export interface EncodedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

function refuseDamaged(cause: unknown): never {
  throw new AppError('invalid_input', 'This photo is damaged and cannot be read.', { cause });
}

function toJpeg(image: Sharp, size: PhotoSize): Sharp {
  const sidePx = PHOTO_SIZE_PX[size];
  return image.resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: JPEG_QUALITY });
}

/** Upright sRGB JPEGs made from the pixels alone, so that no position or camera serial survives. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  if (!ALLOWED_START.test(upload.toString('hex', 0, 12))) {
    throw new AppError('invalid_input', 'Use a JPEG, PNG or WebP photo.');
  }
  // Loaded on first use: it is a large native library.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  // Many phones write JPEGs that draw warnings and decode well. The pixel limit is checked below, with its own message.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw new AppError('too_large', `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }

  const { data: full, info } = await toJpeg(image.flatten({ background: 'white' }), 'full')
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  const [medium, small] = await Promise.all([
    toJpeg(sharp(full), 'medium').toBuffer(),
    toJpeg(sharp(full), 'small').toBuffer(),
  ]);
  return { width: info.width, height: info.height, files: { full, medium, small } };
}
