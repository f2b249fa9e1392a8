import type { WallClock } from '@scuba-social/core/common';
import { type ByteView, bits, crc16Xmodem, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import {
  type ComputerDive,
  type Gas,
  makeGas,
  type Profile,
  requireWallClock,
  salvageProfile,
} from '../../dive/index.ts';
import { withoutSurfaceWait } from './duration.ts';
import { readTanks, UNITS_PER_BAR } from './tanks.ts';

export const HEADER = { number: 0x04, start: 0x08, settings: 0x0c, form: 0x10 };
/** These move up in the Horizon form. */
const BODY = { sampleCount: 0x20, maxDepth: 0x22, minTemperature: 0x28, gases: 0x54, end: 0xb8 };
const HORIZON = { form: 1, shift: 8 };
const VERSION_1_EXTRA_BYTES = 16;
const GAS = { slots: 5, bytes: 20, pressures: 4 };

/** Header and profile both open with a type, then a version whose high byte is the major part. */
const OBJECT = { type: 0, version: 2, content: 4 };
const VERSION = { v0_2: 0x0002, v1: 0x0100, v2: 0x0200 };
const HEADER_TYPE = 1;
/** By profile type. */
const NEWEST_PROFILE_VERSIONS = [VERSION.v2, VERSION.v0_2];

const INTERVAL_S = 5;
const TAG_BYTES = 4;
const CRC_BYTES = 2;
interface RecordLayout {
  bytes: number;
  sample?: { depth: number; temperature: number; gasWord: number };
}
const PRESSURE_RECORD: RecordLayout = { bytes: 16 };
const RECORDS = new Map<string, RecordLayout>([
  ['DSTR', { bytes: 58 }],
  ['TISS', { bytes: 138 }],
  ['DEND', { bytes: 162 }],
  ['DPRS', { bytes: 34, sample: { depth: 0, temperature: 4, gasWord: 20 } }],
  ['SDPT', { bytes: 78, sample: { depth: 2, temperature: 6, gasWord: 24 } }],
  ['AIRS', PRESSURE_RECORD],
]);

export function parseObjectDive(raw: Uint8Array): ComputerDive {
  const dive = littleEndian(raw);
  const version = dive.u16(OBJECT.version);
  ensure(dive.u16(OBJECT.type) === HEADER_TYPE && version <= VERSION.v2, 'damaged', 'its header is of an unknown kind');
  const body = dive.slice(dive.u8(HEADER.form) === HORIZON.form ? HORIZON.shift : 0);
  const records = body.slice(BODY.end + (version >= VERSION.v1 ? VERSION_1_EXTRA_BYTES : 0));

  const slots = body.slice(BODY.gases, GAS.slots * GAS.bytes).rows(GAS.bytes);
  const gases = readGases(slots);
  const pressures = slots.map((slot) => slot.slice(GAS.pressures));
  const tanks = readTanks(pressures, gases);
  const sampleCount = body.u16(BODY.sampleCount);
  const statesWait =
    records.length >= OBJECT.content && records.u16(OBJECT.type) === 0 && records.u16(OBJECT.version) >= VERSION.v1;
  const waitS = statesWait ? bits(dive.u32(HEADER.settings), 13, 18) * 60 : undefined;
  return {
    startAt: readStart(dive.u32(HEADER.start)),
    durationS: withoutSurfaceWait(sampleCount * INTERVAL_S, waitS),
    maxDepthM: body.u16(BODY.maxDepth) / 10,
    minTempC: body.i16(BODY.minTemperature) / 10,
    number: dive.i32(HEADER.number),
    gases,
    tanks,
    ...salvageProfile((profile) => {
      readRecords(records, profile);
      const { length } = profile.samples;
      ensure(length >= sampleCount, 'damaged', `it has ${length} of ${sampleCount} samples`);
    }),
  };
}

function readStart(word: number): WallClock {
  return requireWallClock({
    hour: bits(word, 0, 4),
    minute: bits(word, 5, 10),
    day: bits(word, 11, 15),
    month: bits(word, 16, 19),
    year: bits(word, 20, 31),
  });
}

/** Up to the first slot that is off. */
function readGases(slots: ByteView[]): Gas[] {
  const gases: Gas[] = [];
  for (const word of slots.map((slot) => slot.u32(0))) {
    if (bits(word, 21, 22) === 0) break;
    gases.push(makeGas(bits(word, 0, 6), bits(word, 14, 20)));
  }
  return gases;
}

function readRecords(records: ByteView, profile: Profile): void {
  const newestVersion = NEWEST_PROFILE_VERSIONS[records.u16(OBJECT.type)] ?? -1;
  ensure(records.u16(OBJECT.version) <= newestVersion, 'damaged', 'it is of an unknown kind');
  let gasSlot = 0;
  for (let offset = OBJECT.content; offset < records.length; ) {
    const tag = records.text(offset, TAG_BYTES);
    const layout = RECORDS.get(tag);
    ensure(layout, 'damaged', 'it holds an unknown record');
    const body = records.slice(offset + TAG_BYTES, layout.bytes - 2 * TAG_BYTES - CRC_BYTES);
    const ending = records.slice(offset + TAG_BYTES + body.length, CRC_BYTES + TAG_BYTES);
    ensure(ending.u16(0) === crc16Xmodem(body.bytes) && ending.text(CRC_BYTES) === tag, 'damaged', 'wrong checksum');
    if (layout.sample) {
      const { depth, temperature, gasWord } = layout.sample;
      profile.addSample(profile.lastTimeS + INTERVAL_S, body.u16(depth) / 10, body.i16(temperature) / 10);
      gasSlot = bits(body.u32(gasWord), 6, 9);
    } else if (layout === PRESSURE_RECORD) profile.addPressure(gasSlot, profile.lastTimeS, body.u16(0) / UNITS_PER_BAR);
    offset += layout.bytes;
  }
}
