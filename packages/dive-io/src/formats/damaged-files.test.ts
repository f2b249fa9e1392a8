import { wallClockSchema } from '@scuba-social/core/common';
import { tankSchema } from '@scuba-social/core/logbook';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { readLogbooks, writeUddf } from './index.ts';
import { fitDive } from './testing/fit-fixture.ts';
import * as fixtures from './testing/fixtures.ts';
import { toBytes } from './testing/read.ts';

const FILES = Object.entries({
  ...fixtures,
  FIT: fitDive(),
  ZIP: zipSync({ a: toBytes(fixtures.SUBSURFACE), b: fitDive() }, { mtime: '2024-04-01' }),
}).map(([name, content]) => [name, toBytes(content)]);

async function readSoundly(bytes) {
  const results = await readLogbooks([{ name: 'log', bytes }]);
  const dives = results.flatMap((result) => result.dives ?? []);
  // This is the wording for a fault that no reader foresaw.
  expect(results.filter(({ cause }) => cause?.startsWith('The file could not be read ('))).toEqual([]);
  for (const dive of dives) {
    wallClockSchema.parse(dive.startAt);
    tankSchema.array().parse(dive.tanks);
  }
  expect([...writeUddf(dives)].join('')).not.toMatch(/>(NaN|-?Infinity)</);
  return { results, dives };
}

describe.each(FILES)('%s', (name, bytes) => {
  test('cut short anywhere gives an error, or a partial result that says so', async () => {
    const whole = await readSoundly(bytes);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), async (length) => {
        const { results, dives } = await readSoundly(bytes.subarray(0, length));
        const saysSo = results.some(({ status, warnings }) => status !== 'read' || warnings.length > 0);
        // DL7 has no end mark, so a cut between two dives cannot be seen.
        if (!saysSo) expect(dives).toEqual(name === 'DL7' ? whole.dives.slice(0, dives.length || 1) : whole.dives);
      }),
      { seed: 3, numRuns: 150 },
    );
  });

  test('with bytes changed, dropped or added gives an error or sound dives', async () => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(...toBytes(`<>/"'&|{}[],.-e09 \n`)));
    const edit = fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(3), fc.array(byte, { maxLength: 3 }));
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
        const mutated = [...bytes];
        for (const [at, dropped, added] of edits) mutated.splice(at, dropped, ...added);
        await readSoundly(Uint8Array.from(mutated));
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});
