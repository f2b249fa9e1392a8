import { cardTitle, certificationPath, type VerificationRequest } from '@scuba-social/core/certifications';
import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { type Db, type Page, type PageQuery, type Services, type Tx, toPage } from '../../infra/index.ts';
import { lockUser } from '../accounts/index.ts';
import { hintModerators } from '../moderation/index.ts';
import { shownCard } from './shown-card.ts';
import { findOwnCard, hintHolder, type OwnCard } from './wallet.ts';

export type Verdict = { verifyStatus: 'verified' } | { verifyStatus: 'rejected'; reason: string };

/** Asking again while it is pending, or once it is verified, changes nothing. */
export async function requestVerification(tx: Tx, { live }: Services, own: OwnCard): Promise<void> {
  await lockUser(tx, own.userId);
  const card = await findOwnCard(tx, own);
  if (!card) throw new AppError('not_found');
  if (card.verifyStatus === 'rejected') throw new AppError('conflict', 'Correct the card before you ask again.');
  if (card.photoId === null) throw new AppError('conflict', 'Add a photo of the card first.');
  if (card.verifyStatus !== 'unverified') return;
  await tx
    .updateTable('certifications')
    .set({ verifyStatus: 'pending', requestId: newId() })
    .where('id', '=', own.id)
    .execute();
  hintHolder(tx, live, own);
  await hintModerators(tx, { live });
}

/** The one that has waited longest comes first. */
export async function listRequests(db: Db, { cursor, limit }: PageQuery): Promise<Page<VerificationRequest>> {
  const requests = await db
    .selectFrom('certifications')
    .select([sql<string>`request_id`.as('id'), shownCard(sql.lit(true)).as('card')])
    .where((eb) => (cursor ? eb('requestId', '>', cursor) : eb('requestId', 'is not', null)))
    .orderBy('requestId')
    .limit(limit + 1)
    .execute();
  return toPage(requests, limit);
}

export async function decideRequest(
  tx: Tx,
  { events, live }: Services,
  moderator: Viewer,
  requestId: string,
  verdict: Verdict,
): Promise<void> {
  const reason = verdict.verifyStatus === 'rejected' ? verdict.reason : undefined;
  const card = await tx
    .updateTable('certifications')
    .set({ verifyStatus: verdict.verifyStatus, rejectionReason: reason ?? null, requestId: null })
    .where('requestId', '=', requestId)
    .returning(['id', 'userId', 'agency', 'level'])
    .executeTakeFirst();
  if (!card) throw new AppError('conflict', 'This card has changed, or has already been decided.');
  if (card.userId === moderator.userId)
    throw new AppError('not_allowed', 'Another moderator must check your own card.');

  hintHolder(tx, live, card);
  await events.emit(tx, 'moderator.decided', {
    moderatorId: moderator.userId,
    action: reason ? 'decline' : 'approve',
    subject: 'certification',
    authorId: card.userId,
    reason,
  });
  await events.emit(tx, 'notification.requested', {
    kind: 'moderation',
    to: [card.userId],
    title: `Your ${cardTitle(card)} card was ${verdict.verifyStatus}`,
    body: reason,
    path: certificationPath(card.id),
    about: [card.id],
    renew: true,
  });
}
