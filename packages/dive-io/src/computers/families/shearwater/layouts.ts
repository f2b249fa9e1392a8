import type { Position } from '@scuba-social/core/common';
import { type ByteView, bigEndian, join } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { TERIC } from './models.ts';

export const RECORD_BYTES = 32;
export const RECORD = {
  sample: 0x01,
  freedive: 0x02,
  aveloSample: 0x03,
  morePressures: 0xe1,
  opening: 0x10,
  closing: 0x20,
  final: 0xff,
};
/** Of the opening and of the closing records, those that every complete dive has. */
export const REQUIRED_RECORDS = 5;

/** Fields of the opening records, by record and offset. */
export const OPENING = {
  0: { number: 2, units: 8, start: 12, oxygen: 20, helium: 30 },
  1: { helium: 1, surfaceMbar: 16 },
  3: { density: 3 },
  4: { mode: 1, logVersion: 16, enabledGases: 17 },
  5: { intervalMs: 23, utcOffsetMin: 26, daylightHours: 30 },
  9: { fix: 16, lat: 21, lng: 25 },
};
export const CLOSING = { maxDepth: 4, duration: 6 };
export const FINAL = { serial: 2, model: 13 };

const OLDER = { marker: [0xff, 0xff], blockBytes: 128, surfaceMbar: 47, density: 83, mode: 112, logVersion: 127 };
const SINCE_VERSION = { mode: 8, interval: 9, position: 17 };
const GAS_SLOTS = 10;
const DEFAULT_INTERVAL_S = 10;
const VALID_FIXES = [2, 3];
const POSITION_UNITS_PER_DEGREE = 100_000;

/** What both layouts say about a dive, in the dive's own units. */
export interface ShearwaterLog {
  version: number;
  isImperial: boolean;
  number: number;
  startS: number;
  utcOffsetMin?: number;
  position?: Position;
  durationS: number;
  maxDepth: number;
  intervalS: number;
  surfaceMbar: number;
  density: number;
  /** Null in logs that are too old to state it. */
  mode: number | null;
  oxygen: Uint8Array;
  helium: Uint8Array;
  enabledGases: number;
  final: ByteView | undefined;
  records: ByteView[];
}

export function readLog(raw: Uint8Array, model: string): ShearwaterLog {
  const dive = bigEndian(raw);
  return dive.startsWith(OLDER.marker) ? readOlderLayout(dive) : readNativeLayout(dive, model);
}

/** The first opening record has the same shape in both layouts. */
function readFirstOpening(opening: ByteView): Pick<ShearwaterLog, 'isImperial' | 'number' | 'startS' | 'oxygen'> {
  return {
    isImperial: opening.u8(OPENING[0].units) === 1,
    number: opening.u16(OPENING[0].number),
    startS: opening.u32(OPENING[0].start),
    oxygen: opening.slice(OPENING[0].oxygen, GAS_SLOTS).bytes,
  };
}

function readNativeLayout(dive: ByteView, model: string): ShearwaterLog {
  const records = dive.rows(RECORD_BYTES);
  const byType = new Map(records.map((record) => [record.u8(0), record]));
  const required = (type: number): ByteView => {
    const record = byType.get(type);
    ensure(record, 'damaged', 'the dive is incomplete');
    return record;
  };
  const opening = (index: number): ByteView => required(RECORD.opening + index);
  for (let index = 0; index < REQUIRED_RECORDS; index++) {
    opening(index);
    required(RECORD.closing + index);
  }

  const version = opening(4).u8(OPENING[4].logVersion);
  const optional = (index: number, since: number): ByteView | undefined =>
    version >= since ? byType.get(RECORD.opening + index) : undefined;
  const timing = optional(5, SINCE_VERSION.interval);
  const location = optional(9, SINCE_VERSION.position);
  const final = byType.get(RECORD.final);
  const isTeric = final ? final.u8(FINAL.model) === TERIC.code : model === TERIC.name;
  return {
    ...readFirstOpening(opening(0)),
    version,
    utcOffsetMin:
      timing && isTeric ? timing.i32(OPENING[5].utcOffsetMin) + 60 * timing.u8(OPENING[5].daylightHours) : undefined,
    position: location && readPosition(location),
    durationS: required(RECORD.closing).u24(CLOSING.duration),
    maxDepth: required(RECORD.closing).u16(CLOSING.maxDepth) / 10,
    intervalS: timing ? timing.u16(OPENING[5].intervalMs) / 1000 : DEFAULT_INTERVAL_S,
    surfaceMbar: opening(1).u16(OPENING[1].surfaceMbar),
    density: opening(3).u16(OPENING[3].density),
    mode: version >= SINCE_VERSION.mode ? opening(4).u8(OPENING[4].mode) : null,
    helium: join([opening(0).slice(OPENING[0].helium).bytes, opening(1).slice(OPENING[1].helium, GAS_SLOTS - 2).bytes]),
    enabledGases: opening(4).u16(OPENING[4].enabledGases),
    final,
    records,
  };
}

function readPosition(record: ByteView): Position | undefined {
  if (!VALID_FIXES.includes(record.u8(OPENING[9].fix))) return undefined;
  return {
    lat: record.i32(OPENING[9].lat) / POSITION_UNITS_PER_DEGREE,
    lng: record.i32(OPENING[9].lng) / POSITION_UNITS_PER_DEGREE,
  };
}

function readOlderLayout(dive: ByteView): ShearwaterLog {
  const { blockBytes } = OLDER;
  const opening = dive.slice(0, blockBytes);
  const samples = dive.slice(blockBytes, dive.length - 3 * blockBytes);
  const closing = dive.slice(blockBytes + samples.length, blockBytes);
  const final = dive.slice(dive.length - blockBytes);
  ensure(dive.length % RECORD_BYTES === 0 && final.u8(0) === RECORD.final, 'damaged', 'the dive is incomplete');
  const version = opening.u8(OLDER.logVersion);
  return {
    ...readFirstOpening(opening),
    version,
    durationS: closing.u16(CLOSING.duration) * 60,
    maxDepth: closing.u16(CLOSING.maxDepth),
    intervalS: DEFAULT_INTERVAL_S,
    surfaceMbar: opening.u16(OLDER.surfaceMbar),
    density: opening.u16(OLDER.density),
    mode: version >= SINCE_VERSION.mode ? opening.u8(OLDER.mode) : null,
    helium: opening.slice(OPENING[0].helium, GAS_SLOTS).bytes,
    enabledGases: 2 ** GAS_SLOTS - 1,
    final,
    // An older sample is a native one without its type byte.
    records: samples
      .rows(RECORD_BYTES)
      .filter((sample) => !sample.isAll(0))
      .map((sample) => bigEndian(join([[RECORD.sample], sample.bytes]))),
  };
}
