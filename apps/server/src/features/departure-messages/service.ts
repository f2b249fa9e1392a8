import { AppError } from '@scuba-social/core/errors';
import type { DepartureAudience, DepartureMessage } from '@scuba-social/core/messages';
import { sql } from 'kysely';
import { isSuspended, seesPerson } from '../../access/index.ts';
import { type Db, type Services, transact } from '../../infra/index.ts';
import { addMessage, openShopThread } from '../messages/index.ts';
import type { OperatorViewer } from '../operators/index.ts';

/**
 * Everyone with an account who has or pays for a confirmed seat, each once. Once the shop has cancelled the departure,
 * it is those who lost their seats. As in any thread, a block between a diver and the owner ends the talk.
 */
export async function readAudience(db: Db, sender: OperatorViewer, slotId: string): Promise<DepartureAudience> {
  const slot = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'offeringId')
    .select(['title', 'startAt', 'cancelledAt'])
    .where('slots.id', '=', slotId)
    .where('slots.operatorId', '=', sender.operatorId)
    .executeTakeFirst();
  if (!slot) throw new AppError('not_found');

  const seats = sql`select participants.*, owner_id from participants join operators on operators.id = operator_id
    where slot_id = ${slotId} and (state = 'confirmed' or (${slot.cancelledAt !== null} and cancel_cause = 'operator'))`;
  const { rows } = await sql<{
    seatId: string;
    seatName: string;
    bookingId: string;
    userId: string | null;
    name: string;
  }>`
    select seat.id as seat_id, seat.name as seat_name, seat.booking_id, reader.id as user_id, reader.display_name as name
    from (${seats}) seat
    left join users reader on reader.id in (seat.user_id, seat.payer_id)
      and ${seesPerson({ userId: sql.ref('reader.id') }, sql.ref('seat.ownerId'))}
    order by seat.id, reader.id`.execute(db);
  const readers = rows.flatMap(({ userId, name, bookingId }) =>
    userId === null || userId === sender.userId ? [] : [{ userId, name, bookingId }],
  );
  return {
    title: slot.title,
    startAt: slot.startAt.toISOString(),
    recipients: [...new Map(readers.map((reader) => [reader.userId, reader])).values()],
    unreachable: rows.filter(({ userId }) => userId === null).map(({ seatName }) => seatName),
  };
}

/** Each diver gets it in their own thread about their booking, so nobody sees another's reply. */
export function sendToDeparture(
  services: Services,
  sender: OperatorViewer,
  slotId: string,
  message: DepartureMessage,
): Promise<DepartureAudience> {
  return transact(services.db, async (tx) => {
    const { rows: suspension } = await sql`select where ${isSuspended(sender.userId)}`.execute(tx);
    if (suspension.length > 0) throw new AppError('not_allowed', 'A suspended account cannot send messages.');
    const audience = await readAudience(tx, sender, slotId);
    for (const { userId, bookingId } of audience.recipients) {
      const subject = { type: 'booking', id: bookingId, title: audience.title } as const;
      const conversationId = await openShopThread(tx, { userId, operatorId: sender.operatorId, subject });
      await addMessage(tx, services, { ...message, conversationId, senderId: sender.userId });
    }
    return audience;
  });
}
