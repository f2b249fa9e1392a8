import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { photoPath } from '@scuba-social/core/media';
import { blankPhoto } from '@scuba-social/server/testing';
import sharp from 'sharp';
import { type Diver, expect, expectAccessible, goOffline, goOnline, screenshots, test } from './support/index.ts';

/** 2400 by 1200, red on the left and blue on the right, encoded with libheif's `heif-enc`. */
const heic = await readFile(new URL('fixtures/red-and-blue.heic', import.meta.url));

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function storedAvatar(diver: Diver) {
  const { avatarPhotoId } = await diver.get('/api/me');
  return sharp(await diver.get(photoPath(diver.id, avatarPhotoId)));
}

test('converts and crops a HEIC photo offline, and keeps it for a retry', async ({ signUp, openAs }) => {
  const ana = await signUp();
  const page = await openAs(ana, '/profile/edit');
  await goOffline(page);

  await choose(page, 'IMG_0001.HEIC', heic);
  const frame = page.getByRole('group', { name: /move the crop selection area/ });
  await frame.hover();
  await expectAccessible(page);
  await page.mouse.down();
  await page.mouse.move(0, 400, { steps: 4 });
  await page.mouse.up();
  await screenshots(page, 'crop');
  await page.getByRole('button', { name: 'Use photo' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await goOnline(page);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Photo saved.')).toBeVisible();
  await screenshots(page, 'edit-profile');

  const avatar = await storedAvatar(ana);
  expect(await avatar.metadata()).toMatchObject({ format: 'jpeg', width: 1024, height: 1024 });
  const [red, , blue] = (await avatar.stats()).channels;
  expect(red?.mean).toBeGreaterThan(240);
  expect(blue?.mean).toBeLessThan(15);
});

test('says why a file is refused', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/profile/edit');
  // Only its header claims the size, which is all that should be read.
  const vast = await blankPhoto().png().toBuffer();
  vast.writeUInt32BE(10_001, 16);
  vast.writeUInt32BE(10_000, 20);
  const refusals: [string, Buffer, string][] = [
    ['heavy.jpg', Buffer.alloc(25 * 1024 ** 2 + 1), 'A photo can be at most 25 MB.'],
    ['vast.png', vast, 'A photo can be at most 100 megapixels.'],
    ['notes.jpg', Buffer.from('Not a photo'), 'Use a JPEG, HEIC'],
    ['cut.heic', heic.subarray(0, heic.length / 2), 'The file is damaged'],
  ];

  for (const [name, bytes, reason] of refusals) {
    await choose(page, name, bytes);
    await expect(page.getByRole('alert')).toContainText(`${name} was not added. ${reason}`);
  }
});
