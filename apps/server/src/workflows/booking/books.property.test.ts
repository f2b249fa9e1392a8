import { bookingInputSchema, joinerSchema, standingOf } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import { sumMinor } from '@scuba-social/core/money';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { countTakenSeats, idsOf, openBooking, readSeats, requireMyBooking } from '../../features/bookings/index.ts';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { settlePayment } from '../../features/payments/index.ts';
import { createScriptedProvider } from '../../features/payments/testing/index.ts';
import { transact } from '../../infra/index.ts';
import { balanceOf, revenueBy } from '../../ledger/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { book } from './book.ts';
import { cancelAsDiver, cancelSeats, quoteCancellation } from './cancel.ts';
import { joinGroup } from './join.ts';
import { pay } from './pay.ts';
import { partyOf } from './testing/index.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 7);
const RUNS = Number(process.env.PROPERTY_RUNS ?? 5);
const CAPACITY = 5;

// This server only owns the database. Each run acts through servers of its own, which it stops and starts.
const base = await startTestServer({ env: { PLATFORM_FEE_PCT: '2.9', LOG_LEVEL: 'silent' } });
afterAll(base.close);
const { db, clock } = base;
const divers = await Promise.all(Array.from({ length: 4 }, () => base.signUp()));

/** Counts from the newest, where most is going on. */
const pick = (items, number) => items.at(-1 - (number % Math.min(items.length, 4)));

const ACTIONS = {
  async book(world, a, b) {
    const userId = pick(divers, a).id;
    const input = bookingInputSchema.parse({ slotId: world.slot.id, participants: partyOf(1 + (b % 3)) });
    world.shares.push({ userId, id: await book(world.server.services, userId, input) });
  },
  async join({ server: { services }, shares }, a, b) {
    const [share, userId] = [pick(shares, a), pick(divers, b).id];
    if (!share) return;
    const { groupCode } = await requireMyBooking(services, share.userId, share.id);
    shares.push({ userId, id: await joinGroup(services, userId, groupCode, joinerSchema.parse({ name: 'Joiner' })) });
  },
  async pay({ server: { services }, shares }, a, b) {
    const share = pick(shares, a);
    const option = share && pick((await requireMyBooking(services, share.userId, share.id)).share.options, b);
    if (option) await pay(services, share.userId, share.id, option);
  },
  /** The provider decides, and tells us never, once or twice. It may be about a payment that is long settled. */
  async answer({ server, provider }, a, b) {
    const id = pick([...provider.charges.keys()], a);
    if (!id) return;
    (b % 4 === 0 ? provider.decline : provider.confirm)(id);
    await Promise.all(Array.from({ length: b % 3 }, () => settlePayment(server.services, id).catch(ignoreExpected)));
  },
  async cancel({ server: { services }, shares }, a, b) {
    const share = pick(shares, a);
    const seat = share && pick((await quoteCancellation(services, share.userId, share.id)).seats, b);
    if (seat)
      await cancelAsDiver(services, share.userId, share.id, {
        participantIds: [seat.participantId],
        expectedRefundMinor: 0,
      });
  },
  async cancelAsOperator({ server: { services }, shares }, a) {
    const share = pick(shares, a);
    if (!share) return;
    await transact(services.db, async (tx) => {
      const open = await openBooking(tx, share.id);
      await cancelSeats(tx, services, open, {
        seats: open.seats,
        percent: 100,
        cause: 'operator',
        reason: '',
        byUserId: null,
      });
    });
  },
  wait: async (_world, a) => clock.advance({ minutes: [1, 8, 16][a % 3] }),
  disturb: async ({ provider }, a) =>
    Object.assign(provider.faults, { isDown: a % 6 === 0, losesAnswers: a % 6 === 1, ignoresCancel: a % 2 === 0 }),
  reconcile: ({ server }) => server.runSchedule('payments.reconcile'),
};
const WEIGHTS = {
  book: 4,
  join: 2,
  pay: 8,
  answer: 7,
  cancel: 2,
  cancelAsOperator: 1,
  wait: 3,
  disturb: 1,
  reconcile: 1,
};

/** A refusal or an outage is part of the game. A deadlock or a broken constraint is not. */
function ignoreExpected(error) {
  if (!(error instanceof AppError) && error.message !== 'The provider timed out.') throw error;
}

const action = fc.tuple(
  fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }))),
  fc.nat(59),
  fc.nat(59),
);
/** The actions of one step run at the same time. */
const step = fc.oneof(
  { arbitrary: fc.array(action, { minLength: 1, maxLength: 3 }), weight: 40 },
  fc.constant('restart'),
);

async function expectBooksToAgree({ shop, provider }) {
  const books = { operatorId: shop.id, currency: 'USD' };
  const keptMinor = provider.keptMinor();
  const entries = await db.selectFrom('ledgerEntries').selectAll().where('operatorId', '=', shop.id).execute();
  const accounts = await db.selectFrom('ledgerAccounts').selectAll().where('operatorId', '=', shop.id).execute();
  expect(sumMinor(accounts, (row) => row.balanceMinor)).toBe(0);
  for (const { account, balanceMinor } of accounts) {
    const sign = (entry) => Number(entry.toAccount === account) - Number(entry.fromAccount === account);
    expect(sumMinor(entries, (entry) => sign(entry) * entry.amountMinor)).toBe(balanceMinor);
  }
  expect((await balanceOf(db, books, 'card')) + (await balanceOf(db, books, 'fees'))).toBe(keptMinor);
  const days = await revenueBy(db, books, 'day', { from: '2000-01-01', to: '2100-01-01' });
  expect(sumMinor(days, (day) => day.revenueMinor)).toBe(keptMinor);

  const bookings = await db.selectFrom('bookings').selectAll().where('operatorId', '=', shop.id).execute();
  const seats = await readSeats(db, idsOf(bookings));
  expect(sumMinor(seats, (seat) => seat.paidMinor)).toBe(keptMinor);
  expect(
    seats.filter((seat) => seat.paidMinor < 0 || seat.paidMinor > (seat.state === 'held' ? 0 : seat.priceMinor)),
  ).toEqual([]);
  for (const { id, status } of bookings)
    expect(status).toBe(standingOf(seats.filter((seat) => seat.bookingId === id)).status);
}

async function play(steps) {
  const provider = createScriptedProvider();
  const start = () => startTestServer({ env: base.env, clock, providers: { payments: provider } });
  const terms = { priceMinor: 10_001, depositPct: 33, cancellationPolicy: { freeUntilHours: 47, lateRefundPct: 50 } };
  const trip = await publishTrip(base, { ...terms, capacity: CAPACITY, startsInHours: 48 });
  const world = { ...trip, provider, shares: [], server: await start() };
  try {
    for (const actions of steps) {
      if (actions === 'restart') world.server = await world.server.close().then(start);
      else await Promise.all(actions.map(([name, a, b]) => ACTIONS[name](world, a, b).catch(ignoreExpected)));
      expect(await countTakenSeats(db, trip.slot.id, clock.now())).toBeLessThanOrEqual(CAPACITY);
    }
    Object.assign(provider.faults, { isDown: false, losesAnswers: false, ignoresCancel: false });
    clock.advance({ hours: 1 });
    // The first round settles payments, and the second the refunds that those caused.
    for (const _round of [1, 2]) await ACTIONS.reconcile(world);
    await expectBooksToAgree(world);
  } finally {
    await world.server.close();
  }
}

test('never oversells, and keeps books that balance and match the provider, whatever happens', {
  timeout: 600_000,
}, async () => {
  const steps = fc.array(step, { minLength: 60, maxLength: 60 });

  await fc.assert(fc.asyncProperty(steps, play), { seed: SEED, numRuns: RUNS, endOnFailure: true });

  const refunds = await db.selectFrom('refunds').select('reason').distinct().orderBy('reason').execute();
  expect(refunds, 'the runs reached both kinds of refund').toEqual([{ reason: 'cancelled' }, { reason: 'excess' }]);
});
