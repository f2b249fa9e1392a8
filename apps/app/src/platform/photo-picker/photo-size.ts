import { LIMITS } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';

export const MAX_EDGE_PX = 2048;
export const JPEG_QUALITY = 0.85;

export interface Size {
  width: number;
  height: number;
}

export function checkByteLimit(byteCount: number): void {
  if (byteCount <= LIMITS.photoBytes) return;
  throw new AppError('too_large', `A photo can be at most ${LIMITS.photoBytes / 1024 ** 2} MB.`);
}

export function checkPixelLimit({ width, height }: Size): void {
  if (width * height <= LIMITS.photoPixels) return;
  throw new AppError('too_large', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
}

/** The size at which a photo is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
