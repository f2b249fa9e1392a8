import { expect, test } from 'vitest';
import { SHEARWATER } from './testing/fixtures.ts';
import { read, readDives } from './testing/read.ts';

const dated = (date) => SHEARWATER.replace('8/15/2021 1:46:09 PM', date);

test('reads feet, milliseconds and the transmitter that is on', async () => {
  expect(await read(SHEARWATER)).toMatchObject({
    format: 'shearwater',
    dives: [
      {
        startAt: '2021-08-15T13:46:09',
        durationS: 1200,
        maxDepthM: 30.48,
        waterTempC: 20,
        tanks: [{ o2Pct: 32, startBar: expect.closeTo(200) }],
        samples: [{ tSec: 10, depthM: 3.048, pressuresBar: [expect.closeTo(200)] }, { tSec: 1210 }],
        problems: [],
      },
    ],
  });
});

test.each([
  ['17/11/2025 11:18:46', {}, '2025-11-17T11:18:46'],
  ['03.04.2025 11:18:46', {}, '2025-04-03T11:18:46'],
  ['2025/4/3 9:18:46', {}, '2025-04-03T09:18:46'],
  ['8/15/2021 12:05:00 AM', {}, '2021-08-15T00:05:00'],
  ['3/4/2025 9:00:00 AM', { name: 'Perdix#7_2025-04-03.xml' }, '2025-04-03T09:00:00'],
  ['03/04/2025 09:00:00', { choicesFor: () => ({ dateOrder: 'mdy' }) }, '2025-03-04T09:00:00'],
])('settles the date %s', async (date, options, startAt) => {
  expect(await read(dated(date), options)).toMatchObject({ dives: [{ startAt }], warnings: [] });
});

test('asks about a date that nothing settles', async () => {
  expect(await read(dated('3/4/2025 9:00:00 AM'))).toMatchObject({
    status: 'question',
    questions: [{ option: 'dateOrder', message: expect.stringContaining('day first (2025-04-03) or month first') }],
  });
});

test('turns a freedive’s millibars into metres', async () => {
  const [dive] = await readDives(SHEARWATER.replace('Depth>10<', 'Depth>1111<').replace('Depth>50<', 'Depth>2020<'));

  expect(dive).toMatchObject({ maxDepthM: 10, samples: [{ depthM: 1 }, { depthM: 10 }] });
});
