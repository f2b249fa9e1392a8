import { aDive, aTank } from '@scuba-social/core/logbook/testing';
import { expect, test } from 'vitest';
import { findFormProblems, fromDiveForm, toDiveForm } from './dive-form.ts';

const base = aDive({
  startAt: '2026-04-01T09:00:37',
  durationS: 2713,
  maxDepthM: 18.288,
  waterTempC: 26.13,
  tanks: [aTank({ startBar: 203.37 })],
});
const typing = (values, units = 'metric') => fromDiveForm({ ...toDiveForm(base, units), ...values }, base, units);

test.each(['metric', 'imperial'])('saving untouched in %s units rounds nothing', (units) => {
  expect(typing({}, units)).toEqual(base);
});

test('reads a decimal comma, zero as a value and a blank as unknown', () => {
  expect(typing({ maxDepthM: '18,5', waterTempC: '0', visibilityM: ' ' })).toMatchObject({
    maxDepthM: 18.5,
    waterTempC: 0,
    visibilityM: null,
  });
});

test('100 ft reopens as 100 ft', () => {
  const saved = typing({ maxDepthM: '100' }, 'imperial');
  expect([saved.maxDepthM, toDiveForm(saved, 'imperial').maxDepthM]).toEqual([30.48, '100']);
});

test('names each field that cannot be read or breaks a rule', () => {
  const dive = typing({ date: '', durationS: '', maxDepthM: 'deep', tagText: 'x'.repeat(201) });
  expect(findFormProblems(dive, { now: new Date(), units: 'metric' })).toEqual([
    { field: 'date', message: 'Enter a valid date and time.' },
    { field: 'maxDepthM', message: 'Enter a number.' },
    { field: 'durationS', message: 'Bottom time is missing.' },
    { field: 'tagText', message: 'Use at most 200 characters.' },
  ]);
});
