import { wallClockFromSeconds } from '@scuba-social/core/common';
import { parseNumber } from './measures.ts';
import { DAY_S, parseTimeOfDay, parseUtcOffset } from './times.ts';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface SheetDate {
  /** Midnight, as `wallClockSeconds` counts. */
  dayS: number;
  timeS: number | undefined;
  utcOffsetMin: number | undefined;
}

const MONTHS = [
  'january januar janner janvier enero gennaio januari janeiro stycznia styczen',
  'february februar fevrier febrero febbraio februari fevereiro lutego luty',
  'march marz maerz mrz mars marzo maart mrt marco marts marca marzec',
  'april avril abril aprile kwietnia kwiecien',
  'may mai mayo maggio mei maio maja',
  'june juni juin junio giugno junho czerwca czerwiec',
  'july juli juillet julio luglio julho lipca lipiec',
  'august aout agosto augustus augusti sierpnia sierpien',
  'september septembre septiembre settembre setembro wrzesnia wrzesien',
  'october oktober octobre octubre ottobre outubro pazdziernika',
  'november novembre noviembre novembro listopada',
  'december dezember decembre diciembre dicembre dezembro desember grudnia grudzien',
].map((names) => names.split(' '));

/** Two-digit years below this are in the 2000s. */
const CENTURY_PIVOT = 60;
/** Spreadsheet programs count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;

function dayOf(year: string, month: number, day: number): number | undefined {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const fullYear = year.length === 4 ? Number(year) : Number(year) + (Number(year) < CENTURY_PIVOT ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day && fullYear >= 1900;
  return exists ? date.getTime() / 1000 : undefined;
}

function monthNamedIn(text: string): number | undefined {
  // The last, because a weekday stands before the month and can look like one: "mar. 6 juin".
  return (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1)
    .filter((month) => month > 0)
    .at(-1);
}

const NUMERIC_DAY = /^(?:[a-z]+\.?,? )?(\d{1,4}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?'?(\d{1,4})\.?(?:,? \(?[a-z]+\)?)?$/;

function parseDay(text: string, order: DateOrder): number | undefined {
  const [, a, b = '', c = ''] = NUMERIC_DAY.exec(text) ?? /^(\d{4})(\d{2})(\d{2})$/.exec(text) ?? [];
  if (a !== undefined) {
    if (a.length === 4 || order === 'ymd') return dayOf(a, Number(b), Number(c));
    return order === 'dmy' ? dayOf(c, Number(b), Number(a)) : dayOf(c, Number(a), Number(b));
  }
  const month = monthNamedIn(text);
  const [first, second, ...more] = text.match(/\d+/g) ?? [];
  if (month === undefined || first === undefined || second === undefined || more.length > 0) return undefined;
  return first.length === 4 ? dayOf(first, month, Number(second)) : dayOf(second, month, Number(first));
}

const TIME_PART =
  /(?:(?<=\d)t|,? (?:(?:at|um|a|-|@) )?)(\d{1,2}[:h]\d{2}(?::\d{2}(?:[.,]\d+)?)?(?: ?[ap]\.? ?m\.?| uhr)?) ?(?:z|(?:utc|gmt)? ?([+-]\d{1,2}(?::?\d{2})?)?)$/;

/** Reads a date, with its time where the cell has one. `order` applies only where the spelling leaves it open. */
export function parseDate(plain: string, order: DateOrder): SheetDate | undefined {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(plain)) {
    const seconds = Math.round(((parseNumber(plain) ?? 0) - SERIAL_OF_1970) * DAY_S);
    const dayS = Math.floor(seconds / DAY_S) * DAY_S;
    return { dayS, timeS: seconds - dayS || undefined, utcOffsetMin: undefined };
  }
  const time = TIME_PART.exec(plain);
  const dayS = parseDay(plain.slice(0, time?.index), order);
  const timeS = time?.[1] === undefined ? undefined : parseTimeOfDay(time[1]);
  if (dayS === undefined || (time && timeS === undefined)) return undefined;
  // Programs write midnight where they know no time.
  return { dayS, timeS: timeS || undefined, utcOffsetMin: time?.[2] ? parseUtcOffset(time[2]) : undefined };
}

/** A date that a person would take for one, which a bare serial number is not. */
export function looksLikeDate(plain: string): boolean {
  return !/^[\d.,]{1,7}$|^\d+[.,]\d+$/.test(plain) && DATE_ORDERS.some((order) => parseDate(plain, order));
}

export type DateOrderFinding =
  | { kind: 'settled'; order: DateOrder | null }
  | { kind: 'open'; example: string; readings: { order: DateOrder; date: string }[] };

/** Settles the order over a whole column. It is `null` where every date spells its order out. */
export function findDateOrder(values: string[]): DateOrderFinding {
  const unspelled = [...new Set(values)]
    .map((text) => ({ text, days: DATE_ORDERS.map((order) => parseDate(text, order)?.dayS) }))
    .filter(({ days }) => new Set(days).size > 1);
  if (unspelled.length === 0) return { kind: 'settled', order: null };

  const readBy = (order: DateOrder, days: (number | undefined)[]): number | undefined =>
    days[DATE_ORDERS.indexOf(order)];
  const fitsAll = DATE_ORDERS.filter((order) => unspelled.every(({ days }) => readBy(order, days) !== undefined));
  const usual: DateOrder[] = fitsAll.filter((order) => order !== 'ymd');
  // A two-digit year comes first only with dashes, and dots are written only where the day comes first.
  const isDashed = unspelled.every(({ text }) => /^\d\d-\d\d-/.test(text));
  const isDotted = unspelled.every(({ text }) => /\d\. ?\d+\./.test(text));
  if (isDotted && usual.includes('dmy')) return { kind: 'settled', order: 'dmy' };
  let orders = isDashed || usual.length === 0 ? fitsAll : usual;
  // No order fits every row: the column mixes them.
  if (orders.length === 0) orders = ['dmy', 'mdy'];

  const differing = unspelled.filter(({ days }) => new Set(orders.map((order) => readBy(order, days))).size > 1);
  const example =
    differing.find(({ days }) => orders.every((order) => readBy(order, days) !== undefined)) ?? differing[0];
  if (!example) return { kind: 'settled', order: orders[0] ?? null };
  const readings = orders.map((order) => {
    const dayS = readBy(order, example.days);
    return { order, date: dayS === undefined ? 'no date' : wallClockFromSeconds(dayS).slice(0, 10) };
  });
  return { kind: 'open', example: example.text, readings };
}
