import { type Dive, durationMin } from '@scuba-social/core/logbook';
import { formatQuantity, type Units } from '@scuba-social/core/units';
import { startLabel } from '../logbook/index.ts';

type Summary = Pick<Dive, 'startAt' | 'timeKnown' | 'maxDepthM' | 'durationS'>;

/** "18 m · 45 min", without what is not known. */
function figuresOf({ maxDepthM, durationS }: Summary, units: Units): string {
  const depth = maxDepthM !== null && formatQuantity('depth', maxDepthM, units);
  return [depth, durationS !== null && `${durationMin(durationS)} min`].filter(Boolean).join(' · ');
}

export function summaryOf(dive: Summary, units: Units): string {
  return [startLabel(dive), figuresOf(dive, units)].filter(Boolean).join(' · ');
}

export function sourceOf({ origins: [origin] }: Dive): string {
  return origin ? (origin.computerModel ?? 'Imported') : 'Logged by hand';
}
