import { newToken } from '@scuba-social/core/common';
import { photoPath } from '@scuba-social/core/media';
import { afterAll, expect, test } from 'vitest';
import { blankPhoto, startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const dahab = { region: 'Dahab, Egypt', lat: 28.49, lng: 34.51 };

test('a change keeps the fields that it does not name', async () => {
  const ana = await server.signUp();
  await ana.patch('/api/me', { displayName: ' Ana ', ...dahab, style: ['wreck', 'night'], divesBeforeLog: 598 });
  await ana.patch('/api/me', { units: 'imperial' });

  expect(await ana.get('/api/me')).toMatchObject({
    displayName: 'Ana',
    ...dahab,
    style: ['wreck', 'night'],
    divesBeforeLog: 598,
    units: 'imperial',
  });
});

test('a home typed freely drops the position of the one before', async () => {
  const ana = await server.signUp(dahab);
  expect(await ana.patch('/api/me', { region: 'On a boat' })).toMatchObject({ lat: null, lng: null });
});

test.each([
  { role: 'moderator' },
  { isModerator: true },
  { emailConfirmed: true },
  { displayName: '  ' },
  { lat: 10 },
  { divesBeforeLog: -1 },
  { style: ['reef', 'reef'] },
])('refuses %j', async (patch) => {
  const ana = await server.signUp();
  await expect(ana.patch('/api/me', patch)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('onboarding cannot finish without a name', async () => {
  const ana = await server.signUp({ displayName: '', onboarded: false });

  await expect(ana.patch('/api/me', { onboarded: true })).rejects.toMatchObject({
    fields: { displayName: 'Enter your name.' },
  });
  expect((await ana.get('/api/me')).onboarded).toBe(false);
});

test("an avatar must be the user's own photo, and is shown to signed-in users while it is set", async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const avatarPhotoId = newToken();
  await ana.put(`/api/media/${avatarPhotoId}`, await blankPhoto(64, 64).jpeg().toBuffer());
  const statusFor = async (viewer: typeof server.signedOut) =>
    (await viewer.request('GET', photoPath(ana.id, avatarPhotoId))).status;

  await expect(ben.patch('/api/me', { avatarPhotoId })).rejects.toMatchObject({ code: 'invalid_input' });
  await ana.patch('/api/me', { avatarPhotoId });
  expect([await statusFor(ben), await statusFor(server.signedOut)]).toEqual([200, 404]);
  await ana.patch('/api/me', { avatarPhotoId: null });
  expect(await statusFor(ben)).toBe(404);
});
