import { wallClockSeconds } from '@scuba-social/core/common';
import { PSI_PER_BAR } from '@scuba-social/core/units';
import { bigEndianBytes, fromHex, join } from '../binary/index.ts';
import { CLOSING, FINAL, OPENING, RECORD, RECORD_BYTES, REQUIRED_RECORDS } from '../families/shearwater/layouts.ts';
import { NO_READING, OPEN_CIRCUIT_BIT, PSI_PER_UNIT, SAMPLE } from '../families/shearwater/samples.ts';
import { type DivePlan, planSamples } from './dive-plan.ts';

export interface ShearwaterUnit {
  advertisedName: string;
  modelCode: number;
  /** Eight hexadecimal digits. */
  serial: string;
}

const INTERVAL_S = 10;
const LOG_VERSION = 14;
const OPEN_CIRCUIT_MODE = 6;

type Fields = Record<number, ArrayLike<number>>;

export function makeRecord(type: number, fields: Fields = {}): Uint8Array {
  const record = new Uint8Array(RECORD_BYTES);
  record[0] = type;
  for (const [offset, bytes] of Object.entries(fields)) record.set(bytes, Number(offset));
  return record;
}

const word = (value: number): number[] => bigEndianBytes(Math.round(value), 2);

/** The dive as a Shearwater logs it, in native records. */
export function encodeShearwaterDive(plan: DivePlan, unit: ShearwaterUnit): Uint8Array {
  const opening: Record<number, Fields> = {
    0: {
      [OPENING[0].number]: word(plan.number),
      [OPENING[0].start]: bigEndianBytes(wallClockSeconds(plan.startAt), 4),
      [OPENING[0].oxygen]: [plan.o2Pct],
    },
    4: { [OPENING[4].mode]: [OPEN_CIRCUIT_MODE], [OPENING[4].logVersion]: [LOG_VERSION] },
  };
  const closing: Record<number, Fields> = {
    0: { [CLOSING.maxDepth]: word(plan.maxDepthM * 10), [CLOSING.duration]: bigEndianBytes(plan.durationS, 3) },
  };
  const series = (firstType: number, fields: Record<number, Fields>): Uint8Array[] =>
    Array.from({ length: REQUIRED_RECORDS }, (_, index) => makeRecord(firstType + index, fields[index]));
  const samples = planSamples(plan, INTERVAL_S).map(({ depthM, tempC, bar }) =>
    makeRecord(RECORD.sample, {
      [SAMPLE.depth]: word(depthM * 10),
      [SAMPLE.oxygen]: [plan.o2Pct],
      [SAMPLE.status]: [1 << OPEN_CIRCUIT_BIT],
      [SAMPLE.temperature]: [tempC],
      [SAMPLE.tank1]: word((bar * PSI_PER_BAR) / PSI_PER_UNIT),
      [SAMPLE.tank2]: word(NO_READING),
    }),
  );
  const final = makeRecord(RECORD.final, { [FINAL.serial]: fromHex(unit.serial), [FINAL.model]: [unit.modelCode] });
  return join([...series(RECORD.opening, opening), ...samples, ...series(RECORD.closing, closing), final]);
}
