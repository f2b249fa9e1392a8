import { expect, test } from 'vitest';
import { UDDF } from '../testing/fixtures.ts';
import { read, readDives, tank } from '../testing/read.ts';

test('converts SI units and follows links, also to what comes after the dive', async () => {
  const { format, dives, unreadable } = await read(UDDF);

  expect({ format, unreadable }).toEqual({ format: 'uddf', unreadable: [] });
  expect(dives).toMatchObject([
    {
      startAt: '2024-04-01T07:30:00',
      utcOffsetMin: 330,
      durationS: 1150,
      maxDepthM: 18.4,
      avgDepthM: null,
      waterTempC: 28,
      visibilityM: 20,
      siteName: 'Wall',
      position: { lat: -8.5, lng: 119.5 },
      weightsKg: 3,
      buddies: ['Ana Reyes'],
      notes: 'Calm\nClear',
      trip: 'Komodo',
      number: 12,
      computerSerial: 'A63',
      tanks: [tank({ volumeL: 11.1, startBar: 200, endBar: 65, o2Pct: 32 }), tank({ o2Pct: 50 })],
      samples: [{ tSec: 0 }, { tSec: 600, depthM: 18, tempC: 28, pressuresBar: [65] }, { tSec: 1200 }],
    },
  ]);
});

test.each([
  ['Z', null],
  ['+00:00', 0],
  ['+00:07', 420],
  ['-00:10', -600],
])('keeps the wall clock of a time that ends in %s', async (ending, utcOffsetMin) => {
  expect(await readDives(UDDF.replace('+05:30', ending))).toMatchObject([
    { startAt: '2024-04-01T07:30:00', utcOffsetMin },
  ]);
});

test.each(['0.0111', '0.111', '11.1'])('reads a tank volume of %s as 11.1 litres', async (volume) => {
  const [dive] = await readDives(UDDF.replace('0.0111', volume));

  expect(dive.tanks[0].volumeL).toBe(11.1);
});

test('matches elements whatever their namespace prefix', async () => {
  expect(await readDives(UDDF.replace(/<(\/?)(?=\w)/g, '<$1u:'))).toEqual(await readDives(UDDF));
});

test('reads version 2, with its dates in parts and no stated duration', async () => {
  const dives = await readDives(`<uddf version="2.2.0"><profiledata><repetitiongroup><dive>
    <date><year>2011</year><month>5</month><day>7</day></date><time><hour>9</hour><minute>1</minute></time>
    <greatestdepth>24.7</greatestdepth><notes><text>Cold</text></notes>
    <samples><waypoint><depth>0</depth><divetime>1920</divetime></waypoint></samples>
    </dive></repetitiongroup></profiledata></uddf>`);

  expect(dives).toMatchObject([{ startAt: '2011-05-07T09:01:00', maxDepthM: 24.7, durationS: 1920, notes: 'Cold' }]);
});
