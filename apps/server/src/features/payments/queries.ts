import { AppError } from '@scuba-social/core/errors';
import type { Payment, Refund } from '@scuba-social/core/money';
import { anyOf, type Db, type PaymentProvider, type Providers, requireProvider, type Tx } from '../../infra/index.ts';
import type { PaymentRow, RefundRow } from './tables.ts';

export function requirePaymentProvider({ payments }: Providers): PaymentProvider {
  return requireProvider(payments, 'Paying by card');
}

/** A reference means nothing to another provider, so a payment is only ever followed up with the one that took it. */
export function providerOf(providers: Providers, payment: Pick<PaymentRow, 'provider'>): PaymentProvider {
  const provider = providers.payments?.name === payment.provider ? providers.payments : null;
  return requireProvider(provider, 'The service that took this payment');
}

/** For `catch`: a provider's refusal is an answer, and any other error is none. */
export function keepRefusal(error: unknown): AppError {
  if (error instanceof AppError) return error;
  throw error;
}

export async function requirePayment(db: Db, paymentId: string): Promise<PaymentRow> {
  const payment = await db.selectFrom('payments').selectAll().where('id', '=', paymentId).executeTakeFirst();
  if (!payment) throw new AppError('not_found');
  return payment;
}

export function lockPayment(tx: Tx, paymentId: string): Promise<PaymentRow> {
  return tx.selectFrom('payments').selectAll().where('id', '=', paymentId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Oldest first. */
export function paymentsFor(db: Db, referenceIds: string[]): Promise<PaymentRow[]> {
  return db.selectFrom('payments').selectAll().where('referenceId', '=', anyOf(referenceIds)).orderBy('id').execute();
}

export function refundsFor(db: Db, referenceIds: string[]): Promise<RefundRow[]> {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .where('payments.referenceId', '=', anyOf(referenceIds))
    .orderBy('refunds.id')
    .execute();
}

/** Only the payer is given the checkout's address. */
export function toPayment(row: PaymentRow, viewerId: string | null): Payment {
  const { id, kind, method, amountMinor, currency, status, failure } = row;
  return {
    ...{ id, kind, method, amountMinor, currency, status, failure },
    checkoutUrl: status === 'processing' && viewerId && row.payerId === viewerId ? row.checkoutUrl : null,
    isTest: row.provider === 'local',
    createdAt: row.createdAt.toISOString(),
  };
}

export function toRefund({ id, paymentId, amountMinor, status, createdAt }: RefundRow): Refund {
  return { id, paymentId, amountMinor, status, createdAt: createdAt.toISOString() };
}
