import { newId } from '@scuba-social/core/common';
import { type PaymentKind, type PaymentMethod, shareOf } from '@scuba-social/core/money';
import { LOCAL_CONFIRMATION_DELAY_S, MINUTE_S, type Services, secondsFromNow, type Tx } from '../../infra/index.ts';
import type { Books } from '../../ledger/index.ts';
import { settlePaymentJob } from './jobs.ts';
import { requirePaymentProvider } from './queries.ts';
import { recordOutcome } from './settle-payment.ts';
import type { PaymentRow } from './tables.ts';

const CHECKOUT_OPEN_S = 20 * MINUTE_S;

export interface Charge extends Books {
  purpose: string;
  referenceId: string;
  payerId: string | null;
  /** What the ledger files the money under. */
  itemId: string | null;
  kind: PaymentKind;
  description: string;
  amountMinor: number;
}

export interface CardCharge extends Charge {
  /** Null when the money is the platform's, as a top-up is. */
  payoutAccountId: string | null;
  /** The app's path to which a hosted checkout returns. */
  returnPath: string;
  /** Closes the checkout earlier than usual. */
  expiresAt?: Date | undefined;
  testCardLast4?: string | undefined;
}

/** Writes the row that comes before any call to the provider. Once it is committed, call `pollPayment`. */
export async function openCardPayment(
  tx: Tx,
  { clock, config, jobs, providers }: Services,
  { returnPath, expiresAt, ...charge }: CardCharge,
): Promise<PaymentRow> {
  const provider = requirePaymentProvider(providers);
  provider.requireChargeable(charge.amountMinor, charge.currency);
  const feeBasisPoints = charge.payoutAccountId ? Math.round(config.platformFeePct * 100) : 0;
  const payment = await tx
    .insertInto('payments')
    .values({
      ...charge,
      id: newId(),
      method: 'card',
      feeMinor: shareOf(charge.amountMinor, feeBasisPoints, 10_000, charge.currency),
      status: 'processing',
      provider: provider.name,
      returnUrl: config.publicUrl + returnPath,
      createdAt: clock.now(),
      expiresAt: expiresAt ?? secondsFromNow(clock, CHECKOUT_OPEN_S),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const runAt = secondsFromNow(clock, LOCAL_CONFIRMATION_DELAY_S);
  await jobs.enqueue(tx, settlePaymentJob, { paymentId: payment.id }, { runAt });
  return payment;
}

/** Closes a checkout that is no longer wanted. If it is paid first, that is recorded like any other payment. */
export async function withdrawPayment(tx: Tx, { clock, jobs }: Services, paymentId: string): Promise<void> {
  await tx.updateTable('payments').set({ expiresAt: clock.now() }).where('id', '=', paymentId).execute();
  await jobs.enqueue(tx, settlePaymentJob, { paymentId });
}

export interface CounterCharge extends Charge {
  method: Exclude<PaymentMethod, 'card'>;
  takenById: string;
}

/** Records money that staff took by hand. `prepare` notes what it is for, before `payment.succeeded` is emitted. */
export async function recordCounterPayment(
  tx: Tx,
  services: Services,
  charge: CounterCharge,
  prepare: (payment: PaymentRow) => Promise<void>,
): Promise<PaymentRow> {
  const now = services.clock.now();
  const payment = await tx
    .insertInto('payments')
    .values({ ...charge, id: newId(), feeMinor: 0, status: 'processing', createdAt: now, expiresAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await prepare(payment);
  return recordOutcome(tx, services, payment, { status: 'succeeded' });
}
