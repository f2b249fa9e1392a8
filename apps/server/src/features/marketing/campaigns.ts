import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  type AcceptedQuote,
  CAMPAIGN_TERMS,
  type CampaignDetail,
  type CampaignInput,
  findStop,
  type Stop,
  unitPriceOf,
} from '@scuba-social/core/marketing';
import { formatMoney } from '@scuba-social/core/money';
import { type Db, requireProvider, type Services, type Tx } from '../../infra/index.ts';
import { countSubscribers } from './consents.ts';
import { addRecipients, countWaiting, mailOutJob } from './mail-out.ts';
import { isBookable } from './placements.ts';
import { resultsByDay } from './results.ts';
import { chargeFeaturedDays } from './schedule.ts';
import { requirePrices } from './settings.ts';
import { hintOwner, type LockedWallet, requireCampaign, reviewCampaigns, stopCampaign } from './spending.ts';
import type { CampaignRow } from './tables.ts';

/** As the gazetteer writes them in a home town. */
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const invalid = (field: keyof CampaignInput, message: string): AppError =>
  new AppError('invalid_input', message, { fields: { [field]: message } });

/** A draft would go to today's subscribers. Once started, it has its own list. */
function countRecipients(db: Db, { id, operatorId, kind, status }: CampaignRow): Promise<number> | number {
  if (kind !== 'email') return 0;
  return status === 'draft' ? countSubscribers(db, operatorId) : countWaiting(db, id);
}

export async function describeCampaign(db: Db, operatorId: string, id: string): Promise<CampaignDetail> {
  const campaign = await requireCampaign(db, operatorId, id);
  return {
    ...campaign,
    days: await resultsByDay(db, operatorId, id),
    recipientsLeft: await countRecipients(db, campaign),
  };
}

async function toRow(
  tx: Tx,
  { config }: Services,
  { operatorId, currency, today }: LockedWallet,
  input: CampaignInput,
): Promise<CampaignInput & { countryNames: string[] }> {
  const { kind, offeringId, budgetMinor, endAt } = input;
  const priceMinor = unitPriceOf(requirePrices(config, currency, kind), kind);
  if (budgetMinor < priceMinor) {
    throw invalid('budgetMinor', `One ${CAMPAIGN_TERMS[kind].unit} costs ${formatMoney(priceMinor, currency, 'en')}.`);
  }
  if (endAt !== null && endAt < today) throw invalid('endAt', 'This day has passed.');
  if (offeringId !== null) {
    const offering = tx
      .selectFrom('offerings')
      .select('id')
      .where((eb) => eb.and({ id: offeringId, operatorId }));
    const isPublic = await offering.where('status', '<>', 'draft').executeTakeFirst();
    if (!isPublic) throw invalid('offeringId', 'Choose one of your published offerings.');
  }
  const countries = [...new Set(input.countries)];
  return { ...input, countries, countryNames: countries.map((code) => countryNames.of(code) ?? code) };
}

export async function createCampaign(
  tx: Tx,
  services: Services,
  wallet: LockedWallet,
  input: CampaignInput,
): Promise<string> {
  const draft = {
    id: newId(),
    operatorId: wallet.operatorId,
    status: 'draft',
    spentMinor: 0,
    unitPriceMinor: 0,
  } as const;
  await tx
    .insertInto('campaigns')
    .values({ ...(await toRow(tx, services, wallet, input)), ...draft })
    .execute();
  hintOwner(tx, services, wallet.shop);
  return draft.id;
}

function requireNotEnded({ status }: CampaignRow): void {
  if (status === 'ended') throw new AppError('conflict', 'This campaign has ended.');
}

/** What it promotes is fixed once it has started, so that its results are about one thing. */
export async function updateCampaign(
  tx: Tx,
  services: Services,
  wallet: LockedWallet,
  campaign: CampaignRow,
  input: CampaignInput,
): Promise<void> {
  requireNotEnded(campaign);
  if (campaign.status !== 'draft') {
    const changed = (['kind', 'offeringId', 'subject', 'body'] as const).find(
      (field) => input[field] !== campaign[field],
    );
    if (changed) throw invalid(changed, 'This cannot change once the campaign has started.');
  }
  if (input.budgetMinor < campaign.spentMinor) {
    throw invalid('budgetMinor', `${formatMoney(campaign.spentMinor, wallet.currency, 'en')} is already spent.`);
  }
  await tx
    .updateTable('campaigns')
    .set(await toRow(tx, services, wallet, input))
    .where('id', '=', campaign.id)
    .execute();
  await reviewCampaigns(tx, services, wallet);
  hintOwner(tx, services, wallet.shop);
}

export async function deleteDraft(
  tx: Tx,
  services: Services,
  wallet: LockedWallet,
  campaign: CampaignRow,
): Promise<void> {
  if (campaign.status !== 'draft') throw new AppError('conflict', 'Only a draft can be deleted.');
  await tx.deleteFrom('campaigns').where('id', '=', campaign.id).execute();
  hintOwner(tx, services, wallet.shop);
}

const OBSTACLES: Partial<Record<Stop['stopReason'], string>> = {
  wallet: 'Your wallet cannot pay for this campaign.',
  budget: 'Its budget is spent. Raise the budget first.',
  date: 'Its last day has passed. Choose a later one first.',
};

async function prepareMailOut(tx: Tx, services: Services, campaign: CampaignRow, quote: AcceptedQuote): Promise<void> {
  requireProvider(services.providers.mail, 'E-mail');
  if (campaign.status === 'draft') await addRecipients(tx, campaign);
  const recipients = await countWaiting(tx, campaign.id);
  if (recipients === 0) throw new AppError('conflict', 'None of your customers has asked for your news yet.');
  if (recipients > quote.recipients)
    throw new AppError('conflict', 'More customers have opted in. Check the new quote.');
  await services.jobs.enqueue(tx, mailOutJob, { operatorId: campaign.operatorId, campaignId: campaign.id });
}

async function requireBookable(tx: Tx, { clock }: Services, { id }: CampaignRow): Promise<void> {
  const found = await tx
    .selectFrom('campaigns')
    .select('id')
    .where('id', '=', id)
    .where(isBookable(clock.now()))
    .executeTakeFirst();
  if (!found) throw new AppError('conflict', 'Divers cannot book this offering. Publish it and give it a date first.');
}

/** Starts a draft or resumes a paused campaign, at today's price. */
export async function startCampaign(
  tx: Tx,
  services: Services,
  wallet: LockedWallet,
  campaign: CampaignRow,
  quote: AcceptedQuote,
): Promise<void> {
  requireNotEnded(campaign);
  if (campaign.status === 'active') return;
  const unitPriceMinor = unitPriceOf(requirePrices(services.config, wallet.currency, campaign.kind), campaign.kind);
  if (unitPriceMinor > quote.unitPriceMinor)
    throw new AppError('conflict', 'The price has changed. Check the new one.');
  const stop = findStop({ ...campaign, unitPriceMinor }, wallet.balanceMinor, wallet.today);
  if (stop) throw new AppError('conflict', OBSTACLES[stop.stopReason]);
  if (campaign.kind === 'email') await prepareMailOut(tx, services, campaign, quote);
  else await requireBookable(tx, services, campaign);

  await tx
    .updateTable('campaigns')
    .set({ status: 'active', stopReason: null, unitPriceMinor })
    .where('id', '=', campaign.id)
    .execute();
  await services.events.emit(tx, 'notification.withdrawn', { about: campaign.id });
  await chargeFeaturedDays(tx, services, wallet);
  await reviewCampaigns(tx, services, wallet);
  hintOwner(tx, services, wallet.shop);
}

export async function stopByOwner(
  tx: Tx,
  services: Services,
  wallet: LockedWallet,
  campaign: CampaignRow,
  status: Stop['status'],
): Promise<void> {
  if (campaign.status === status) return;
  requireNotEnded(campaign);
  if (campaign.status === 'draft') throw new AppError('conflict', 'This campaign has not started.');
  await stopCampaign(tx, services, wallet, campaign, { status, stopReason: 'owner' });
}
