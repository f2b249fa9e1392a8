import { expect, test } from 'vitest';
import { MACDIVE } from './testing/fixtures.ts';
import { read, readDives, tank } from './testing/read.ts';

test('converts an imperial log and takes 0 for unknown', async () => {
  expect(await read(MACDIVE)).toMatchObject({
    format: 'macdive',
    dives: [
      {
        startAt: '2023-06-10T09:05:00',
        durationS: 2700,
        maxDepthM: 30.48,
        avgDepthM: null,
        waterTempC: 25,
        visibilityM: 15.24,
        weightsKg: expect.closeTo(4.536),
        siteName: 'Molasses',
        position: null,
        notes: '<b>Big</b> & blue',
        tags: ['reef', 'Boat'],
        buddies: ['Ben'],
        tanks: [tank({ name: 'AL80', volumeL: 10.7, startBar: expect.closeTo(206.84), o2Pct: 32 })],
        samples: [{ tSec: 30, depthM: 3.048, tempC: null }],
      },
    ],
  });
});

test('reads a twin set in a metric log whose working pressure is in psi', async () => {
  const [dive] = await readDives(
    MACDIVE.replace('Imperial', 'Metric').replace('77.4', '12').replace('<double>0', '<double>1'),
  );

  expect(dive).toMatchObject({ maxDepthM: 100, tanks: [{ volumeL: 24 }] });
});

test('does not guess at units that it does not know', async () => {
  expect(await read(MACDIVE.replace('Imperial', 'Nautical'))).toMatchObject({
    status: 'failed',
    cause: expect.stringContaining('"Nautical"'),
  });
});
