import type { BookingPaymentKind, MyBooking, ParticipantInput } from '@scuba-social/core/bookings';
import { type Payment, TEST_CARDS } from '@scuba-social/core/money';
import { publishTrip } from '../../../features/offerings/testing/index.ts';
import { LOCAL_CONFIRMATION_DELAY_S } from '../../../infra/index.ts';
import type { TestClient, TestServer } from '../../../testing/index.ts';

type Party = number | Partial<ParticipantInput>[];

/** The diver and their guests: a head count, or each person's details. */
export function partyOf(party: Party): Partial<ParticipantInput>[] {
  const people = typeof party === 'number' ? Array.from({ length: party }, () => ({})) : party;
  return people.map((person, index) => ({
    name: index === 0 ? 'Lead Diver' : `Guest ${index}`,
    isMe: index === 0,
    ...person,
  }));
}

export function holdSeats(diver: TestClient, slot: { id: string }, party: Party = 1): Promise<MyBooking> {
  return diver.post('/api/bookings', { slotId: slot.id, participants: partyOf(party) });
}

export const readBooking = (diver: TestClient, { id }: { id: string }): Promise<MyBooking> =>
  diver.get(`/api/bookings/${id}`);

export async function startPayment(
  diver: TestClient,
  booking: { id: string },
  kind: BookingPaymentKind,
  card: keyof typeof TEST_CARDS = 'accepted',
): Promise<Payment> {
  const body = { kind, testCardLast4: TEST_CARDS[card].slice(-4) };
  return (await diver.post(`/api/bookings/${booking.id}/payments`, body)).payment;
}

/** Pays through the local provider, moving the clock on by its delay, and gives the booking as it then stands. */
export async function payShare(
  server: Pick<TestServer, 'clock'>,
  ...how: Parameters<typeof startPayment>
): Promise<MyBooking> {
  const [diver, booking] = how;
  const payment = await startPayment(...how);
  server.clock.advance({ seconds: LOCAL_CONFIRMATION_DELAY_S });
  await diver.get(`/api/payments/${payment.id}`);
  return readBooking(diver, booking);
}

/** Cancels all that the diver can, for the refund that they are quoted. */
export async function cancelShare(diver: TestClient, booking: { id: string }): Promise<MyBooking> {
  const path = `/api/bookings/${booking.id}/cancellation`;
  const { seats }: { seats: { participantId: string; refundMinor: number }[] } = await diver.get(path);
  await diver.post(path, {
    participantIds: seats.map((seat) => seat.participantId),
    expectedRefundMinor: seats.reduce((sum, seat) => sum + seat.refundMinor, 0),
  });
  return readBooking(diver, booking);
}

/** A shop with a published trip, and a diver who has booked it and paid in full, or as `kind` says. */
export async function paidBooking(
  server: TestServer,
  {
    party,
    kind = 'full',
    ...options
  }: Omit<NonNullable<Parameters<typeof publishTrip>[1]>, 'kind'> & { party?: Party; kind?: BookingPaymentKind } = {},
) {
  const trip = await publishTrip(server, options);
  const diver = await server.signUp({ displayName: 'Lead Diver' });
  const booking = await payShare(server, diver, await holdSeats(diver, trip.slot, party), kind);
  return { ...trip, diver, booking, managerPath: `${trip.shop.path}/bookings/${booking.id}` };
}
