import type { PaymentMethod } from '@scuba-social/core/money';

/** An operator's accounts. `card` is what the provider holds for them, and the only one that can be paid out. */
export type Account = PaymentMethod | 'sales' | 'fees' | 'bank' | 'top_ups' | 'wallet' | 'marketing';

export type EntryKind = 'sale' | 'refund' | 'fee' | 'payout' | 'top_up' | 'spend';

/** An entry moves one amount from one account to another, so the books cannot fail to balance. */
export function accountsOf(kind: EntryKind, method: PaymentMethod = 'card'): [from: Account, to: Account] {
  const moves: Record<EntryKind, [Account, Account]> = {
    sale: ['sales', method],
    refund: [method, 'sales'],
    fee: ['card', 'fees'],
    payout: ['card', 'bank'],
    top_up: ['top_ups', 'wallet'],
    spend: ['wallet', 'marketing'],
  };
  return moves[kind];
}
