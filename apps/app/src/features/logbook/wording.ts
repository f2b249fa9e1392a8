import { type Dive, durationMin } from '@scuba-social/core/logbook';
import { displayValue, type Quantity, type Units, unitOf } from '@scuba-social/core/units';
import { type DateStyle, formatWallClock } from '../../ui/index.ts';

const UNKNOWN = '–';

export function siteLabel(dive: Pick<Dive, 'siteName'>): string {
  return dive.siteName || 'Unnamed site';
}

export function startLabel(dive: Pick<Dive, 'startAt' | 'timeKnown'>, style: DateStyle = 'date'): string {
  const date = formatWallClock(dive.startAt, style);
  return dive.timeKnown ? `${date} · ${formatWallClock(dive.startAt, 'time')}` : date;
}

export function diveCountLabel(count: number): string {
  return `${count.toLocaleString()} ${count === 1 ? 'dive' : 'dives'}`;
}

/** The `value` and `unit` of a Figure. */
export interface Reading {
  value: string | number;
  unit?: string;
}

export function readingOf(quantity: Quantity, metricValue: number | null, units: Units): Reading {
  if (metricValue === null) return { value: UNKNOWN };
  return { value: displayValue(quantity, metricValue, units), unit: unitOf(quantity, units).symbol };
}

export function durationReading(durationS: number | null): Reading {
  return durationS === null ? { value: UNKNOWN } : { value: durationMin(durationS), unit: 'min' };
}

/** Minutes up to two hours, and hours from there. */
export function totalTimeReading(minutes: number): Reading {
  if (minutes < 120) return { value: minutes, unit: 'min' };
  const hours = Math.floor(minutes / 60).toLocaleString();
  return { value: `${hours}:${String(minutes % 60).padStart(2, '0')}`, unit: 'h' };
}

export function readingLabel({ value, unit }: Reading): string {
  return [value.toLocaleString(), unit].filter(Boolean).join(' ');
}
