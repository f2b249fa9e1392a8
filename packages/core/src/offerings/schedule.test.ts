import { expect, test } from 'vitest';
import { expandSchedule, instantIn } from './schedule.ts';
import { scheduleSchema } from './slot.ts';

const instants = (periods) => periods.map(({ startAt, endAt }) => [startAt.toISOString(), endAt.toISOString()]);

test('Saturdays at 08:00 in New York stay at 08:00 when the clocks go back', () => {
  const saturdays = {
    start: '2026-10-31T08:00:00',
    end: '2026-10-31T12:00:00',
    repeat: { weekdays: [6], until: '2026-11-07' },
  };
  expect(instants(expandSchedule(saturdays, 'America/New_York'))).toEqual([
    ['2026-10-31T12:00:00.000Z', '2026-10-31T16:00:00.000Z'],
    ['2026-11-07T13:00:00.000Z', '2026-11-07T17:00:00.000Z'],
  ]);
});

test('a course that spans a clock change ends at its local time', () => {
  const course = { start: '2026-03-27T09:00:00', end: '2026-03-30T17:00:00', repeat: null };
  expect(instants(expandSchedule(course, 'Europe/Lisbon'))).toEqual([
    ['2026-03-27T09:00:00.000Z', '2026-03-30T16:00:00.000Z'],
  ]);
});

test('weekdays are the shop’s, also where it is still the day before in UTC', () => {
  const dawn = {
    start: '2026-06-01T06:00:00',
    end: '2026-06-01T09:00:00',
    repeat: { weekdays: [2, 4], until: '2026-06-07' },
  };
  expect(instants(expandSchedule(dawn, 'Pacific/Palau')).map(([start]) => start)).toEqual([
    '2026-06-01T21:00:00.000Z',
    '2026-06-03T21:00:00.000Z',
  ]);
});

test.each([
  ['a skipped time', '2026-03-08T02:30:00', 'America/New_York', '2026-03-08T07:30:00.000Z'],
  ['a repeated time', '2026-11-01T01:30:00', 'America/New_York', '2026-11-01T05:30:00.000Z'],
  ['the morning of a change', '2026-10-04T08:00:00', 'Australia/Lord_Howe', '2026-10-03T21:00:00.000Z'],
  ['UTC+14', '2026-01-01T08:00:00', 'Pacific/Kiritimati', '2025-12-31T18:00:00.000Z'],
])('places %s', (_, wallClock, zone, expected) => {
  expect(instantIn(wallClock, zone).toISOString()).toBe(expected);
});

test.each([
  [{ end: '2026-06-01T08:00:00' }, 'end'],
  [{ capacity: 0 }, 'capacity'],
  [{ repeat: { weekdays: [], until: '2026-07-01' } }, 'repeat.weekdays'],
  [{ repeat: { weekdays: [1], until: '2026-05-31' } }, 'repeat.until'],
  [{ repeat: { weekdays: [1], until: '2027-07-01' } }, 'repeat.until'],
])('refuses %j at %s', (change, field) => {
  const { error } = scheduleSchema.safeParse({
    start: '2026-06-01T08:00:00',
    end: '2026-06-01T12:00:00',
    capacity: 6,
    ...change,
  });
  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([field]);
});
