import { AppError } from '@scuba-social/core/errors';
import { photoSource } from './source';
import type { PickedPhoto, PickOptions } from './types.ts';

export type { CropShape, PickedPhoto, PickOptions } from './types.ts';

export const cropPhoto = photoSource.crop;

const reasonOf = (error: unknown, otherwise: string): string => (error instanceof AppError ? error.message : otherwise);

/** Call it straight from a press: a browser opens its file dialog only then. */
export async function pickPhotos({ limit, crop, camera = false, onRefused }: PickOptions): Promise<PickedPhoto[]> {
  const files = await photoSource.choose({ limit, camera }).catch((error: unknown) => {
    onRefused(reasonOf(error, "The photos couldn't be opened. Try again."));
    return [];
  });

  const photos: PickedPhoto[] = [];
  // One at a time: a decoded photo can take hundreds of megabytes.
  for (const [index, file] of files.entries()) {
    if (photos.length >= limit) {
      onRefused(`There was room for ${limit} more, so ${files.length - index} could not be added.`);
      break;
    }
    try {
      const whole = await file.toPhoto();
      const photo = crop ? await cropPhoto(whole, crop) : whole;
      if (photo) photos.push(photo);
    } catch (error) {
      onRefused(`${file.name} was not added. ${reasonOf(error, "The file is damaged or can't be read.")}`);
    }
  }
  return photos;
}
