import { expect, test } from 'vitest';
import { latestConditions } from './conditions.ts';

test('takes the newest value of each reading, and 0 °C is a value', () => {
  const report = { source: 'report', observedAt: '2027-01-02T09:00:00.000Z' } as const;
  const dive = { source: 'dive', observedAt: '2027-01-03T09:00:00.000Z' } as const;

  const conditions = latestConditions([
    { ...dive, waterTempC: 0, visibilityM: null, current: null },
    { ...report, waterTempC: 4, visibilityM: 12, current: null },
  ]);

  expect(conditions).toEqual({
    waterTempC: 0,
    visibilityM: 12,
    current: null,
    updatedAt: dive.observedAt,
    origins: { waterTempC: dive, visibilityM: report },
  });
});
