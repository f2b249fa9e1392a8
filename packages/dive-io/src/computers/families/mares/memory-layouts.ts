import { type ByteView, bits } from '../../binary/index.ts';
import type { Ring } from '../../transport/index.ts';

export const LENGTH_BYTES = 4;
export const DATE_BYTES = 10;
export const MODE = { air: 0, gauge: 1, nitrox: 2, freedive: 3 };
/** On models with a transmitter, a block follows every fourth sample. */
export const PRESSURE_BLOCK = { every: 4, bytes: 8 };

/** A dive is its length, its samples, and a trailer. Field offsets count from `fields` in the trailer. */
export interface DiveLayout {
  style: 'scuba' | 'freedive' | 'apnea';
  trailerBytes: number;
  sampleBytes: number;
  fields: number;
  maxDepth: number;
  date: number;
  settings: number;
  diveSeconds?: number;
  tanks?: number;
}

export interface MemoryModel {
  ring: Ring;
  /** The ring of units that report more memory. */
  largerRing?: Ring;
  /** Counted back from the dive's end. */
  kindFromEnd: number;
  countFromEnd: number;
  usual: DiveLayout;
  freedive?: DiveLayout;
}

const SMALL_RING = { start: 0xa000, end: 0x40000 };
const AIR_RING = { start: 0xe000, end: 0x100000 };
const SCUBA: DiveLayout = {
  style: 'scuba',
  trailerBytes: 0x5c,
  sampleBytes: 8,
  fields: 0,
  maxDepth: 0,
  date: 0x02,
  settings: 0x0c,
};
const SCUBA_AIR: DiveLayout = { ...SCUBA, trailerBytes: 0x84, sampleBytes: 12, tanks: 0x5c };
const FREEDIVE = { style: 'freedive', sampleBytes: 6, fields: 0, settings: 0x08 } as const;

/** These have the kind and the count at the trailer's start, before its fields. */
function withLeadingKind(ring: Ring, layout: DiveLayout): MemoryModel {
  const { trailerBytes } = layout;
  return { ring, kindFromEnd: trailerBytes, countFromEnd: trailerBytes - 2, usual: { ...layout, fields: 4 } };
}

export const PUCK_PRO = withLeadingKind(SMALL_RING, SCUBA);
export const QUAD: MemoryModel = { ...PUCK_PRO, largerRing: { ...SMALL_RING, end: 0x100000 } };
export const QUAD_AIR = withLeadingKind(AIR_RING, SCUBA_AIR);
export const SMART: MemoryModel = {
  ring: SMALL_RING,
  kindFromEnd: 2,
  countFromEnd: 4,
  usual: SCUBA,
  freedive: { ...FREEDIVE, trailerBytes: 0x2e, maxDepth: 0x1a, date: 0x20, diveSeconds: 0x0c },
};
export const SMART_AIR: MemoryModel = {
  ...SMART,
  ring: AIR_RING,
  usual: SCUBA_AIR,
  freedive: { ...FREEDIVE, trailerBytes: 0x30, maxDepth: 0x1c, date: 0x22, diveSeconds: 0x0e },
};
export const SMART_APNEA: MemoryModel = {
  ring: SMALL_RING,
  kindFromEnd: 4,
  countFromEnd: 6,
  usual: {
    style: 'apnea',
    trailerBytes: 0x50,
    sampleBytes: 14,
    fields: 0,
    maxDepth: 0x3a,
    date: 0x40,
    settings: 0x1c,
    diveSeconds: 0x24,
  },
};

export interface Trailer {
  layout: DiveLayout;
  fields: ByteView;
  mode: number;
  sampleCount: number;
  /** Of freedives, the total time under water. */
  diveSeconds: number | null;
  /** Depths a second, on the Smart Apnea. */
  rate: number;
  /** The dive's whole length, as these figures make it. */
  diveBytes: number;
}

/** Reads the trailer from any bytes that end where the dive ends. Null where the memory is blank. */
export function readTrailer(tail: ByteView, model: MemoryModel): Trailer | null {
  const kind = tail.u16(tail.length - model.kindFromEnd);
  const sampleCount = tail.u16(tail.length - model.countFromEnd);
  if (kind === 0xffff || sampleCount === 0xffff) return null;
  const mode = bits(kind, 0, 1);
  const layout = (mode === MODE.freedive && model.freedive) || model.usual;
  const fields = tail.slice(tail.length - layout.trailerBytes).slice(layout.fields);

  const isApnea = layout.style === 'apnea';
  let diveSeconds: number | null = null;
  if (layout.diveSeconds) diveSeconds = isApnea ? fields.u32(layout.diveSeconds) : fields.u16(layout.diveSeconds);
  const rate = isApnea ? 2 ** bits(fields.u16(layout.settings), 9, 10) : 0;
  const depthBytes = 2 * rate * (diveSeconds ?? 0);
  const pressureBytes = layout.tanks ? Math.floor(sampleCount / PRESSURE_BLOCK.every) * PRESSURE_BLOCK.bytes : 0;
  const diveBytes = LENGTH_BYTES + sampleCount * layout.sampleBytes + depthBytes + pressureBytes + layout.trailerBytes;
  return { layout, fields, mode, sampleCount, diveSeconds, rate, diveBytes };
}
