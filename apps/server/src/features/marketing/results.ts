import { ATTRIBUTION_DAYS, type CampaignDay } from '@scuba-social/core/marketing';
import { dayIn } from '@scuba-social/core/offerings';
import { sql } from 'kysely';
import { type Clock, DAY_S, type Database, type Db, secondsFromNow, type Tx } from '../../infra/index.ts';
import type { BookingRow } from '../bookings/index.ts';
import { requireOperator } from '../operators/index.ts';

const VISITS_KEPT_DAYS = 30;

export async function addToDay(
  tx: Tx,
  { campaignId, day }: { campaignId: string; day: string },
  figure: 'views' | 'clicks' | 'bookings',
): Promise<void> {
  await tx
    .insertInto('campaignDays')
    .values({ campaignId, day, [figure]: 1 })
    .onConflict((conflict) =>
      conflict.columns(['campaignId', 'day']).doUpdateSet((eb) => ({ [figure]: eb(`campaignDays.${figure}`, '+', 1) })),
    )
    .execute();
}

/** Counts a diver's first view or click of the day, and tells whether this was it. */
export async function countVisit(tx: Tx, visit: Database['campaignVisits']): Promise<boolean> {
  const isFirst = await tx
    .insertInto('campaignVisits')
    .values(visit)
    .onConflict((conflict) => conflict.doNothing())
    .returning('day')
    .executeTakeFirst();
  if (isFirst) await addToDay(tx, visit, visit.action);
  return isFirst !== undefined;
}

/** Credits a booking, once, to the shop's campaign that its lead clicked on last. */
export async function attributeBooking(tx: Tx, clock: Clock, booking: BookingRow): Promise<void> {
  const { leadUserId: userId, operatorId } = booking;
  if (!userId) return;
  const { timeZone } = await requireOperator(tx, operatorId);
  const click = await tx
    .selectFrom('campaignVisits')
    .innerJoin('campaigns', 'campaigns.id', 'campaignId')
    .select('campaignId')
    .where((eb) => eb.and({ userId, operatorId, action: 'clicks' }))
    .where('day', '>=', dayIn(secondsFromNow(clock, -ATTRIBUTION_DAYS * DAY_S), timeZone))
    .where('day', '<=', dayIn(booking.createdAt, timeZone))
    .orderBy('day', 'desc')
    .orderBy(sql`offering_id is not distinct from ${booking.offeringId}`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!click) return;
  const isNew = await tx
    .insertInto('campaignBookings')
    .values({ ...click, bookingId: booking.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('bookingId')
    .executeTakeFirst();
  if (isNew) await addToDay(tx, { ...click, day: dayIn(clock.now(), timeZone) }, 'bookings');
}

export async function resultsByDay(db: Db, operatorId: string, campaignId: string): Promise<CampaignDay[]> {
  const { rows } = await sql<CampaignDay>`
    select day, coalesce(views, 0) as views, coalesce(clicks, 0) as clicks, coalesce(bookings, 0) as bookings,
      coalesce(amount_minor, 0) as spent_minor
    from (select * from campaign_days where campaign_id = ${campaignId}) counted
    full join (
      select day, amount_minor from ledger_days
      where operator_id = ${operatorId} and kind = 'spend' and item_id = ${campaignId}
    ) spent using (day)
    order by day`.execute(db);
  return rows;
}

export async function sweepVisits(db: Db, clock: Clock): Promise<void> {
  const oldest = dayIn(secondsFromNow(clock, -VISITS_KEPT_DAYS * DAY_S), 'UTC');
  await db.deleteFrom('campaignVisits').where('day', '<', oldest).execute();
}
