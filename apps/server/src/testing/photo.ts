import sharp from 'sharp';

/** A plain blue image, as a pipeline to finish with `.jpeg().toBuffer()`. */
export function blankPhoto(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#0b5c8a' }, limitInputPixels: false });
}
