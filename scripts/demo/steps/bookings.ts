import {
  type BookingPaymentKind,
  type MyBooking,
  type ParticipantInput,
  RENTAL_SIZES,
} from '@scuba-social/core/bookings';
import { TEST_CARDS } from '@scuba-social/core/money';
import { dataOf } from '../api.ts';
import { CAST, CAST_NAMES, type CastName } from '../cast.ts';
import type { Person, World } from '../world.ts';

const DAY_MS = 86_400_000;
const DAYS_AHEAD = 21;
/** Of the dates further than a week from today, in either direction. */
const SHARE_BOOKED = 0.4;
const GUESTS = [
  'Cory Coral',
  'Penny Pipefish',
  'Dale Damsel',
  'Gail Grouper',
  'Luca Lionfish',
  'Ray Sting',
  'Ana Anemone',
];
const REVIEWS = [
  'A calm briefing, a small group, and a guide who found everything.',
  'Well-kept gear and plenty of time in the water. We will be back.',
  'A choppy ride out, but the second dive made up for it.',
  'The crew took their time with the newer divers, and nobody felt rushed.',
];

type Departure = Awaited<ReturnType<typeof findDepartures>>[number];

function findDepartures({ services: { db }, clock }: World) {
  return db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .innerJoin('operators', 'operators.id', 'slots.operatorId')
    .select(['slots.id', 'slots.operatorId', 'offeringId', 'startAt', 'capacity', 'extras', 'ownerId'])
    .select('operators.createdAt as openedAt')
    .where('status', '=', 'published')
    .where('startAt', '<', new Date(clock.now().getTime() + DAYS_AHEAD * DAY_MS))
    .orderBy('startAt')
    .orderBy('title')
    .execute();
}

function seatFor({ random }: World, { extras }: Departure, name: string): Omit<ParticipantInput, 'isMe'> {
  const size = random.pick(RENTAL_SIZES.slice(2, 6));
  return {
    name,
    certId: null,
    rentalSizes: random.chance(0.5) ? { bcd: size, wetsuit: size } : {},
    extraIds: extras.filter(() => random.chance(0.3)).map(({ id }) => id),
  };
}

async function ownSeat(world: World, departure: Departure, name: CastName): Promise<Omit<ParticipantInput, 'isMe'>> {
  const { cards } = await dataOf(world.people[name].api.GET('/api/bookings/defaults'));
  return { ...seatFor(world, departure, CAST[name].profile.displayName), certId: cards[0]?.id ?? null };
}

/** Pays if that kind of payment is due. */
export async function pay(
  { clock }: World,
  { api }: Person,
  bookingId: string,
  kind: BookingPaymentKind,
  card: string = TEST_CARDS.accepted,
): Promise<void> {
  const params = { path: { bookingId } };
  const { options } = (await dataOf(api.GET('/api/bookings/{bookingId}', { params }))).share;
  const due = options.find((option) => option.kind === kind) ?? options[0];
  if (!due) return;
  const body = { kind: due.kind, testCardLast4: card.slice(-4) };
  const { payment } = await dataOf(api.POST('/api/bookings/{bookingId}/payments', { params, body }));
  clock.advance({ minutes: 1 });
  if (payment) await api.GET('/api/payments/{id}', { params: { path: { id: payment.id } } });
}

async function cancel({ api }: Person, { id: bookingId, share }: MyBooking): Promise<void> {
  const body = { participantIds: share.participantIds, expectedRefundMinor: 0 };
  await api.POST('/api/bookings/{bookingId}/cancellation', { params: { path: { bookingId } }, body });
}

async function attend(world: World, departure: Departure, lead: Person, bookingId: string): Promise<void> {
  const { people, random, clock } = world;
  const owner = Object.values(people).find(({ id }) => id === departure.ownerId);
  if (!owner) return;
  clock.set(new Date(departure.startAt.getTime() - DAY_MS / 24));
  await pay(world, lead, bookingId, 'balance');
  const params = { path: { operatorId: departure.operatorId, bookingId } };
  const { participants } = await dataOf(owner.api.GET('/api/operators/{operatorId}/bookings/{bookingId}', { params }));
  const unconfirmed = participants.filter(({ certStatus }) => certStatus === 'needs_confirmation').map(({ id }) => id);
  if (unconfirmed.length > 0) {
    await owner.api.POST('/api/operators/{operatorId}/bookings/{bookingId}/cert-confirmations', {
      params,
      body: { participantIds: unconfirmed },
    });
  }
  const body = { participantIds: participants.map(({ id }) => id), attendance: 'checked_in' as const };
  await owner.api.POST('/api/operators/{operatorId}/bookings/{bookingId}/attendance', { params, body });
  if (!random.chance(0.4)) return;
  await lead.api.PUT('/api/reviews/{targetType}/{targetId}/mine', {
    params: { path: { targetType: 'offering', targetId: departure.offeringId } },
    body: { rating: random.pick([4, 5, 5]), text: random.pick(REVIEWS), photoIds: [] },
  });
}

/** One group on a date, from booking to the boat if that date has passed. It takes at most `seats`. */
async function bookGroup(
  world: World,
  departure: Departure,
  [leadName, friendName]: CastName[],
  seats: number,
  today: Date,
): Promise<void> {
  const { people, random, clock } = world;
  if (!leadName || !friendName) return;
  const lead = people[leadName];
  const latestMs = Math.min(departure.startAt.getTime(), today.getTime()) - DAY_MS / 12;
  clock.set(new Date(Math.max(departure.openedAt.getTime(), latestMs - random.between(0, 10) * DAY_MS)));

  const guests = random.sample(GUESTS, random.integer(0, Math.min(2, seats - 1)));
  const participants = [
    { ...(await ownSeat(world, departure, leadName)), isMe: true },
    ...guests.map((name) => ({ ...seatFor(world, departure, name), isMe: false })),
  ];
  const booking = await dataOf(lead.api.POST('/api/bookings', { body: { slotId: departure.id, participants } }));
  if (random.chance(0.1)) await pay(world, lead, booking.id, 'deposit', TEST_CARDS.declined);
  await pay(world, lead, booking.id, random.pick(['deposit', 'full']));
  if (random.chance(0.07)) return cancel(lead, booking);

  if (participants.length < seats && random.chance(0.3)) {
    const body = await ownSeat(world, departure, friendName);
    await people[friendName].api.POST('/api/groups/{code}/seats', {
      params: { path: { code: booking.groupCode } },
      body,
    });
    await pay(world, people[friendName], booking.id, 'full');
  }
  if (departure.startAt < today) await attend(world, departure, lead, booking.id);
}

/** A season at each shop: past trips that were paid, dived and reviewed, and coming ones that are filling up. */
export async function seedBookings(world: World): Promise<void> {
  const { people, random, clock, services } = world;
  const today = clock.now();
  const members = await services.db.selectFrom('operatorMembers').select('userId').execute();
  // The new diver has booked nothing yet.
  const customers = CAST_NAMES.filter(
    (name) => name !== 'finn' && !members.some(({ userId }) => userId === people[name].id),
  );

  for (const departure of await findDepartures(world)) {
    const isNear = Math.abs(departure.startAt.getTime() - today.getTime()) < 7 * DAY_MS;
    if (!isNear && !random.chance(SHARE_BOOKED)) continue;
    const divers = random.sample(customers, 4);
    // Every date keeps a seat for whoever tries the demo.
    const groups = isNear && departure.capacity > 6 ? 2 : 1;
    const seats = Math.max(1, Math.floor((departure.capacity - 1) / groups));
    for (let group = 0; group < groups; group++)
      await bookGroup(world, departure, divers.slice(2 * group), seats, today);
  }
}
