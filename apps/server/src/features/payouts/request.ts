import { AppError } from '@scuba-social/core/errors';
import { formatMoney, requireWholeSteps } from '@scuba-social/core/money';
import type { PayoutBalance, PayoutInput } from '@scuba-social/core/takings';
import { type Db, type Services, transact } from '../../infra/index.ts';
import { type Books, balanceOf, lockAccounts, postEntry } from '../../ledger/index.ts';
import { requireBooks, requireOperator } from '../operators/index.ts';
import { requirePaymentProvider, unsentRefundsMinor } from '../payments/index.ts';

export async function readBalance(db: Db, books: Books): Promise<Omit<PayoutBalance, 'isTest'>> {
  const heldMinor = await unsentRefundsMinor(db, books);
  return {
    availableMinor: (await balanceOf(db, books, 'card')) - heldMinor,
    heldMinor,
    paidOutMinor: await balanceOf(db, books, 'bank'),
  };
}

/** Takes the amount out of the balance before the provider hears of it, so no second payout can spend it too. */
export function openPayout(services: Services, operatorId: string, { id, amountMinor }: PayoutInput): Promise<void> {
  const { db, clock, providers } = services;
  const provider = requirePaymentProvider(providers).name;
  return transact(db, async (tx) => {
    await lockAccounts(tx, operatorId);
    const earlier = await tx.selectFrom('payouts').selectAll().where('id', '=', id).executeTakeFirst();
    if (earlier?.operatorId === operatorId && earlier.amountMinor === amountMinor) return;
    if (earlier) throw new AppError('conflict', 'An earlier payout may have gone through. Check the history first.');

    const { payoutAccountId, payoutStatus } = await requireOperator(tx, operatorId);
    if (!payoutAccountId || payoutStatus !== 'active') throw new AppError('conflict', 'Set up payouts first.');
    const books = await requireBooks(tx, operatorId);
    requireWholeSteps({ amountMinor }, books.currency);
    const { availableMinor } = await readBalance(tx, books);
    if (amountMinor > availableMinor) {
      const message = `Only ${formatMoney(Math.max(0, availableMinor), books.currency, 'en')} is available.`;
      throw new AppError('conflict', message, { fields: { amountMinor: message } });
    }
    await tx
      .insertInto('payouts')
      .values({ id, ...books, amountMinor, provider, payoutAccountId, status: 'processing', createdAt: clock.now() })
      .execute();
    await postEntry(tx, clock, books, { kind: 'payout', sourceId: id, amountMinor });
  });
}
