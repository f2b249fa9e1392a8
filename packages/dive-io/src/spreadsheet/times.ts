import { parseMetric, parseNumber } from './measures.ts';
import type { Unit } from './units.ts';

export const DAY_S = 86_400;

const CLOCK =
  /^(\d{1,2})(?:(?:[:.]| ?h ?)(\d{2})?(?:[:.](\d{2})(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?|h|hrs?|uhr|uur)?$/;
const MILITARY = /^(\d{1,2})(\d{2})(?: ?h(?:rs)?)?$/;

/** Seconds after midnight of `14:05`, `2:05 pm`, `14h05`, `14.05 Uhr`, `1405`, or a spreadsheet's fraction of a day. */
export function parseTimeOfDay(plain: string): number | undefined {
  if (/^0?[.,]\d{3,}$/.test(plain)) return Math.round((parseNumber(plain) ?? 0) * DAY_S) % DAY_S;
  if (/^\d{1,2}$/.test(plain)) return undefined;
  const [, hours, minutes = '0', seconds = '0', half] = MILITARY.exec(plain) ?? CLOCK.exec(plain) ?? [];
  if (hours === undefined || Number(hours) > 23 || Number(minutes) > 59 || Number(seconds) > 59) return undefined;
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return hour * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Minutes east of UTC of `+02:00`, `UTC-5`, `-0330` or `5.5`. */
export function parseUtcOffset(plain: string): number | undefined {
  if (/^(utc|gmt|z)$/.test(plain)) return 0;
  const [, sign, hours, minutes = '0'] =
    /^(?:utc|gmt|')? ?([+-]?)(\d{1,2}(?:[.,]\d+)?)(?::?(\d{2}))?$/.exec(plain) ?? [];
  if (hours === undefined) return undefined;
  const offset = Math.round((parseNumber(hours) ?? 0) * 60) + Number(minutes);
  if (offset > 14 * 60) return undefined;
  return sign === '-' ? 0 - offset : offset;
}

export const COLON_DURATION = /^(\d+):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))? ?([a-z]*)$/;
const SPELLED_DURATION =
  /^(?:pt)?(?:(\d+) ?(?:h|hrs?|hours?|std)\.?,? ?)?(?:(\d+) ?(?:m|mn|mins?|minutes?|['’′]|$)\.?,? ?)?(?:(\d+) ?(?:s|secs?|seconds?|sek|"|''|′′)?)?$/;
/** A spreadsheet program that is given 52:00 takes it for hours and saves 52:00:00. No dive lasts this many. */
const MIN_MISREAD_HOURS = 10;

/** Seconds of `45`, `45 min`, `1h05`, `0:45:10` or `45:10`, in which the first figure is in the column's unit. */
export function parseDuration(plain: string, unit: Unit): number | undefined {
  const [, first, second, third, suffix] = COLON_DURATION.exec(plain) ?? [];
  if (first !== undefined) {
    const sixtieths = Number(first) * 60 + Number(second);
    if (third === undefined) return (suffix ? suffix.startsWith('h') : unit === 'h') ? sixtieths * 60 : sixtieths;
    if (Number(first) >= MIN_MISREAD_HOURS && Number(third) === 0 && unit !== 'h') return sixtieths;
    return Math.round(sixtieths * 60 + (parseNumber(third) ?? 0));
  }
  const seconds = parseMetric(plain, unit);
  if (seconds !== undefined) return Math.round(seconds);
  const [, hours, minutes, rest] = SPELLED_DURATION.exec(plain) ?? [];
  if (hours === undefined && minutes === undefined) return undefined;
  return Number(hours ?? 0) * 3600 + Number(minutes ?? 0) * 60 + Number(rest ?? 0);
}
