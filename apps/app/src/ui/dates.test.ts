import { afterEach, expect, test, vi } from 'vitest';
import { formatInstant, formatWallClock, wallClockOf } from './dates.ts';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'])('a wall clock is not shifted in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  // Berlin's clocks skip this half hour.
  expect(formatWallClock('2024-03-31T02:30:00', 'time')).toMatch(/2.30/);
  expect(formatWallClock('2024-03-31')).toMatch(/31/);
  expect(wallClockOf(new Date(2024, 11, 31, 23, 59))).toBe('2024-12-31T23:59');
});

test('an instant is shown in the zone that is asked for', () => {
  expect(formatInstant('2024-06-01T23:15:00Z', 'time', 'Australia/Brisbane')).toMatch(/9.15/);
});
