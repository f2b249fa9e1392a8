import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { shareOf } from '@scuba-social/core/money';
import { type Db, type Outcome, type Services, type Tx, transact } from '../../infra/index.ts';
import { type Books, postEntry } from '../../ledger/index.ts';
import { settleRefundJob } from './jobs.ts';
import { keepRefusal, lockPayment, providerOf, requirePayment } from './queries.ts';
import type { PaymentRow, RefundReason, RefundRow } from './tables.ts';

const keyOf = ({ id, attempt }: RefundRow): string => `${id}:${attempt}`;

/** Returns money to the payer, by the method that they used. A card refund is sent once `tx` has committed. */
export async function refundPayment(
  tx: Tx,
  services: Services,
  { paymentId, amountMinor, reason }: { paymentId: string; amountMinor: number; reason: RefundReason },
): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  const refundedMinor = payment.refundedMinor + amountMinor;
  if (payment.status !== 'succeeded' || refundedMinor > payment.amountMinor) {
    throw new AppError('conflict', 'A refund cannot be more than what was paid.');
  }
  await tx.updateTable('payments').set({ refundedMinor }).where('id', '=', paymentId).execute();
  const feeOn = (partMinor: number): number =>
    shareOf(payment.feeMinor, partMinor, payment.amountMinor, payment.currency);
  const feeMinor = feeOn(refundedMinor) - feeOn(payment.refundedMinor);
  const refund = await tx
    .insertInto('refunds')
    .values({
      id: newId(),
      paymentId,
      reason,
      amountMinor,
      feeMinor,
      status: 'processing',
      createdAt: services.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (payment.method === 'card') await services.jobs.enqueue(tx, settleRefundJob, { refundId: refund.id });
  else await recordOutcome(tx, services, payment, refund, { status: 'succeeded' });
}

/** A failure is final for its attempt. A success is not: a bank can send a refund back days later. */
async function recordOutcome(
  tx: Tx,
  { clock, events }: Services,
  payment: PaymentRow,
  seen: RefundRow,
  { status }: Outcome,
): Promise<void> {
  const locked = await tx
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', seen.id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (locked.attempt !== seen.attempt || locked.status === status || locked.status === 'failed') return;
  await tx.updateTable('refunds').set({ status }).where('id', '=', locked.id).execute();

  if (status === 'succeeded' || locked.status === 'succeeded') {
    const sign = status === 'succeeded' ? 1 : -1;
    const entry = { sourceId: `${keyOf(locked)}:${status}`, itemId: payment.itemId, method: payment.method };
    await postEntry(tx, clock, payment, { ...entry, kind: 'refund', amountMinor: sign * locked.amountMinor });
    await postEntry(tx, clock, payment, { ...entry, kind: 'fee', amountMinor: -sign * locked.feeMinor });
  }
  const refund = { ...locked, status };
  await events.emit(tx, status === 'succeeded' ? 'refund.succeeded' : 'refund.failed', { payment, refund });
}

async function askProvider({ db, providers }: Services, payment: PaymentRow, refund: RefundRow): Promise<Outcome> {
  const provider = providerOf(providers, payment);
  if (refund.providerRef) return provider.getRefundStatus(refund.providerRef);
  const created = await provider
    .createRefund({
      refundId: keyOf(refund),
      paymentRef: payment.providerRef ?? '',
      amountMinor: refund.amountMinor,
      currency: payment.currency,
      fromPayoutAccount: payment.payoutAccountId !== null,
    })
    .catch(keepRefusal);
  if (created instanceof AppError) return { status: 'failed' };
  await db
    .updateTable('refunds')
    .set(created)
    .where('id', '=', refund.id)
    .where('attempt', '=', refund.attempt)
    .execute();
  return provider.getRefundStatus(created.providerRef);
}

/** Like `settlePayment`, safe to call at any time and any number of times. */
export async function settleRefund(services: Services, refundId: string): Promise<void> {
  const refund = await services.db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow();
  if (refund.status === 'failed') return;
  const payment = await requirePayment(services.db, refund.paymentId);
  const outcome = await askProvider(services, payment, refund);
  if (outcome.status === 'processing' || outcome.status === refund.status) return;
  await transact(services.db, (tx) => recordOutcome(tx, services, payment, refund, outcome));
}

/** Sends again every refund of one booking or other reference that has failed. The money is still the payer's. */
export async function retryFailedRefunds(tx: Tx, { jobs }: Services, referenceId: string): Promise<void> {
  const retried = await tx
    .updateTable('refunds')
    .set((eb) => ({ status: 'processing', providerRef: null, attempt: eb('attempt', '+', 1) }))
    .where('status', '=', 'failed')
    .where('paymentId', 'in', tx.selectFrom('payments').select('id').where('referenceId', '=', referenceId))
    .returning('id')
    .execute();
  for (const { id } of retried) await jobs.enqueue(tx, settleRefundJob, { refundId: id });
}

/** What is owed to payers and is still in the ledger's `card` account, so must not be paid out. */
export async function unsentRefundsMinor(db: Db, books: Pick<Books, 'operatorId' | 'currency'>): Promise<number> {
  const { owed } = await db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select((eb) => eb.fn.sum<string | null>('refunds.amountMinor').as('owed'))
    .where('refunds.status', '<>', 'succeeded')
    .where('payments.operatorId', '=', books.operatorId)
    .where('payments.currency', '=', books.currency)
    .executeTakeFirstOrThrow();
  return Number(owed ?? 0);
}
