import { wallClockSeconds } from '@scuba-social/core/common';
import type { BoatDive, Closing } from '@scuba-social/core/departures';
import { AppError } from '@scuba-social/core/errors';
import { instantIn, wallClockIn } from '@scuba-social/core/offerings';
import type { LockedSlot } from '../../features/bookings/index.ts';
import { lockDeparture, recordBoatDives, recordOnDepartures } from '../../features/departures/index.ts';
import { type OperatorViewer, requireOperator } from '../../features/operators/index.ts';
import { requireListedSite } from '../../features/sites/index.ts';
import { MINUTE_S, type Services, type Tx } from '../../infra/index.ts';
import { writeLogs } from './write-logs.ts';

/** Boats leave early and come back late, so a dive is held to the departure's days and not to its hours. */
function findTimeProblem(
  dive: BoatDive,
  others: BoatDive[],
  slot: LockedSlot,
  timeZone: string,
  now: Date,
): string | null {
  const dayOf = (wallClock: string): string => wallClock.slice(0, 10);
  const day = dayOf(dive.startAt);
  if (day < dayOf(wallClockIn(slot.startAt, timeZone)) || day > dayOf(wallClockIn(slot.endAt, timeZone))) {
    return 'The departure did not run on this day.';
  }
  if (instantIn(dive.startAt, timeZone) > now) return 'A dive cannot start in the future.';
  const startsWithin = (one: BoatDive, other: BoatDive): boolean => {
    const laterS = wallClockSeconds(one.startAt) - wallClockSeconds(other.startAt);
    return laterS >= 0 && laterS < other.durationMin * MINUTE_S;
  };
  // Two groups can be down at once, as long as nobody is in both.
  const isSameGroup = (other: BoatDive): boolean => other.satOutIds.length + dive.satOutIds.length === 0;
  return others.some((other) => isSameGroup(other) && startsWithin(dive, other))
    ? 'This starts before another dive has ended.'
    : null;
}

/** Records the dives and offers them to the divers. What a shop has stamped is final, so it closes only once. */
export async function closeDeparture(
  tx: Tx,
  services: Services,
  { operatorId, userId }: OperatorViewer,
  slotId: string,
  closing: Closing,
): Promise<void> {
  const slot = await lockDeparture(tx, { operatorId, slotId });
  const now = services.clock.now();
  if (slot.isClosed) throw new AppError('conflict', 'This departure is already closed.');
  if (slot.cancelledAt) throw new AppError('conflict', 'This departure is cancelled.');
  if (slot.startAt > now) throw new AppError('conflict', 'This departure has not left yet.');

  const { timeZone } = await requireOperator(tx, operatorId);
  const dives: BoatDive[] = [];
  for (const [index, dive] of closing.dives.entries()) {
    const problem = findTimeProblem(dive, closing.dives.toSpliced(index, 1), slot, timeZone, now);
    if (problem) throw new AppError('invalid_input', problem, { fields: { [`dives.${index}.startAt`]: problem } });
    dives.push(dive.siteId ? { ...dive, siteName: (await requireListedSite(tx, dive.siteId)).name } : dive);
  }
  await recordBoatDives(tx, slotId, dives);
  await recordOnDepartures(tx, services.live, { operatorId, slotIds: [slotId] }, { closedAt: now, closedById: userId });
  await writeLogs(tx, services, { operatorId, slotId });
}
