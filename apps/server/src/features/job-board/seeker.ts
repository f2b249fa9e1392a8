import { createHash } from 'node:crypto';
import {
  type ApplicationPreview,
  BLANK_JOB_PROFILE,
  type JobProfile,
  profileAttachment,
} from '@scuba-social/core/jobs';
import { sql } from 'kysely';
import type { Db } from '../../infra/index.ts';
import { listCards } from '../certifications/index.ts';

export async function readJobProfile(db: Db, userId: string): Promise<JobProfile> {
  const saved = await db.selectFrom('jobProfiles').select('profile').where('userId', '=', userId).executeTakeFirst();
  return saved?.profile ?? BLANK_JOB_PROFILE;
}

export async function saveJobProfile(db: Db, userId: string, profile: JobProfile): Promise<void> {
  await db
    .insertInto('jobProfiles')
    .values({ userId, profile })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ profile }))
    .execute();
}

/** What an application would carry if it were sent now. */
export async function previewApplication(db: Db, userId: string): Promise<ApplicationPreview> {
  const { displayName, region, ...totals } = await db
    .selectFrom('users')
    .leftJoin('dives', (join) =>
      join.onRef('dives.userId', '=', 'users.id').on('draft', '=', false).on('binnedAt', 'is', null),
    )
    .select(['displayName', 'region', 'divesBeforeLog'])
    .select([
      sql<number>`count(dives.id)`.as('diveCount'),
      sql<number>`coalesce(sum(round(duration_s / 60.0)), 0)::bigint`.as('bottomTimeMin'),
    ])
    .where('users.id', '=', userId)
    .groupBy('users.id')
    .executeTakeFirstOrThrow();
  const cards = (await listCards(db, userId)).filter((card) => card.verifyStatus !== 'rejected');
  const attachment = profileAttachment({
    displayName,
    region,
    totals,
    cards,
    profile: await readJobProfile(db, userId),
  });
  const digest = createHash('sha256').update(JSON.stringify(attachment)).digest('base64url');
  return { attachment, digest, tier: cards[0]?.tier ?? null };
}
