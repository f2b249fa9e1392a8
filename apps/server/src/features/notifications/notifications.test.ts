import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { type DomainEvents, type EventName, type NotificationRequest, transact } from '../../infra/index.ts';
import { startTestServer, type TestUser } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const emit = <Name extends EventName>(name: Name, event: DomainEvents[Name]) =>
  transact(server.db, (tx) => server.services.events.emit(tx, name, event));

const tell = (users: TestUser[], request: Partial<NotificationRequest> = {}) =>
  emit('notification.requested', {
    kind: 'comment',
    to: users.map(({ id }) => id),
    title: 'A comment',
    path: '/log',
    about: [newId()],
    ...request,
  });

const inbox = (user: TestUser) => user.get('/api/notifications');

test('tells each recipient once, and never the one who caused it', async () => {
  const [ana, ben] = [await server.signUp({ displayName: 'Ana' }), await server.signUp()];
  const request = { actorId: ana.id, about: [newId()], body: 'Saw them\ntoo' };
  await Promise.all([tell([ana, ben, ben], request), tell([ben], request), tell([ben], request)]);

  expect(await inbox(ana)).toMatchObject({ items: [], unreadCount: 0 });
  expect(await inbox(ben)).toMatchObject({
    items: [
      { refId: request.about[0], actor: { displayName: 'Ana' }, body: 'Saw them too', path: '/log', read: false },
    ],
    unreadCount: 1,
  });
});

test('a renewed notification replaces the earlier one and is unread again', async () => {
  const [ben, thread] = [await server.signUp(), newId()];
  await tell([ben], { kind: 'message', about: [thread], body: 'First', renew: true });
  await emit('notification.seen', { about: thread, userIds: [ben.id] });
  expect((await inbox(ben)).unreadCount).toBe(0);

  await tell([ben]);
  await tell([ben], { kind: 'message', about: [thread], body: 'Second', renew: true });
  expect(await inbox(ben)).toMatchObject({ items: [{ body: 'Second' }, { kind: 'comment' }], unreadCount: 2 });
});

test('withdraws by any record that a notification is about', async () => {
  const [ana, ben, postId] = [await server.signUp(), await server.signUp(), newId()];
  await tell([ana, ben], { about: [newId(), postId] });
  await tell([ana], { title: 'Another' });

  await emit('notification.withdrawn', { about: postId, userIds: [ben.id] });
  expect([(await inbox(ana)).unreadCount, (await inbox(ben)).unreadCount]).toEqual([2, 0]);
  await emit('notification.withdrawn', { about: postId });
  expect((await inbox(ana)).items).toMatchObject([{ title: 'Another' }]);
});

test('quotes nothing to someone outside its audience', async () => {
  const [ana, stranger] = [await server.signUp(), await server.signUp()];
  await tell([stranger], { actorId: ana.id, visibility: 'friends' });
  expect((await inbox(stranger)).items).toEqual([]);
});

test('marks as read only your own, and none that arrived after the newest shown', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await tell([ana]);
  await tell([ana]);
  const [second, first] = (await inbox(ana)).items;
  await ben.post(`/api/notifications/${first.id}/read`);
  await ben.post('/api/notifications/read', { upTo: second.id });
  expect((await inbox(ana)).unreadCount).toBe(2);

  await ana.post(`/api/notifications/${first.id}/read`);
  expect((await inbox(ana)).unreadCount).toBe(1);
  await tell([ana]);
  await ana.post('/api/notifications/read', { upTo: second.id });
  expect((await inbox(ana)).items).toMatchObject([{ read: false }, { read: true }, { read: true }]);
});

test('sends nothing of a kind that is switched off, until it is switched on again', async () => {
  const ana = await server.signUp();
  await ana.put('/api/notification-settings/comment', { on: false });
  expect(await ana.get('/api/notification-settings')).toEqual({ muted: ['comment'] });
  await tell([ana]);
  await tell([ana], { kind: 'message' });
  await ana.put('/api/notification-settings/comment', { on: true });
  await tell([ana], { title: 'Back on' });

  expect((await inbox(ana)).items).toMatchObject([{ title: 'Back on' }, { kind: 'message' }]);
  await expect(ana.put('/api/notification-settings/moderation', { on: false })).rejects.toMatchObject({
    code: 'not_allowed',
  });
});

test('cuts a long text without splitting a character', async () => {
  const ana = await server.signUp();
  await tell([ana], { body: '🦈'.repeat(500) });
  expect((await inbox(ana)).items[0].body).toBe(`${'🦈'.repeat(119)}…`);
});

test('forgets entries after 180 days', async () => {
  const ana = await server.signUp();
  await tell([ana]);
  server.clock.advance({ days: 179 });
  await tell([ana], { title: 'Recent' });
  server.clock.advance({ days: 2 });
  await server.runSchedule('notifications.sweep');
  expect(await server.db.selectFrom('notifications').select('title').execute()).toEqual([{ title: 'Recent' }]);
});
