import { MAX_TANKS } from './dive.ts';
import type { Sample } from './sample.ts';

// Stored format, version 1. Every number is a base-128 varint:
//   version, sample count, tank count, then the columns time, depth, temperature and one pressure per tank.
// A cell is 0 for "no reading", else 1 + the zigzag-coded difference from the column's previous reading.
const FORMAT_VERSION = 1;
const STEPS = { perSecond: 1000, perMetre: 1000, perDegree: 100, perBar: 100 };
/** Keeps a sensor's error code from overflowing the integer arithmetic. */
const MAX_STEPS = 2 ** 48;
/** Eight bytes hold the widest difference between two readings. */
const MAX_VARINT_SCALE = 128 ** 7;
const FIXED_COLUMNS = 3;

function writeVarint(bytes: number[], value: number): void {
  let rest = value;
  for (; rest >= 128; rest = Math.floor(rest / 128)) bytes.push((rest % 128) + 128);
  bytes.push(rest);
}

function writeColumn(bytes: number[], readings: (number | null | undefined)[], stepsPerUnit: number): void {
  let previous = 0;
  for (const reading of readings) {
    if (reading == null || Number.isNaN(reading)) {
      bytes.push(0);
      continue;
    }
    const steps = Math.max(-MAX_STEPS, Math.min(MAX_STEPS, Math.round(reading * stepsPerUnit)));
    const difference = steps - previous;
    writeVarint(bytes, 1 + (difference < 0 ? -2 * difference - 1 : 2 * difference));
    previous = steps;
  }
}

/** Keeps time to the millisecond, depth to the millimetre, and temperature and pressure to a hundredth. */
export function packSamples(samples: readonly Sample[]): Uint8Array {
  const tanksRead = samples.reduce((most, sample) => Math.max(most, sample.pressuresBar?.length ?? 0), 0);
  const tankCount = Math.min(tanksRead, MAX_TANKS);
  const bytes: number[] = [];
  const column = (read: (sample: Sample) => number | null | undefined, stepsPerUnit: number): void =>
    writeColumn(bytes, samples.map(read), stepsPerUnit);

  for (const value of [FORMAT_VERSION, samples.length, tankCount]) writeVarint(bytes, value);
  column((sample) => sample.tSec, STEPS.perSecond);
  column((sample) => sample.depthM, STEPS.perMetre);
  column((sample) => sample.tempC, STEPS.perDegree);
  for (let tank = 0; tank < tankCount; tank++) column((sample) => sample.pressuresBar?.[tank], STEPS.perBar);
  return Uint8Array.from(bytes);
}

function openPacked(bytes: Uint8Array): { count: number; tankCount: number; readVarint(): number } {
  let at = 0;
  const readVarint = (): number => {
    for (let value = 0, scale = 1; ; scale *= 128) {
      const byte = bytes[at++];
      if (byte === undefined) throw new RangeError('The dive profile is cut short.');
      if (scale > MAX_VARINT_SCALE) throw new RangeError('The dive profile is damaged.');
      value += (byte % 128) * scale;
      if (byte < 128) return value;
    }
  };

  if (readVarint() !== FORMAT_VERSION) throw new RangeError('The dive profile was saved by a newer version.');
  const count = readVarint();
  const tankCount = readVarint();
  if (count > bytes.length || tankCount > MAX_TANKS) throw new RangeError('The dive profile is damaged.');
  return { count, tankCount, readVarint };
}

/** Whether `unpackSamples` would succeed, found without building the samples. */
export function canUnpackSamples(bytes: Uint8Array): boolean {
  try {
    const { count, tankCount, readVarint } = openPacked(bytes);
    for (let cell = 0; cell < count * (FIXED_COLUMNS + tankCount); cell++) readVarint();
    return true;
  } catch {
    return false;
  }
}

export function unpackSamples(bytes: Uint8Array): Sample[] {
  const { count, tankCount, readVarint } = openPacked(bytes);
  const readColumn = (stepsPerUnit: number): (number | null)[] => {
    let steps = 0;
    return Array.from({ length: count }, () => {
      const zigzag = readVarint() - 1;
      if (zigzag < 0) return null;
      steps += zigzag % 2 ? -(zigzag + 1) / 2 : zigzag / 2;
      return steps / stepsPerUnit;
    });
  };
  const times = readColumn(STEPS.perSecond);
  const depths = readColumn(STEPS.perMetre);
  const temperatures = readColumn(STEPS.perDegree);
  const tanks = Array.from({ length: tankCount }, () => readColumn(STEPS.perBar));

  return times.map((tSec, index) => {
    const sample: Sample = { tSec: tSec ?? 0, depthM: depths[index] ?? 0, tempC: temperatures[index] ?? null };
    const pressuresBar = tanks.map((readings) => readings[index] ?? null);
    if (pressuresBar.some((bar) => bar !== null)) sample.pressuresBar = pressuresBar;
    return sample;
  });
}
