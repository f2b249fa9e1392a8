import { DEPARTURES_TOPIC, type PlannedDeparture } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { type Expression, expressionBuilder, type SqlBool, type Updateable } from 'kysely';
import { anyOf, type Database, type Db, type Live, type Tx } from '../../infra/index.ts';
import { idsOf, type LockedSlot, lockSlot } from '../bookings/index.ts';
import { fetchSlots } from '../offerings/index.ts';
import { memberIds } from '../operators/index.ts';

const eb = expressionBuilder<Database, 'slots' | 'offerings'>();

/** Under way at some moment between the two, so a course shows on each of its days. A draft's dates are left out. */
export function runsBetween(from: Date, to: Date): Expression<SqlBool> {
  return eb.and([eb('endAt', '>', from), eb('startAt', '<', to), eb('offerings.status', '<>', 'draft')]);
}

/** In order of their start. `which` may refer to `slots` and `offerings`. */
export async function readPlanned(
  db: Db,
  now: Date,
  operatorId: string,
  which: Expression<SqlBool>,
): Promise<PlannedDeparture[]> {
  const slots = await fetchSlots(db, now, eb.and([eb('slots.operatorId', '=', operatorId), which]));
  const rows = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
    .leftJoin('sites', 'sites.id', 'offerings.siteId')
    .leftJoin('boats', 'boats.id', 'slots.boatId')
    .leftJoin('departures', 'departures.slotId', 'slots.id')
    .select(['slots.id', 'boatId', 'boats.name as boatName', 'boats.seats', 'siteId', 'sites.name as siteName'])
    .select(['crew', 'closedAt', 'cancelReason'])
    .where('slots.id', '=', anyOf(idsOf(slots)))
    .execute();
  const details = new Map(rows.map((row) => [row.id, row]));
  return slots.map((slot) => {
    const { boatId, boatName, seats, siteId, siteName, crew, closedAt, cancelReason } = details.get(slot.id) ?? {};
    return {
      ...slot,
      operatorId,
      boat: boatId && boatName && seats ? { id: boatId, name: boatName, seats } : null,
      site: siteId && siteName ? { id: siteId, name: siteName } : null,
      crew: crew ?? [],
      closedAt: closedAt?.toISOString() ?? null,
      cancelReason: cancelReason ?? '',
    };
  });
}

export interface DepartureRef {
  operatorId: string;
  slotId: string;
}

/** To another shop it does not exist. */
export async function requireOwnSlot(db: Db, { operatorId, slotId }: DepartureRef): Promise<void> {
  const slot = await db.selectFrom('slots').select('operatorId').where('id', '=', slotId).executeTakeFirst();
  if (slot?.operatorId !== operatorId) throw new AppError('not_found', 'This departure no longer exists.');
}

export async function lockDeparture(tx: Tx, ref: DepartureRef): Promise<LockedSlot & { isClosed: boolean }> {
  await requireOwnSlot(tx, ref);
  const slot = await lockSlot(tx, ref.slotId);
  const state = await tx.selectFrom('departures').select('closedAt').where('slotId', '=', slot.id).executeTakeFirst();
  return { ...slot, isClosed: Boolean(state?.closedAt) };
}

export async function hintDepartures(tx: Tx, live: Live, operatorId: string): Promise<void> {
  live.hint(tx, await memberIds(tx, operatorId), { topic: DEPARTURES_TOPIC, id: operatorId });
}

export async function recordOnDepartures(
  tx: Tx,
  live: Live,
  { operatorId, slotIds }: { operatorId: string; slotIds: readonly string[] },
  values: Omit<Updateable<Database['departures']>, 'slotId'>,
): Promise<void> {
  await tx
    .insertInto('departures')
    .values(slotIds.map((slotId) => ({ ...values, slotId })))
    .onConflict((conflict) => conflict.column('slotId').doUpdateSet(values))
    .execute();
  await hintDepartures(tx, live, operatorId);
}
