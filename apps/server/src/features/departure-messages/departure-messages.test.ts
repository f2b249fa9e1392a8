import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, holdSeats } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

test('one message reaches each diver of a departure once, in a thread of their own, and nobody else', async () => {
  const { shop, slot, addSlot } = await publishTrip(server, { priceMinor: 0, capacity: 9 });
  const [ana, ben, gone, elsewhere] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const booking = await holdSeats(ana, slot, 3);
  await holdSeats(ben, slot);
  await cancelShare(gone, await holdSeats(gone, slot));
  await holdSeats(elsewhere, await addSlot({ startsInHours: 300 }));
  const walkIn = booking.participants[2];
  await server.db.updateTable('participants').set({ payerId: null }).where('id', '=', walkIn.id).execute();
  const staff = await shop.hire();
  const message = { requestId: newId(), text: 'We leave from the north dock.' };

  await staff.post(`${shop.path}/slots/${slot.id}/messages`, message);
  const sent = await staff.post(`${shop.path}/slots/${slot.id}/messages`, message);

  expect(sent).toMatchObject({ recipients: [{ userId: ana.id }, { userId: ben.id }], unreachable: [walkIn.name] });
  const inboxOf = async (diver) => (await diver.get('/api/conversations')).items;
  expect(await inboxOf(ana)).toMatchObject([{ subject: { id: booking.id }, lastMessage: message, unreadCount: 1 }]);
  expect(await inboxOf(ben)).toMatchObject([{ lastMessage: message, unreadCount: 1 }]);
  expect([await inboxOf(gone), await inboxOf(elsewhere)]).toEqual([[], []]);
  const rival = await openShop(server);
  const intrusion = rival.owner.post(`${rival.path}/slots/${slot.id}/messages`, message);
  await expect(intrusion).rejects.toMatchObject({ code: 'not_found' });
});
