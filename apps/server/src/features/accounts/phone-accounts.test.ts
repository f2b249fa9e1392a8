import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { peerKey } from '../../infra/index.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { requireMobileNumber } from './phone-accounts.ts';
import { createOutbox } from './testing/outbox.ts';

const outbox = createOutbox();
const phone = '+447400123456';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ providers: outbox.providers });
});
beforeEach(() => server.clock.advance({ days: 1 }));
afterAll(() => server.close());

async function sendCode() {
  await server.signedOut.post('/api/auth/phone/send-code', { phone });
  return outbox.lastCode(phone);
}
const signIn = (code: string) => server.signedOut.post('/api/auth/phone/sign-in', { phone, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test.each([
  '+44 7400 123456',
  '0044 7400-123-456',
  '+44 (0)7400 123456',
  '(+44) 7400 123456',
  '\u202a+44 7400 123456\u202c',
])('reads %j as one number', (typed) => expect(requireMobileNumber(typed)).toBe(phone));

test.each(['07400 123456', 'hello', '+44 7400', '+44 20 7946 0958', '+44 909 879 0000'])('refuses %j', (typed) => {
  expect(() => requireMobileNumber(typed)).toThrow('country code');
});

test('the first code makes an account, and the next signs in to the same one', async () => {
  const first = await signIn(await sendCode());
  server.clock.advance({ seconds: 30 });
  const code = await sendCode();
  const second = await signIn(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(first.me).toMatchObject({ phone, email: null, onboarded: false });
  expect(second.me.id).toBe(first.me.id);
});

test('a code used five times at once signs in once', async () => {
  const code = await sendCode();
  const results = await Promise.allSettled(Array.from({ length: 5 }, () => signIn(code)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code lasts ten minutes', async () => {
  const code = await sendCode();
  server.clock.advance({ minutes: 10 });
  await expect(signIn(code)).rejects.toThrow('no longer works');
});

test('a code survives four wrong tries and not five', async () => {
  const guess = (code: string, times: number) =>
    Promise.allSettled(Array.from({ length: times }, () => signIn(otherThan(code))));
  const first = await sendCode();
  await guess(first, 4);
  await signIn(first);

  server.clock.advance({ seconds: 30 });
  const second = await sendCode();
  await guess(second, 5);
  await expect(signIn(second)).rejects.toThrow('no longer works');
});

test('a number gets one code in 30 seconds and eight in a day', async () => {
  await sendCode();
  await expect(sendCode()).rejects.toThrow('A code is on its way');
  for (let sent = 1; sent < 8; sent++) {
    server.clock.advance({ seconds: 30 });
    await sendCode();
  }
  server.clock.advance({ hours: 2 });
  await expect(sendCode()).rejects.toThrow('Try again tomorrow');
});

test('a peer gets twenty codes an hour, whatever address it claims', async () => {
  const statuses = [];
  for (let n = 10; n <= 30; n++) {
    const body = { phone: `+4474001000${n}` };
    const claim = { 'x-forwarded-for': `203.0.113.${n}` };
    statuses.push((await server.signedOut.request('POST', '/api/auth/phone/send-code', body, claim)).status);
  }
  expect(statuses).toEqual([...Array(20).fill(200), 429]);
});

test('an IPv6 network counts as one peer', () => {
  expect(peerKey('2001:db8:1:2::1')).toBe(peerKey('2001:db8:1:2:ffff::9'));
  expect(peerKey('2001:db8:1:2::1')).not.toBe(peerKey('2001:db8:1:3::1'));
  expect(peerKey('::ffff:203.0.113.7')).toBe('203.0.113.7');
});
