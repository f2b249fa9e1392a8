import { PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { AppError } from '@scuba-social/core/errors';
import {
  CASE_ACTIONS,
  type CaseAction,
  CONTENT_NOUNS,
  decisionHeadline,
  MODERATION_TOPIC,
  STANDING_PATH,
} from '@scuba-social/core/moderation';
import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import type { Flaggable, Viewer } from '../../access/index.ts';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { setSuspended } from '../accounts/index.ts';
import { type LogEntry, writeLog } from './log.ts';

async function logAndTell(tx: Tx, services: Services, entry: LogEntry): Promise<void> {
  const id = await writeLog(tx, services, entry);
  const { authorId } = entry;
  if (authorId === null || entry.action === 'dismiss') return;
  services.live.hint(tx, [authorId], { topic: MODERATION_TOPIC, id });
  await services.events.emit(tx, 'notification.requested', {
    kind: 'moderation',
    to: [authorId],
    title: decisionHeadline(entry),
    body: entry.reason,
    path: STANDING_PATH,
    about: [id],
  });
}

export interface CaseDecision {
  caseId: string;
  action: CaseAction;
  reason?: string;
}

export function decideCase(
  services: Services,
  kinds: Flaggable[],
  moderator: Viewer,
  decision: CaseDecision,
): Promise<void> {
  const { from, to } = CASE_ACTIONS[decision.action];
  return transact(services.db, async (tx) => {
    const decided = await tx
      .updateTable('moderationCases')
      .set({ status: to })
      .where('id', '=', decision.caseId)
      .where('status', 'in', from)
      .returning(['type', 'targetId', 'authorId'])
      .executeTakeFirst();
    if (!decided) throw new AppError('conflict', 'This has already been decided.');
    const { type, targetId, authorId } = decided;
    const subject = CONTENT_NOUNS[type];
    if (authorId === moderator.userId)
      throw new AppError('not_allowed', 'Another moderator decides about what is yours.');
    if (decision.action !== 'dismiss') {
      const setHidden = kinds.find((kind) => kind.type === type)?.setHidden;
      if (!setHidden) throw new AppError('invalid_input', `A ${subject} cannot be hidden. Suspend its author instead.`);
      await setHidden(tx, services, targetId, to === 'hidden');
    }
    await logAndTell(tx, services, { ...decision, moderatorId: moderator.userId, subject, authorId });
  });
}

export interface AccountDecision {
  userId: string;
  action: 'suspend' | 'reinstate';
  reason: string;
}

export function decideAccount(
  services: Services,
  moderator: Viewer,
  { userId, action, reason }: AccountDecision,
): Promise<void> {
  const { db, clock, live } = services;
  return transact(db, async (tx) => {
    await setSuspended(tx, userId, action === 'suspend' ? clock.now() : null);
    // A suspension is all that can be done about a profile.
    await tx
      .updateTable('moderationCases')
      .set({ status: 'closed' })
      .where((eb) => eb.and({ type: 'profile', targetId: userId }))
      .execute();
    live.hint(tx, [userId], { topic: PROFILE_TOPIC, id: userId });
    live.hint(tx, 'everyone', { topic: PEOPLE_TOPIC, id: 'everyone' });
    await logAndTell(tx, services, {
      moderatorId: moderator.userId,
      action,
      subject: 'account',
      authorId: userId,
      reason,
    });
  });
}
