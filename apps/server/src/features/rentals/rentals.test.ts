import { bookingInputSchema } from '@scuba-social/core/bookings';
import { dayIn } from '@scuba-social/core/offerings';
import { peakUse } from '@scuba-social/core/rentals';
import { afterAll, describe, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { race } from '../../testing/race.ts';
import { book } from '../../workflows/booking/book.ts';
import { cancelShare, holdSeats, partyOf, payShare, startPayment } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { handOut } from './loans.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben] = [await server.signUp(), await server.signUp()];

const BCD_M = { type: 'bcd', size: 'M' };
const WANTS_M = [{ rentalSizes: { bcd: 'M' } }];
const NONE_FREE = { code: 'conflict', message: expect.stringContaining('no BCD M free') };

/** A free trip, so that a booking is confirmed at once, and a second offering at the same time. */
async function shopWithOneBcd({ priceMinor = 0 } = {}) {
  const trip = await publishTrip(server, { priceMinor, startsInHours: 72 });
  const { shop } = trip;
  const rental = await publishTrip(server, { shop, priceMinor, kind: 'rental', startsInHours: 73 });
  const setStock = (values) => shop.owner.put(`${shop.path}/stock`, { ...BCD_M, quantity: 1, inService: 0, ...values });
  await setStock({});
  const person = (booking) => `${shop.path}/participants/${booking.participants[0].id}`;
  return {
    ...trip,
    rental,
    setStock,
    person,
    lend: (booking, gear = [BCD_M]) => shop.owner.post(`${person(booking)}/loans`, { gear }),
    stock: () => shop.owner.get(`${shop.path}/stock`),
    packing: () => shop.owner.get(`${shop.path}/slots/${trip.slot.id}/packing-list`),
  };
}

test('the one size M BCD, reserved for Saturday, is free on Friday and refused on Saturday', async () => {
  const { shop, slot: saturday, addSlot, rental, stock } = await shopWithOneBcd();
  const friday = await addSlot({ startsInHours: 48 });
  await holdSeats(ana, saturday, WANTS_M);
  const { items, days } = await stock();
  const day = days.indexOf(dayIn(new Date(saturday.startAt), shop.timeZone));
  expect(items[0].free.slice(day - 1, day + 1)).toEqual([1, 0]);

  await expect(holdSeats(ben, friday, WANTS_M)).resolves.toMatchObject({ status: 'paid' });
  await expect(holdSeats(ben, saturday, WANTS_M)).rejects.toMatchObject(NONE_FREE);
  await expect(holdSeats(ben, rental.slot, WANTS_M)).rejects.toMatchObject(NONE_FREE);
});

test('uses that follow one another need one item, and those that overlap need two', () => {
  const span = (fromMs, toMs) => ({ fromMs, toMs });
  expect(peakUse([span(0, 5), span(5, 9)], span(0, 9))).toBe(1);
  expect(peakUse([span(0, 6), span(5, 9)], span(0, 9))).toBe(2);
  expect(peakUse([span(0, 6), span(5, 9)], span(6, 9))).toBe(1);
});

test('a type that the shop does not list has no limit, and a size that it lacks is refused', async () => {
  const { slot } = await shopWithOneBcd();
  await expect(holdSeats(ana, slot, [{ rentalSizes: { fins: 'L' } }])).resolves.toBeDefined();
  await expect(holdSeats(ben, slot, [{ rentalSizes: { bcd: 'XL' } }])).rejects.toMatchObject({ code: 'conflict' });
  await expect(holdSeats(ben, slot, [...WANTS_M, ...WANTS_M])).rejects.toThrow('only 1 × BCD M');
});

test('a rental offering draws what it includes from the same stock', async () => {
  const { shop, rental, setStock } = await shopWithOneBcd();
  await setStock({ type: 'regulator', size: '' });
  await setStock({ quantity: 2 });
  await shop.owner.put(`${rental.path}/gear`, { types: ['bcd', 'regulator'] });

  await expect(holdSeats(ana, rental.slot)).rejects.toThrow('Choose a size for Lead Diver: BCD.');
  await holdSeats(ana, rental.slot, WANTS_M);
  await expect(holdSeats(ben, rental.slot, WANTS_M)).rejects.toThrow('no Regulator free');
});

test('gear is freed by a lapsed hold and by a cancellation, and a late payment does not take it back', async () => {
  const { slot } = await shopWithOneBcd({ priceMinor: 5_000 });
  const lapsed = await holdSeats(ana, slot, WANTS_M);
  const late = await startPayment(ana, lapsed, 'full');
  server.clock.advance({ minutes: 16 });

  const booking = await payShare(server, ben, await holdSeats(ben, slot, WANTS_M), 'full');
  await ana.get(`/api/payments/${late.id}`);
  expect((await ana.get(`/api/bookings/${lapsed.id}`)).refunds).toMatchObject([{ amountMinor: 5_000 }]);

  await cancelShare(ben, booking);
  await expect(holdSeats(ana, slot, WANTS_M)).resolves.toBeDefined();
});

test('changing to a size that is taken is refused, and keeping one is not', async () => {
  const { slot, setStock } = await shopWithOneBcd();
  const [first, second] = [await holdSeats(ana, slot, WANTS_M), await holdSeats(ben, slot)];
  const askForM = (diver, { id, participants }) =>
    diver.put(`/api/bookings/${id}/participants/${participants[0].id}`, { name: 'Renamed', ...WANTS_M[0] });

  await expect(askForM(ben, second)).rejects.toMatchObject(NONE_FREE);
  await setStock({ inService: 1 });
  await askForM(ana, first);
});

test('gear moves with its seat, and a move to a date where it is taken is refused', async () => {
  const { shop, slot, addSlot } = await shopWithOneBcd();
  const [taken, open] = [await addSlot({ startsInHours: 96 }), await addSlot({ startsInHours: 120 })];
  const { id, participants } = await holdSeats(ana, slot, WANTS_M);
  await holdSeats(ben, taken, WANTS_M);
  const moveTo = ({ id: slotId }) =>
    shop.owner.post(`${shop.path}/bookings/${id}/moves`, { participantIds: [participants[0].id], slotId });

  await expect(moveTo(taken)).rejects.toMatchObject(NONE_FREE);
  await moveTo(open);

  await expect(holdSeats(ben, open, WANTS_M)).rejects.toMatchObject(NONE_FREE);
  await expect(holdSeats(ben, slot, WANTS_M)).resolves.toBeDefined();
});

test('gear goes out to a person, is overdue after the departure, and is promised to nobody until it is back', async () => {
  const { shop, slot, addSlot, person, lend, stock, packing } = await shopWithOneBcd();
  const nextWeek = await addSlot({ startsInHours: 240 });
  const [booking, other] = [await holdSeats(ana, slot, WANTS_M), await holdSeats(ben, slot)];
  await expect(lend(other)).rejects.toThrow('Every BCD M is reserved for someone else.');

  await lend(booking);
  await lend(booking);
  expect(await packing()).toMatchObject({
    totals: [{ ...BCD_M, count: 1, shortBy: 0 }],
    people: [{ state: 'out', owed: [], loans: [BCD_M] }, { state: 'none' }],
  });

  server.clock.advance({ hours: 77 });
  const { items, loans } = await stock();
  expect([items, loans]).toMatchObject([[{ outCount: 1 }], [{ name: 'Lead Diver', isOverdue: true }]]);
  await expect(holdSeats(ben, nextWeek, WANTS_M)).rejects.toMatchObject(NONE_FREE);

  await shop.owner.post(`${person(booking)}/returns`, { loanIds: [loans[0].id] });
  expect((await packing()).people[0].state).toBe('returned');
  await expect(holdSeats(ben, nextWeek, WANTS_M)).resolves.toBeDefined();
});

test('an item sent for service shows as a shortage, and another size can go out in its place', async () => {
  const { slot, setStock, lend, packing } = await shopWithOneBcd();
  const booking = await holdSeats(ana, slot, WANTS_M);
  await setStock({ inService: 1 });
  await setStock({ size: 'L' });
  expect((await packing()).totals).toEqual([{ ...BCD_M, count: 1, shortBy: 1 }]);

  await expect(lend(booking)).rejects.toThrow('There is no BCD M on the shelf.');
  await lend(booking, [{ type: 'bcd', size: 'L' }]);

  expect((await packing()).totals).toEqual([{ type: 'bcd', size: 'L', count: 1, shortBy: 0 }]);
});

test('another shop reaches neither the people, the departure nor the offering', async () => {
  const { slot, offering } = await shopWithOneBcd();
  const [{ id }] = (await holdSeats(ana, slot, WANTS_M)).participants;
  const { owner, path } = await openShop(server);
  for (const attempt of [
    () => owner.post(`${path}/participants/${id}/loans`, { gear: [BCD_M] }),
    () => owner.post(`${path}/participants/${id}/returns`, { loanIds: [] }),
    () => owner.get(`${path}/slots/${slot.id}/packing-list`),
    () => owner.put(`${path}/offerings/${offering.id}/gear`, { types: [] }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
  }
});

describe.each([
  { locks: true, times: 1, title: 'with its lock' },
  { locks: false, times: 2, title: 'as a control, without it' },
])('$title', ({ locks, times }) => {
  test(`the last BCD is reserved ${times}× when a trip races a rental`, async () => {
    const { slot, rental, stock } = await shopWithOneBcd();
    const reserve = (slotId) => (services) =>
      book(services, ana.id, bookingInputSchema.parse({ slotId, participants: partyOf(WANTS_M) }));

    await race(server.services, { locks }, [reserve(slot.id), reserve(rental.slot.id)]);

    expect(Math.min(...(await stock()).items[0].free)).toBe(1 - times);
  });

  test(`the last BCD is handed out ${times}× from two phones`, async () => {
    const { shop, slot, stock } = await shopWithOneBcd();
    const { participants } = await holdSeats(ana, slot, 2);
    const staff = { operatorId: shop.id, userId: shop.owner.id };
    const lendTo =
      ({ id }) =>
      (services) =>
        transact(services.db, (tx) => handOut(tx, services, staff, { participantId: id, gear: [BCD_M] }));

    await race(server.services, { locks }, participants.map(lendTo));

    expect((await stock()).items[0].outCount).toBe(times);
  });
});
