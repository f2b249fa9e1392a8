import type { WallClock } from '@scuba-social/core/common';
import { type ByteView, bits, fromBcd, hasBit } from '../../binary/index.ts';
import { requireWallClock } from '../../dive/index.ts';
import type { DateForm } from './models.ts';

type Byte = (offset: number) => number;

/** BCD on a 12-hour clock, with the top bit set after noon. */
const hourOf = (byte: number): number => (fromBcd(bits(byte, 0, 4)) % 12) + (hasBit(byte, 7) ? 12 : 0);

/** Each form scatters the date differently over the first bytes of the entry. */
const DATE_FORMS: Record<DateForm, (byte: Byte) => Parameters<typeof requireWallClock>[0]> = {
  D1: (byte) => ({
    year: 2000 + bits(byte(4), 0, 3) + 16 * bits(byte(3), 5, 7),
    month: bits(byte(4), 4, 7),
    day: bits(byte(3), 0, 4),
    hour: hourOf(byte(1)),
    minute: fromBcd(byte(0)),
  }),
  D2: (byte) => ({
    year: 2000 + bits(byte(5), 5, 7) + 8 * bits(byte(7), 5, 7),
    month: bits(byte(3), 0, 3),
    day: bits(byte(3), 4, 7) + 16 * bits(byte(0), 7, 7),
    hour: hourOf(byte(1)),
    minute: fromBcd(bits(byte(0), 0, 6)),
  }),
  D3: (byte) => ({
    year: 2000 + byte(10),
    month: byte(8),
    day: byte(9),
    hour: hourOf(byte(1)),
    minute: fromBcd(byte(0)),
  }),
  D4: (byte) => ({ year: 2000 + byte(7), month: byte(6), day: byte(5), hour: byte(3), minute: byte(4) }),
};

export function readStart(header: ByteView, form: DateForm): WallClock {
  return requireWallClock(DATE_FORMS[form]((offset) => header.u8(offset)));
}
