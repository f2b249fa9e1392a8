import type { Sample } from '@scuba-social/core/logbook';
import { ensure, isFailure } from '../computer-error.ts';

/** A day at two samples a second. A few bytes can stand for many samples, so damage could otherwise fill the memory. */
const MAX_SAMPLES = 172_800;

export interface PressureReading {
  tSec: number;
  bar: number;
}

/** Depths and tank pressures over time. A pressure can be read at a moment that has no depth. */
export class Profile {
  readonly samples: Sample[] = [];
  private readonly readings = new Map<number, PressureReading[]>();

  addSample(tSec: number, depthM: number, tempC: number | null = null): void {
    ensure(this.samples.length < MAX_SAMPLES, 'damaged', `it has over ${MAX_SAMPLES} samples`);
    ensure(Number.isFinite(depthM), 'damaged', 'a depth is not a number');
    this.samples.push({ tSec, depthM, tempC });
  }

  addPressure(tankId: number, tSec: number, bar: number): void {
    const readings = this.readings.get(tankId);
    if (readings) readings.push({ tSec, bar });
    else this.readings.set(tankId, [{ tSec, bar }]);
  }

  readingsOf(tankId: number): readonly PressureReading[] {
    return this.readings.get(tankId) ?? [];
  }

  /** Of the tanks with readings, rising. */
  get tankIds(): number[] {
    return [...this.readings.keys()].sort((a, b) => a - b);
  }

  get lastTimeS(): number {
    return this.samples.at(-1)?.tSec ?? 0;
  }
}

/** For dives whose header stands by itself: a damaged profile is dropped whole and named, and the dive is kept. */
export function salvageProfile(read: (profile: Profile) => void): { profile: Profile; problems: string[] } {
  const profile = new Profile();
  try {
    read(profile);
    return { profile, problems: [] };
  } catch (error) {
    if (!isFailure(error, 'damaged')) throw error;
    return { profile: new Profile(), problems: [`The depth profile was left out. ${error.message}`] };
  }
}
