import type { WallClock } from '@scuba-social/core/common';
import { type ByteView, bits, hasBit, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { AIR_O2_PCT, type ComputerDive, type Gas, makeGas, Profile, requireWallClock } from '../../dive/index.ts';
import { withoutSurfaceWait } from './duration.ts';
import { LENGTH_BYTES, type MemoryModel, MODE, PRESSURE_BLOCK, readTrailer, type Trailer } from './memory-layouts.ts';
import { readTanks, UNITS_PER_BAR } from './tanks.ts';

const GASES = { offset: 0x10, count: 3, bytes: 4, offBit: 7 };
const DATE = { hour: 0, minute: 2, day: 4, monthFromZero: 6, yearFrom1900: 8 };
const INTERVALS_S = [1, 5, 10, 20];
const SCUBA_SAMPLE = { depth: 0, temperatureAndGas: 2 };
const DESCENT = { maxDepth: 0, underWaterS: 2, surfaceS: 4 };

export function parseMemoryDive(raw: Uint8Array, model: MemoryModel): ComputerDive {
  const dive = littleEndian(raw);
  const trailer = readTrailer(dive, model);
  ensure(trailer?.diveBytes === dive.length && dive.u32(0) === dive.length, 'damaged', 'its length is wrong');
  const { layout, fields } = trailer;
  const samples = dive.slice(LENGTH_BYTES, dive.length - LENGTH_BYTES - layout.trailerBytes);
  const isScuba = layout.style === 'scuba';
  const profile = isScuba ? readScubaSamples(samples, trailer) : readDescents(samples, trailer);
  const gases = isScuba ? readGases(trailer) : [];
  const pressures = layout.tanks ? fields.slice(layout.tanks, GASES.count * GASES.bytes).rows(GASES.bytes) : [];
  return {
    startAt: readStart(fields.slice(layout.date)),
    durationS: trailer.diveSeconds ?? withoutSurfaceWait(profile.lastTimeS),
    maxDepthM: fields.u16(layout.maxDepth) / 10,
    gases,
    tanks: readTanks(pressures, gases),
    profile,
  };
}

function readStart(date: ByteView): WallClock {
  return requireWallClock({
    year: 1900 + date.u16(DATE.yearFrom1900),
    month: 1 + date.u16(DATE.monthFromZero),
    day: date.u16(DATE.day),
    hour: date.u16(DATE.hour),
    minute: date.u16(DATE.minute),
  });
}

function readGases({ mode, fields }: Trailer): Gas[] {
  if (mode === MODE.air) return [makeGas(AIR_O2_PCT)];
  if (mode !== MODE.nitrox) return [];
  const gases: Gas[] = [];
  for (const entry of fields.slice(GASES.offset, GASES.count * GASES.bytes).rows(GASES.bytes)) {
    if (hasBit(entry.u8(1), GASES.offBit)) break;
    gases.push(makeGas(entry.u8(0)));
  }
  return gases;
}

function readScubaSamples(samples: ByteView, { layout, fields, sampleCount }: Trailer): Profile {
  const profile = new Profile();
  const intervalS = INTERVALS_S[bits(fields.u16(layout.settings), 10, 11)] ?? 0;
  for (let count = 1, offset = 0; count <= sampleCount; count++) {
    const word = samples.u16(offset + SCUBA_SAMPLE.temperatureAndGas);
    profile.addSample(count * intervalS, samples.u16(offset + SCUBA_SAMPLE.depth) / 10, bits(word, 0, 11) / 10);
    offset += layout.sampleBytes;
    if (layout.tanks && count % PRESSURE_BLOCK.every === 0) {
      profile.addPressure(bits(word, 12, 15), count * intervalS, samples.u16(offset) / UNITS_PER_BAR);
      offset += PRESSURE_BLOCK.bytes;
    }
  }
  return profile;
}

/** A sample of a freedive is one descent. The Smart Apnea follows it with depths; the others know only its deepest. */
function readDescents(samples: ByteView, { layout, sampleCount, rate }: Trailer): Profile {
  const profile = new Profile();
  for (let count = 0, offset = 0; count < sampleCount; count++) {
    const descent = samples.slice(offset, layout.sampleBytes);
    const startS = profile.lastTimeS + descent.u16(DESCENT.surfaceS);
    const underWaterS = descent.u16(DESCENT.underWaterS);
    profile.addSample(startS, 0);
    if (layout.style === 'freedive') profile.addSample(startS + underWaterS, descent.u16(DESCENT.maxDepth) / 10);
    offset += layout.sampleBytes;
    for (let tick = 1; tick <= rate * underWaterS; tick++, offset += 2) {
      profile.addSample(startS + tick / rate, samples.u16(offset) / 10);
    }
  }
  return profile;
}
