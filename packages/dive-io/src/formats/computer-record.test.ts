import { expect, test } from 'vitest';
import { RECORD } from './testing/fixtures.ts';
import { read, readDives } from './testing/read.ts';

test('derives a record’s figures from its samples', async () => {
  expect(await readDives(RECORD)).toMatchObject([
    {
      startAt: '2024-04-01T07:30:00',
      utcOffsetMin: 540,
      durationS: 2700,
      maxDepthM: 18,
      waterTempC: 0,
      computerSerial: 'DC-1',
    },
  ]);
});

test('reads a list, in which a bad record costs no other', async () => {
  const { dives, unreadable } = await read(`[${RECORD}, {"samples": []}, ${RECORD}]`);

  expect(dives).toHaveLength(2);
  expect(unreadable).toEqual([{ entry: 'Entry 2', cause: 'The field startAt is missing or could not be read.' }]);
});
