import { expect, test } from 'vitest';
import { DL7 } from './testing/fixtures.ts';
import { read, tank } from './testing/read.ts';

test('reads imperial dives, skips filler rows and gives the site only to its own dive', async () => {
  expect(await read(DL7)).toMatchObject({
    format: 'dl7',
    dives: [
      {
        startAt: '2015-08-17T23:42:00',
        durationS: 2700,
        maxDepthM: 15.24,
        waterTempC: 20,
        siteName: 'Hol Chan, south',
        position: { lat: 17.5, lng: -87.75 },
        computerSerial: '4711',
        tanks: [
          tank({
            name: 'Alu 80',
            volumeL: 10.7,
            o2Pct: 32,
            startBar: expect.closeTo(200),
            endBar: expect.closeTo(100),
          }),
        ],
        samples: [{ tSec: 4, depthM: 3.048, tempC: 25 }, { tSec: 60, tempC: 25 }, { tSec: 120 }],
      },
      { number: 9, durationS: 1800, siteName: null, samples: [], tanks: [] },
    ],
  });
});

test('flags a dive whose trailer is missing', async () => {
  const { dives, warnings } = await read(DL7.slice(0, DL7.indexOf('ZDP}')));

  expect([...warnings, ...dives[0].problems]).toEqual([
    expect.stringContaining('cut short'),
    expect.stringContaining('cut short'),
  ]);
});
