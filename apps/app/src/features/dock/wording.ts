import type { Check, LogSummary, PlannedDeparture, RollCall } from '@scuba-social/core/departures';
import { counted, formatInstant, formatWallClock } from '../../ui/index.ts';
import { describeSlot } from '../offerings/index.ts';

export const CHECK_HEADINGS: Record<Check['kind'], string> = {
  payment: 'Payment',
  certification: 'Certification',
  waiver: 'Waiver',
  medical: 'Medical',
  rental: 'Gear',
  contact: 'Emergency contact',
};

export const people = (count: number): string => counted(count, 'person', 'people');

export const timeOf = ({ timeZone }: PlannedDeparture, instant: string): string =>
  formatInstant(instant, 'time', timeZone);

export function describeWhen(departure: PlannedDeparture): string {
  const { days, hours } = describeSlot(departure);
  return `${days} · ${hours}`;
}

export function describeBoatAndCrew({ boat, crew }: PlannedDeparture): string {
  return [boat?.name, crew.join(', ')].filter(Boolean).join(' · ');
}

export function describeLog({ stamped, selfLogged, lastDiveOn }: LogSummary): string {
  const last = lastDiveOn ? `last dive ${formatWallClock(lastDiveOn)}` : 'no dive logged';
  return `${stamped.toLocaleString()} stamped, ${selfLogged.toLocaleString()} self-logged; ${last}`;
}

export function describeCount({ present, missing }: RollCall): string {
  const count = `${present.length} of ${present.length + missing.length}`;
  return missing.length > 0 ? `${count}. Missing: ${missing.map(({ name }) => name).join(', ')}` : count;
}

export function describeRecord(departure: PlannedDeparture, name: string | null, at: string): string {
  return `${timeOf(departure, at)} by ${name ?? 'former staff'}`;
}
