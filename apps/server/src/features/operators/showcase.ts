import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { MAX_SHOWCASED_SITES } from '@scuba-social/core/operators';
import type { Readings } from '@scuba-social/core/sites';
import type { Live, Services, Tx } from '../../infra/index.ts';
import { recordConditions, requireListedSite } from '../sites/index.ts';
import { hintMembers, type OperatorViewer } from './members.ts';
import { lockOperator } from './profile.ts';
import { showcasedSites } from './queries.ts';

export async function showcaseSite(tx: Tx, live: Live, operatorId: string, siteId: string): Promise<void> {
  await requireListedSite(tx, siteId);
  await lockOperator(tx, operatorId);
  const others = (await showcasedSites(tx, operatorId)).filter(({ id }) => id !== siteId);
  if (others.length >= MAX_SHOWCASED_SITES) {
    throw new AppError('invalid_input', `Showcase at most ${MAX_SHOWCASED_SITES} sites.`);
  }
  await tx
    .insertInto('operatorSites')
    .values({ operatorId, siteId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await hintMembers(tx, live, operatorId);
}

export async function dropSite(tx: Tx, live: Live, operatorId: string, siteId: string): Promise<void> {
  await tx.deleteFrom('operatorSites').where('operatorId', '=', operatorId).where('siteId', '=', siteId).execute();
  await hintMembers(tx, live, operatorId);
}

export async function postConditions(
  tx: Tx,
  { clock, live }: Pick<Services, 'clock' | 'live'>,
  { operatorId, userId }: OperatorViewer,
  siteId: string,
  readings: Readings,
): Promise<void> {
  if (!(await showcasedSites(tx, operatorId)).some(({ id }) => id === siteId)) {
    throw new AppError('not_found', 'Showcase this site before you post its conditions.');
  }
  const observation = { id: newId(), siteId, authorId: userId, ...readings, observedAt: clock.now() };
  await recordConditions(tx, live, { ...observation, source: 'operator' });
}
