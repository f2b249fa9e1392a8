import { expect, test } from './support/index.ts';

test('each device has a sign-in of its own, which ends when the server clock passes its life', async ({
  server,
  signUp,
  openAs,
}) => {
  const diver = await signUp({ displayName: 'Ana' });
  const [phone, stranger] = [await openAs(diver), await openAs(null)];

  expect(await (await phone.request.get('/api/me')).json()).toMatchObject({ id: diver.id, displayName: 'Ana' });
  expect((await stranger.request.get('/api/me')).status()).toBe(401);
  await diver.post('/api/auth/sign-out');
  expect((await phone.request.get('/api/me')).status()).toBe(200);

  await phone.goto('about:blank');
  server.clock.advance({ days: 91 });
  expect((await phone.request.get('/api/me')).status()).toBe(401);
});
