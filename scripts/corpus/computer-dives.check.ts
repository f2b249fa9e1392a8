import { readFile } from 'node:fs/promises';
import { parseRawDive, requireModel } from '@scuba-social/dive-io/computers';
import type { Outcome } from './check.ts';
import { listComputerFiles, readJson } from './computer-files.ts';
import { EXPECTED_SUFFIX } from './expected-dives.ts';

interface ExpectedDive {
  model: string;
  error?: string;
  [field: string]: unknown;
}

/** A hair over the last digit that the expected files give. */
const toleranceOf = (path: string): number => (/(depthM|DepthM|tSec)$/.test(path) ? 0.0011 : 0.011);

function* compare(path: string, found: unknown, expected: unknown): Iterable<string> {
  if (Array.isArray(found) && Array.isArray(expected) && found.length !== expected.length) {
    yield `${path} has ${found.length} entries, expected ${expected.length}`;
  } else if (found && expected && typeof found === 'object' && typeof expected === 'object') {
    for (const [key, value] of Object.entries(found))
      yield* compare(`${path}.${key}`, value, Reflect.get(expected, key));
  } else if (
    typeof found === 'number' && typeof expected === 'number'
      ? Math.abs(found - expected) > toleranceOf(path)
      : found !== expected
  ) {
    yield `${path} is ${JSON.stringify(found)}, expected ${JSON.stringify(expected)}`;
  }
}

function findFaults(raw: Uint8Array, expected: ExpectedDive): string[] {
  const { family, model } = requireModel(expected.model);
  const { gases, tanks, profile } = family.parse(raw, model);
  const dive = parseRawDive(raw, { model });
  const found = {
    serial: dive.computerSerial,
    startAt: dive.startAt,
    utcOffsetMin: dive.utcOffsetMin,
    durationS: dive.durationS,
    maxDepthM: dive.maxDepthM,
    gases: gases.map(({ o2Pct, hePct, use }) => ({ o2: o2Pct, he: hePct, use })),
    tanks: tanks
      .map(({ id }) => profile.readingsOf(id))
      .filter((readings) => readings.length > 0)
      .map((readings) => ({ firstBar: readings[0]?.bar, lastBar: readings.at(-1)?.bar, readings: readings.length })),
    samples: dive.samples.map(({ tSec, depthM, tempC }) => ({ tSec, depthM, tempC })),
  };
  const missed = dive.problems.length === 0 ? ['the damage went unnoticed'] : [];
  return [...compare('dive', found, expected), ...(expected.error ? missed : dive.problems)];
}

/** Every raw dive under `computers/`, against the right answer beside it. */
export default async function* checkComputerDives(folder: string): AsyncIterable<Outcome> {
  for (const { name, path } of await listComputerFiles(folder, '.bin')) {
    try {
      yield { name, faults: findFaults(await readFile(path), await readJson(path.replace(/\.bin$/, EXPECTED_SUFFIX))) };
    } catch (error) {
      yield { name, faults: [String(error)] };
    }
  }
}
