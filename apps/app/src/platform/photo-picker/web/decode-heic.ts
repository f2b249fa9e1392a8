import loadLibheif from 'libheif-js/libheif-wasm/libheif-bundle.js';
import { checkPixelLimit } from '../photo-size.ts';

/** One decoder for all files: it frees the previous file's memory when it is given the next. */
const decoder = new (loadLibheif().HeifDecoder)();

/** libheif applies the file's rotation itself. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageData> {
  const images = decoder.decode(bytes);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image) throw new Error('The HEIC file has no main image.');
    const size = { width: image.get_width(), height: image.get_height() };
    checkPixelLimit(size);
    const pixels = await new Promise<ImageData | null>((resolve) => {
      image.display(new ImageData(size.width, size.height), resolve);
    });
    if (!pixels) throw new Error('The HEIC image could not be decoded.');
    return pixels;
  } finally {
    for (const image of images) image.free();
  }
}
