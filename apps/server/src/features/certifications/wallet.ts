import {
  type CardInput,
  CERTIFICATIONS_TOPIC,
  type Certification,
  cardInputSchema,
  MAX_CARDS,
  newCardCode,
  tierOf,
} from '@scuba-social/core/certifications';
import { AppError } from '@scuba-social/core/errors';
import { dayIn } from '@scuba-social/core/offerings';
import type { Db, Live, Services, Tx } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { lockUser } from '../accounts/index.ts';
import { hintModerators } from '../moderation/index.ts';

/** Where each day starts first. */
const EASTERNMOST_ZONE = 'Pacific/Kiritimati';

export interface OwnCard {
  id: string;
  userId: string;
}

/** The highest first, then specialties. */
export function listCards(db: Db, userId: string): Promise<Certification[]> {
  return db
    .selectFrom('certifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('tier', (order) => order.desc().nullsLast())
    .orderBy('issuedOn', 'desc')
    .orderBy('id')
    .execute();
}

export function findOwnCard(db: Db, { id, userId }: OwnCard): Promise<Certification | undefined> {
  return db
    .selectFrom('certifications')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
}

export function hintHolder(tx: Tx, live: Live, { id, userId }: OwnCard): void {
  live.hint(tx, [userId], { topic: CERTIFICATIONS_TOPIC, id });
}

const isUnchanged = (card: Certification, input: CardInput): boolean =>
  cardInputSchema.keyof().options.every((field) => card[field] === input[field]);

/** Any change makes the card unverified, since what a moderator saw is no longer what it says. Its code stays. */
export async function saveCard(
  tx: Tx,
  { clock, live }: Services,
  own: OwnCard,
  input: CardInput,
): Promise<Certification> {
  if (input.issuedOn > dayIn(clock.now(), EASTERNMOST_ZONE)) {
    const message = 'The issue date cannot be in the future.';
    throw new AppError('invalid_input', message, { fields: { issuedOn: message } });
  }
  await lockUser(tx, own.userId);
  const wallet = await listCards(tx, own.userId);
  const earlier = wallet.find((card) => card.id === own.id);
  if (earlier && isUnchanged(earlier, input)) return earlier;
  if (!earlier && wallet.length >= MAX_CARDS)
    throw new AppError('conflict', `A wallet holds at most ${MAX_CARDS} cards.`);
  if (input.photoId) await requirePhotos(tx, own.userId, [input.photoId]);

  const values = {
    ...input,
    tier: tierOf(input),
    verifyStatus: 'unverified',
    requestId: null,
    rejectionReason: null,
  } as const;
  const saved = await tx
    .insertInto('certifications')
    .values({ ...own, ...values, qrToken: newCardCode() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values).where('certifications.userId', '=', own.userId))
    .returningAll()
    .executeTakeFirst();
  if (!saved) throw new AppError('not_found');
  hintHolder(tx, live, own);
  if (earlier?.verifyStatus === 'pending') await hintModerators(tx, { live });
  return saved;
}

/** Its code, its scans and its links to bookings go with it. */
export async function deleteCard(tx: Tx, { events, live }: Services, own: OwnCard): Promise<void> {
  const deleted = await tx
    .deleteFrom('certifications')
    .where((eb) => eb.and(own))
    .returning('verifyStatus')
    .executeTakeFirst();
  if (!deleted) throw new AppError('not_found');
  hintHolder(tx, live, own);
  if (deleted.verifyStatus === 'pending') await hintModerators(tx, { live });
  await events.emit(tx, 'notification.withdrawn', { about: own.id });
}
