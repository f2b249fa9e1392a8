import { counted } from './counts.ts';

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const STYLES = {
  date: DATE,
  longDate: { ...DATE, weekday: 'long', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time: TIME,
  dateTime: { ...DATE, ...TIME },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// Building a formatter costs far more than using one, and a list formats a date on every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A moment in time, in the reader's locale, and in their time zone unless an IANA zone is given. */
export function formatInstant(
  instant: Date | string | number,
  style: DateStyle = 'dateTime',
  timeZone?: string,
): string {
  const key = `${style} ${timeZone}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** 'YYYY-MM', 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:MM[:SS]' in the reader's locale. It reads the same in every time zone. */
export function formatWallClock(wallClock: string, style: DateStyle = 'date'): string {
  return formatInstant(wallClock.includes('T') ? `${wallClock}Z` : wallClock, style, 'UTC');
}

/** What the device's clock shows at `instant`, as 'YYYY-MM-DDTHH:MM'. */
export function wallClockOf(instant: Date): string {
  return new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

const AGE_STEPS = [
  ['day', 86_400_000],
  ['hour', 3_600_000],
  ['minute', 60_000],
] as const;

/** "Just now", "5 minutes ago" or "3 days ago". */
export function formatAge(instant: Date | string, now: Date = new Date()): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  const step = AGE_STEPS.find(([, ms]) => ageMs >= ms);
  return step ? `${counted(Math.floor(ageMs / step[1]), step[0])} ago` : 'Just now';
}
