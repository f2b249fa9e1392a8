import { type WallClock, wallClockSchema } from '@scuba-social/core/common';
import { diveFieldsSchema, type ImportedDive } from '@scuba-social/core/logbook';
import { quote } from './entry.ts';
import { unreadable } from './log.ts';

export type Start = Pick<ImportedDive, 'startAt' | 'timeKnown' | 'utcOffsetMin'>;

const DATE = /(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)/;
const TIME = /(\d\d?):?(\d\d)(?::?(\d\d)(?:[.,]\d+)?)?/;
const OFFSET = /Z|UTC|([-+])(\d\d)(?::?(\d\d))?/;
const TIMESTAMP = new RegExp(`^${DATE.source}(?:[T ]?${TIME.source})? ?(?:${OFFSET.source})?$`, 'i');

const pad = (digits = ''): string => digits.padStart(2, '0');

export function isUtcOffset(minutes: number): boolean {
  return diveFieldsSchema.shape.utcOffsetMin.safeParse(minutes).success;
}

/**
 * Reads a year-first timestamp, with or without separators. `Z` gives no offset: exporters put it after the computer's
 * wall clock, and even a true one would not say where the dive was.
 */
export function findStart(text: string): Start | null {
  const [, year, month, day, hour, minute, second, sign, offsetHours, offsetMinutes] =
    TIMESTAMP.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  const startAt: WallClock = `${year}-${pad(month)}-${pad(day)}T${pad(hour)}:${pad(minute)}:${pad(second)}`;
  if (!wallClockSchema.safeParse(startAt).success) return null;
  const offsetMin = (Number(offsetHours) * 60 + Number(offsetMinutes ?? 0)) * (sign === '-' ? -1 : 1) + 0;
  return { startAt, timeKnown: hour !== undefined, utcOffsetMin: isUtcOffset(offsetMin) ? offsetMin : null };
}

export function requireStart(text: string | null | undefined): Start {
  if (!text?.trim()) throw unreadable('It has no date.');
  const start = findStart(text);
  if (!start) throw unreadable(`The date ${quote(text)} could not be read.`);
  return start;
}
