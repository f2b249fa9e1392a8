import { AppError } from '@scuba-social/core/errors';
import { formatMoney } from '@scuba-social/core/money';
import { PAYOUTS_TOPIC } from '@scuba-social/core/takings';
import { DAY_S, type Outcome, type Services, secondsFromNow, type Tx, transact } from '../../infra/index.ts';
import { postEntry } from '../../ledger/index.ts';
import { requireOperator } from '../operators/index.ts';
import { keepRefusal, providerOf } from '../payments/index.ts';
import type { PayoutRow } from './tables.ts';

/** A bank can send back a payout that was reported as paid, for about five working days after it arrives. */
const RETURN_WINDOW_S = 21 * DAY_S;

async function askProvider({ db, providers }: Services, payout: PayoutRow): Promise<Outcome> {
  const { id: payoutId, payoutAccountId, amountMinor, currency, providerRef } = payout;
  const provider = providerOf(providers, payout);
  if (providerRef) return provider.getPayoutStatus(payoutAccountId, providerRef);
  const created = await provider.createPayout({ payoutId, payoutAccountId, amountMinor, currency }).catch(keepRefusal);
  if (created instanceof AppError) return { status: 'failed', failure: created.message };
  await db.updateTable('payouts').set(created).where('id', '=', payoutId).execute();
  return provider.getPayoutStatus(payoutAccountId, created.providerRef);
}

/** A failure is final, and puts the amount back in the balance. */
async function recordOutcome(tx: Tx, services: Services, payout: PayoutRow, outcome: Outcome): Promise<void> {
  const { id, operatorId, amountMinor, currency } = payout;
  const changed = await tx
    .updateTable('payouts')
    .set({ status: outcome.status, failure: outcome.failure ?? null })
    .where('id', '=', id)
    .where('status', '<>', 'failed')
    .returning('id')
    .executeTakeFirst();
  if (!changed) return;
  const { ownerId } = await requireOperator(tx, operatorId);
  const to = ownerId ? [ownerId] : [];
  services.live.hint(tx, to, { topic: PAYOUTS_TOPIC, id: operatorId });
  if (outcome.status !== 'failed') return;
  await postEntry(tx, services.clock, payout, { kind: 'payout', sourceId: `${id}:failed`, amountMinor: -amountMinor });
  await services.events.emit(tx, 'notification.requested', {
    kind: 'shop_booking',
    to,
    title: `A payout of ${formatMoney(amountMinor, currency, 'en')} failed`,
    body: 'The amount is back in your balance.',
    path: `/business/${operatorId}/payouts`,
    about: [id, operatorId],
  });
}

/** Safe at any time and any number of times. If the provider does not answer, the payout waits to be asked again. */
export async function settlePayout(services: Services, payout: PayoutRow): Promise<void> {
  if (payout.status === 'failed') return;
  try {
    const outcome = await askProvider(services, payout);
    if (outcome.status === 'processing' || outcome.status === payout.status) return;
    await transact(services.db, (tx) => recordOutcome(tx, services, payout, outcome));
  } catch (err) {
    services.log.warn({ err, payoutId: payout.id }, 'A payout could not be settled yet');
  }
}

export async function reconcilePayouts(services: Services, status: 'processing' | 'succeeded'): Promise<void> {
  const { db, clock, providers } = services;
  if (!providers.payments) return;
  const payouts = await db
    .selectFrom('payouts')
    .selectAll()
    .where('provider', '=', providers.payments.name)
    .where('status', '=', status)
    .$if(status === 'succeeded', (paid) => paid.where('createdAt', '>', secondsFromNow(clock, -RETURN_WINDOW_S)))
    .execute();
  for (const payout of payouts) await settlePayout(services, payout);
}
