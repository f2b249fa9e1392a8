import type { RentalSizes } from '@scuba-social/core/bookings';
import {
  type Gear,
  type GearType,
  gearOwed,
  gearWanted,
  isSameGear,
  loanSpan,
  peakUse,
  type Span,
} from '@scuba-social/core/rentals';
import { type Expression, type SqlBool, sql } from 'kysely';
import { anyOf, type Db } from '../../infra/index.ts';
import type { StockRow } from './tables.ts';

export interface Renter {
  id: string;
  name: string;
  bookingId: string;
  operatorId: string;
  slotId: string;
  startAt: Date;
  endAt: Date;
  state: string;
  heldUntil: Date | null;
  rentalSizes: RentalSizes;
  /** What they have been handed for this departure. */
  loans: { type: GearType; returnedAt: string | null }[];
  /** What they still need for it. */
  owed: Gear[];
}

export const spanOf = ({ startAt, endAt }: { startAt: Date; endAt: Date }): Span => ({
  fromMs: startAt.getTime(),
  toMs: endAt.getTime(),
});

export const amongSeats = (ids: readonly string[]): Expression<SqlBool> => sql`participants.id = ${anyOf(ids)}`;

/** Gear is reserved for exactly as long as the seat is. */
export function holdsSeat({ state, heldUntil }: Renter, now: Date): boolean {
  return state === 'confirmed' || (state === 'held' && heldUntil !== null && heldUntil > now);
}

/** `which` may name `participants` and `slots`. */
export async function readRenters(db: Db, which: Expression<SqlBool>): Promise<Renter[]> {
  const rows = await db
    .selectFrom('participants')
    .innerJoin('slots', 'slots.id', 'participants.slotId')
    .leftJoin('offeringGear', 'offeringGear.offeringId', 'slots.offeringId')
    .select(['participants.id', 'name', 'bookingId', 'slots.operatorId', 'slotId', 'startAt', 'endAt'])
    .select(['state', 'heldUntil', 'rentalSizes', 'types'])
    .select(
      sql<Renter['loans']>`(
        select coalesce(json_agg(json_build_object('type', type, 'returnedAt', returned_at)), '[]') from gear_loans
        where participant_id = participants.id and (slot_id = participants.slot_id or returned_at is null)
      )`.as('loans'),
    )
    .where(which)
    .orderBy('participants.id')
    .execute();
  return rows.map(({ types, ...row }) => ({
    ...row,
    owed: gearOwed(gearWanted(row.rentalSizes, types ?? []), row.loans),
  }));
}

export function readStock(db: Db, operatorId: string): Promise<StockRow[]> {
  return db.selectFrom('stockItems').selectAll().where('operatorId', '=', operatorId).execute();
}

/** A shop that lists none of a type does not count that type, and can promise any number. */
export const isCounted = (stock: readonly StockRow[], { type }: Gear): boolean =>
  stock.some((item) => item.type === type);

/** One piece of gear, reserved for someone or in their hands. */
export interface Use extends Gear, Span {
  participantId: string;
  isOut: boolean;
}

/** All that is out, and all that is reserved in what remains of the window. */
export async function readUses(db: Db, operatorId: string, window: Span, now: Date): Promise<Use[]> {
  const from = new Date(Math.max(window.fromMs, now.getTime()));
  const renters = await readRenters(
    db,
    sql`slots.operator_id = ${operatorId} and end_at > ${from} and start_at < ${new Date(window.toMs)}
      and (rental_sizes <> '{}' or types <> '{}')`,
  );
  const loans = await db
    .selectFrom('gearLoans')
    .select(['participantId', 'type', 'size', 'outAt', 'dueAt'])
    .where('operatorId', '=', operatorId)
    .where('returnedAt', 'is', null)
    .execute();
  return [
    ...renters
      .filter((renter) => holdsSeat(renter, now))
      .flatMap((renter) =>
        renter.owed.map((gear) => ({ ...gear, ...spanOf(renter), participantId: renter.id, isOut: false })),
      ),
    ...loans.map((loan) => ({ ...loan, ...loanSpan(loan, now), isOut: true })),
  ];
}

/** How many more could be promised for the whole window. */
export function countFree(stock: readonly StockRow[], uses: readonly Use[], gear: Gear, window: Span): number {
  const item = stock.find((candidate) => isSameGear(candidate, gear));
  const usesOfIt = uses.filter((use) => isSameGear(use, gear));
  return (item ? item.quantity - item.inService : 0) - peakUse(usesOfIt, window);
}
