import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { createOutbox } from './testing/outbox.ts';

const outbox = createOutbox();
const password = 'correct horse battery';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ providers: outbox.providers });
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

const auth = (path: string, body: object) =>
  server.signedOut.post(`/api/auth/${path}`, { ...body, transport: 'bearer' });
const meWith = (token: string) =>
  server.signedOut.request('GET', '/api/me', undefined, { authorization: `Bearer ${token}` });

async function mailedResetToken(email: string) {
  await auth('forgot-password', { email });
  await server.runJobs();
  return outbox.lastToken(email);
}

test('a new account is private, metric and not yet onboarded, and signs in however its address is typed', async () => {
  const { me, token } = await auth('sign-up', { email: ' Ana@Example.com ', password });

  expect(me).toMatchObject({ email: 'ana@example.com', emailConfirmed: false, onboarded: false, role: 'diver' });
  expect(me).toMatchObject({ defaultVisibility: 'private', units: 'metric', divesBeforeLog: 0 });
  expect((await meWith(token)).body).toEqual(me);
  expect((await auth('sign-in', { email: 'ANA@example.com', password })).me.id).toBe(me.id);
});

test('of two sign-ups at once with one address, one wins and the other is told why', async () => {
  const signUp = () => server.signedOut.request('POST', '/api/auth/sign-up', { email: 'twice@example.com', password });
  const answers = await Promise.all([signUp(), signUp()]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 409)?.body.error.fields.email).toMatch(/already an account/);
});

test('names the faulty fields of a sign-up', async () => {
  await expect(auth('sign-up', { email: 'ana', password: 'short' })).rejects.toMatchObject({
    fields: { email: expect.stringMatching(/e-mail address/), password: 'Use at least 8 characters.' },
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  await auth('sign-up', { email: 'ben@example.com', password });
  const attempt = (email: string) =>
    server.signedOut.request('POST', '/api/auth/sign-in', { email, password: 'wrong' });

  const expected = { error: { code: 'invalid_input', message: 'Wrong e-mail or password.' } };
  expect((await attempt('ben@example.com')).body).toEqual(expected);
  expect((await attempt('nobody@example.com')).body).toEqual(expected);
});

test('the mailed link confirms the address, also when opened twice, and no altered link does', async () => {
  const { token } = await auth('sign-up', { email: 'cleo@example.com', password });
  await server.runJobs();
  const link = outbox.lastToken('cleo@example.com');

  await expect(auth('confirm-email', { token: `x${link}` })).rejects.toMatchObject({ code: 'invalid_input' });
  expect((await meWith(token)).body.emailConfirmed).toBe(false);
  await auth('confirm-email', { token: link });
  await auth('confirm-email', { token: link });
  expect((await meWith(token)).body.emailConfirmed).toBe(true);
});

test('a reset works once, ends the other links and signs out every device', async () => {
  const email = 'dev@example.com';
  const before = await auth('sign-up', { email, password });
  const otherLink = await mailedResetToken(email);
  const link = await mailedResetToken(email);

  const after = await auth('reset-password', { token: link, password: 'a new password' });

  expect((await meWith(before.token)).status).toBe(401);
  expect((await meWith(after.token)).body).toMatchObject({ id: before.me.id, emailConfirmed: true });
  await expect(auth('sign-in', { email, password })).rejects.toThrow('Wrong e-mail or password.');
  await auth('sign-in', { email, password: 'a new password' });
  await expect(auth('reset-password', { token: link, password })).rejects.toThrow('expired or was already used');
  await expect(auth('reset-password', { token: otherLink, password })).rejects.toThrow('expired or was already used');
});

test('a reset link lasts an hour', async () => {
  const { email } = await server.signUp();
  const token = await mailedResetToken(email);

  // better-auth reads the system's time.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61 * 60_000 });

  await expect(auth('reset-password', { token, password })).rejects.toThrow('expired');
});

test('asking to reset an unknown address succeeds and sends nothing', async () => {
  await mailedResetToken('stranger@example.com');
  expect(outbox.mailsTo('stranger@example.com')).toEqual([]);
});

test('an address gets at most five mails an hour', async () => {
  const eve = await server.signUp({ emailConfirmed: false });
  for (let sent = 0; sent < 5; sent++) await eve.post('/api/auth/send-confirmation');

  await expect(auth('forgot-password', { email: eve.email })).rejects.toMatchObject({ code: 'rate_limited' });
  await server.runJobs();
  expect(outbox.mailsTo(eve.email)).toHaveLength(5);
});

test('ten wrong passwords lock an account for 15 minutes, and no other', async () => {
  const email = 'fay@example.com';
  await auth('sign-up', { email, password });
  await Promise.allSettled(Array.from({ length: 10 }, () => auth('sign-in', { email, password: 'wrong' })));

  await expect(auth('sign-in', { email, password })).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(auth('sign-in', { email: 'other@example.com', password })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  server.clock.advance({ minutes: 15 });
  expect((await auth('sign-in', { email, password })).me.email).toBe(email);
});

test('a dump of the database holds no password, token or code, and nothing in it signs in', async () => {
  const email = 'gil@example.com';
  const phone = '+447400123456';
  const { token } = await auth('sign-up', { email, password });
  await server.runJobs();
  const confirmToken = outbox.lastToken(email);
  const resetToken = await mailedResetToken(email);
  await auth('phone/send-code', { phone });

  const tables = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')
  `.execute(server.db);
  const contents = await Promise.all(
    tables.rows.map(({ name }) => sql.raw(`select * from ${name}`).execute(server.db)),
  );
  const dump = JSON.stringify(contents.map(({ rows }) => rows));

  expect(dump).toContain(email);
  for (const secret of [password, token, confirmToken, resetToken]) expect(dump).not.toContain(secret);
  expect(dump).not.toMatch(new RegExp(`\\b${outbox.lastCode(phone)}\\b`));
  const stored = await sql<{ value: string }>`
    select token_hash as value from sessions union all select identifier from password_resets
  `.execute(server.db);
  for (const { value } of stored.rows) {
    expect((await meWith(value)).status).toBe(401);
    await expect(auth('reset-password', { token: value, password })).rejects.toMatchObject({ code: 'invalid_input' });
  }
});

test("better-auth's own endpoints are not served", async () => {
  for (const path of ['sign-in/email', 'update-user', 'change-email', 'list-sessions']) {
    await expect(auth(path, {})).rejects.toMatchObject({ code: 'not_found' });
  }
});
