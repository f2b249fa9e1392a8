import { expect, test } from 'vitest';
import { fitDive } from './testing/fit-fixture.ts';
import { read, tank } from './testing/read.ts';

test('reads the local time, the session’s bottom time and the gases breathed', async () => {
  expect(await read(fitDive())).toMatchObject({
    format: 'fit',
    warnings: [],
    dives: [
      {
        startAt: '2024-04-01T07:30:00',
        utcOffsetMin: 540,
        durationS: 1850,
        maxDepthM: 24.5,
        waterTempC: 26,
        position: { lat: 7.25, lng: 134.5 },
        number: 41,
        computerSerial: '1234',
        tanks: [tank({ o2Pct: 32, startBar: 200, endBar: 80 }), tank({ o2Pct: 50 })],
        samples: [{ tSec: 0, pressuresBar: [200] }, { tSec: 600, depthM: 24, tempC: 26 }, { pressuresBar: [80] }],
      },
    ],
  });
});

test('finds no dive in a run', async () => {
  expect(await read(fitDive({ sport: 1 }))).toMatchObject({ status: 'read', dives: [] });
});

test('keeps the profile of a file that is cut short, and says that its time is in UTC', async () => {
  expect(await read(fitDive().subarray(0, -60))).toMatchObject({
    warnings: [expect.stringContaining('cut short')],
    dives: [
      {
        startAt: '2024-03-31T22:30:00',
        maxDepthM: 24.5,
        problems: [expect.stringContaining('cut short'), expect.stringContaining('UTC')],
      },
    ],
  });
});

test('warns of a wrong checksum', async () => {
  const bytes = fitDive();
  bytes[bytes.length - 1] ^= 1;

  expect((await read(bytes)).warnings).toEqual([expect.stringContaining('checksum')]);
});
