import { readFile } from 'node:fs/promises';
import { wallClockSeconds } from '@scuba-social/core/common';
import type { ImportedDive } from '@scuba-social/core/logbook';
import { type DiveSummary, summariseDives } from '@scuba-social/dive-io/formats';

export const EXPECTED_SUFFIX = '.expected.json';

type Match = (found: unknown, expected: unknown) => boolean;

const within =
  (tolerance: number): Match =>
  (found, expected) =>
    Math.abs(Number(found) - Number(expected)) <= tolerance;
const collapse = (text: unknown): string => String(text).trim().replace(/\s+/g, ' ');
const covers = (some: number[], others: number[]): boolean =>
  others.every((other) => some.some((one) => within(0.5)(one, other)));

const MATCHES: Partial<Record<keyof DiveSummary, Match>> = {
  localStart: (found, expected) => within(1)(wallClockSeconds(String(found)), wallClockSeconds(String(expected))),
  utcOffsetMin: within(0),
  durationS: within(60),
  maxDepthM: within(0.1),
  sampleCount: (found, expected) => within(Math.max(2, Number(expected) * 0.02))(found, expected),
  minTempC: within(0.5),
  siteName: (found, expected) => collapse(found) === collapse(expected),
  o2Pct: (found, expected) =>
    Array.isArray(found) && Array.isArray(expected) && covers(found, expected) && covers(expected, found),
  startBar: within(2),
  endBar: within(2),
};

/** How dives differ from an expected file. A key that it lacks is not checked, and a null must stay null. */
export async function findDifferences(dives: ImportedDive[], expectedPath: string): Promise<string[]> {
  const expected: { dives: Partial<DiveSummary>[] } = JSON.parse(await readFile(expectedPath, 'utf8'));
  if (dives.length !== expected.dives.length) return [`${dives.length} dives, expected ${expected.dives.length}`];
  return summariseDives(dives).flatMap((dive, index) =>
    (Object.keys(MATCHES) as (keyof DiveSummary)[]).flatMap((key) => {
      const [found, wanted] = [dive[key], expected.dives[index]?.[key]];
      if (
        wanted === undefined ||
        (found === null || wanted === null ? found === wanted : MATCHES[key]?.(found, wanted))
      )
        return [];
      return `dive ${index + 1}: ${key} is ${JSON.stringify(found)}, expected ${JSON.stringify(wanted)}`;
    }),
  );
}
