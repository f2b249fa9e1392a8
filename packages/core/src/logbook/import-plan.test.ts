import { expect, test } from 'vitest';
import { newId } from '../common/index.ts';
import { diveSchema } from './dive.ts';
import { planImport } from './import-plan.ts';
import { makeImportedDive } from './imported-dive.ts';
import { mergeDives } from './merge.ts';
import { computeStatistics } from './statistics.ts';
import { aDive, aTank, someSamples } from './testing/index.ts';

const entry = (values = {}) =>
  makeImportedDive({ startAt: '2026-04-01T09:00:00', durationS: 2700, maxDepthM: 18, ...values });
const plan = (file, log = []) => [
  ...planImport([file], { log, importId: newId(), now: new Date('2026-06-01'), units: 'metric' }),
];
const logOf = (file) => plan(file).map(({ dive }) => dive);
const statuses = (file, log) => plan(file, log).map(({ status }) => status);

test("a computer's dive is a duplicate within 60 s of its start as first read, through edits", () => {
  const log = logOf([entry({ computerSerial: 'A' })]).map((dive) => ({ ...dive, startAt: '2026-04-01T15:00:00' }));
  const statusAt = (time) => statuses([entry({ computerSerial: 'A', startAt: `2026-04-01T${time}` })], log)[0];
  expect(['08:58:59', '08:59:00', '09:01:00', '09:01:01'].map(statusAt)).toEqual([
    'new',
    'duplicate',
    'duplicate',
    'new',
  ]);
});

test('identical date-only rows are different dives, and importing them again adds nothing', () => {
  const row = entry({ startAt: '2026-04-01T00:00:00', timeKnown: false, computerSerial: 'A' });
  expect(statuses([row, row], [])).toEqual(['new', 'new']);
  expect(statuses([row, row, row], logOf([row, row]))).toEqual(['duplicate', 'duplicate', 'new']);
});

test('a binned dive can be imported again', () => {
  expect(
    statuses(
      [entry()],
      logOf([entry()]).map((dive) => ({ ...dive, binned: true })),
    ),
  ).toEqual(['new']);
});

test('one dive on two computers is offered as a merge that counts 45 min and remembers both', () => {
  const [first, second] = [
    entry({ computerSerial: 'A' }),
    entry({ computerSerial: 'B', startAt: '2026-04-01T09:03:00' }),
  ];
  const [planned] = plan([second], logOf([first]));
  const merged = mergeDives(planned.overlaps, planned.dive);
  expect(computeStatistics([merged], 'metric').bottomTimeMin).toBe(45);
  expect(statuses([first, second], [merged])).toEqual(['duplicate', 'duplicate']);
});

test("a merge takes the computer's figures and the diver's words", () => {
  const written = aDive({ notes: 'Mantas', avgDepthM: 17, tanks: [aTank({ startBar: null, endBar: null })] });
  const [recorded] = logOf([entry({ maxDepthM: 16.4, samples: someSamples(), tanks: [aTank({ volumeL: null })] })]);
  expect(mergeDives(written, recorded)).toMatchObject({
    id: written.id,
    notes: 'Mantas',
    siteName: 'House Reef',
    maxDepthM: 16.4,
    avgDepthM: null,
    tanks: [aTank()],
  });
});

test('an entry with impossible values becomes a storable draft that names each', () => {
  const [planned] = plan([
    entry({ maxDepthM: Number.POSITIVE_INFINITY, position: { lat: 95, lng: 0 }, siteName: 'Re\0ef' }),
  ]);
  expect(planned).toMatchObject({
    status: 'attention',
    dive: { draft: true, siteName: 'Reef', visibility: 'private' },
  });
  expect(planned.problems).toEqual([expect.stringContaining('position'), expect.stringContaining('Max depth')]);
  expect(diveSchema.parse(planned.dive)).toEqual(planned.dive);
});
