import { newId, type Visibility, wallClockAt, wallClockSeconds } from '@scuba-social/core/common';
import { type Dive, makeDive } from '@scuba-social/core/logbook';

/** A dive is usually logged about an hour after it began. */
const STARTED_AGO_MS = 60 * 60_000;
const START_STEP_MS = 5 * 60_000;
/** A dive this soon after the last one is taken to be on the same trip. */
const SAME_TRIP_S = 3 * 86_400;

const deviceOffsetMin = (now: Date): number => 0 - now.getTimezoneOffset();

/** Starts from the gear of the last dive. */
export function newDive(last: Dive | undefined, visibility: Visibility, now: Date): Dive {
  const start = new Date(Math.floor((now.getTime() - STARTED_AGO_MS) / START_STEP_MS) * START_STEP_MS);
  const startAt = wallClockAt(start, deviceOffsetMin(now));
  const onSameTrip = last && wallClockSeconds(startAt) - wallClockSeconds(last.startAt) < SAME_TRIP_S;
  return makeDive({
    id: newId(),
    startAt,
    visibility,
    tanks: last?.tanks.map((tank) => ({ ...tank, startBar: null, endBar: null })) ?? [],
    weightsKg: last?.weightsKg ?? null,
    trip: onSameTrip ? last.trip : null,
  });
}

/** Today's dive was made where the device is. Of any other day, the zone is unknown. */
export function withDeviceOffset(dive: Dive, now: Date): Dive {
  const today = wallClockAt(now, deviceOffsetMin(now)).slice(0, 10);
  return { ...dive, utcOffsetMin: dive.timeKnown && dive.startAt.startsWith(today) ? deviceOffsetMin(now) : null };
}
