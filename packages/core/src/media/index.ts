import * as z from 'zod';

export const photoSizeSchema = z.enum(['small', 'medium', 'full']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** The longest side of each size that the server keeps. A smaller photo is not enlarged. */
export const PHOTO_SIZE_PX: Record<PhotoSize, number> = { small: 400, medium: 1200, full: 2560 };

export function photoPath(ownerId: string, id: string, size: PhotoSize = 'full'): string {
  return `/media/${ownerId}/${id}.jpg${size === 'full' ? '' : `?size=${size}`}`;
}
