import { AppError } from '@scuba-social/core/errors';
import type { Operator, PublicOperator, ShowcasedSite } from '@scuba-social/core/operators';
import { sitePlace } from '@scuba-social/core/sites';
import { type Expression, type Selectable, type SqlBool, sql } from 'kysely';
import { isSuspended, type Viewer } from '../../access/index.ts';
import type { Database, Db } from '../../infra/index.ts';
import type { Books } from '../../ledger/index.ts';
import { balanceOf } from '../../ledger/index.ts';
import type { PhotoParent, PhotoRef } from '../../media/index.ts';
import { memberIds, type OperatorViewer } from './members.ts';

export type OperatorRow = Selectable<Database['operators']>;

/** For a query over `operators`: shops that the public may see. */
export const isOpen: Expression<SqlBool> = sql`(operators.owner_id is not null and not operators.hidden
  and not ${isSuspended(sql.ref('operators.ownerId'))})`;

/** For a query over `operators`: shops where the viewer works. */
export function employs(viewer: Viewer | null): Expression<SqlBool> {
  if (!viewer) return sql.lit(false);
  return sql`operators.id in (select operator_id from operator_members where user_id = ${viewer.userId})`;
}

export async function requireOperator(db: Db, id: string): Promise<OperatorRow> {
  const operator = await db.selectFrom('operators').selectAll().where('id', '=', id).executeTakeFirst();
  if (!operator) throw new AppError('not_found');
  return operator;
}

export async function showcasedSites(db: Db, operatorId: string): Promise<ShowcasedSite[]> {
  const sites = await db
    .selectFrom('operatorSites')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['id', 'name', 'region', 'country'])
    .where('operatorId', '=', operatorId)
    .where('sites.hidden', '=', false)
    .orderBy('name')
    .execute();
  return sites.map((site) => ({ id: site.id, name: site.name, place: sitePlace(site) }));
}

export async function requirePublicOperator(db: Db, viewer: Viewer | null, id: string): Promise<PublicOperator> {
  const operator = await db
    .selectFrom('operators')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.or([isOpen, employs(viewer)]))
    .executeTakeFirst();
  if (!operator) throw new AppError('not_found');
  return { ...operator, sites: await showcasedSites(db, id) };
}

/** Settings that other records were written in, each with the reason to show. */
export async function lockedSettings(db: Db, operator: OperatorRow, now: Date): Promise<Operator['locked']> {
  const { hasPrices, hasWallet, hasDates } = await db
    .selectNoFrom(({ exists, selectFrom }) => [
      exists(selectFrom('offerings').select('id').where('operatorId', '=', operator.id)).as('hasPrices'),
      exists(
        selectFrom('payments')
          .select('id')
          .where('operatorId', '=', operator.id)
          .where('kind', '=', 'top_up')
          .where('status', '<>', 'failed'),
      ).as('hasWallet'),
      exists(
        selectFrom('slots')
          .select('id')
          .where('operatorId', '=', operator.id)
          .where('startAt', '>', now)
          .where('cancelledAt', 'is', null),
      ).as('hasDates'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...(operator.payoutAccountId !== null && { country: 'Your payout account is registered in this country.' }),
    ...(hasWallet && { currency: 'Your marketing wallet is in this currency.' }),
    ...(hasPrices && { currency: 'Your offerings are priced in this currency.' }),
    ...(hasDates && { timeZone: 'Your upcoming dates are set in this time zone.' }),
  };
}

export async function describeOperator(
  db: Db,
  { operatorId, role }: Pick<OperatorViewer, 'operatorId' | 'role'>,
  now: Date,
): Promise<Operator> {
  const operator = await requireOperator(db, operatorId);
  const sites = await showcasedSites(db, operatorId);
  return {
    ...operator,
    role,
    sites,
    siteIds: sites.map(({ id }) => id),
    staffIds: (await memberIds(db, operatorId)).filter((id) => id !== operator.ownerId),
    payoutAccountId: role === 'owner' ? operator.payoutAccountId : null,
    walletBalanceMinor:
      role === 'owner' ? await balanceOf(db, { operatorId, currency: operator.currency }, 'wallet') : null,
    locked: await lockedSettings(db, operator, now),
  };
}

const hasPhoto = (photo: PhotoRef, condition: Expression<SqlBool>): Expression<SqlBool> =>
  sql`exists (select from operators
    where operators.owner_id = ${photo.ownerId} and ${photo.id} = any(operators.photo_ids) and (${condition}))`;

export const operatorPhotos: PhotoParent = {
  holds: (photo) => hasPhoto(photo, sql.lit(true)),
  shows: (photo, viewer) => hasPhoto(photo, sql`${isOpen} or ${employs(viewer)}`),
};

export async function requireBooks(db: Db, operatorId: string): Promise<Books> {
  const { currency, timeZone } = await requireOperator(db, operatorId);
  return { operatorId, currency, timeZone };
}
