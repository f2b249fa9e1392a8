import { expect, test } from 'vitest';
import { newId } from '../common/index.ts';
import { displayValue, feetToMetres, psiToBar } from '../units/index.ts';
import { sacLitresPerMin } from './figures.ts';
import { makeProfile } from './profile.ts';
import { computeStatistics } from './statistics.ts';
import { aDive, aTank, someSamples } from './testing/index.ts';

test('SAC of 170 bar from 11.1 L in 42 min at 20.3 m is 14.8 L/min', () => {
  const dive = aDive({ durationS: 42 * 60, avgDepthM: 20.3, tanks: [aTank({ startBar: 200, endBar: 30 })] });
  expect(sacLitresPerMin(dive)).toBeCloseTo(14.8, 1);
});

test('SAC of an AL80 from 3000 to 1000 psi in 45 min at 60 ft is 0.42 cu ft/min', () => {
  const tanks = [aTank({ startBar: psiToBar(3000), endBar: psiToBar(1000) })];
  const sac = sacLitresPerMin(aDive({ avgDepthM: feetToMetres(60), tanks })) ?? 0;
  expect([displayValue('sac', sac, 'metric'), displayValue('sac', sac, 'imperial')]).toEqual([12, 0.42]);
});

test('SAC takes its depth from the samples, never from the maximum, and needs the size of every tank used', () => {
  const profile = makeProfile(someSamples(), 2700)?.summary;
  expect(profile?.avgDepthM).toBeCloseTo((18 * 2) / Math.PI, 1);
  expect(sacLitresPerMin(aDive({ profile, tanks: [aTank(), aTank()] }))).toBeCloseTo(34.5, 1);
  expect(sacLitresPerMin(aDive({ tanks: [aTank()] }))).toBeNull();
  expect(sacLitresPerMin(aDive({ profile, tanks: [aTank(), aTank({ volumeL: null })] }))).toBeNull();
});

test('sums whole minutes, counts months by wall clock, and leaves out drafts and the bin', () => {
  const statistics = computeStatistics(
    [
      aDive({ startAt: '2026-04-01T07:30:00', utcOffsetMin: 540, durationS: 2670 }),
      aDive({ startAt: '2026-04-30T23:30:00', utcOffsetMin: -600, durationS: 2670, maxDepthM: 31 }),
      aDive({ draft: true, maxDepthM: 655 }),
      aDive({ binned: true, maxDepthM: 60 }),
    ],
    'metric',
  );
  expect(statistics).toMatchObject({ diveCount: 2, bottomTimeMin: 90, deepest: { maxDepthM: 31 } });
  expect(statistics.divesPerMonth.get(2026)).toEqual([0, 0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('puts 30.48 m in the bar that starts at 100 ft', () => {
  const { depthHistogram } = computeStatistics([aDive({ maxDepthM: 30.48 })], 'imperial');
  expect(depthHistogram.at(-1)).toEqual({ from: 100, to: 120, diveCount: 1 });
});

test('lists a species once, from the first dive on which it was seen', () => {
  const seen = (commonName) => ({ id: newId(), speciesKey: null, scientificName: null, commonName, count: 3 });
  const log = [
    aDive({ sightings: [seen('Mérou'), seen('mérou')] }),
    aDive({ startAt: '2026-05-01T09:00:00', sightings: [seen('Merou')] }),
  ];
  expect(computeStatistics(log, 'metric').lifeList).toMatchObject([
    { diveCount: 2, firstSeenAt: '2026-04-01T09:00:00' },
  ]);
});
