import type { PayoutAccountStatus } from '../../infra/index.ts';
import type { PaymentRow, RefundRow } from './tables.ts';

declare module '../../infra/events.ts' {
  interface DomainEvents {
    /** Comes before the payment is locked, so that its purpose can take its own locks first. It may come many times. */
    'payment.settling': { payment: PaymentRow };
    /** Comes once, after the ledger has the money. */
    'payment.succeeded': { payment: PaymentRow };
    'payment.failed': { payment: PaymentRow };
    /** A listener to either must lock no slot, booking or payment, since the accounts are already locked. */
    'refund.succeeded': { payment: PaymentRow; refund: RefundRow };
    'refund.failed': { payment: PaymentRow; refund: RefundRow };
    'payout_account.changed': { payoutAccountId: string; status: PayoutAccountStatus };
  }
}
