import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { FlagInput } from '@scuba-social/core/moderation';
import { sql } from 'kysely';
import type { Flaggable, Viewer } from '../../access/index.ts';
import { DAY_S, type RateLimit, type Services, transact } from '../../infra/index.ts';
import { hintModerators } from './log.ts';

const FLAGS: RateLimit = { name: 'flags', max: 50, windowS: DAY_S, message: 'You can flag 50 things a day.' };

/** Each user counts once. A closed case opens again for someone new, or for content that has changed since. */
export async function flagContent(
  services: Services,
  kinds: Flaggable[],
  viewer: Viewer,
  input: FlagInput,
): Promise<void> {
  const { db, clock, limiter } = services;
  const { type, id: targetId, reason, note } = input;
  const { userId } = viewer;
  const now = clock.now();
  await limiter.consume(FLAGS, userId);
  const content = await kinds.find((kind) => kind.type === type)?.find(db, viewer, targetId, now);
  if (!content) throw new AppError('not_found', 'This is no longer there.');
  if (content.authorId === userId) throw new AppError('invalid_input', 'This is yours. You can edit or delete it.');

  const { authorId, text, photoIds } = content;
  const copy = { authorId, text, photoIds, flaggedAt: now };
  const isNews = sql`(moderation_cases.text, moderation_cases.photo_ids) <> (excluded.text, excluded.photo_ids)
    or not exists (select from content_flags where case_id = moderation_cases.id and user_id = ${userId})`;
  await transact(db, async (tx) => {
    const { id: caseId } = await tx
      .insertInto('moderationCases')
      .values({ id: newId(), type, targetId, status: 'open', ...copy })
      .onConflict((conflict) =>
        conflict.columns(['type', 'targetId']).doUpdateSet({
          ...copy,
          status: sql`case when moderation_cases.status = 'closed' and (${isNews}) then 'open' else moderation_cases.status end`,
        }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    const flag = { reason, note, createdAt: now };
    await tx
      .insertInto('contentFlags')
      .values({ caseId, userId, ...flag })
      .onConflict((conflict) => conflict.columns(['caseId', 'userId']).doUpdateSet(flag))
      .execute();
    await hintModerators(tx, services);
  });
}
