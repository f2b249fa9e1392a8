import * as z from 'zod';

/** What a clock on the wall showed, `YYYY-MM-DDTHH:MM:SS`. It is no instant: never hand it to `new Date`. */
export type WallClock = string;

export const wallClockSchema = z.iso
  .datetime({ local: true, precision: 0, error: 'Enter a valid date and time.' })
  .length(19, 'Enter a valid date and time.')
  // ISO 8601 has a year 0, and PostgreSQL has none.
  .refine((wallClock) => !wallClock.startsWith('0000'), 'Enter a valid date and time.');

/** Seconds on a time line with no zones, for differences and ordering. */
export function wallClockSeconds(wallClock: WallClock): number {
  return Date.parse(`${wallClock}Z`) / 1000;
}

export function wallClockFromSeconds(seconds: number): WallClock {
  return new Date(seconds * 1000).toISOString().slice(0, 19);
}

export function shiftWallClock(wallClock: WallClock, seconds: number): WallClock {
  return wallClockFromSeconds(wallClockSeconds(wallClock) + seconds);
}

/** What clocks `utcOffsetMin` east of UTC show at an instant. */
export function wallClockAt(instant: Date, utcOffsetMin: number): WallClock {
  return wallClockFromSeconds(instant.getTime() / 1000 + utcOffsetMin * 60);
}
