import { AppError } from '@scuba-social/core/errors';
import { compareGear, type GearState, gearStateOf, isSameGear, type PackingList } from '@scuba-social/core/rentals';
import { sql } from 'kysely';
import type { Db, Services } from '../../infra/index.ts';
import { amongSeats, countFree, isCounted, readRenters, readStock, readUses, spanOf } from './demand.ts';
import { readLoans } from './loans.ts';

export async function readGearStates(db: Db, participantIds: readonly string[]): Promise<Map<string, GearState>> {
  const renters = await readRenters(db, amongSeats(participantIds));
  return new Map(renters.map(({ id, owed, loans }) => [id, gearStateOf(owed, loans)]));
}

export async function readPackingList(
  { db, clock }: Services,
  { operatorId, slotId }: { operatorId: string; slotId: string },
): Promise<PackingList> {
  const now = clock.now();
  const slot = await db
    .selectFrom('slots')
    .innerJoin('offerings', 'offerings.id', 'offeringId')
    .select(['title', 'startAt', 'endAt'])
    .where('slots.id', '=', slotId)
    .where('slots.operatorId', '=', operatorId)
    .executeTakeFirst();
  if (!slot) throw new AppError('not_found');

  const aboard = await readRenters(db, sql`slots.id = ${slotId} and state = 'confirmed'`);
  const loans = await readLoans(
    db,
    sql`gear_loans.id in (select id from gear_loans where slot_id = ${slotId}
      union select id from gear_loans where returned_at is null and participant_id = any(${aboard.map(({ id }) => id)}::uuid[]))`,
    now,
  );
  const stillOut = loans.filter((loan) => loan.returnedAt === null);
  const leavers = new Map(stillOut.map(({ participantId: id, name }) => [id, { id, name, owed: [], isAboard: false }]));
  for (const { id } of aboard) leavers.delete(id);

  const stock = await readStock(db, operatorId);
  const uses = await readUses(db, operatorId, spanOf(slot), now);
  const pieces = [...aboard.flatMap(({ owed }) => owed), ...stillOut].map(({ type, size }) => ({ type, size }));
  const kinds = pieces.filter((gear, index) => pieces.findIndex((first) => isSameGear(first, gear)) === index);
  return {
    title: slot.title,
    startAt: slot.startAt.toISOString(),
    totals: kinds.sort(compareGear).map((gear) => ({
      ...gear,
      count: pieces.filter((piece) => isSameGear(piece, gear)).length,
      shortBy: isCounted(stock, gear) ? Math.max(0, -countFree(stock, uses, gear, spanOf(slot))) : 0,
    })),
    people: [...aboard.map((renter) => ({ ...renter, isAboard: true })), ...leavers.values()].map(
      ({ id, name, owed, isAboard }) => {
        const own = loans.filter((loan) => loan.participantId === id);
        return { participantId: id, name, isAboard, owed, loans: own, state: gearStateOf(owed, own) };
      },
    ),
  };
}
