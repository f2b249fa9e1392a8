import { newToken } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { imageDimensionsFromData } from 'image-dimensions';
import ImagePicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import { checkByteLimit, checkPixelLimit, JPEG_QUALITY, keptSize, MAX_EDGE_PX } from './photo-size.ts';
import type { PhotoSource, PickedPhoto } from './types.ts';

const PERMISSION_HELP: Partial<Record<PickerErrorCode, string>> = {
  E_NO_LIBRARY_PERMISSION: "Allow this app to see your photos in your phone's Settings, then try again.",
  E_NO_CAMERA_PERMISSION: "Allow this app to use the camera in your phone's Settings, then try again.",
};

/** The picker reports a cancel as a failure. */
async function unlessCancelled<Result>(opened: Promise<Result>): Promise<Result | null> {
  try {
    return await opened;
  } catch (cause) {
    const { code } = cause as { code: PickerErrorCode };
    if (code === 'E_PICKER_CANCELLED') return null;
    const help = PERMISSION_HELP[code];
    throw help ? new AppError('not_allowed', help, { cause }) : cause;
  }
}

/** The system decodes the file, HEIC included, and turns it upright. */
async function toPhoto(image: Image): Promise<PickedPhoto> {
  checkByteLimit(image.size);
  checkPixelLimit(image);
  // On iOS the cropper gives a bare path, and the picker a URL.
  const uri = image.path.startsWith('/') ? `file://${image.path}` : image.path;
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const resized = await context.resize(keptSize(upright)).renderAsync();
  const saved = new File((await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
  const bytes = await saved.bytes();
  saved.delete();
  for (const held of [upright, resized, context]) held.release();
  return { bytes };
}

function openPicker(limit: number, camera: boolean): Promise<Image | Image[]> {
  if (camera) return ImagePicker.openCamera({ mediaType: 'photo' });
  return ImagePicker.openPicker({ mediaType: 'photo', multiple: limit > 1, maxFiles: limit });
}

export const photoSource: PhotoSource = {
  async choose({ limit, camera }) {
    const images = [(await unlessCancelled(openPicker(limit, camera))) ?? []].flat();
    return images.map((image, index) => ({
      name: image.filename ?? `Photo ${index + 1}`,
      toPhoto: () => toPhoto(image),
    }));
  },

  async crop({ bytes }, shape) {
    const file = new File(Paths.cache, `${newToken()}.jpg`);
    file.write(bytes);
    const { width = MAX_EDGE_PX, height = MAX_EDGE_PX } = imageDimensionsFromData(bytes) ?? {};
    const side = Math.min(width, height);
    // The cropper starts with a frame of this shape, and scales its result to fit this size.
    const frame = shape === 'square' ? { width: side, height: side } : { width, height, freeStyleCropEnabled: true };
    try {
      const cropped = await unlessCancelled(ImagePicker.openCropper({ mediaType: 'photo', path: file.uri, ...frame }));
      return cropped && (await toPhoto(cropped));
    } finally {
      file.delete();
    }
  },
};
