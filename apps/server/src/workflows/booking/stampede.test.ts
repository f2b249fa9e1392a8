import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { addSeats, countTakenSeats, insertBooking, planPayment } from '../../features/bookings/index.ts';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { openCardPayment, settlePayment } from '../../features/payments/index.ts';
import { transact } from '../../infra/index.ts';
import { createClient, startTestServer } from '../../testing/index.ts';
import { startServerProcess } from '../../testing/server-process.ts';
import { requireOffer } from './book.ts';
import { chargeFor } from './pay.ts';
import { partyOf } from './testing/index.ts';

const REQUESTS = 500;
const SEATS = 6;

const server = await startTestServer();
const second = await startServerProcess(server.env);
afterAll(() => second.close().finally(server.close));
const { db, services, clock } = server;
const divers = await Promise.all(Array.from({ length: REQUESTS }, () => server.signUp()));

/** A booking whose seat is not held, as after 15 minutes unpaid. */
function lapsedBooking(offer, diver, then = async (_tx, booking, _seats) => booking) {
  const people = [{ name: 'Diver', userId: diver.id, payerId: diver.id, certId: null, rentalSizes: {}, extraIds: [] }];
  return transact(db, async (tx) => {
    const booking = await insertBooking(
      tx,
      clock,
      { ...offer, id: newId(), leadUserId: diver.id, leadName: 'Diver' },
      people,
    );
    return then(tx, booking, await addSeats(tx, booking, people));
  });
}

const bookRequest = async ({ slotId }) => ['POST', '/api/bookings', { slotId, participants: partyOf(1) }];
const payRequest = (kind) => async (offer, diver) => [
  'POST',
  `/api/bookings/${(await lapsedBooking(offer, diver)).id}/payments`,
  { kind },
];

async function joinRequest(offer, diver) {
  const { groupCode } = await lapsedBooking(offer, divers.at(divers.indexOf(diver) - 1));
  return ['POST', `/api/groups/${groupCode}/seats`, { name: 'Diver' }];
}

async function latePaymentRequest(offer, diver) {
  const payment = await lapsedBooking(offer, diver, async (tx, booking, seats) => {
    const { charge, payoutAccountId } = await chargeFor(tx, booking, {
      kind: 'full',
      amountMinor: 20_000,
      payerId: diver.id,
    });
    const opened = await openCardPayment(tx, services, { ...charge, payoutAccountId, returnPath: '/' });
    await planPayment(tx, opened.id, seats, [opened.amountMinor]);
    return opened;
  });
  await settlePayment(services, payment.id);
  return ['GET', `/api/payments/${payment.id}`];
}

test.each([
  { way: 'booking', prepare: bookRequest },
  { way: 'booking a free trip', prepare: bookRequest, terms: { priceMinor: 0 } },
  { way: 'joining by code', prepare: joinRequest },
  { way: 'paying after the hold', prepare: payRequest('full') },
  { way: 'a 0% deposit after the hold', prepare: payRequest('deposit'), terms: { depositPct: 0 } },
  { way: 'late payments', prepare: latePaymentRequest, refusals: 0, refunds: REQUESTS - SEATS },
])(
  '500 requests at once over two processes sell exactly 6 seats by $way',
  { timeout: 300_000 },
  async ({ prepare, terms, refusals = REQUESTS - SEATS, refunds = 0 }) => {
    clock.set(new Date(Date.now() - 5000));
    const { shop, slot } = await publishTrip(server, { capacity: SEATS, ...terms });
    const offer = await requireOffer(db, slot.id);
    const requests = await Promise.all(divers.map((diver) => prepare(offer, diver)));
    clock.set(new Date());

    const answers = await Promise.all(
      divers.map((diver, index) =>
        createClient(index % 2 ? second.url : server.url, diver.headers).request(...requests[index]),
      ),
    );

    const failures = answers.filter(({ status }) => status >= 300).map(({ body }) => body.error.code);
    expect(failures).toEqual(Array(refusals).fill('not_enough_seats'));
    expect(await countTakenSeats(db, slot.id, clock.now())).toBe(SEATS);
    const refunded = db
      .selectFrom('payments')
      .select('id')
      .where('operatorId', '=', shop.id)
      .where('refundedMinor', '>', 0);
    expect(await refunded.execute()).toHaveLength(refunds);
  },
);
