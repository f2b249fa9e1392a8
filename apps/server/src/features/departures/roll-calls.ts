import type { DockAction, RollCall } from '@scuba-social/core/departures';
import { anyOf, type Db, type Tx } from '../../infra/index.ts';

/** Kept as staff took it, whatever has since happened to the bookings: it is a safety record. */
export async function recordRollCall(
  tx: Tx,
  { id, slotId, afterDive, present, missing }: Extract<DockAction, { type: 'roll_call' }>,
  by: { byId: string; at: Date },
): Promise<void> {
  await tx
    .insertInto('rollCalls')
    .values({ id, slotId, afterDive, present: JSON.stringify(present), missing: JSON.stringify(missing), ...by })
    .execute();
}

export async function readRollCalls(db: Db, slotIds: readonly string[]): Promise<(RollCall & { slotId: string })[]> {
  const rows = await db
    .selectFrom('rollCalls')
    .leftJoin('users', 'users.id', 'rollCalls.byId')
    .select(['rollCalls.id', 'slotId', 'afterDive', 'present', 'missing', 'at', 'displayName as byName'])
    .where('slotId', '=', anyOf(slotIds))
    .orderBy('afterDive')
    .orderBy('at')
    .orderBy('rollCalls.id')
    .execute();
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

/** False if the action has been seen before. */
export async function noteAction(tx: Tx, { id, slotId }: DockAction): Promise<boolean> {
  const noted = await tx
    .insertInto('dockActions')
    .values({ id, slotId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return noted !== undefined;
}
