import { newId, newToken } from '@scuba-social/core/common';
import { afterAll, expect, test, vi } from 'vitest';
import { type NotificationRequest, transact } from '../../infra/index.ts';
import { createClient, startTestServer } from '../../testing/index.ts';
import { startSession } from '../accounts/sessions.ts';
import { startFakeExpo } from './testing/fake-expo.ts';

const expo = await startFakeExpo();
// The SDK reads this once, when it is loaded, which is when a server with push starts.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const server = await startTestServer({
  env: { PUSH_PROVIDER: 'expo', EXPO_ACCESS_TOKEN: 'access-token', LOG_LEVEL: 'silent' },
});
afterAll(async () => {
  await server.close();
  expo.close();
});

async function withPhone(pushToken = `ExponentPushToken[${newToken()}]`) {
  const diver = await server.signUp();
  await diver.put('/api/push-token', { token: pushToken });
  return { ...diver, pushToken };
}

const queue = (to: { id: string }[], request: Partial<NotificationRequest> = {}) =>
  transact(server.db, (tx) =>
    server.services.events.emit(tx, 'notification.requested', {
      kind: 'danger_report',
      to: to.map(({ id }) => id),
      title: 'Danger',
      path: '/reports',
      about: [newId()],
      ...request,
    }),
  );

async function after(seconds: number) {
  server.clock.advance({ seconds });
  await server.runJobs();
}
const tell = (...request: Parameters<typeof queue>) => queue(...request).then(() => after(0));
const counts = (...divers: { pushToken: string }[]) => divers.map(({ pushToken }) => expo.sentTo(pushToken).length);

test('pushes the words, the path and the unread count to each phone of a user', async () => {
  const ana = await withPhone();
  const tablet = { pushToken: `ExponentPushToken[${newToken()}]` };
  const { token } = await startSession(server.services, ana.id);
  await createClient(server.url, { authorization: `Bearer ${token}` }).put('/api/push-token', {
    token: tablet.pushToken,
  });
  await tell([ana], { kind: 'comment' });
  await tell([ana], { body: 'A ghost net' });

  const [{ id }] = (await ana.get('/api/notifications')).items;
  expect(expo.sentTo(ana.pushToken)).toMatchObject([
    { badge: 1, channelId: 'default' },
    { title: 'Danger', body: 'A ghost net', data: { id, path: '/reports' }, badge: 2, channelId: 'safety' },
  ]);
  expect(counts(tablet)).toEqual([2]);
  expect(expo.authorization).toBe('Bearer access-token');
});

test('the longest words fit in a push', async () => {
  const ana = await withPhone();
  await tell([ana], { title: '\u0001'.repeat(10_000), body: '\u0001'.repeat(10_000) });
  expect(counts(ana)).toEqual([1]);
});

test('sends in batches of 100, at most 300 a second, and a failure repeats only its own batch', async () => {
  const divers = await Promise.all(Array.from({ length: 320 }, () => server.signUp()));
  const tokens = divers.map(({ sessionId }) => ({ sessionId, token: `ExpoPushToken[${sessionId}]` }));
  await server.db.insertInto('pushTokens').values(tokens).execute();
  expo.batches.length = 0;
  await tell(divers);
  expect(expo.batches.map((batch) => batch.length)).toEqual([100, 100, 100]);

  expo.outages.push(503);
  await expect(after(1)).rejects.toMatchObject({ statusCode: 503 });
  await after(0);
  expect(tokens.map(({ token }) => expo.sentTo(token).length)).toEqual(tokens.map(() => 1));
});

test('drops a token that its ticket or its receipt calls dead, and waits for a late receipt', async () => {
  const [uninstalled, revoked, alive] = [await withPhone(), await withPhone(), await withPhone()];
  expo.ticketFaults.set(uninstalled.pushToken, 'DeviceNotRegistered');
  expo.receiptFaults.set(revoked.pushToken, 'DeviceNotRegistered');
  expo.receiptFaults.set(alive.pushToken, 'InvalidCredentials');
  await tell([uninstalled, revoked, alive]);
  expo.receiptsReady = false;
  await after(15 * 60);
  expo.receiptsReady = true;
  await after(30 * 60);

  expo.ticketFaults.clear();
  await tell([uninstalled, revoked, alive]);
  expect(counts(uninstalled, revoked, alive)).toEqual([0, 1, 2]);
});

test('sends again, after a growing wait, only to a phone whose rate was exceeded', async () => {
  const [busy, calm] = [await withPhone(), await withPhone()];
  expo.ticketFaults.set(busy.pushToken, 'MessageRateExceeded');
  await tell([busy, calm]);
  await after(30);
  expo.ticketFaults.clear();
  await after(30);
  expect(counts(busy, calm)).toEqual([0, 1]);
  await after(30);
  expect(counts(busy, calm)).toEqual([1, 1]);
});

test("a token of another Expo project does not stop everyone else's pushes", async () => {
  const [ana, stray] = [await withPhone(), await withPhone()];
  expo.foreignTokens.add(stray.pushToken);
  await tell([ana, stray]);
  expect(counts(ana)).toEqual([1]);
});

test('nothing goes out after a sign-out, a block or a withdrawal, or to the next owner of a phone', async () => {
  const [actor, leaver, blocker, spared, seller] = await Promise.all(Array.from({ length: 5 }, () => withPhone()));
  const about = newId();
  await queue([leaver, blocker, spared, seller], { actorId: actor.id, about: [about] });
  await server.db.deleteFrom('sessions').where('id', '=', leaver.sessionId).execute();
  await blocker.put(`/api/blocks/${actor.id}`);
  await transact(server.db, (tx) =>
    server.services.events.emit(tx, 'notification.withdrawn', { about, userIds: [spared.id] }),
  );
  await withPhone(seller.pushToken);
  await after(0);
  expect(counts(leaver, blocker, spared, seller)).toEqual([0, 0, 0, 0]);
});
