import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = 128;

/** One for each Playwright worker, whose browser is started with it. */
export const CAMERA_FILE = join(tmpdir(), `scuba-camera-${process.pid}.y4m`);

export const CAMERA_ARGS = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FILE}`];

/** Holds a picture up to Chromium's camera, as a film of one grey frame. It is seen from the next time that a camera starts. */
export async function showToCamera(picture: Buffer): Promise<void> {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(CAMERA_FILE, [header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]);
}

/** The QR code on a diver's screen, as a picture. */
export function photographCode(page: Page): Promise<Buffer> {
  return page.getByRole('img', { name: /^QR code/ }).screenshot();
}
