import type { Position, WallClock } from '../common/index.ts';
import type { Sighting, Tank } from './dive.ts';
import type { Sample } from './sample.ts';

/** A dive as a file or a computer states it, in metric units and before any rule is applied. Null means not given. */
export interface ImportedDive {
  startAt: WallClock;
  timeKnown: boolean;
  utcOffsetMin: number | null;
  durationS: number | null;
  maxDepthM: number | null;
  avgDepthM: number | null;
  waterTempC: number | null;
  visibilityM: number | null;
  siteName: string | null;
  position: Position | null;
  tanks: Tank[];
  weightsKg: number | null;
  buddies: string[];
  sightings: Omit<Sighting, 'id'>[];
  notes: string;
  tags: string[];
  trip: string | null;
  favourite: boolean;
  number: number | null;
  computerSerial: string | null;
  computerModel: string | null;
  samples: Sample[];
  /** What the reader could not make sense of in this entry. Any problem makes the dive a draft. */
  problems: string[];
}

export function makeImportedDive(values: Pick<ImportedDive, 'startAt'> & Partial<ImportedDive>): ImportedDive {
  return {
    timeKnown: true,
    utcOffsetMin: null,
    durationS: null,
    maxDepthM: null,
    avgDepthM: null,
    waterTempC: null,
    visibilityM: null,
    siteName: null,
    position: null,
    tanks: [],
    weightsKg: null,
    buddies: [],
    sightings: [],
    notes: '',
    tags: [],
    trip: null,
    favourite: false,
    number: null,
    computerSerial: null,
    computerModel: null,
    samples: [],
    problems: [],
    ...values,
  };
}
