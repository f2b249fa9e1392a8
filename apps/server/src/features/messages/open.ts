import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { Recipient, Subject } from '@scuba-social/core/messages';
import { sql } from 'kysely';
import { areFriends, type Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';
import { readSeats, requireAccess, requireBooking } from '../bookings/index.ts';
import { findMemberRole, isOpen } from '../operators/index.ts';
import { requirePerson } from '../people/index.ts';

export interface ShopThread {
  /** The diver. */
  userId: string;
  operatorId: string;
  subject?: Subject;
}

async function findOrCreate(db: Db, sides: ShopThread | { userId: string; friendId: string }): Promise<string> {
  const subject = 'subject' in sides ? sides.subject : undefined;
  const key = [sides.userId, 'friendId' in sides ? sides.friendId : sides.operatorId, subject?.id].join(' ');
  const { id } = await db
    .insertInto('conversations')
    .values({ id: newId(), key, ...sides, ownerOnly: subject?.type === 'job' })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ subject: subject ?? null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The id of the one thread that a diver has with a shop on a subject. The caller has checked that they may talk. */
export const openShopThread = (db: Db, thread: ShopThread): Promise<string> => findOrCreate(db, thread);

type Opener = (db: Db, viewer: Viewer, recipient: Recipient) => Promise<string>;

const OPENERS: Record<Recipient['type'], Opener> = {
  async friend(db, viewer, { id }) {
    await requirePerson(db, viewer, id);
    const { rows } = await sql`select where ${areFriends(viewer.userId, id)}`.execute(db);
    if (rows.length === 0) throw new AppError('not_allowed', 'You can message someone once you are friends.');
    const [userId, friendId] = viewer.userId < id ? [viewer.userId, id] : [id, viewer.userId];
    return findOrCreate(db, { userId, friendId });
  },

  async shop(db, { userId }, { id }) {
    const shop = await db.selectFrom('operators').select('id').where('id', '=', id).where(isOpen).executeTakeFirst();
    if (!shop) throw new AppError('not_found');
    return openShopThread(db, { userId, operatorId: id });
  },

  async offering(db, { userId }, { id }) {
    const offering = await db
      .selectFrom('offerings')
      .innerJoin('operators', 'operators.id', 'offerings.operatorId')
      .select(['operatorId', 'title'])
      .where('offerings.id', '=', id)
      .where('offerings.status', '=', 'published')
      .where(isOpen)
      .executeTakeFirst();
    if (!offering) throw new AppError('not_found');
    const { operatorId, title } = offering;
    return openShopThread(db, { userId, operatorId, subject: { type: 'offering', id, title } });
  },

  async booking(db, viewer, { id, diverId: userId = viewer.userId }) {
    const booking = await requireBooking(db, id);
    const { operatorId, terms } = booking;
    requireAccess(booking, await readSeats(db, [id]), { userId });
    if (userId !== viewer.userId && !(await findMemberRole(db, operatorId, viewer.userId))) {
      throw new AppError('not_found');
    }
    return openShopThread(db, { userId, operatorId, subject: { type: 'booking', id, title: terms.title } });
  },
};

/** A conversation is in nobody's inbox until its first message. */
export const openConversation: Opener = (db, viewer, recipient) => OPENERS[recipient.type](db, viewer, recipient);
