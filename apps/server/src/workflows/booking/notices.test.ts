import { afterAll, expect, test } from 'vitest';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, holdSeats, paidBooking, payShare, startPayment } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const titlesOf = async (user) => (await user.get('/api/notifications')).items.map(({ title }) => title).toSorted();

test('tells the payer and the shop of a failure, a booking, its payment and its refund', async () => {
  const { shop, slot } = await publishTrip(server);
  const ana = await server.signUp();
  const booking = await holdSeats(ana, slot);
  await payShare(server, ana, booking, 'deposit', 'declined');
  await payShare(server, ana, booking, 'deposit');
  await cancelShare(ana, booking);
  await server.runJobs();

  const [refunded, ...payments] = ['$50.00 refunded', 'Payment of $50.00 failed', 'Payment of $50.00 received'];
  expect(await titlesOf(ana)).toEqual([refunded, ...payments, "You're booked"]);
  expect(await titlesOf(shop.owner)).toEqual([refunded, 'Booking cancelled', 'New booking', ...payments]);
});

test('tells both sides when a payment comes too late', async () => {
  const { shop, slot } = await publishTrip(server, { capacity: 1 });
  const ana = await server.signUp();
  const payment = await startPayment(ana, await holdSeats(ana, slot), 'full');
  server.clock.advance({ minutes: 16 });
  await holdSeats(await server.signUp(), slot);

  await ana.get(`/api/payments/${payment.id}`);

  for (const user of [ana, shop.owner]) {
    expect(await titlesOf(user)).toContain('A payment came after the seats had gone, and is being refunded');
  }
});

test('reminds a payer of their balance once, three days before the start', async () => {
  const { diver } = await paidBooking(server, { kind: 'deposit', party: 2, startsInHours: 4 * 24 });
  async function remind() {
    await server.runSchedule('bookings.remind');
    return (await diver.get('/api/notifications')).items.filter(({ title }) => title.startsWith('Balance due'));
  }

  expect(await remind()).toEqual([]);
  server.clock.advance({ days: 1 });
  const reminders = await remind();
  expect(reminders).toMatchObject([{ title: 'Balance due: $300.00' }]);
  server.clock.advance({ hours: 1 });
  expect(await remind()).toEqual(reminders);
});
