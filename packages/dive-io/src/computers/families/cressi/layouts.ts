import { type ByteView, crc16Ccitt } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';

export const IDENTITY = { serial: 0, model: 4, firmware: 5 };
export const ENTRY = { number: 0, mode: 2 };
export const DATE_BYTES = 6;
export const MODE = { air: 0, nitrox: 1, freedive: 2, gauge: 3, advancedFreedive: 5 };

const CRC_BYTES = 2;
/** By layout, the first and last firmware that writes it. */
const FIRMWARE_RANGES = [
  [161, 165],
  [166, 169],
  [170, 179],
  [100, 110],
  [200, 299],
  [300, 0xffff],
] as const;

export function requireLayout(identity: ByteView): number {
  const firmware = identity.u16(IDENTITY.firmware);
  const layout = FIRMWARE_RANGES.findIndex(([first, last]) => firmware >= first && firmware <= last);
  ensure(layout >= 0, 'unsupported', `firmware ${firmware} is unknown`);
  return layout;
}

export function entryLayout(layout: number): { bytes: number; date: number } {
  return layout < 4 ? { bytes: 23, date: 17 } : { bytes: 15, date: 3 };
}

export interface HeaderLayout {
  bytes: number;
  wordCount: number;
  rate?: number;
  date: number;
  duration: number;
  oxygen?: readonly number[];
  maxDepth: number;
}

const EARLY = { wordCount: 10, date: 12, duration: 20 };
const LATE = { wordCount: 2, date: 4, duration: 11 };
const EARLY_SCUBA = { ...EARLY, oxygen: [27, 29], maxDepth: 73 };
const LATE_SCUBA = { ...LATE, oxygen: [18, 20, 22], maxDepth: 66 };
const SCUBA = { ...EARLY_SCUBA, bytes: 92 };
const FREEDIVE = { ...EARLY, bytes: 38, maxDepth: 23 };
const LATE_FREEDIVE = { ...LATE, bytes: 27, rate: 10, maxDepth: 15 };
const GAUGE = { ...EARLY, bytes: 40, maxDepth: 24 };
const LATE_GAUGE = { ...LATE_FREEDIVE, bytes: 28 };

/** Sources disagree on where this one has its count and rate, so the parser accepts it only when they fit exactly. */
export const DOUBTFUL_HEADER: HeaderLayout = { ...LATE_SCUBA, bytes: 82, rate: 10 };

const SCUBA_HEADERS = [
  { ...EARLY_SCUBA, bytes: 90 },
  SCUBA,
  SCUBA,
  { ...SCUBA, oxygen: [27, 29, 88] },
  DOUBTFUL_HEADER,
  { ...LATE_SCUBA, bytes: 83 },
];

/** By mode, then by layout. */
const HEADERS: Record<number, Partial<Record<number, HeaderLayout>>> = {
  [MODE.air]: SCUBA_HEADERS,
  [MODE.nitrox]: SCUBA_HEADERS,
  [MODE.freedive]: [{ ...FREEDIVE, bytes: 34 }, FREEDIVE, FREEDIVE, FREEDIVE, LATE_FREEDIVE, LATE_FREEDIVE],
  [MODE.gauge]: [{ ...GAUGE, bytes: 38 }, GAUGE, GAUGE, GAUGE, LATE_GAUGE, LATE_GAUGE],
  [MODE.advancedFreedive]: { 4: { ...LATE_GAUGE, duration: 22, maxDepth: 16 } },
};

export function findHeaderLayout(layout: number, entry: ByteView): HeaderLayout | undefined {
  return HEADERS[entry.u8(ENTRY.mode)]?.[layout];
}

/** The transfer has no checksum, so this is all that shows the right dive to have arrived. */
export function checkHeader(dive: ByteView, header: HeaderLayout, entry: ByteView, layout: number): void {
  const crcOffset = header.bytes - CRC_BYTES;
  ensure(crc16Ccitt(dive.slice(0, crcOffset).bytes) === dive.u16(crcOffset), 'damaged', 'wrong checksum');
  const date = entry.slice(entryLayout(layout).date, DATE_BYTES).bytes;
  const matches = dive.u16(0) === entry.u16(ENTRY.number) && dive.slice(header.date).startsWith(date);
  ensure(matches, 'damaged', 'the dive differs from its list entry');
}
