import { RENTAL_GEAR_LABELS, type RentalSizes } from '@scuba-social/core/bookings';
import { AppError } from '@scuba-social/core/errors';
import {
  describeGear,
  type Gear,
  type GearType,
  gearOwed,
  gearWanted,
  isSameGear,
  isSized,
} from '@scuba-social/core/rentals';
import { sql } from 'kysely';
import type { Clock, Tx } from '../../infra/index.ts';
import { lockAccounts } from '../../ledger/index.ts';
import {
  amongSeats,
  countFree,
  holdsSeat,
  isCounted,
  type Renter,
  readRenters,
  readStock,
  readUses,
  spanOf,
} from './demand.ts';

/**
 * Take it before counting stock for a promise. It is the lock on the shop's accounts: a late payment posts its sale
 * and then takes gear, and a counter sale does the reverse, so two locks would deadlock.
 */
export const lockStock = lockAccounts;

interface Departure {
  operatorId: string;
  startAt: Date;
  endAt: Date;
}

/** Throws unless all of `needed` is free for the departure, counting nothing that `givingUp` has reserved of its types. */
async function requireFree(
  tx: Tx,
  clock: Clock,
  departure: Departure,
  needed: readonly Gear[],
  givingUp: readonly string[],
): Promise<void> {
  if (needed.length === 0) return;
  await lockStock(tx, departure.operatorId);
  const stock = await readStock(tx, departure.operatorId);
  const counted = needed.filter((gear) => isCounted(stock, gear));
  if (counted.length === 0) return;
  const window = spanOf(departure);
  const uses = (await readUses(tx, departure.operatorId, window, clock.now())).filter(
    (use) => use.isOut || !givingUp.includes(use.participantId),
  );
  for (const gear of counted) {
    const free = countFree(stock, uses, gear, window);
    if (free >= counted.filter((other) => isSameGear(other, gear)).length) continue;
    const left = free > 0 ? `only ${free} × ${describeGear(gear)}` : `no ${describeGear(gear)}`;
    throw new AppError('conflict', `The shop has ${left} free for this date. Choose other gear or another date.`);
  }
}

function requireSizes({ name, rentalSizes }: Renter, included: readonly GearType[]): void {
  const missing = included.filter(isSized).find((type) => !rentalSizes[type]);
  if (missing) throw new AppError('invalid_input', `Choose a size for ${name}: ${RENTAL_GEAR_LABELS[missing]}.`);
}

async function readDeparture(tx: Tx, slotId: string): Promise<Departure & { included: GearType[]; hasStock: boolean }> {
  return tx
    .selectFrom('slots')
    .leftJoin('offeringGear', 'offeringGear.offeringId', 'slots.offeringId')
    .select(['operatorId', 'startAt', 'endAt', sql<GearType[]>`coalesce(types, '{}')`.as('included')])
    .select(sql<boolean>`exists (select from stock_items where operator_id = slots.operator_id)`.as('hasStock'))
    .where('slots.id', '=', slotId)
    .executeTakeFirstOrThrow();
}

/** Before seats are taken. Those who already hold one on this date keep their gear, whatever the stock is now. */
export async function reserveForSeats(
  tx: Tx,
  clock: Clock,
  { slotId, participantIds }: { slotId: string; participantIds: readonly string[] },
): Promise<void> {
  const departure = await readDeparture(tx, slotId);
  if (!departure.hasStock && departure.included.length === 0) return;
  const arriving = (await readRenters(tx, amongSeats(participantIds))).filter(
    (renter) => renter.slotId !== slotId || !holdsSeat(renter, clock.now()),
  );
  for (const renter of arriving) requireSizes(renter, departure.included);
  const needed = arriving.flatMap(({ rentalSizes, loans }) =>
    gearOwed(
      gearWanted(rentalSizes, departure.included),
      loans.filter((loan) => loan.returnedAt === null),
    ),
  );
  const arrivingIds = arriving.map(({ id }) => id);
  await requireFree(tx, clock, departure, needed, arrivingIds);
}

/** Before someone's sizes change. Only what they had not reserved is checked. */
export async function reserveSizes(
  tx: Tx,
  clock: Clock,
  { participantId, rentalSizes }: { participantId: string; rentalSizes: RentalSizes },
): Promise<void> {
  const [renter] = await readRenters(tx, amongSeats([participantId]));
  if (!renter || !holdsSeat(renter, clock.now())) return;
  const departure = await readDeparture(tx, renter.slotId);
  const hadSizeFor = departure.included.filter((type) => isSized(type) && renter.rentalSizes[type]);
  requireSizes({ ...renter, rentalSizes }, hadSizeFor);
  const added = gearOwed(gearWanted(rentalSizes, []), renter.loans).filter(
    (gear) => !renter.owed.some((had) => isSameGear(had, gear)),
  );
  await requireFree(tx, clock, departure, added, [participantId]);
}
