import { type WallClock, wallClockSchema, wallClockSeconds } from '@scuba-social/core/common';
import { ensure } from '../computer-error.ts';

/** 2000-01-01, from which several makers count, in seconds since 1970. */
export const YEAR_2000_S = wallClockSeconds('2000-01-01T00:00:00');

interface CalendarTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

export function requireWallClock({ year, month, day, hour, minute }: CalendarTime): WallClock {
  const pad = (value: number): string => String(value).padStart(2, '0');
  const wallClock = `${year}-${pad(month)}-${pad(day)}T${pad(hour)}:${pad(minute)}:00`;
  ensure(wallClockSchema.safeParse(wallClock).success, 'damaged', `${wallClock} is no date`);
  return wallClock;
}
