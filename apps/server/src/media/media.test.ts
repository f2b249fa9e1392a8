import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { LIMITS, newToken } from '@scuba-social/core/common';
import { photoPath } from '@scuba-social/core/media';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { visibleTo } from '../access/index.ts';
import { blankPhoto, startTestServer } from '../testing/index.ts';
import { type PhotoParent, requirePhotos } from './index.ts';
import { RECHECK_S, UNATTACHED_UPLOAD_S } from './retention.ts';

const attached = (photo) => sql`select from albums where albums.owner_id = ${photo.ownerId} and photo_id = ${photo.id}`;
const album = { ownerId: sql.ref('albums.ownerId'), visibility: sql.ref('albums.visibility') };
const albums: PhotoParent = {
  holds: (photo) => sql`exists (${attached(photo)})`,
  shows: (photo, viewer) => sql`exists (${attached(photo)} and ${visibleTo(viewer, album)})`,
};
const migrations = { '9000-albums': 'create table albums (owner_id uuid, photo_id text, visibility text)' };
const server = await startTestServer({
  features: [{ migrations, photoParents: [albums] }],
  env: { LOG_LEVEL: 'silent' },
});
afterAll(server.close);
const [ana, ben] = [await server.signUp(), await server.signUp()];

const detach = (id) => sql`delete from albums where photo_id = ${id}`.execute(server.db);
const attach = (user, id, visibility) =>
  sql`insert into albums values (${user.id}, ${id}, ${visibility})`.execute(server.db);
const upload = (bytes, id = newToken(), user = ana) => user.put(`/api/media/${id}`, bytes);
const statusFor = async (viewer, owner, id) => (await viewer.request('GET', photoPath(owner.id, id))).status;
const filesOf = (user) => readdir(join(server.services.config.dataDir, 'media', user.id));

async function sweepAfter(seconds) {
  server.clock.advance({ seconds });
  await server.runSchedule('media.sweep');
  await server.runJobs();
}

test('stores a photo upright, in three sizes, without its metadata', async () => {
  const original = await blankPhoto(3000, 1500)
    .withExif({ IFD0: { Make: 'ReefCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '7/1 20/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('ReefCam')).toBe(true);

  const photo = await upload(original);

  expect(photo).toMatchObject({ width: 1280, height: 2560, url: `/media/${ana.id}/${photo.id}.jpg` });
  for (const [query, height] of Object.entries({ '': 2560, '?size=medium': 1200, '?size=small': 400 })) {
    const metadata = await sharp(await ana.get(photo.url + query)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: height / 2, height });
    expect([metadata.exif, metadata.xmp, metadata.orientation]).toEqual([undefined, undefined, undefined]);
  }
});

test.each(['png', 'webp'] as const)('takes %s, whatever type is claimed, and whitens what is clear', async (format) => {
  const clear = await blankPhoto().ensureAlpha(0).toFormat(format).toBuffer();
  const answer = await ana.request('PUT', `/api/media/${newToken()}`, clear, { 'content-type': 'application/json' });
  const pixels = await sharp(await ana.get(answer.body.url))
    .raw()
    .toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('refuses other formats, damaged files and an empty body', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const jpeg = await blankPhoto(800, 800).jpeg().toBuffer();
  await expect(upload(svg)).rejects.toThrow('400: Use a JPEG, PNG or WebP photo.');
  await expect(upload(await blankPhoto().tiff().toBuffer())).rejects.toThrow('400: Use a JPEG');
  await expect(upload(jpeg.subarray(0, 20))).rejects.toThrow('400: This photo is damaged');
  await expect(upload(jpeg.subarray(0, jpeg.length / 2))).rejects.toThrow('400: This photo is damaged');
  await expect(upload(undefined)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses too many pixels from the header alone', async () => {
  const jpeg = await blankPhoto().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from('ffc0', 'hex'));
  jpeg.writeUInt16BE(10_000, frameHeader + 5);
  jpeg.writeUInt16BE(10_001, frameHeader + 7);
  await expect(upload(jpeg)).rejects.toThrow('413: A photo can have at most 100 megapixels.');
});

test('refuses too many bytes before they are sent', async () => {
  const headers = { ...ana.headers, 'content-type': 'image/jpeg', 'content-length': LIMITS.photoBytes + 1 };
  const answer = await new Promise((resolve, reject) => {
    request(`${server.url}/api/media/${newToken()}`, { method: 'PUT', headers })
      .on('response', (response) => resolve(response.toArray()))
      .on('error', reject)
      .flushHeaders();
  });
  expect(String(answer)).toContain('larger than the limit of 25 MB');
});

test('keeps one photo when an upload is repeated, even at the same moment', async () => {
  const cai = await server.signUp();
  const id = newToken();
  const versions = await Promise.all([10, 20, 30].map((side) => blankPhoto(side, side).jpeg().toBuffer()));

  const [first, ...others] = await Promise.all(versions.map((bytes) => upload(bytes, id, cai)));
  others.push(await upload(await blankPhoto(40, 40).jpeg().toBuffer(), id, cai));
  server.clock.advance({ days: 1 });
  await server.runJobs();

  expect(others).toEqual([first, first, first]);
  expect(await sharp(await cai.get(first.url)).metadata()).toMatchObject({ width: first.width });
  expect(await filesOf(cai)).toHaveLength(3);
});

test('acknowledges nothing when the disk is full, and takes the retry', async () => {
  const id = newToken();
  const full = Object.assign(new Error('no space'), { code: 'ENOSPC' });
  vi.spyOn(server.services.providers.storage, 'put').mockRejectedValueOnce(full);

  await expect(ana.uploadPhoto(id)).rejects.toMatchObject({ code: 'storage_full' });
  expect(await statusFor(ana, ana, id)).toBe(404);
  await ana.uploadPhoto(id);
  expect(await statusFor(ana, ana, id)).toBe(200);
});

test('shows a photo to others only while they may see what it is attached to', async () => {
  const id = await ana.uploadPhoto();
  const statuses = () => Promise.all([ana, ben, server.signedOut].map((viewer) => statusFor(viewer, ana, id)));

  expect(await statuses()).toEqual([200, 404, 404]);
  await attach(ana, id, 'private');
  await attach(ana, id, 'friends');
  expect(await statuses()).toEqual([200, 404, 404]);
  await attach(ana, id, 'public');
  expect(await statuses()).toEqual([200, 200, 404]);
});

test("using someone else's photo id neither replaces nor reveals their photo", async () => {
  const id = await ana.uploadPhoto();
  await expect(requirePhotos(server.db, ben.id, [id])).rejects.toMatchObject({ code: 'invalid_input' });
  await upload(await blankPhoto(9, 9).jpeg().toBuffer(), id, ben);
  await attach(ben, id, 'public');

  expect(await statusFor(ben, ana, id)).toBe(404);
  expect(await sharp(await ana.get(photoPath(ana.id, id))).metadata()).toMatchObject({ width: 64 });
  await expect(requirePhotos(server.db, ana.id, [id, id])).resolves.toBeUndefined();
});

test('lets the owner cache a photo, and makes others ask each time', async () => {
  const id = await ana.uploadPhoto();
  const path = photoPath(ana.id, id);
  await attach(ana, id, 'community');
  const [own, other] = [await ana.request('GET', path), await ben.request('GET', path)];
  const revalidate = () => ben.request('GET', path, undefined, { 'if-none-match': other.headers.get('etag') });

  expect(own.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
  expect(own.headers.get('vary')).toBe('Authorization, Cookie');
  expect(other.headers.get('cache-control')).toBe('private, no-cache');
  expect((await revalidate()).status).toBe(304);
  await detach(id);
  expect((await revalidate()).status).toBe(404);
});

test('sweeps what was never attached, and what has stayed detached, with its files', async () => {
  const { id: ownerId, uploadPhoto } = await server.signUp();
  const [loose, kept, removed] = [await uploadPhoto(), await uploadPhoto(), await uploadPhoto()];
  const remaining = async () =>
    new Set(
      (await server.db.selectFrom('media').select('id').where('ownerId', '=', ownerId).execute()).map((row) => row.id),
    );
  for (const id of [kept, removed]) await attach({ id: ownerId }, id, 'private');

  await sweepAfter(RECHECK_S);
  await detach(removed);
  await sweepAfter(RECHECK_S);
  expect(await remaining()).toEqual(new Set([loose, kept, removed]));
  await sweepAfter(RECHECK_S);
  expect(await remaining()).toEqual(new Set([loose, kept]));
  await sweepAfter(UNATTACHED_UPLOAD_S - 3 * RECHECK_S);
  expect(await remaining()).toEqual(new Set([kept]));
  expect(await filesOf({ id: ownerId })).toHaveLength(3);
});
