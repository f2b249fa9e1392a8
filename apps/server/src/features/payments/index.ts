import { jsonFile } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import { MINUTE_S, onJob, onSchedule } from '../../infra/index.ts';
import { ledgerMigrations } from '../../ledger/index.ts';
import './events.ts';
import { settlePaymentJob, settleRefundJob } from './jobs.ts';
import { toPayment } from './queries.ts';
import { reconcile } from './reconcile.ts';
import { settleRefund } from './refunds.ts';
import { routes } from './routes.ts';
import { settlePayment } from './settle-payment.ts';
import { migrations } from './tables.ts';

export * from './open-payment.ts';
export {
  keepRefusal,
  paymentsFor,
  providerOf,
  refundsFor,
  requirePaymentProvider,
  toPayment,
  toRefund,
} from './queries.ts';
export { refundPayment, retryFailedRefunds, unsentRefundsMinor } from './refunds.ts';
export { pollPayment, settlePayment } from './settle-payment.ts';
export type { PaymentRow, RefundReason, RefundRow } from './tables.ts';
export { listUnrecordedPayments } from './unrecorded.ts';

export const payments: Feature = {
  migrations: { ...ledgerMigrations, ...migrations },
  routes,
  personalData: {
    // Its rows also hold the shop's fees and accounts.
    withheld: ['payments'],
    async *files({ db }, userId) {
      const paid = await db.selectFrom('payments').selectAll().where('payerId', '=', userId).orderBy('id').execute();
      yield jsonFile(
        'payments',
        paid.map((payment) => toPayment(payment, userId)),
      );
    },
  },
  workers: (services) => [
    onJob(settlePaymentJob, ({ paymentId }) => settlePayment(services, paymentId)),
    onJob(settleRefundJob, ({ refundId }) => settleRefund(services, refundId)),
    onSchedule('payments.reconcile', MINUTE_S, () => reconcile(services)),
  ],
};
