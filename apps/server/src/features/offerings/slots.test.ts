import { wallClockIn } from '@scuba-social/core/offerings';
import { afterAll, expect, test } from 'vitest';
import { createTestClock, startTestServer } from '../../testing/index.ts';
import { holdSeats } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from './testing/index.ts';

const server = await startTestServer({ clock: createTestClock('2026-10-20T12:00:00Z') });
afterAll(server.close);

const SATURDAYS = {
  start: '2026-10-31T08:00:00',
  end: '2026-10-31T12:00:00',
  capacity: 6,
  repeat: { weekdays: [6], until: '2026-11-07' },
};
const slotsOf = (offering) => server.signedOut.get(`/api/offerings/${offering.id}/slots`);

function change({ shop, slot }, values) {
  const [start, end] = [slot.startAt, slot.endAt].map((instant) => wallClockIn(new Date(instant), slot.timeZone));
  return shop.owner.put(`${shop.path}/slots/${slot.id}`, { start, end, capacity: slot.capacity, ...values });
}

test('a weekly series keeps its local time, and extending it adds only the new dates', async () => {
  const { shop, path } = await publishTrip(server);
  await shop.owner.post(`${path}/slots`, SATURDAYS);
  await expect(shop.owner.post(`${path}/slots`, SATURDAYS)).rejects.toThrow('already starts at that time');
  await shop.owner.post(`${path}/slots`, { ...SATURDAYS, repeat: { weekdays: [6], until: '2026-11-14' } });

  const departures = await shop.owner.get(`${shop.path}/slots?from=2026-10-31&to=2026-11-14`);
  expect(departures.map(({ startAt }) => startAt)).toEqual([
    '2026-10-31T12:00:00.000Z',
    '2026-11-07T13:00:00.000Z',
    '2026-11-14T13:00:00.000Z',
  ]);
});

test('refuses a start that has passed at the shop', async () => {
  const { shop, path } = await publishTrip(server);
  const earlier = { start: '2026-10-20T07:59:00', end: '2026-10-20T12:00:00', capacity: 6 };
  await expect(shop.owner.post(`${path}/slots`, earlier)).rejects.toMatchObject({
    fields: { start: expect.any(String) },
  });
});

test('capacity cannot drop below the seats taken, and a booked date cannot move', async () => {
  const trip = await publishTrip(server);
  await change(trip, { start: '2026-10-27T07:00:00' });
  await change(trip, {});
  await holdSeats(await server.signUp(), trip.slot, 4);

  await expect(change(trip, { capacity: 3 })).rejects.toThrow('4 seats are taken');
  await expect(change(trip, { start: '2026-10-27T07:00:00' })).rejects.toThrow('cannot move');
  await change(trip, { capacity: 4 });

  expect(await slotsOf(trip.offering)).toMatchObject([{ capacity: 4, booked: 4, seatsLeft: 0 }]);
});

test('lowering the capacity while divers book never oversells', async () => {
  const divers = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
  for (let position = 0; position <= divers.length; position += 1) {
    const trip = await publishTrip(server);
    const attempts = divers.map((diver) => () => holdSeats(diver, trip.slot));
    attempts.splice(position, 0, () => change(trip, { capacity: 2 }));
    await Promise.allSettled(attempts.map((attempt) => attempt()));

    const [{ booked, capacity }] = await slotsOf(trip.offering);
    expect(booked).toBe(capacity);
  }
});

test('removing the rest of a series spares earlier dates and booked ones', async () => {
  const { shop, path, offering, slot: single } = await publishTrip(server);
  const { ids } = await shop.owner.post(`${path}/slots`, {
    ...SATURDAYS,
    repeat: { weekdays: [6], until: '2026-11-28' },
  });
  await holdSeats(await server.signUp(), { id: ids[4] });
  server.clock.advance({ minutes: 16 });
  await holdSeats(await server.signUp(), { id: ids[2] });

  await expect(shop.owner.delete(`${shop.path}/slots/${ids[2]}`)).rejects.toMatchObject({ code: 'conflict' });
  expect(await shop.owner.delete(`${shop.path}/slots/${ids[1]}?scope=following`)).toEqual({ removed: 3, kept: 1 });

  expect((await slotsOf(offering)).map(({ id }) => id)).toEqual([single.id, ids[0], ids[2]]);
  expect(await server.signedOut.get(`/api/slots/${ids[4]}`)).toMatchObject({ cancelled: true });
});
