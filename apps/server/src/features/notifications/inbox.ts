import { type InboxEntry, NOTIFICATIONS_TOPIC } from '@scuba-social/core/notifications';
import { type Expression, type SqlBool, sql } from 'kysely';
import { visibleTo } from '../../access/index.ts';
import {
  type Clock,
  DAY_S,
  type Db,
  fetchPage,
  type Live,
  type Page,
  type PageQuery,
  secondsFromNow,
} from '../../infra/index.ts';
import { personOf } from '../people/index.ts';

const KEPT_DAYS = 180;

/** Whether a row's recipient may see what its actor did. Asked on every read, so a block takes effect at once. */
export function mayBeShown(table: string): Expression<SqlBool> {
  const column = (name: string): Expression<unknown> => sql.ref(`${table}.${name}`);
  const shared = { ownerId: column('actorId'), visibility: column('visibility') };
  return sql`(${column('actorId')} is null or ${visibleTo({ userId: column('userId') }, shared)})`;
}

export function unreadCountOf(userId: string | Expression<unknown>): Expression<number> {
  return sql`(select count(*) from notifications unread
    where unread.user_id = ${userId} and not unread.read and ${mayBeShown('unread')})`;
}

export function hintInboxes(db: Db, live: Live, rows: { userId: string }[]): void {
  const userIds = new Set(rows.map(({ userId }) => userId));
  if (userIds.size > 0) live.hint(db, [...userIds], { topic: NOTIFICATIONS_TOPIC, id: 'inbox' });
}

export async function listInbox(db: Db, userId: string, page: PageQuery): Promise<Page<InboxEntry>> {
  const query = db
    .selectFrom('notifications')
    .selectAll('notifications')
    .select(personOf(sql.ref('notifications.actorId')).as('actor'))
    .where('notifications.userId', '=', userId)
    .where(mayBeShown('notifications'));
  const { items, nextCursor } = await fetchPage(query, 'notifications.id', page);
  return {
    nextCursor,
    items: items.map((row) => ({ ...row, refId: row.about[0] ?? null, createdAt: row.createdAt.toISOString() })),
  };
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { count } = await db.selectNoFrom(sql<number>`${unreadCountOf(userId)}`.as('count')).executeTakeFirstOrThrow();
  return count;
}

export async function markRead(db: Db, live: Live, which: Expression<SqlBool>): Promise<void> {
  const marked = await db
    .updateTable('notifications')
    .set({ read: true })
    .where('read', '=', false)
    .where(which)
    .returning('userId')
    .execute();
  hintInboxes(db, live, marked);
}

export async function sweepInboxes(db: Db, clock: Clock): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', secondsFromNow(clock, -KEPT_DAYS * DAY_S))
    .execute();
}
