import { expect, test } from 'vitest';
import { findBlockingProblem, findDiveProblems } from './rules.ts';
import { aDive, aTank } from './testing/index.ts';

const context = { now: new Date('2026-04-01T12:00:00Z'), units: 'metric' } as const;
const faultyFields = (values) => findDiveProblems(aDive(values), context).map(({ field }) => field);

test.each([
  [{ maxDepthM: 0 }, []],
  [{ maxDepthM: 350 }, []],
  [{ maxDepthM: 350.1 }, ['maxDepthM']],
  [{ maxDepthM: -1 }, ['maxDepthM']],
  [{ maxDepthM: null }, ['maxDepthM']],
  [{ maxDepthM: 10, avgDepthM: 10 }, []],
  [{ maxDepthM: 10, avgDepthM: 12 }, ['avgDepthM']],
  [{ durationS: 59 }, ['durationS']],
  [{ durationS: 60 }, []],
  [{ durationS: 86_400 }, []],
  [{ durationS: 86_401 }, ['durationS']],
  [{ waterTempC: 0 }, []],
  [{ waterTempC: 273 }, ['waterTempC']],
  [{ tanks: [aTank(), aTank({ endBar: 210 })] }, ['tanks.1.endBar']],
  [{ tanks: [aTank({ o2Pct: 50, hePct: 60 })] }, ['tanks.0.hePct']],
  [{ startAt: '2026-04-01T14:05:00', utcOffsetMin: 120 }, []],
  [{ startAt: '2026-04-01T14:05:01', utcOffsetMin: 120 }, ['startAt']],
  [{ startAt: '2026-04-02T02:05:00' }, []],
  [{ startAt: '2026-04-02T02:06:00' }, ['startAt']],
])('%j is at fault in %j', (values, fields) => {
  expect(faultyFields(values)).toEqual(fields);
});

test("states a limit in the diver's units", () => {
  const [problem] = findDiveProblems(aDive({ maxDepthM: 400 }), { ...context, units: 'imperial' });
  expect(problem?.message).toMatch(/between 0 ft and 1.?148 ft/);
});

test('lets a draft or a binned dive break the rules', () => {
  const blocked = [{}, { draft: true }, { binned: true }].map((state) =>
    findBlockingProblem(aDive({ maxDepthM: null, ...state }), context),
  );
  expect(blocked.map(Boolean)).toEqual([true, false, false]);
});
