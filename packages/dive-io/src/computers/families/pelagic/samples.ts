import { fahrenheitToCelsius, feetToMetres, psiToBar } from '@scuba-social/core/units';
import { type ByteView, bits, fromBcd, hasBit } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { Profile } from '../../dive/index.ts';
import type { DiveLayout, SampleForm } from './models.ts';

const ROW = { tankChange: 0xaa, surfaceStay: 0xbb };
const SURFACE_STAY = { bytes: 16, minutes: 1, seconds: 2 };
const START_PRESSURE_FROM_END = 6;
const NO_TRANSMITTER = 10_000;
const FREEDIVE_SAMPLE_BYTES = 4;
/** Tanks count from 1. */
const NO_TANK = 0;

export const sixteenthsToMetres = (word: number): number => feetToMetres(bits(word, 0, 11) / 16);
export const tenthsToMetres = (word: number): number => feetToMetres(word / 10);

interface Reading {
  depthM: number;
  fahrenheit: number;
  psi?: number;
}

const SAMPLE_FORMS: Record<SampleForm, (row: ByteView, lastFahrenheit: number) => Reading> = {
  S1: (row) => ({ depthM: sixteenthsToMetres(row.u16(4)), fahrenheit: row.u8(3) }),
  S2: (row) => ({ depthM: sixteenthsToMetres(row.u16(4)), fahrenheit: row.u8(3), psi: bits(row.u16(10), 0, 11) }),
  S3: (row, lastFahrenheit) => ({
    depthM: sixteenthsToMetres(row.u16(2)),
    fahrenheit: lastFahrenheit + (hasBit(row.u8(5), 2) ? 1 : -1) * bits(row.u8(7), 2, 3),
    psi: 5 * (256 * bits(row.u8(0), 0, 1) + row.u8(1)),
  }),
  S4: (row) => ({ depthM: sixteenthsToMetres(row.u16(2)), fahrenheit: row.u8(11), psi: row.u16(4) }),
  S5: (row) => ({ depthM: tenthsToMetres(row.u16(2)), fahrenheit: row.u16(10) / 10, psi: row.u16(14) }),
};

function sampleRows(dive: ByteView, { headerBytes, footerBytes }: DiveLayout): ByteView {
  return dive.slice(headerBytes, dive.length - headerBytes - footerBytes);
}

export function readScubaSamples(dive: ByteView, layout: DiveLayout, intervalS: number): Profile {
  const { headerBytes, sampleBytes, kind, startPressure = headerBytes - START_PRESSURE_FROM_END } = layout;
  const rows = sampleRows(dive, layout);
  const hasPressures = kind !== 'i330R' && dive.u16(startPressure) !== NO_TRANSMITTER;
  const profile = new Profile();
  let fahrenheit = dive.u8(headerBytes - 1);
  let tank = 1;
  let surfaceS = 0;

  function readSurfaceStay(stay: ByteView): void {
    const stayS = 60 * fromBcd(stay.u8(SURFACE_STAY.minutes)) + fromBcd(stay.u8(SURFACE_STAY.seconds));
    for (let left = stayS; left >= intervalS; left -= intervalS) profile.addSample(profile.lastTimeS + intervalS, 0);
    surfaceS += stayS;
  }

  function readSample(row: ByteView): void {
    const tSec = layout.hasTimedSamples ? readOwnTime(row) + surfaceS : profile.lastTimeS + intervalS;
    ensure(tSec >= profile.lastTimeS, 'damaged', 'its time runs backwards');
    if (tSec === profile.lastTimeS) return;
    const reading = SAMPLE_FORMS[layout.sampleForm](row, fahrenheit);
    fahrenheit = reading.fahrenheit;
    profile.addSample(tSec, reading.depthM, fahrenheitToCelsius(fahrenheit));
    if (kind === 'DSX') tank = bits(row.u8(0), 4, 7);
    if (hasPressures && tank !== NO_TANK && reading.psi !== undefined) {
      profile.addPressure(tank, tSec, psiToBar(reading.psi));
    }
  }

  for (let offset = 0; offset + sampleBytes <= rows.length; ) {
    const row = rows.slice(offset, rows.u8(offset) === ROW.surfaceStay ? SURFACE_STAY.bytes : sampleBytes);
    offset += row.length;
    if (row.isAll(0) || row.isAll(0xff)) continue;
    if (row.u8(0) === ROW.tankChange) tank = bits(row.u8(1), 0, 1);
    else if (row.u8(0) === ROW.surfaceStay) readSurfaceStay(row);
    else readSample(row);
  }
  return profile;
}

function readOwnTime(row: ByteView): number {
  return 3600 * bits(row.u8(1), 0, 3) + 60 * fromBcd(row.u8(0)) + fromBcd(row.u8(2));
}

/** One depth a second, and nothing else. */
export function readFreediveSamples(dive: ByteView, layout: DiveLayout): Profile {
  const profile = new Profile();
  for (const row of sampleRows(dive, layout).rows(FREEDIVE_SAMPLE_BYTES)) {
    if (!row.isAll(0xff)) profile.addSample(profile.lastTimeS + 1, tenthsToMetres(row.u16(0)));
  }
  return profile;
}
