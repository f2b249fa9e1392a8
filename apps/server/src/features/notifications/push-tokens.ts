import type { PushData } from '@scuba-social/core/notifications';
import { NOTIFICATION_KINDS, PUSH_CHANNELS } from '@scuba-social/core/notifications';
import { type SelectQueryBuilder, sql } from 'kysely';
import { anyOf, type Clock, type Database, type Db, type PushMessage, transact } from '../../infra/index.ts';
import { mayBeShown, unreadCountOf } from './inbox.ts';

/** One notification on its way to one phone. */
export interface Delivery {
  notificationId: string;
  token: string;
}

/** A phone that changes hands keeps its token, so the newest sign-in takes it over. */
export async function savePushToken(db: Db, sessionId: string, token: string): Promise<void> {
  await transact(db, async (tx) => {
    await tx.deleteFrom('pushTokens').where('sessionId', '=', sessionId).where('token', '!=', token).execute();
    await tx
      .insertInto('pushTokens')
      .values({ token, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
      .execute();
  });
}

export async function removePushToken(db: Db, token: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/** The phones on which the recipients are signed in, for those of the notifications that are still news. */
export function openDeliveries(
  db: Db,
  clock: Clock,
  notificationIds: string[],
): SelectQueryBuilder<Database, 'notifications' | 'sessions' | 'pushTokens', Delivery> {
  return db
    .selectFrom('notifications')
    .innerJoin('sessions', 'sessions.userId', 'notifications.userId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['notifications.id as notificationId', 'pushTokens.token'])
    .where('notifications.id', '=', anyOf(notificationIds))
    .where('notifications.read', '=', false)
    .where('sessions.expiresAt', '>', clock.now())
    .where(mayBeShown('notifications'));
}

/** Read just before sending, so that nothing goes out after a withdrawal, a block or a sign-out. */
export async function messagesFor(
  db: Db,
  clock: Clock,
  deliveries: Delivery[],
): Promise<{ delivery: Delivery; message: PushMessage }[]> {
  const rows = await openDeliveries(
    db,
    clock,
    deliveries.map(({ notificationId }) => notificationId),
  )
    .select(['kind', 'title', 'body', 'path'])
    .select(sql<number>`${unreadCountOf(sql.ref('notifications.userId'))}`.as('badge'))
    .execute();
  const wanted = new Set(deliveries.map(({ notificationId, token }) => notificationId + token));
  return rows
    .filter(({ notificationId, token }) => wanted.has(notificationId + token))
    .map(({ notificationId, token, kind, title, body, path, badge }) => ({
      delivery: { notificationId, token },
      message: {
        token,
        title,
        body,
        badge,
        data: { id: notificationId, path } satisfies PushData,
        channelId: PUSH_CHANNELS[NOTIFICATION_KINDS[kind].urgent ? 'urgent' : 'other'],
      },
    }));
}
