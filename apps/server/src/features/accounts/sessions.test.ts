import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient, startTestServer, type TestServer } from '../../testing/index.ts';
import { createAuthenticator } from './authenticator.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL: 'https://dive.example.org' } });
});
afterAll(() => server.close());

test('a browser gets its token only as two cookies, and needs both', async () => {
  const answer = await server.signedOut.request('POST', '/api/auth/sign-up', {
    email: 'ana@example.com',
    password: 'long enough',
  });
  const [hidden, removable] = answer.headers.getSetCookie();
  const meWith = (...cookies: (string | undefined)[]) =>
    createClient(server.url, { cookie: cookies.map((cookie) => cookie?.split(';')[0]).join('; ') }).get('/api/me');

  expect(answer.body.token).toBeUndefined();
  expect(hidden).toMatch(/HttpOnly; Secure; SameSite=Lax/);
  expect(await meWith(hidden, removable)).toMatchObject({ email: 'ana@example.com' });
  await expect(meWith(hidden)).rejects.toMatchObject({ status: 401 });
  await expect(meWith(removable)).rejects.toMatchObject({ status: 401 });
});

test('a request made for another account is refused and changes nothing', async () => {
  const [ana, ben] = await Promise.all([server.signUp(), server.signUp()]);
  const renameAs = (accountId: string) =>
    ben.request('PATCH', '/api/me', { displayName: 'New' }, { 'x-account-id': accountId });

  expect((await renameAs(ana.id)).status).toBe(401);
  expect((await ben.get('/api/me')).displayName).toBe('Test Diver');
  expect((await renameAs(ben.id)).status).toBe(200);
});

test('a sign-in lasts 90 days from when the app last opened', async () => {
  const ana = await server.signUp();
  server.clock.advance({ days: 89 });
  await ana.get('/api/auth/session');
  server.clock.advance({ days: 89 });
  await ana.get('/api/me');
  server.clock.advance({ days: 1 });

  await expect(ana.get('/api/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await server.runSchedule('accounts.sweep');
  expect(await server.db.selectFrom('sessions').select('id').where('userId', '=', ana.id).execute()).toEqual([]);
});

test('signing out ends the session, also later by its id alone', async () => {
  const [ana, ben] = await Promise.all([server.signUp(), server.signUp()]);

  await ben.post('/api/auth/sign-out', { sessionId: ana.sessionId });
  await expect(ana.get('/api/me')).rejects.toMatchObject({ status: 401 });
  await ben.get('/api/me');

  await ben.post('/api/auth/sign-out');
  await expect(ben.get('/api/me')).rejects.toMatchObject({ status: 401 });
});

test('finding the viewer takes one query', async () => {
  const ana = await server.signUp();
  let queries = 0;
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      queries++;
      return result;
    },
  });

  expect(await createAuthenticator({ db, clock: server.clock })(ana.headers)).toMatchObject({ userId: ana.id });
  expect(queries).toBe(1);
});

test('a server that others can reach says that mail and SMS are not set up', async () => {
  const notSetUp = { code: 'not_set_up' };
  await expect(server.signedOut.post('/api/auth/forgot-password', { email: 'a@example.com' })).rejects.toMatchObject(
    notSetUp,
  );
  await expect(server.signedOut.post('/api/auth/phone/send-code', { phone: '+447400123456' })).rejects.toMatchObject(
    notSetUp,
  );
});
