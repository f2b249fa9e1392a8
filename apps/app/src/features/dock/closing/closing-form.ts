import { shiftWallClock } from '@scuba-social/core/common';
import { type BoatDive, closingSchema, type Manifest } from '@scuba-social/core/departures';
import { wallClockIn } from '@scuba-social/core/offerings';
import type { Current } from '@scuba-social/core/sites';
import { parseTypedNumber, type Units, unitOf } from '@scuba-social/core/units';
import * as z from 'zod';

const RIDE_OUT_S = 30 * 60;
const DIVE_AND_INTERVAL_S = 105 * 60;

/** Under the names of `BoatDive`, so that its errors and the server's land beside the right field. */
export interface TypedDive extends Pick<BoatDive, 'siteId' | 'siteName' | 'guide' | 'satOutIds'> {
  day: string;
  /** HH:MM. */
  startAt: string;
  durationMin: string;
  waterTempC: string;
  visibilityM: string;
  current: Current | null;
}

export interface TypedClosing {
  dives: TypedDive[];
}

export function typedClosingSchema(units: Units) {
  function metric(typed: string, quantity: 'temperature' | 'depth'): number | null {
    const value = parseTypedNumber(typed);
    return value === null ? null : unitOf(quantity, units).toMetric(value);
  }
  const toDive = ({ day, ...typed }: TypedDive): z.input<typeof closingSchema>['dives'][number] => ({
    ...typed,
    startAt: `${day}T${typed.startAt}:00`,
    durationMin: parseTypedNumber(typed.durationMin) ?? Number.NaN,
    waterTempC: metric(typed.waterTempC, 'temperature'),
    visibilityM: metric(typed.visibilityM, 'depth'),
  });
  return z
    .custom<TypedClosing>()
    .transform(({ dives }) => ({ dives: dives.map(toDive) }))
    .pipe(closingSchema);
}

const startingAt = (wallClock: string): Pick<TypedDive, 'day' | 'startAt'> => ({
  day: wallClock.slice(0, 10),
  startAt: wallClock.slice(11, 16),
});

/** The next dive starts from the one before it, or the first from the departure. */
export function nextDive({ departure }: Manifest, before: TypedDive | undefined): TypedDive {
  if (before?.day && before.startAt) {
    return {
      ...before,
      satOutIds: [],
      ...startingAt(shiftWallClock(`${before.day}T${before.startAt}:00`, DIVE_AND_INTERVAL_S)),
    };
  }
  return {
    ...startingAt(shiftWallClock(wallClockIn(new Date(departure.startAt), departure.timeZone), RIDE_OUT_S)),
    ...{ siteId: departure.site?.id ?? null, siteName: departure.site?.name ?? '', guide: departure.crew[0] ?? '' },
    ...{ durationMin: '', waterTempC: '', visibilityM: '', current: null, satOutIds: [] },
  };
}

/** As many as the roll calls say were made, and at least one. */
export function expectedDives(manifest: Manifest): TypedDive[] {
  const count = Math.max(1, ...manifest.rollCalls.map(({ afterDive }) => afterDive));
  const dives: TypedDive[] = [];
  while (dives.length < count) dives.push(nextDive(manifest, dives.at(-1)));
  return dives;
}
