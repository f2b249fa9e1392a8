import { MAX_DEPTH_M, MAX_TANKS, type Sample } from '@scuba-social/core/logbook';
import type { Entry } from './entry.ts';

// Readings beyond these are a sensor's error codes.
const DEPTH_RANGE_M = { min: -10, max: MAX_DEPTH_M };
const TEMPERATURE_RANGE_C = { min: -50, max: 70 };
const MAX_PRESSURE_BAR = 450;
const MAX_TIME_S = 7 * 24 * 3600;

export interface PressureSpan {
  firstBar: number;
  lastBar: number;
}

/**
 * Gathers a dive's readings, in the order they were taken, into samples. Only a depth makes a sample: a temperature
 * holds until the next one, and a pressure goes with the next depth.
 */
export class Profile {
  readonly samples: Sample[] = [];
  /** By tank index, with holes. */
  readonly pressureSpans: (PressureSpan | undefined)[] = [];
  lowestTempC: number | null = null;
  droppedReadings = false;
  private tempC: number | null = null;
  private pressuresBar: (number | null)[] | null = null;
  private readonly entry: Entry;

  constructor(entry: Entry) {
    this.entry = entry;
  }

  addTemperature(tempC: number | null | undefined): void {
    if (tempC == null) return;
    if (tempC >= TEMPERATURE_RANGE_C.min && tempC <= TEMPERATURE_RANGE_C.max) {
      this.tempC = tempC;
      this.lowestTempC = Math.min(tempC, this.lowestTempC ?? tempC);
    } else {
      this.droppedReadings = true;
    }
  }

  addPressure(tankIndex: number, bar: number | null | undefined): void {
    if (!bar) return;
    if (
      !(bar > 0 && bar <= MAX_PRESSURE_BAR && Number.isInteger(tankIndex) && tankIndex >= 0 && tankIndex < MAX_TANKS)
    ) {
      this.droppedReadings = true;
      return;
    }
    const span = this.pressureSpans[tankIndex];
    if (span) span.lastBar = bar;
    else this.pressureSpans[tankIndex] = { firstBar: bar, lastBar: bar };
    if (this.pressuresBar === null && tankIndex === 0) {
      // A literal is allocated at its size, where an array that grew keeps room for 16 more.
      this.pressuresBar = [bar];
      return;
    }
    this.pressuresBar ??= [];
    while (this.pressuresBar.length < tankIndex) this.pressuresBar.push(null);
    this.pressuresBar[tankIndex] = bar;
  }

  addDepth(timeS: number | null | undefined, depthM: number | null | undefined): void {
    if (depthM == null) return;
    if (timeS == null || !(Math.abs(timeS) <= MAX_TIME_S)) {
      this.entry.flag('Samples without a usable time were left out.');
    } else if (!(depthM >= DEPTH_RANGE_M.min && depthM <= DEPTH_RANGE_M.max)) {
      this.entry.flag(`Samples with an impossible depth, such as ${depthM} m, were left out.`, 'impossible depth');
    } else {
      const { tempC, pressuresBar } = this;
      const tSec = Math.max(0, Math.round(timeS));
      const belowM = Math.max(0, depthM);
      this.samples.push(pressuresBar ? { tSec, depthM: belowM, tempC, pressuresBar } : { tSec, depthM: belowM, tempC });
      this.pressuresBar = null;
    }
  }
}
