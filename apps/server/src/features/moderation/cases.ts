import type { CaseStatus, ModerationCase } from '@scuba-social/core/moderation';
import type { Person } from '@scuba-social/core/people';
import { type Expression, type SqlBool, sql } from 'kysely';
import { type Flaggable, isSuspended, type ModeratorQueues } from '../../access/index.ts';
import { type Clock, DAY_S, type Db, fetchPage, type Page, type PageQuery, secondsFromNow } from '../../infra/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { personOf } from '../people/index.ts';

const FLAGS_SHOWN = 10;
const CLOSED_CASE_LIFE_S = 90 * DAY_S;

export async function listCases(
  db: Db,
  kinds: Flaggable[],
  { status, ...page }: PageQuery & { status: CaseStatus },
): Promise<Page<ModerationCase>> {
  const authorId = sql.ref('moderationCases.authorId');
  const itsFlags = sql`from content_flags where case_id = moderation_cases.id`;
  const query = db
    .selectFrom('moderationCases')
    .select([
      'id',
      'type',
      'status',
      'text',
      'photoIds',
      'flaggedAt',
      sql<Person | null>`${personOf(authorId)}`.as('author'),
      sql<boolean>`${isSuspended(authorId)}`.as('authorSuspended'),
      sql<number>`(select count(*) ${itsFlags})`.as('flagCount'),
      sql<ModerationCase['flags']>`(select coalesce(json_agg(flag), '[]') from (
        select reason, note ${itsFlags} order by created_at desc limit ${sql.lit(FLAGS_SHOWN)}) flag)`.as('flags'),
    ])
    .where('status', '=', status);
  const { items, nextCursor } = await fetchPage(query, 'moderationCases.id', page);
  return {
    nextCursor,
    items: items.map((item) => ({
      ...item,
      photoIds: [...item.photoIds],
      canHide: kinds.some(({ type, setHidden }) => type === item.type && setHidden),
      flaggedAt: item.flaggedAt.toISOString(),
    })),
  };
}

export async function countWaiting(db: Db, queues: ModeratorQueues): Promise<Record<string, number>> {
  const all = { flags: sql`(select count(*) from moderation_cases where status = 'open')`, ...queues };
  const pairs = Object.entries(all).map(([name, count]) => sql`${sql.lit(name)}, ${count}`);
  const { counts } = await db
    .selectNoFrom(sql<Record<string, number>>`json_build_object(${sql.join(pairs)})`.as('counts'))
    .executeTakeFirstOrThrow();
  return counts;
}

/** The copy of something that was not hidden has no use, and its author may have deleted it. */
export async function sweepClosedCases(db: Db, clock: Clock): Promise<void> {
  await db
    .deleteFrom('moderationCases')
    .where('status', '=', 'closed')
    .where('flaggedAt', '<', secondsFromNow(clock, -CLOSED_CASE_LIFE_S))
    .execute();
}

const isFlagged = (photo: PhotoRef): Expression<SqlBool> =>
  sql`exists (select from moderation_cases
    where moderation_cases.author_id = ${photo.ownerId} and ${photo.id} = any(moderation_cases.photo_ids))`;

export const flaggedPhotos: PhotoParent = {
  holds: isFlagged,
  shows: (photo, viewer) => (viewer?.isModerator ? isFlagged(photo) : sql.lit(false)),
};
