import { anyOf, HOUR_S, type Services, type TakenPayment } from '../../infra/index.ts';

/** A checkout that was opened this long before a moment can still be paid after it. */
const OPEN_CHECKOUT_S = 2 * HOUR_S;

/** What the provider took around or after `since` that the database knows nothing of, as after a restore. */
export async function listUnrecordedPayments(
  { db, providers }: Pick<Services, 'db' | 'providers'>,
  since: Date,
): Promise<TakenPayment[]> {
  const taken = (await providers.payments?.listTaken(new Date(since.getTime() - OPEN_CHECKOUT_S * 1000))) ?? [];
  const recorded = await db
    .selectFrom('payments')
    .select('id')
    .where('id', '=', anyOf(taken.map(({ paymentId }) => paymentId)))
    .execute();
  const recordedIds = new Set(recorded.map(({ id }) => id));
  return taken.filter(({ paymentId }) => !recordedIds.has(paymentId));
}
