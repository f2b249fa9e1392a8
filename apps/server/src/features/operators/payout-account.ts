import type { PayoutStatus } from '@scuba-social/core/operators';
import { type Live, requireProvider, type Services, type Tx, transact } from '../../infra/index.ts';
import { hintMembers } from './members.ts';
import { requireOperator } from './queries.ts';

type Ports = Pick<Services, 'db' | 'live' | 'providers' | 'config'>;

export async function recordPayoutStatus(
  tx: Tx,
  live: Live,
  { payoutAccountId, status }: { payoutAccountId: string; status: PayoutStatus },
): Promise<void> {
  const changed = await tx
    .updateTable('operators')
    .set({ payoutStatus: status })
    .where('payoutAccountId', '=', payoutAccountId)
    .where('payoutStatus', '<>', status)
    .returning('id')
    .executeTakeFirst();
  if (changed) await hintMembers(tx, live, changed.id);
}

/**
 * Opens the account if there is none, and asks the provider where it stands. Safe to repeat: the provider makes one
 * account for an operator. `onboardingUrl` is the provider's page, while it still needs the owner's details.
 */
export async function setUpPayouts(
  { db, live, providers, config }: Ports,
  operatorId: string,
): Promise<{ payoutStatus: PayoutStatus; onboardingUrl: string | null }> {
  const provider = requireProvider(providers.payments, 'Payment');
  const operator = await requireOperator(db, operatorId);
  const payoutAccountId =
    operator.payoutAccountId ??
    (await provider.createPayoutAccount({ operatorId, country: operator.country })).payoutAccountId;
  await db
    .updateTable('operators')
    .set({ payoutAccountId, payoutStatus: 'pending' })
    .where('id', '=', operatorId)
    .where('payoutAccountId', 'is', null)
    .execute();

  const status = await provider.getPayoutAccountStatus(payoutAccountId);
  await transact(db, (tx) => recordPayoutStatus(tx, live, { payoutAccountId, status }));
  const returnUrl = `${config.publicUrl}/business/${operatorId}/payout-account`;
  const onboardingUrl = status === 'active' ? null : await provider.createOnboardingLink(payoutAccountId, returnUrl);
  return { payoutStatus: status, onboardingUrl };
}
