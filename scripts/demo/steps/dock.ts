import { newId, shiftWallClock } from '@scuba-social/core/common';
import {
  type DockAction,
  findBoardingRefusal,
  isAboard,
  type Manifest,
  type PlannedDeparture,
} from '@scuba-social/core/departures';
import { dayIn, shiftDay, wallClockIn } from '@scuba-social/core/offerings';
import { dataOf } from '../api.ts';
import { CAST } from '../cast.ts';
import type { World } from '../world.ts';

const HOUR_S = 3_600;
const BIG_BOAT_TRIP = 'Two-tank boat to Garajau';
const SMALL_BOAT_TRIP = 'Night dive on the house reef';
const SAM = CAST.sam.profile.displayName;
const WALK_INS = ['Walt Walrus', 'Sol Sole', 'Pia Puffer', 'Bo Bonito', 'Hal Halibut', 'Dot Dottyback'];

type DeparturePath = { operatorId: string; slotId: string };
const pathOf = ({ operatorId, id }: PlannedDeparture): DeparturePath => ({ operatorId, slotId: id });

async function sync(
  { people }: World,
  { operatorId, slotId }: DeparturePath,
  actions: DockAction[] = [],
): Promise<Manifest> {
  const request = { params: { path: { operatorId } }, body: { actions, slotIds: [slotId] } };
  const { manifests } = await dataOf(people.sam.api.POST('/api/operators/{operatorId}/manifests/sync', request));
  return manifests.find(({ departure }) => departure.id === slotId) as Manifest;
}

async function sellToWalkIn({ people, random }: World, departure: PlannedDeparture, name: string): Promise<void> {
  const { api } = people.sam;
  const { operatorId, slotId } = pathOf(departure);
  const { priceMinor } = await dataOf(
    api.GET('/api/offerings/{id}', { params: { path: { id: departure.offeringId } } }),
  );
  const method = random.pick(['cash', 'terminal', null] as const);
  await api.POST('/api/operators/{operatorId}/walk-ins', {
    params: { path: { operatorId } },
    body: { id: newId(), slotId, people: [{ name, rentalSizes: {}, extraIds: [] }], method, totalMinor: priceMinor },
  });
}

/** Most people have given a contact and shown a card. `aboard` of them are checked in. */
async function prepare(world: World, path: DeparturePath, aboard: number): Promise<Manifest> {
  const { people, random, clock } = world;
  const envelope = (): Pick<DockAction, 'id' | 'slotId' | 'at'> => ({
    id: newId(),
    slotId: path.slotId,
    at: clock.now().toISOString(),
  });
  const { passengers } = await sync(world, path);
  for (const { id: participantId, bookingId } of passengers.filter(() => random.chance(0.8))) {
    await people.sam.api.PUT(
      '/api/operators/{operatorId}/bookings/{bookingId}/participants/{participantId}/emergency-contact',
      {
        params: { path: { operatorId: path.operatorId, bookingId, participantId } },
        body: {
          name: random.pick(['Mo Mullet', 'Jo Jack', 'Al Albacore']),
          phone: `+1 202 555 01${random.integer(10, 99)}`,
        },
      },
    );
  }
  const seen = passengers.slice(0, aboard).filter(({ certStatus }) => certStatus === 'needs_confirmation');
  const confirmed = await sync(
    world,
    path,
    seen.map(({ id }) => ({ ...envelope(), type: 'certification', participantId: id })),
  );
  const boarding = confirmed.passengers.slice(0, aboard).filter((one) => !findBoardingRefusal(confirmed, one));
  return sync(
    world,
    path,
    boarding.map(({ id }) => ({ ...envelope(), type: 'attendance', participantId: id, attendance: 'checked_in' })),
  );
}

/** Roll calls, two dives and the closing, which stamps the divers' logs. */
async function runTrip(world: World, departure: PlannedDeparture): Promise<void> {
  const path = pathOf(departure);
  const startMs = Date.parse(departure.startAt);
  world.clock.set(new Date(startMs));
  const present = (await prepare(world, path, departure.capacity)).passengers.filter(isAboard);
  world.clock.set(new Date(departure.endAt));
  const rollCalls = [0, 1, 2].map((afterDive): DockAction => {
    const at = new Date(startMs + afterDive * 1.6 * HOUR_S * 1000).toISOString();
    return { id: newId(), slotId: path.slotId, at, type: 'roll_call', afterDive, present, missing: [] };
  });
  await sync(world, path, rollCalls);
  const dives = [0.5, 2.25].map((hours) => ({
    ...{
      siteId: departure.site?.id ?? null,
      siteName: departure.site?.name ?? 'House reef',
      guide: SAM,
      satOutIds: [],
    },
    ...{ durationMin: world.random.integer(44, 54), waterTempC: 20, visibilityM: 25, current: 'light' as const },
    startAt: shiftWallClock(wallClockIn(new Date(startMs), departure.timeZone), hours * HOUR_S),
  }));
  await world.people.sam.api.POST('/api/operators/{operatorId}/departures/{slotId}/closing', {
    params: { path },
    body: { dives },
  });
}

/** Eight Arms Diving gets its two boats, yesterday's trip closed and stamped, and a today that is under way. */
export async function seedDock(world: World): Promise<void> {
  const { people, clock, services } = world;
  const { api, id: ownerId } = people.olivia;
  const now = clock.now();
  const { id: operatorId, timeZone } = await services.db
    .selectFrom('operators')
    .select(['id', 'timeZone'])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  const params = { path: { operatorId } };
  const today = dayIn(now, timeZone);
  const calendar = (from: string, to = from): Promise<PlannedDeparture[]> =>
    dataOf(api.GET('/api/operators/{operatorId}/calendar', { params: { ...params, query: { from, to } } }));
  const weeks = await calendar(shiftDay(today, -14), today);
  const first = (title: string): PlannedDeparture => weeks.find((one) => one.title === title) as PlannedDeparture;

  // The weekly timetable has a single boat on some days, so today gets two more.
  clock.set(new Date(now.getTime() - 24 * HOUR_S * 1000));
  for (const [title, from, to] of [
    [BIG_BOAT_TRIP, '14:00', '18:00'],
    [SMALL_BOAT_TRIP, '22:05', '23:55'],
  ] as const) {
    await api.POST('/api/operators/{operatorId}/offerings/{offeringId}/slots', {
      params: { path: { operatorId, offeringId: first(title).offeringId } },
      body: { start: `${today}T${from}:00`, end: `${today}T${to}:00`, capacity: first(title).capacity, repeat: null },
    });
  }
  const fleet = [
    { title: BIG_BOAT_TRIP, boat: { name: 'Polvo', seats: 10 }, crew: [SAM, 'Cap Capelin'] },
    { title: SMALL_BOAT_TRIP, boat: { name: 'Lula', seats: 6 }, crew: [CAST.olivia.profile.displayName] },
  ];
  const todays = await calendar(today);
  for (const { title, boat, crew } of fleet) {
    const { id: boatId } = await dataOf(api.POST('/api/operators/{operatorId}/boats', { params, body: boat }));
    for (const departure of [first(title), ...todays.filter((one) => one.title === title)]) {
      const body = { boatId, crew, scope: 'following' as const };
      await api.PUT('/api/operators/{operatorId}/departures/{slotId}/assignment', {
        params: { path: pathOf(departure) },
        body,
      });
    }
  }

  for (const departure of await calendar(shiftDay(today, -1))) {
    if (departure.title === BIG_BOAT_TRIP) await runTrip(world, departure);
  }
  for (const departure of todays.filter(({ kind }) => kind === 'trip')) {
    clock.set(new Date(Math.min(now.getTime(), Date.parse(departure.startAt))));
    const names = world.random.sample(WALK_INS, Math.max(0, Math.min(WALK_INS.length, departure.seatsLeft - 2)));
    for (const name of names) await sellToWalkIn(world, departure, name);
    await prepare(world, pathOf(departure), departure.startAt < now.toISOString() ? 4 : 0);
  }
}
