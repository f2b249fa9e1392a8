import { type ProviderNotice, type Services, transact } from '../../infra/index.ts';
import { requirePaymentProvider } from './queries.ts';
import { settleRefund } from './refunds.ts';
import { settlePayment } from './settle-payment.ts';

/** Asks about everything that is still open, since a webhook can be lost. One that fails holds up no other. */
export async function reconcile(services: Services): Promise<void> {
  const { db, log, providers } = services;
  if (!providers.payments) return;
  const payments = db.selectFrom('payments').where('provider', '=', providers.payments.name);
  const openPayments = await payments.select('id').where('status', '=', 'processing').execute();
  const openRefunds = await payments
    .innerJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select('refunds.id')
    .where('refunds.status', '=', 'processing')
    .execute();
  const report = (id: string) => (err: unknown) => log.warn({ err, id }, 'Reconciliation will try this again');
  for (const { id } of openPayments) await settlePayment(services, id).catch(report(id));
  for (const { id } of openRefunds) await settleRefund(services, id).catch(report(id));
}

/** One about something that we do not know yet is left to reconciliation. */
export async function followNotice(services: Services, { about, providerRef }: ProviderNotice): Promise<void> {
  const { db, events, providers } = services;
  if (about === 'payout_account') {
    const status = await requirePaymentProvider(providers).getPayoutAccountStatus(providerRef);
    return transact(db, (tx) => events.emit(tx, 'payout_account.changed', { payoutAccountId: providerRef, status }));
  }
  const [table, settle] =
    about === 'payment' ? (['payments', settlePayment] as const) : (['refunds', settleRefund] as const);
  const row = await db.selectFrom(table).select('id').where('providerRef', '=', providerRef).executeTakeFirst();
  if (row) await settle(services, row.id);
}
