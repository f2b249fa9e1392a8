import { type Displaced, type Dive, type FieldGroup, gasName, groupsIn } from '@scuba-social/core/logbook';
import type { Quantity, Units } from '@scuba-social/core/units';
import { durationReading, readingLabel, readingOf, siteLabel, startLabel } from '../wording.ts';

type Measure = (quantity: Quantity, value: number | null) => string;

/** A flag cannot lose a conflict, and a visibility is not offered back, so those groups need no words. */
const WORDING: Partial<
  Record<FieldGroup, [subject: string, describe: (dive: Dive, measure: Measure) => string | null]>
> = {
  timing: ['time', (dive) => `${startLabel(dive)}, ${readingLabel(durationReading(dive.durationS))}`],
  depths: [
    'depths',
    (dive, measure) => `Max ${measure('depth', dive.maxDepthM)}, average ${measure('depth', dive.avgDepthM)}`,
  ],
  site: ['site', siteLabel],
  waterTemp: ['water temperature', (dive, measure) => measure('temperature', dive.waterTempC)],
  waterVisibility: ['visibility', (dive, measure) => measure('depth', dive.visibilityM)],
  weights: ['weights', (dive, measure) => measure('weight', dive.weightsKg)],
  notes: ['notes', (dive) => dive.notes],
  trip: ['trip', (dive) => dive.trip],
  tags: ['tags', (dive) => dive.tags.join(', ')],
  profile: ['profile', ({ profile }) => profile && `A profile of ${profile.sampleCount.toLocaleString()} samples`],
  tanks: [
    'tanks',
    (dive, measure) =>
      dive.tanks
        .map(
          (tank) =>
            `${measure('tankSize', tank.volumeL)} ${gasName(tank) ?? ''}, ${measure('pressure', tank.startBar)} to ${measure('pressure', tank.endBar)}`,
        )
        .join('\n'),
  ],
};

export function describeDisplaced(dive: Dive, { values }: Displaced, units: Units): { subject: string; value: string } {
  const [group] = groupsIn(values);
  const [subject = 'dive', describe] = (group && WORDING[group]) ?? [];
  const value = describe?.({ ...dive, ...values }, (quantity, metric) =>
    readingLabel(readingOf(quantity, metric, units)),
  );
  return { subject, value: value || 'Nothing' };
}
