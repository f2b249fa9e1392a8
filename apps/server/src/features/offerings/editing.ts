import { newId, wordKey } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { requireWholeSteps } from '@scuba-social/core/money';
import { OFFERING_TOPIC, type OfferingInput, type OfferingStatus } from '@scuba-social/core/offerings';
import { sitePlace } from '@scuba-social/core/sites';
import type { Insertable } from 'kysely';
import type { Database, Live, Services, Tx } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { memberIds, type OperatorViewer, requireOperator } from '../operators/index.ts';
import { requireListedSite } from '../sites/index.ts';

export interface OwnOffering {
  id: string;
  operatorId: string;
  status: OfferingStatus;
}

/** Checks that the offering is this shop's, and lets one change to it or its dates run at a time. */
export async function lockOffering(tx: Tx, operatorId: string, id: string): Promise<OwnOffering> {
  const offering = await tx
    .selectFrom('offerings')
    .select(['id', 'operatorId', 'status'])
    .where('id', '=', id)
    .where('operatorId', '=', operatorId)
    // A booking's foreign key does not wait for this lock, so it cannot deadlock with one that holds a slot.
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!offering) throw new AppError('not_found');
  return offering;
}

export async function hintOffering(tx: Tx, live: Live, { id, operatorId, status }: OwnOffering): Promise<void> {
  live.hint(tx, status === 'draft' ? await memberIds(tx, operatorId) : 'everyone', { topic: OFFERING_TOPIC, id });
}

type Values = Omit<Insertable<Database['offerings']>, 'id' | 'operatorId' | 'createdAt'>;

async function checkedValues(tx: Tx, owner: OperatorViewer, input: OfferingInput): Promise<Values> {
  const { currency } = await requireOperator(tx, owner.operatorId);
  const extraPrices = input.extras.map(({ priceMinor }, index) => [`extras.${index}.priceMinor`, priceMinor]);
  requireWholeSteps({ priceMinor: input.priceMinor, ...Object.fromEntries(extraPrices) }, currency);
  await requirePhotos(tx, owner.userId, input.photoIds);
  const site = input.siteId === null ? null : await requireListedSite(tx, input.siteId);
  return {
    ...input,
    photoIds: [...new Set(input.photoIds)],
    cancellationPolicy: JSON.stringify(input.cancellationPolicy),
    extras: JSON.stringify(input.extras),
    searchText: wordKey(site ? `${input.title} ${site.name} ${site.locality ?? ''} ${sitePlace(site)}` : input.title),
  };
}

export async function createOffering(
  tx: Tx,
  { clock, live }: Pick<Services, 'clock' | 'live'>,
  owner: OperatorViewer,
  input: OfferingInput,
): Promise<string> {
  const offering = { id: newId(), operatorId: owner.operatorId, status: 'draft' } as const;
  const values = await checkedValues(tx, owner, input);
  await tx
    .insertInto('offerings')
    .values({ ...values, ...offering, createdAt: clock.now() })
    .execute();
  await hintOffering(tx, live, offering);
  return offering.id;
}

/** Bookings keep their own copy of the price and the policy, so a change reaches only later ones. */
export async function updateOffering(
  tx: Tx,
  live: Live,
  owner: OperatorViewer,
  id: string,
  input: OfferingInput,
): Promise<void> {
  const offering = await lockOffering(tx, owner.operatorId, id);
  const values = await checkedValues(tx, owner, input);
  await tx.updateTable('offerings').set(values).where('id', '=', id).execute();
  await hintOffering(tx, live, offering);
}

/** Nothing returns to draft, so a draft has never been seen or booked. */
export async function setOfferingStatus(
  tx: Tx,
  live: Live,
  operatorId: string,
  id: string,
  status: Exclude<OfferingStatus, 'draft'>,
): Promise<void> {
  const offering = await lockOffering(tx, operatorId, id);
  if (status === 'archived' && offering.status === 'draft') {
    throw new AppError('conflict', 'A draft cannot be archived. Delete it instead.');
  }
  if (status === 'published' && (await requireOperator(tx, operatorId)).payoutStatus !== 'active') {
    throw new AppError('conflict', 'Set up payouts before you publish.');
  }
  const changed = await tx
    .updateTable('offerings')
    .set({ status })
    .where('id', '=', id)
    .where('statusBeforeHiding', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!changed) throw new AppError('not_allowed', 'A moderator has hidden this offering.');
  await hintOffering(tx, live, { ...offering, status });
}

export async function deleteDraft(tx: Tx, live: Live, operatorId: string, id: string): Promise<void> {
  const offering = await lockOffering(tx, operatorId, id);
  if (offering.status !== 'draft') throw new AppError('conflict', 'Only a draft can be deleted. Archive it instead.');
  await tx.deleteFrom('offerings').where('id', '=', id).execute();
  await hintOffering(tx, live, offering);
}
