import { wallClockFromSeconds } from '@scuba-social/core/common';
import { type ByteView, bits, crc16Modbus, signedBits, textBytes } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerDive, type Gas, makeGas, YEAR_2000_S } from '../../dive/index.ts';

export const HEADER_BYTES = { v1: 32, v2: 64 };
export const RECORD_BYTES = 16;
export const LOOP_MODES = [2, 3, 6, 7, 8];

const COMMON = { crc: 4, checked: 6, start: 8 };
const V1 = { timeAndMode: 12, countAndTemperature: 16, maxDepth: 20, diluent: 26 };
const V2 = { duration: 12, recordCount: 20, minTemperature: 24, maxDepth: 28, avgDepth: 38, utcOffset: 40, serial: 52 };
const SERIAL_BYTES = 12;

export interface DivesoftHeader {
  bytes: number;
  recordCount: number;
  startDiluent?: Gas;
  summary: Omit<ComputerDive, 'gases' | 'tanks' | 'profile'>;
}

export function readHeader(dive: ByteView): DivesoftHeader {
  const isV1 = dive.startsWith(textBytes('DivE'));
  ensure(isV1 || dive.startsWith(textBytes('DiVE')), 'damaged', 'it is not a Divesoft dive');
  const header = dive.slice(0, isV1 ? HEADER_BYTES.v1 : HEADER_BYTES.v2);
  ensure(crc16Modbus(header.slice(COMMON.checked).bytes) === header.u16(COMMON.crc), 'damaged', 'wrong checksum');
  const startS = YEAR_2000_S + header.u32(COMMON.start);
  return isV1 ? readV1(header, startS) : readV2(header, startS);
}

export function readSerial(view: ByteView, offset: number): string | undefined {
  const text = view.text(offset, SERIAL_BYTES);
  return text ? `${text.slice(0, 4)}-${text.slice(4)}` : undefined;
}

function readV1(header: ByteView, startS: number): DivesoftHeader {
  const timeAndMode = header.u32(V1.timeAndMode);
  const countAndTemperature = header.u32(V1.countAndTemperature);
  const diluent = makeGas(header.u8(V1.diluent), header.u8(V1.diluent + 1), 'diluent');
  const hasDiluent = LOOP_MODES.includes(bits(timeAndMode, 27, 29)) && diluent.o2Pct + diluent.hePct > 0;
  return {
    bytes: header.length,
    recordCount: bits(countAndTemperature, 0, 17),
    startDiluent: hasDiluent ? diluent : undefined,
    summary: {
      startAt: wallClockFromSeconds(startS),
      durationS: bits(timeAndMode, 0, 16),
      maxDepthM: header.u16(V1.maxDepth) / 100,
      minTempC: signedBits(countAndTemperature, 18, 27) / 10,
    },
  };
}

function readV2(header: ByteView, startUtcS: number): DivesoftHeader {
  const utcOffsetMin = header.i16(V2.utcOffset);
  return {
    bytes: header.length,
    recordCount: header.u32(V2.recordCount),
    summary: {
      startAt: wallClockFromSeconds(startUtcS + utcOffsetMin * 60),
      utcOffsetMin,
      durationS: header.u32(V2.duration),
      maxDepthM: header.u16(V2.maxDepth) / 100,
      avgDepthM: header.u16(V2.avgDepth) / 100,
      minTempC: header.i16(V2.minTemperature) / 10,
      serial: readSerial(header, V2.serial),
    },
  };
}
