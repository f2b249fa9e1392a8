import { createHash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { idSchema, newId, newToken } from '@scuba-social/core/common';
import { affordableUnits, composeCampaignMail } from '@scuba-social/core/marketing';
import { sumMinor } from '@scuba-social/core/money';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  type Db,
  defineJob,
  insertMany,
  type Mail,
  MINUTE_S,
  requireProvider,
  type Services,
  secondsFromNow,
  type Tx,
  transact,
} from '../../infra/index.ts';
import type { OperatorRow } from '../operators/index.ts';
import { subscribersOf } from './consents.ts';
import { addToDay } from './results.ts';
import { enabledKinds } from './settings.ts';
import {
  hintOwner,
  type LockedWallet,
  lockWallet,
  requireCampaign,
  reviewCampaigns,
  spend,
  stopCampaign,
} from './spending.ts';
import type { CampaignRow } from './tables.ts';

export const MAIL_BATCH_SIZE = 20;
export const MAX_MAIL_ATTEMPTS = 5;
/** Longer than a job may run, so that two jobs never hold one message. */
export const MAIL_RETRY_S = 20 * MINUTE_S;
/** Leaves the server, and the provider's own rate limit, room for mail that someone is waiting for. */
const GAP_MS = 50;

const mailOutSchema = z.object({ operatorId: idSchema, campaignId: idSchema });
type MailOut = z.infer<typeof mailOutSchema>;
export const mailOutJob = defineJob('marketing.mail-out', mailOutSchema, 'bulk');

interface Envelope {
  token: string;
  /** Null if they can no longer be written to. */
  email: string | null;
  chargedMinor: number;
  attempts: number;
}

/** Fixes the list when the campaign first starts, so that it never grows past the quote. */
export async function addRecipients(tx: Tx, { id: campaignId, operatorId }: CampaignRow): Promise<void> {
  const { rows } = await subscribersOf(operatorId).execute(tx);
  const mails = rows.map(({ id: userId }) => ({ token: newToken(), campaignId, userId }));
  if (mails.length > 0) await insertMany(tx, 'campaignMails', mails).execute();
}

export async function countWaiting(db: Db, campaignId: string): Promise<number> {
  const { count } = await db
    .selectFrom('campaignMails')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ campaignId, state: 'waiting' }))
    .executeTakeFirstOrThrow();
  return count;
}

/** Consent and address are read now, so someone who has unsubscribed since the start is left out. */
async function findDue(
  tx: Tx,
  { id, operatorId }: CampaignRow,
  state: 'waiting' | 'charged',
  now: Date,
  limit: number,
): Promise<Envelope[]> {
  const { rows } = await sql<Envelope>`
    select token, charged_minor, attempts,
      (select email from (${subscribersOf(operatorId)}) subscriber where subscriber.id = due.user_id) as email
    from (
      select * from campaign_mails
      where campaign_id = ${id} and state = ${sql.lit(state)} and (retry_at is null or retry_at <= ${now}) limit ${limit}
    ) due`.execute(tx);
  return rows;
}

const isAmong = (mails: Envelope[]) => sql<boolean>`token = any(${mails.map(({ token }) => token)}::text[])`;
const canTry = ({ email, attempts }: Envelope): boolean => email !== null && attempts < MAX_MAIL_ATTEMPTS;

/**
 * Takes the next messages: those due for another try, or else new ones. A message is charged in the transaction that
 * takes it from `waiting`, which happens once, and is refunded in the one that drops it.
 */
async function takeBatch(tx: Tx, services: Services, wallet: LockedWallet, campaign: CampaignRow): Promise<Envelope[]> {
  const { clock } = services;
  const { id: campaignId, unitPriceMinor } = campaign;
  const retries = await findDue(tx, campaign, 'charged', clock.now(), MAIL_BATCH_SIZE);
  const room = Math.min(MAIL_BATCH_SIZE - retries.length, affordableUnits(campaign, wallet.balanceMinor));
  const isRunning = campaign.status === 'active' && campaign.startAt <= wallet.today;
  const fresh = isRunning ? await findDue(tx, campaign, 'waiting', clock.now(), room) : [];
  const due = [...retries, ...fresh];

  const dropped = due.filter((mail) => !canTry(mail));
  await tx.updateTable('campaignMails').set({ state: 'dropped', chargedMinor: 0 }).where(isAmong(dropped)).execute();
  const refundMinor = sumMinor(dropped, (mail) => mail.chargedMinor);
  if (refundMinor > 0) await spend(tx, services, wallet, { campaignId, sourceId: newId(), amountMinor: -refundMinor });

  const charged = fresh.filter(canTry);
  await tx
    .updateTable('campaignMails')
    .set({ state: 'charged', chargedMinor: unitPriceMinor })
    .where(isAmong(charged))
    .execute();
  await spend(tx, services, wallet, { campaignId, sourceId: newId(), amountMinor: charged.length * unitPriceMinor });
  await tx
    .updateTable('campaignMails')
    .set((eb) => ({ attempts: eb('attempts', '+', 1), retryAt: secondsFromNow(clock, MAIL_RETRY_S) }))
    .where(isAmong(due.filter(canTry)))
    .execute();

  if (isRunning && (await findDue(tx, campaign, 'waiting', clock.now(), 1)).length === 0) {
    await stopCampaign(tx, services, wallet, campaign, { status: 'ended', stopReason: 'sent' });
  }
  await reviewCampaigns(tx, services, wallet);
  return due;
}

function toMail(publicUrl: string, shop: OperatorRow, campaign: CampaignRow, to: string, token: string): Mail {
  const link = `${publicUrl}/api/shop-mails/${token}`;
  return {
    to,
    ...composeCampaignMail(shop, campaign, {
      book: `${link}/book`,
      unsubscribe: `${publicUrl}/unsubscribe?token=${token}`,
    }),
    headers: {
      // The same on each try, so that a mailbox can tell a repeat. It must not give the token away.
      'Message-ID': `<${createHash('sha256').update(token).digest('hex').slice(0, 32)}@${new URL(publicUrl).hostname}>`,
      'List-Unsubscribe': `<${link}/unsubscribe>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

/** Sends one batch and asks for the next. After a crash or an outage, the schedule asks again. */
export async function sendBatch(services: Services, mailOut: MailOut): Promise<void> {
  const { db, config, jobs, log, providers } = services;
  const { operatorId, campaignId } = mailOut;
  if (!enabledKinds(config).includes('email')) return;
  const mailer = requireProvider(providers.mail, 'E-mail');
  const { wallet, campaign, batch } = await transact(db, async (tx) => {
    const wallet = await lockWallet(tx, services, operatorId);
    await reviewCampaigns(tx, services, wallet);
    const campaign = await requireCampaign(tx, operatorId, campaignId);
    return { wallet, campaign, batch: await takeBatch(tx, services, wallet, campaign) };
  });

  let failures = 0;
  for (const { email, token } of batch.filter(canTry)) {
    try {
      await mailer.send(toMail(config.publicUrl, wallet.shop, campaign, email ?? '', token));
    } catch (err) {
      log.warn({ err, campaignId }, 'A campaign’s message was not accepted');
      failures++;
      continue;
    }
    await transact(db, async (tx) => {
      await tx.updateTable('campaignMails').set({ state: 'sent' }).where('token', '=', token).execute();
      await addToDay(tx, { campaignId, day: wallet.today }, 'views');
    });
    await setTimeout(GAP_MS);
  }

  // A provider that took none of a batch is probably down, and going on would only charge for more that cannot be sent.
  const isDown = failures > 0 && failures === batch.filter(canTry).length;
  if (batch.length === 0 || isDown) return;
  await transact(db, async (tx) => {
    hintOwner(tx, services, wallet.shop);
    await jobs.enqueue(tx, mailOutJob, mailOut);
  });
}
