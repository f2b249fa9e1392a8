import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { describeGear, type Gear, isSameGear, type Loan, STOCK_TOPIC } from '@scuba-social/core/rentals';
import { type Expression, type SqlBool, sql } from 'kysely';
import { anyOf, type Db, type Live, type Services, type Tx } from '../../infra/index.ts';
import { hintBooking } from '../bookings/index.ts';
import { memberIds, type OperatorViewer } from '../operators/index.ts';
import { countFree, isCounted, type Renter, readRenters, readStock, readUses, type Use } from './demand.ts';
import { lockStock } from './reserve.ts';
import type { StockRow } from './tables.ts';

type Ports = Pick<Services, 'clock' | 'live'>;
type Staff = Pick<OperatorViewer, 'userId' | 'operatorId'>;

export async function hintStock(tx: Tx, live: Live, operatorId: string): Promise<void> {
  live.hint(tx, await memberIds(tx, operatorId), { topic: STOCK_TOPIC, id: operatorId });
}

/** `which` may name `gear_loans`. The first due comes first. */
export async function readLoans(db: Db, which: Expression<SqlBool>, now: Date): Promise<Loan[]> {
  const loans = await db
    .selectFrom('gearLoans')
    .innerJoin('participants', 'participants.id', 'participantId')
    .select(['gearLoans.id', 'type', 'size', 'participantId', 'name', 'gearLoans.slotId'])
    .select(['outAt', 'dueAt', 'returnedAt'])
    .where(which)
    .orderBy('dueAt')
    .orderBy('gearLoans.id')
    .execute();
  return loans.map(({ outAt, dueAt, returnedAt, ...loan }) => ({
    ...loan,
    outAt: outAt.toISOString(),
    dueAt: dueAt.toISOString(),
    returnedAt: returnedAt?.toISOString() ?? null,
    isOverdue: returnedAt === null && dueAt < now,
  }));
}

async function lockRenter(tx: Tx, { operatorId }: Staff, participantId: string): Promise<Renter> {
  await lockStock(tx, operatorId);
  const [renter] = await readRenters(tx, sql`participants.id = ${participantId} and slots.operator_id = ${operatorId}`);
  if (!renter) throw new AppError('not_found');
  return renter;
}

async function hintRenter(tx: Tx, ports: Ports, { bookingId, operatorId }: Renter): Promise<void> {
  await hintStock(tx, ports.live, operatorId);
  await hintBooking(tx, ports, { id: bookingId, operatorId }, []);
}

/** If the stock has shrunk below its reservations, what is on the shelf goes to whoever of those comes first. */
function findRefusal(stock: StockRow[], uses: Use[], renter: Renter, gear: Gear, nowMs: number): string | null {
  const out = uses.filter((use) => use.isOut);
  const isOnShelf = countFree(stock, out, gear, { fromMs: nowMs, toMs: nowMs + 1 }) > 0;
  if (!isOnShelf) return `There is no ${describeGear(gear)} on the shelf.`;
  const isReserved = renter.owed.some((owed) => isSameGear(owed, gear));
  const unreserved = { fromMs: nowMs, toMs: (isReserved ? renter.startAt : renter.endAt).getTime() };
  return countFree(stock, uses, gear, unreserved) > 0
    ? null
    : `Every ${describeGear(gear)} is reserved for someone else.`;
}

/** All of it or none. What the person already has is left out, so a second tap lends nothing more. */
export async function handOut(
  tx: Tx,
  ports: Ports,
  staff: Staff,
  { participantId, gear }: { participantId: string; gear: readonly Gear[] },
): Promise<void> {
  const { operatorId, userId: outById } = staff;
  const renter = await lockRenter(tx, staff, participantId);
  const now = ports.clock.now();
  if (renter.state !== 'confirmed') throw new AppError('conflict', `${renter.name} has no confirmed seat.`);
  if (renter.endAt <= now) throw new AppError('conflict', 'This departure has ended.');

  const stock = await readStock(tx, operatorId);
  const uses = await readUses(tx, operatorId, { fromMs: now.getTime(), toMs: renter.endAt.getTime() }, now);
  const has = uses.filter((use) => use.isOut && use.participantId === participantId);
  for (const piece of gear.filter((wanted) => !has.some((use) => isSameGear(use, wanted)))) {
    const refusal = isCounted(stock, piece) && findRefusal(stock, uses, renter, piece, now.getTime());
    if (refusal) throw new AppError('conflict', refusal);
    const { slotId, endAt: dueAt } = renter;
    await tx
      .insertInto('gearLoans')
      .values({ id: newId(), ...piece, operatorId, participantId, slotId, outAt: now, outById, dueAt })
      .execute();
  }
  await hintRenter(tx, ports, renter);
}

export async function takeBack(
  tx: Tx,
  ports: Ports,
  staff: Staff,
  { participantId, loanIds }: { participantId: string; loanIds: readonly string[] },
): Promise<void> {
  const renter = await lockRenter(tx, staff, participantId);
  await tx
    .updateTable('gearLoans')
    .set({ returnedAt: ports.clock.now(), returnedById: staff.userId })
    .where('participantId', '=', participantId)
    .where('id', '=', anyOf(loanIds))
    .where('returnedAt', 'is', null)
    .execute();
  await hintRenter(tx, ports, renter);
}
