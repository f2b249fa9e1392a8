import { newId } from '@scuba-social/core/common';
import { dayIn, shiftDay } from '@scuba-social/core/offerings';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { postEntry } from '../../ledger/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, holdSeats, payShare } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';

const server = await startTestServer({ env: { PLATFORM_FEE_PCT: '10' } });
afterAll(server.close);

const HOSTILE_NAME = '=HYPERLINK("http://example.test"), Zoë';
const shop = await openShop(server, { timeZone: 'Pacific/Kiritimati' });
const books = { operatorId: shop.id, currency: 'USD', timeZone: shop.timeZone };
const { slot, offering } = await publishTrip(server, { shop, title: '+Reef', capacity: 10 });
const [ana, ben, cleo] = [
  await server.signUp({ displayName: HOSTILE_NAME }),
  await server.signUp(),
  await server.signUp(),
];
const takeCash = (amountMinor) =>
  transact(server.db, (tx) =>
    postEntry(tx, server.clock, books, { kind: 'sale', method: 'cash', sourceId: newId(), amountMinor }),
  );

// Noon at the shop, which is still the day before in UTC.
server.clock.advance({ hours: 24 + 22 - server.clock.now().getUTCHours() });
const today = dayIn(server.clock.now(), shop.timeZone);
const { groupCode } = await payShare(server, ana, await holdSeats(ana, slot, 2), 'deposit');
await cancelShare(ben, await payShare(server, ben, await holdSeats(ben, slot), 'full'));
await payShare(server, cleo, await holdSeats(cleo, slot), 'full', 'declined');
await takeCash(4_550);
await server.runJobs();
await shop.owner.post(`${shop.path}/payouts`, { id: newId(), amountMinor: 1_000 });
const fortnight = `from=${today}&to=${shiftDay(today, 13)}`;

test('the dashboard counts money on the day that it moved, and confirmed seats on the day that they leave', async () => {
  const { total, points } = await shop.owner.get(`${shop.path}/dashboard?${fortnight}`);

  expect(total).toEqual({ revenueMinor: 14_550, bookings: 1, seats: 2, capacity: 10 });
  expect(points).toHaveLength(14);
  expect(points[0]).toEqual({ period: today, revenueMinor: 14_550, bookings: 0, seats: 0, capacity: 0 });
  expect(points.find(({ seats }) => seats > 0).period).toBe(dayIn(new Date(slot.startAt), shop.timeZone));
});

test('someone moved out of a group counts on their new day', async () => {
  const trip = await publishTrip(server, { priceMinor: 0, startsInHours: 48 });
  const { owner, path, timeZone } = trip.shop;
  const later = await trip.addSlot({ startsInHours: 96 });
  const { id, participants } = await holdSeats(ben, trip.slot, 3);

  await owner.post(`${path}/bookings/${id}/moves`, { participantIds: [participants[2].id], slotId: later.id });

  const [from, to] = [trip.slot, later].map(({ startAt }) => dayIn(new Date(startAt), timeZone));
  const { points } = await owner.get(`${path}/dashboard?from=${from}&to=${to}`);
  expect([points[0], points.at(-1)]).toMatchObject([
    { bookings: 1, seats: 2 },
    { bookings: 1, seats: 1 },
  ]);
});

test('a long range is drawn by month, and one beyond a year is refused', async () => {
  const over = (days) => shop.owner.get(`${shop.path}/dashboard?from=${shiftDay(today, 1 - days)}&to=${today}`);
  expect((await over(366)).points.at(-1)).toMatchObject({ period: today.slice(0, 7), revenueMinor: 14_550 });
  await expect(over(367)).rejects.toMatchObject({ fields: { to: 'Ask for at most 366 days.' } });
});

test('payments are analysed by offering, method and outcome', async () => {
  const card = { receivedMinor: 30_000, refundedMinor: 20_000, feesMinor: 1_000, revenueMinor: 10_000 };
  expect(await shop.owner.get(`${shop.path}/revenue/analytics?${fortnight}`)).toMatchObject({
    byOffering: [
      { offeringId: offering.id, ...card },
      { title: 'Other', revenueMinor: 4_550 },
    ],
    byMethod: [{ method: 'card', ...card }, { method: 'cash', revenueMinor: 4_550 }, { revenueMinor: 0 }],
    byOutcome: {
      succeeded: { count: 3, amountMinor: 34_550 },
      refunded: { count: 1, amountMinor: 20_000 },
      failed: { count: 1, amountMinor: 20_000 },
      processing: { count: 0, amountMinor: 0 },
    },
    owed: { count: 1, amountMinor: 30_000 },
  });
});

test('the CSV has each entry by the shop’s clock, keeps names as text, and adds up to the balances', async () => {
  const { body } = await shop.owner.request('GET', `${shop.path}/revenue/csv?${fortnight}`);
  const rows = Papa.parse(String(body), { header: true, skipEmptyLines: true }).data;

  expect(rows.map(({ Type, Amount }) => `${Type} ${Amount}`)).toEqual([
    ...['Sale 100.00', 'Platform fee -10.00', 'Sale 200.00', 'Platform fee -20.00', 'Sale 45.50'],
    ...['Refund -200.00', 'Platform fee reversed 20.00', 'Payout -10.00'],
  ]);
  expect(rows[0]).toMatchObject({
    Date: today,
    Time: expect.stringMatching(/^12:/),
    Offering: "'+Reef",
    Customer: `'${HOSTILE_NAME}`,
    Booking: `#${groupCode}`,
  });
  expect(rows[5].Booking).toBe(rows[2].Booking);
  const { availableMinor } = await shop.owner.get(`${shop.path}/payouts/balance`);
  expect(rows.reduce((sum, { Amount }) => sum + Math.round(Amount * 100), 0)).toBe(availableMinor + 4_550);
});

test('a day close records the count beside the ledger’s cash, and says when more was taken afterwards', async () => {
  const path = `${shop.path}/revenue/days/${shiftDay(today, 20)}`;
  const close = () => shop.owner.post(`${path}/closes`, { countedCashMinor: 2_900, note: 'Short of change' });
  await expect(close()).rejects.toThrow('This day has not begun.');
  server.clock.advance({ days: 20 });
  await takeCash(3_000);

  await close();

  expect(await shop.owner.get(path)).toMatchObject({
    total: { revenueMinor: 3_000 },
    closes: [{ countedCashMinor: 2_900, expectedCashMinor: 3_000, closedBy: 'Olive Owner' }],
    hasChangedSinceClose: false,
  });
  await takeCash(500);
  expect(await shop.owner.get(path)).toMatchObject({ total: { revenueMinor: 3_500 }, hasChangedSinceClose: true });
});
