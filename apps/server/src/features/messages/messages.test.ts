import { newId } from '@scuba-social/core/common';
import { photoPath } from '@scuba-social/core/media';
import { afterAll, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { paidBooking } from '../../workflows/booking/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { befriend } from '../people/testing/index.ts';
import { addMessage, openShopThread } from './index.ts';
import { openThread, say, textsIn } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const NOT_FOUND = { code: 'not_found' };
const unread = (user) => user.get('/api/conversations/unread');
const inbox = async (user, shop?) => (await user.get(`${shop?.path ?? '/api'}/conversations`)).items;
const notices = async (user) => (await user.get('/api/notifications')).items.filter(({ kind }) => kind === 'message');
const photoStatus = async (user, owner, id) => (await user.request('GET', photoPath(owner.id, id))).status;

async function twoFriends() {
  const [ana, ben] = [await server.signUp({ displayName: 'Ana' }), await server.signUp({ displayName: 'Ben' })];
  await befriend(ana, ben);
  return { ana, ben, thread: await openThread(ana, 'friend', ben.id) };
}

test('two friends share one thread, which is unread up to where it has been read', async () => {
  const { ana, ben, thread } = await twoFriends();
  expect((await openThread(ben, 'friend', ana.id)).id).toBe(thread.id);
  expect(await inbox(ben)).toEqual([]);
  const socket = await ben.openSocket();

  const first = await say(ana, thread, 'Saturday?');
  const second = await say(ana, thread, 'Slack water is at nine');

  await expect.poll(() => socket.hints).toContainEqual({ topic: 'messages', id: thread.id });
  expect(await inbox(ben)).toMatchObject([
    { person: { id: ana.id }, unreadCount: 2, lastMessage: { id: second.id, outgoing: false } },
  ]);
  expect(await notices(ben)).toMatchObject([{ title: 'Ana', body: 'Slack water is at nine', read: false }]);
  expect([await unread(ana), await unread(ben)]).toMatchObject([{ own: 0 }, { own: 1 }]);

  const readTo = ({ id }) => ben.post(`/api/conversations/${thread.id}/read`, { messageId: id });
  await readTo(first);
  expect(await inbox(ben)).toMatchObject([{ unreadCount: 1 }]);
  await readTo(second);
  await readTo(first);
  expect(await unread(ben)).toEqual({ own: 0, shops: {} });
  expect(await notices(ben)).toMatchObject([{ read: true }]);
});

test('a retry adds nothing, even while the first try is still under way', async () => {
  const { ana, ben, thread } = await twoFriends();
  const body = { requestId: newId(), text: 'Once' };

  const tries = await Promise.all([1, 2, 3, 4].map(() => ana.post(`/api/conversations/${thread.id}/messages`, body)));

  expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  expect(await textsIn(ben, thread)).toEqual(['Once']);
});

test('history and inbox are paged, latest first', async () => {
  const { ana, thread } = await twoFriends();
  const shopThread = await openThread(ana, 'shop', (await openShop(server)).id);
  await say(ana, shopThread, 'Hello');
  for (const text of ['1', '2', '3']) await say(ana, thread, text);

  const path = `/api/conversations/${thread.id}/messages?limit=2`;
  const latest = await ana.get(path);
  await say(ana, thread, '4');
  expect(latest.items).toMatchObject([{ text: '3' }, { text: '2' }]);
  expect(await ana.get(`${path}&cursor=${latest.nextCursor}`)).toMatchObject({
    items: [{ text: '1' }],
    nextCursor: null,
  });

  const { items, nextCursor } = await ana.get('/api/conversations?limit=1');
  expect(items).toMatchObject([{ id: thread.id }]);
  expect(await ana.get(`/api/conversations?cursor=${nextCursor}`)).toMatchObject({ items: [{ id: shopThread.id }] });
});

test('nobody else reaches a thread or its photos, not even a moderator', async () => {
  const { ana, ben, thread } = await twoFriends();
  const photoId = await ana.uploadPhoto();
  const message = await say(ana, thread, '', [photoId]);
  const outsider = await server.signUp({ isModerator: true });

  expect([await photoStatus(ben, ana, photoId), await photoStatus(outsider, ana, photoId)]).toEqual([200, 404]);
  await expect(textsIn(outsider, thread)).rejects.toMatchObject(NOT_FOUND);
  await expect(say(outsider, thread, 'Hello')).rejects.toMatchObject(NOT_FOUND);
  await expect(outsider.post(`/api/conversations/${thread.id}/read`, { messageId: message.id })).rejects.toMatchObject(
    NOT_FOUND,
  );
  await expect(openThread(outsider, 'friend', ana.id)).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(say(ben, thread, '', [photoId])).rejects.toMatchObject({ code: 'invalid_input' });
  await expect(say(ben, thread, '  ')).rejects.toMatchObject({ fields: { text: 'Write a message.' } });
});

test('unfriending closes a thread, and a block takes it and its photos out of sight', async () => {
  const { ana, ben, thread } = await twoFriends();
  const photoId = await ana.uploadPhoto();
  await say(ana, thread, 'Look', [photoId]);

  await ben.delete(`/api/friends/${ana.id}`);
  await expect(say(ana, thread, 'Hello?')).rejects.toMatchObject({ code: 'not_allowed' });
  expect(await inbox(ben)).toMatchObject([{ canSend: false, lastMessage: { text: 'Look' } }]);

  await ana.put(`/api/blocks/${ben.id}`);
  expect([await inbox(ana), await inbox(ben), await notices(ben)]).toEqual([[], [], []]);
  expect(await unread(ben)).toMatchObject({ own: 0 });
  expect(await photoStatus(ben, ana, photoId)).toBe(404);
});

test('a thread with a shop belongs to whoever works there now', async () => {
  const shop = await openShop(server);
  const diver = await server.signUp({ displayName: 'Dee' });
  const thread = await openThread(diver, 'shop', shop.id);
  const question = await say(diver, thread, 'Do you fill nitrox?');
  const staff = await shop.hire();
  expect(await unread(staff)).toEqual({ own: 0, shops: { [shop.id]: 1 } });

  await staff.post(`/api/conversations/${thread.id}/read`, { messageId: question.id });
  await say(staff, thread, 'Up to 36%.');

  expect(await inbox(shop.owner, shop)).toMatchObject([
    { person: { id: diver.id }, unreadCount: 0, lastMessage: { outgoing: true } },
  ]);
  expect(await inbox(shop.owner)).toEqual([]);
  expect(await notices(diver)).toMatchObject([{ title: 'Lantern Divers' }]);

  await shop.owner.delete(`${shop.path}/members/${staff.id}`);
  await expect(textsIn(staff, thread)).rejects.toMatchObject(NOT_FOUND);
  expect(await textsIn(shop.owner, thread)).toEqual(['Do you fill nitrox?', 'Up to 36%.']);
});

test('either side of a booking starts its thread, and nobody else does', async () => {
  const { shop, diver, booking } = await paidBooking(server);
  const stranger = await server.signUp();
  const about = (user, diverId?) => user.post('/api/conversations', { type: 'booking', id: booking.id, diverId });

  const thread = await about(shop.owner, diver.id);

  expect(await about(diver)).toMatchObject({
    id: thread.id,
    subject: { type: 'booking', title: 'Two-tank reef trip' },
  });
  await expect(about(stranger)).rejects.toMatchObject(NOT_FOUND);
  await expect(about(stranger, diver.id)).rejects.toMatchObject(NOT_FOUND);
  await expect(about(shop.owner, stranger.id)).rejects.toMatchObject(NOT_FOUND);
});

test('staff learn nothing of a thread about a job', async () => {
  const shop = await openShop(server);
  const [staff, applicant] = [await shop.hire(), await server.signUp()];
  const attachment = {
    title: 'Application',
    sections: [{ heading: 'Cards', rows: [{ label: 'PADI', value: 'Divemaster' }] }],
  };

  const id = await transact(server.db, async (tx) => {
    const subject = { type: 'job', id: newId(), title: 'Guide' } as const;
    const conversationId = await openShopThread(tx, { userId: applicant.id, operatorId: shop.id, subject });
    await addMessage(tx, server.services, {
      conversationId,
      senderId: applicant.id,
      requestId: newId(),
      text: '',
      attachment,
    });
    return conversationId;
  });

  expect(await inbox(shop.owner, shop)).toMatchObject([{ id, lastMessage: { attachment } }]);
  expect([await inbox(staff, shop), await notices(staff), await unread(staff)]).toEqual([
    [],
    [],
    { own: 0, shops: {} },
  ]);
  await expect(textsIn(staff, { id })).rejects.toMatchObject(NOT_FOUND);
});
