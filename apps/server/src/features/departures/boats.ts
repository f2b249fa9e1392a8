import { newId } from '@scuba-social/core/common';
import { type Assignment, type Boat, type BoatInput, MAX_BOATS } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import type { Db, Services, Tx } from '../../infra/index.ts';
import { lockSlots, requireBoatHolds } from '../bookings/index.ts';
import { putOnBoat, slotIdsInScope } from '../offerings/index.ts';
import { type DepartureRef, hintDepartures, recordOnDepartures, requireOwnSlot } from './calendar.ts';

type Ports = Pick<Services, 'clock' | 'live'>;

interface BoatRef {
  operatorId: string;
  boatId: string;
}

export function listBoats(db: Db, operatorId: string): Promise<Boat[]> {
  return db
    .selectFrom('boats')
    .select(['id', 'name', 'seats'])
    .where('operatorId', '=', operatorId)
    .orderBy('id')
    .execute();
}

async function requireOwnBoat(db: Db, { operatorId, boatId }: BoatRef): Promise<void> {
  if (!(await listBoats(db, operatorId)).some(({ id }) => id === boatId)) throw new AppError('not_found');
}

export async function addBoat(tx: Tx, { live }: Ports, operatorId: string, input: BoatInput): Promise<Boat> {
  if ((await listBoats(tx, operatorId)).length >= MAX_BOATS) {
    throw new AppError('invalid_input', `A shop can have at most ${MAX_BOATS} boats.`);
  }
  const boat = { id: newId(), ...input };
  await tx
    .insertInto('boats')
    .values({ ...boat, operatorId })
    .execute();
  await hintDepartures(tx, live, operatorId);
  return boat;
}

/** The update takes the lock that bookings take, so no seat is sold between it and the count. */
export async function changeBoat(tx: Tx, { clock, live }: Ports, ref: BoatRef, input: BoatInput): Promise<void> {
  await requireOwnBoat(tx, ref);
  await tx.updateTable('boats').set(input).where('id', '=', ref.boatId).execute();
  await requireBoatHolds(tx, ref.boatId, clock.now());
  await hintDepartures(tx, live, ref.operatorId);
}

/** A boat that has sailed stays, so that old manifests still name it. */
export async function removeBoat(tx: Tx, { live }: Ports, ref: BoatRef): Promise<void> {
  await requireOwnBoat(tx, ref);
  await tx.selectFrom('boats').select('id').where('id', '=', ref.boatId).forUpdate().execute();
  if (await tx.selectFrom('slots').select('id').where('boatId', '=', ref.boatId).limit(1).executeTakeFirst()) {
    throw new AppError('conflict', 'This boat has departures, so it cannot be removed.');
  }
  await tx.deleteFrom('boats').where('id', '=', ref.boatId).execute();
  await hintDepartures(tx, live, ref.operatorId);
}

export async function assignBoatAndCrew(
  tx: Tx,
  { clock, live }: Ports,
  ref: DepartureRef,
  { boatId, crew, scope }: Assignment,
): Promise<void> {
  const { operatorId, slotId } = ref;
  await requireOwnSlot(tx, ref);
  if (boatId) await requireOwnBoat(tx, { operatorId, boatId });
  const slotIds = await slotIdsInScope(tx, slotId, scope);
  if (slotIds.length === 0) throw new AppError('conflict', 'This departure is cancelled.');
  await putOnBoat(tx, live, await lockSlots(tx, slotIds, boatId), boatId);
  if (boatId) await requireBoatHolds(tx, boatId, clock.now());
  await recordOnDepartures(tx, live, { operatorId, slotIds }, { crew });
}
