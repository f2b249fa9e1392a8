import { expect, test } from 'vitest';
import { SUUNTO } from './testing/fixtures.ts';
import { read, readDives, tank } from './testing/read.ts';

test('joins an Ocean’s separate readings and invents no gas', async () => {
  expect(await read(SUUNTO)).toMatchObject({
    format: 'suunto',
    dives: [
      {
        startAt: '2025-01-13T11:05:00',
        utcOffsetMin: 300,
        durationS: 3011,
        waterTempC: 28,
        position: { lat: expect.closeTo(2.865), lng: expect.closeTo(71.62) },
        computerModel: 'Suunto Ocean',
        tanks: [tank({ startBar: 200, endBar: 200, o2Pct: null, hePct: null })],
        samples: [{ tSec: 20, depthM: 3.5, tempC: 29, pressuresBar: [200] }],
      },
    ],
  });
});

test('counts an EON’s gases from 1 and keeps its stated end pressure', async () => {
  const DateTime = '2024-10-06T10:00:00+02:00';
  const Gases = [{ Oxygen: 0.32, TankSize: 0.012, EndPressure: 5e6 }, { Oxygen: 0.5 }];
  const Samples = [
    {
      TimeISO8601: DateTime,
      Depth: 2,
      Events: [{ GasSwitch: { GasNumber: 1 } }],
      Cylinders: [{ GasNumber: 1, Pressure: 2e7 }],
    },
  ];

  const [dive] = await readDives(
    JSON.stringify({ DeviceLog: { Header: { DateTime, Duration: 3970, Diving: { Gases } }, Samples } }),
  );

  expect(dive).toMatchObject({ durationS: 3970, tanks: [tank({ volumeL: 12, o2Pct: 32, startBar: 200, endBar: 50 })] });
});

test('finds no dive in a run', async () => {
  const Header = { DateTime: '2024-10-06T10:00:00+02:00', Duration: 1800, Depth: { Max: null } };

  expect(await readDives(JSON.stringify({ DeviceLog: { Header } }))).toEqual([]);
});
