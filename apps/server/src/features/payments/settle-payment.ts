import { AppError } from '@scuba-social/core/errors';
import { type Outcome, type PaymentProvider, type Services, type Tx, transact } from '../../infra/index.ts';
import { postEntry } from '../../ledger/index.ts';
import { keepRefusal, lockPayment, providerOf, requirePayment } from './queries.ts';
import type { PaymentRow } from './tables.ts';

/** A success is final. A failure is not: if the money arrives after all, it is recorded. */
function changes(payment: PaymentRow, { status }: Outcome): boolean {
  return status !== 'processing' && status !== payment.status && payment.status !== 'succeeded';
}

export async function recordOutcome(
  tx: Tx,
  services: Services,
  seen: PaymentRow,
  outcome: Outcome,
): Promise<PaymentRow> {
  const { clock, events, live } = services;
  await events.emit(tx, 'payment.settling', { payment: seen });
  const locked = await lockPayment(tx, seen.id);
  if (!changes(locked, outcome)) return locked;

  const result = { status: outcome.status, failure: outcome.failure ?? null };
  await tx.updateTable('payments').set(result).where('id', '=', locked.id).execute();
  const payment = { ...locked, ...result };
  if (payment.status === 'succeeded') {
    const { id: sourceId, itemId, method, amountMinor, feeMinor } = payment;
    const kind = payment.kind === 'top_up' ? 'top_up' : 'sale';
    await postEntry(tx, clock, payment, { kind, sourceId, itemId, method, amountMinor });
    await postEntry(tx, clock, payment, { kind: 'fee', sourceId, itemId, method, amountMinor: feeMinor });
  }
  await events.emit(tx, payment.status === 'succeeded' ? 'payment.succeeded' : 'payment.failed', { payment });
  if (payment.payerId) live.hint(tx, [payment.payerId], { topic: 'payments', id: payment.id });
  return payment;
}

/** The request is made from the row alone, so any server can repeat it, and the provider sees one payment. */
async function submit({ db }: Services, provider: PaymentProvider, payment: PaymentRow): Promise<string> {
  const { id: paymentId, amountMinor, currency, description, payoutAccountId, feeMinor, createdAt } = payment;
  const created = await provider.createPayment({
    ...{ paymentId, amountMinor, currency, description, payoutAccountId, feeMinor, createdAt },
    returnUrl: payment.returnUrl ?? '',
    testCardLast4: payment.testCardLast4 ?? undefined,
  });
  await db.updateTable('payments').set(created).where('id', '=', paymentId).execute();
  return created.providerRef;
}

/** Only the provider ends a payment. One whose first request went unanswered may exist there, so it is sent again. */
async function askProvider(services: Services, payment: PaymentRow): Promise<Outcome> {
  const provider = providerOf(services.providers, payment);
  const providerRef = payment.providerRef ?? (await submit(services, provider, payment).catch(keepRefusal));
  if (providerRef instanceof AppError) return { status: 'failed', failure: providerRef.message };
  if (payment.expiresAt <= services.clock.now()) await provider.cancelPayment(providerRef);
  else if (!payment.providerRef) return { status: 'processing' };
  return provider.getStatus(providerRef);
}

/**
 * Takes a card payment one step further, and records what the provider says of it. Webhooks, polling and
 * reconciliation all call this, in any order and any number of times. It throws if the provider does not answer.
 */
export async function settlePayment(services: Services, paymentId: string): Promise<void> {
  const payment = await requirePayment(services.db, paymentId);
  if (payment.status === 'succeeded' || (payment.status === 'failed' && !payment.providerRef)) return;
  const outcome = await askProvider(services, payment);
  if (changes(payment, outcome)) await transact(services.db, (tx) => recordOutcome(tx, services, payment, outcome));
}

/** For a payer who is waiting: a provider that does not answer leaves the payment processing, to be asked again. */
export async function pollPayment(services: Services, payment: PaymentRow): Promise<PaymentRow> {
  if (payment.status !== 'processing') return payment;
  await settlePayment(services, payment.id).catch((err: unknown) =>
    services.log.warn({ err, paymentId: payment.id }, 'A payment could not be settled yet'),
  );
  return requirePayment(services.db, payment.id);
}
