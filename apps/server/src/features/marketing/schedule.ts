import { affordableUnits } from '@scuba-social/core/marketing';
import { sql } from 'kysely';
import { type Services, type Tx, transact } from '../../infra/index.ts';
import { mailOutJob } from './mail-out.ts';
import { isBookable } from './placements.ts';
import { enabledKinds } from './settings.ts';
import { hintOwner, type LockedWallet, lockWallet, reviewCampaigns, spend } from './spending.ts';

/** Buys today for each featured campaign that lacks it. A day on which the offering cannot be booked is not charged. */
export async function chargeFeaturedDays(tx: Tx, services: Services, wallet: LockedWallet): Promise<void> {
  const { operatorId, today } = wallet;
  if (!enabledKinds(services.config).includes('featured')) return;
  const unpaid = await tx
    .selectFrom('campaigns')
    .selectAll()
    .where((eb) => eb.and({ operatorId, kind: 'featured', status: 'active' }))
    .where(sql<boolean>`${today} between start_at and coalesce(end_at, 'infinity')`)
    .where(sql<boolean>`coalesce(paid_day, '-infinity') < ${today}`)
    .where(isBookable(services.clock.now()))
    .orderBy('id')
    .execute();
  for (const campaign of unpaid) {
    if (affordableUnits(campaign, wallet.balanceMinor) < 1) continue;
    const { id: campaignId, unitPriceMinor: amountMinor } = campaign;
    await spend(tx, services, wallet, { campaignId, sourceId: `${campaignId}:${today}`, amountMinor });
    await tx.updateTable('campaigns').set({ paidDay: today }).where('id', '=', campaignId).execute();
    hintOwner(tx, services, wallet.shop);
  }
}

/** Does what the passing of time asks for: a new featured day, a last day that is over, and mail that is due. */
export async function advanceCampaigns(services: Services): Promise<void> {
  const { db, clock, jobs } = services;
  const now = clock.now();
  const today = sql`(${now}::timestamptz at time zone operators.time_zone)::date`;

  const { rows: shops } = await sql<{ operatorId: string }>`
    select distinct operator_id from campaigns join operators on operators.id = operator_id
    where status = 'active' and (end_at < ${today}
      or (kind = 'featured' and start_at <= ${today} and paid_day is distinct from ${today}))`.execute(db);
  for (const { operatorId } of shops) {
    await transact(db, async (tx) => {
      const wallet = await lockWallet(tx, services, operatorId);
      await chargeFeaturedDays(tx, services, wallet);
      await reviewCampaigns(tx, services, wallet);
    });
  }

  if (!services.providers.mail) return;
  const { rows: mailOuts } = await sql<{ operatorId: string; campaignId: string }>`
    select operator_id, campaigns.id as campaign_id from campaigns join operators on operators.id = operator_id
    where (status = 'active' and kind = 'email' and start_at <= ${today})
      or campaigns.id in (select campaign_id from campaign_mails where state = 'charged' and retry_at <= ${now})`.execute(
    db,
  );
  for (const mailOut of mailOuts) await transact(db, (tx) => jobs.enqueue(tx, mailOutJob, mailOut));
}
