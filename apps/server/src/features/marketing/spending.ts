import { AppError } from '@scuba-social/core/errors';
import { findStop, MARKETING_TOPIC, type Stop } from '@scuba-social/core/marketing';
import { dayIn } from '@scuba-social/core/offerings';
import type { Db, Services, Tx } from '../../infra/index.ts';
import { type Books, balanceOf, lockAccounts, postEntry } from '../../ledger/index.ts';
import { type OperatorRow, requireOperator } from '../operators/index.ts';
import type { CampaignRow } from './tables.ts';

/** A shop whose accounts this transaction has locked. That one lock guards its wallet and all of its campaigns. */
export interface LockedWallet extends Books {
  shop: OperatorRow;
  /** By the shop's clock. */
  today: string;
  /** Kept up to date by `spend`. */
  balanceMinor: number;
}

export async function lockWallet(tx: Tx, { clock }: Services, operatorId: string): Promise<LockedWallet> {
  await lockAccounts(tx, operatorId);
  const shop = await requireOperator(tx, operatorId);
  const books = { operatorId, currency: shop.currency, timeZone: shop.timeZone };
  const balanceMinor = await balanceOf(tx, books, 'wallet');
  return { ...books, shop, today: dayIn(clock.now(), shop.timeZone), balanceMinor };
}

export async function requireCampaign(db: Db, operatorId: string, id: string): Promise<CampaignRow> {
  const campaign = await db
    .selectFrom('campaigns')
    .selectAll()
    .where((eb) => eb.and({ id, operatorId }))
    .executeTakeFirst();
  if (!campaign) throw new AppError('not_found');
  return campaign;
}

/** The caller has checked `affordableUnits`, and calls `reviewCampaigns` afterwards. A negative amount gives money back. */
export async function spend(
  tx: Tx,
  { clock }: Services,
  wallet: LockedWallet,
  { campaignId, sourceId, amountMinor }: { campaignId: string; sourceId: string; amountMinor: number },
): Promise<void> {
  await postEntry(tx, clock, wallet, { kind: 'spend', sourceId, amountMinor, itemId: campaignId });
  await tx
    .updateTable('campaigns')
    .set((eb) => ({ spentMinor: eb('spentMinor', '+', amountMinor) }))
    .where('id', '=', campaignId)
    .execute();
  wallet.balanceMinor -= amountMinor;
}

export function hintOwner(tx: Tx, { live }: Services, { id, ownerId }: OperatorRow): void {
  if (ownerId) live.hint(tx, [ownerId], { topic: MARKETING_TOPIC, id });
}

export async function stopCampaign(
  tx: Tx,
  services: Services,
  { shop }: LockedWallet,
  { id, name }: CampaignRow,
  stop: Stop,
): Promise<void> {
  await tx.updateTable('campaigns').set(stop).where('id', '=', id).execute();
  if (stop.status === 'ended') {
    await tx.deleteFrom('campaignMails').where('campaignId', '=', id).where('state', '=', 'waiting').execute();
  }
  hintOwner(tx, services, shop);
  if (stop.stopReason === 'owner' || !shop.ownerId) return;
  await services.events.emit(tx, 'notification.requested', {
    kind: 'campaign',
    to: [shop.ownerId],
    title: stop.status === 'paused' ? `“${name}” is paused` : `“${name}” has ended`,
    body: stop.status === 'paused' ? 'Your marketing wallet cannot pay for more.' : 'See how it did.',
    path: `/business/${shop.id}/marketing/campaigns/${id}`,
    about: [id, shop.id],
    renew: true,
  });
}

/** Stops each of the shop's campaigns that cannot go on. They share the wallet, so one charge can pause them all. */
export async function reviewCampaigns(tx: Tx, services: Services, wallet: LockedWallet): Promise<void> {
  const active = await tx
    .selectFrom('campaigns')
    .selectAll()
    .where('operatorId', '=', wallet.operatorId)
    .where('status', '=', 'active')
    .execute();
  for (const campaign of active) {
    const stop = findStop(campaign, wallet.balanceMinor, wallet.today);
    if (stop) await stopCampaign(tx, services, wallet, campaign, stop);
  }
}
