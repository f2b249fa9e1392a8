import { tzOffset } from '@date-fns/tz';
import { shiftWallClock, type WallClock, wallClockAt, wallClockSeconds } from '../common/index.ts';
import type { Schedule, SlotInput } from './slot.ts';

const DAY_S = 86_400;

export interface Period {
  startAt: Date;
  endAt: Date;
}

export function wallClockIn(instant: Date, timeZone: string): WallClock {
  return wallClockAt(instant, tzOffset(timeZone, instant));
}

/**
 * When clocks in a zone show this time. As in calendars (RFC 5545), a time that the clocks show twice is the first,
 * and one that they skip is read by the offset from before the change. TZDate would decide both by the device's zone.
 */
export function instantIn(wallClock: WallClock, timeZone: string): Date {
  const seconds = wallClockSeconds(wallClock);
  const byOffsetOf = (days: number): Date =>
    new Date((seconds - tzOffset(timeZone, new Date((seconds + days * DAY_S) * 1000)) * 60) * 1000);
  const candidates = [byOffsetOf(-1), byOffsetOf(1)] as const;
  return candidates.find((instant) => wallClockIn(instant, timeZone) === wallClock) ?? candidates[0];
}

export function periodIn({ start, end }: Pick<SlotInput, 'start' | 'end'>, timeZone: string): Period {
  return { startAt: instantIn(start, timeZone), endAt: instantIn(end, timeZone) };
}

/** 0 is Sunday. */
export function weekdayOf(wallClock: WallClock): number {
  return new Date(wallClockSeconds(wallClock) * 1000).getUTCDay();
}

/** Repeats by the wall clock, so that an 08:00 boat leaves at 08:00 on both sides of a clock change. */
export function expandSchedule({ start, end, repeat }: Omit<Schedule, 'capacity'>, timeZone: string): Period[] {
  if (!repeat) return [periodIn({ start, end }, timeZone)];
  const periods: Period[] = [];
  for (let shiftS = 0; shiftWallClock(start, shiftS).slice(0, 10) <= repeat.until; shiftS += DAY_S) {
    const shifted = { start: shiftWallClock(start, shiftS), end: shiftWallClock(end, shiftS) };
    if (repeat.weekdays.includes(weekdayOf(shifted.start))) periods.push(periodIn(shifted, timeZone));
  }
  return periods;
}

/** The day that it is in a zone, as `YYYY-MM-DD`. */
export function dayIn(instant: Date, timeZone: string): string {
  return wallClockIn(instant, timeZone).slice(0, 10);
}

export function shiftDay(day: string, days: number): string {
  return shiftWallClock(`${day}T00:00:00`, days * DAY_S).slice(0, 10);
}

/** How many days later `to` is than `from`. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / 1000 / DAY_S;
}

/** Monday to Sunday. */
export function weekOf(day: string): string[] {
  const sinceMonday = (weekdayOf(`${day}T00:00:00`) + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index - sinceMonday));
}

/** The weeks that touch a month, given as `YYYY-MM`. */
export function weeksOf(month: string): string[][] {
  const weeks = Array.from({ length: 6 }, (_, index) => weekOf(shiftDay(`${month}-01`, 7 * index)));
  return weeks.filter((week) => week.some((day) => day.startsWith(month)));
}
