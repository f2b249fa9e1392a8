import { newId } from '@scuba-social/core/common';
import { type AuditEntry, MODERATION_TOPIC } from '@scuba-social/core/moderation';
import type { Person } from '@scuba-social/core/people';
import { type Expression, type SqlBool, sql } from 'kysely';
import {
  type Db,
  type DomainEvents,
  fetchPage,
  type Page,
  type PageQuery,
  type Services,
  type Tx,
} from '../../infra/index.ts';
import { personOf } from '../people/index.ts';

const EXCERPT_LENGTH = 140;

export type LogEntry = DomainEvents['moderator.decided'] & { caseId?: string };

export async function hintModerators(tx: Tx, { live }: Pick<Services, 'live'>): Promise<void> {
  const moderators = await tx.selectFrom('users').select('id').where(sql<SqlBool>`is_moderator`).execute();
  live.hint(
    tx,
    moderators.map(({ id }) => id),
    { topic: MODERATION_TOPIC, id: 'queues' },
  );
}

/** Returns the entry's id. Nothing edits or deletes an entry. */
export async function writeLog(tx: Tx, services: Pick<Services, 'clock' | 'live'>, entry: LogEntry): Promise<string> {
  const id = newId();
  await tx
    .insertInto('moderationLog')
    .values({ id, ...entry, reason: entry.reason ?? '', decidedAt: services.clock.now() })
    .execute();
  await hintModerators(tx, services);
  return id;
}

/** What an author is told of. A flag that was dismissed stays unknown to them. */
export const concerns = (userId: string): Expression<SqlBool> =>
  sql`moderation_log.author_id = ${userId} and moderation_log.action in ('hide', 'restore', 'suspend', 'reinstate')`;

export async function readLog(
  db: Db,
  page: PageQuery,
  which: Expression<SqlBool> = sql.lit(true),
): Promise<Page<AuditEntry>> {
  const query = db
    .selectFrom('moderationLog')
    .select([
      'id',
      'action',
      'subject',
      'reason',
      'decidedAt',
      sql<Person | null>`${personOf(sql.ref('moderationLog.moderatorId'))}`.as('moderator'),
      sql<Person | null>`${personOf(sql.ref('moderationLog.authorId'))}`.as('author'),
      sql<string | null>`(select nullif(left(text, ${sql.lit(EXCERPT_LENGTH)}), '') from moderation_cases
        where moderation_cases.id = moderation_log.case_id)`.as('excerpt'),
    ])
    .where(which);
  const { items, nextCursor } = await fetchPage(query, 'moderationLog.id', page);
  return { items: items.map((entry) => ({ ...entry, decidedAt: entry.decidedAt.toISOString() })), nextCursor };
}
