import type { Entry } from '../reading/entry.ts';
import type { Log } from '../reading/log.ts';
import { Profile } from '../reading/profile.ts';
import type { XmlElement } from '../xml/element.ts';
import { RUN } from '../xml/tree-builder.ts';
import { readSeconds } from './clock.ts';
import { NOT_KEPT_FIELDS } from './not-kept.ts';

/**
 * Samples are nearly all of a log. Those spelled exactly as Subsurface writes them are read straight from the source,
 * several times faster than as elements. Any other spelling takes the general way and gives the same result.
 */
export const SAMPLE_RUN =
  /(?:<sample time='\d{1,6}:\d\d min' depth='\d{1,6}\.\d{1,6} m' (?:\w+='[^'<>&]*' ){0,40}\/>\s*){2,500}/g;

const ZERO = '0'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);
const PRESSURE = 'pressure';

/** Walks through text that is known to match `SAMPLE_RUN`. */
class RunCursor {
  private at = 0;
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  /** False after the last. */
  toNextSample(): boolean {
    this.at = this.source.indexOf('<', this.at);
    return this.at >= 0;
  }

  get isAtSampleEnd(): boolean {
    return this.source[this.at] === '/';
  }

  skip(known: string): void {
    this.at += known.length;
  }

  numberAfter(known: string): number {
    const { source } = this;
    let digits = 0;
    let scale = 0;
    let at = this.at + known.length;
    for (; ; at++) {
      const code = source.charCodeAt(at);
      if (code === POINT) {
        scale = 1;
      } else if (code >= ZERO && code <= ZERO + 9) {
        digits = digits * 10 + code - ZERO;
        scale *= 10;
      } else {
        break;
      }
    }
    this.at = at;
    return digits / (scale || 1);
  }

  textBefore(end: string): string {
    const from = this.at;
    const to = this.source.indexOf(end, from);
    this.at = to + end.length;
    return this.source.slice(from, to);
  }
}

class SampleReader {
  readonly profile: Profile;
  /** A bare `pressure` belongs to the sensor last named. */
  private sensor = 0;
  private barePressureBar: number | null = null;
  private readonly tankOfSensor: Map<number, number>;
  private readonly entry: Entry;
  private readonly log: Log;

  constructor(computer: XmlElement, entry: Entry, log: Log) {
    this.profile = new Profile(entry);
    this.tankOfSensor = new Map(
      computer
        .all('tanksensormapping')
        .map(({ attributes }) => [Number(attributes.sensorid), Number(attributes.cylinderindex)]),
    );
    this.entry = entry;
    this.log = log;
  }

  readElement({ attributes }: XmlElement): void {
    for (const [name, value] of Object.entries(attributes)) this.readAttribute(name, value);
    this.endSample(
      readSeconds('sample time', attributes.time, this.entry),
      this.entry.measure('sample depth', attributes.depth, 'm'),
    );
  }

  readRun(source: string): void {
    const cursor = new RunCursor(source);
    while (cursor.toNextSample()) {
      const timeS = cursor.numberAfter("<sample time='") * 60 + cursor.numberAfter(':');
      const depthM = cursor.numberAfter(" min' depth='");
      cursor.skip(" m' ");
      while (!cursor.isAtSampleEnd) {
        this.readAttribute(cursor.textBefore("='"), cursor.textBefore("'"));
        cursor.skip(' ');
      }
      this.endSample(timeS, depthM);
    }
  }

  private readAttribute(name: string, value: string): void {
    if (name === 'temp') {
      this.profile.addTemperature(this.entry.measure('sample temperature', value, 'C'));
    } else if (name === 'sensor' || name === 'cylinderindex') {
      this.sensor = Number(value);
    } else if (name.startsWith(PRESSURE)) {
      const bar = this.entry.measure('sample pressure', value, 'bar');
      if (name === PRESSURE) this.barePressureBar = bar;
      else this.addPressure(Number(name.slice(PRESSURE.length)), bar);
    } else {
      const label = NOT_KEPT_FIELDS.get(name);
      if (label) this.log.notKept.add(label);
    }
  }

  private addPressure(sensor: number, bar: number | null): void {
    this.profile.addPressure(this.tankOfSensor.get(sensor) ?? sensor, bar);
  }

  private endSample(timeS: number | null, depthM: number | null): void {
    if (this.barePressureBar !== null) this.addPressure(this.sensor, this.barePressureBar);
    this.barePressureBar = null;
    this.profile.addDepth(timeS, depthM);
  }
}

export function readProfile(computer: XmlElement, entry: Entry, log: Log): Profile {
  const reader = new SampleReader(computer, entry, log);
  for (const child of computer.children) {
    if (child.name === RUN) reader.readRun(child.text);
    else if (child.name === 'sample') reader.readElement(child);
  }
  return reader.profile;
}
