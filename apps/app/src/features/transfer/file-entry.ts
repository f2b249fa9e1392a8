import type { Dive, ImportedDive } from '@scuba-social/core/logbook';

/** A dive as a file states it, without its samples. */
export function entryOf(dive: Dive, number: number | null): ImportedDive {
  const { startAt, timeKnown, utcOffsetMin, durationS, maxDepthM, avgDepthM, waterTempC, visibilityM } = dive;
  const { position, tanks, weightsKg, notes, tags, trip, favourite, origins } = dive;
  return {
    ...{ startAt, timeKnown, utcOffsetMin, durationS, maxDepthM, avgDepthM, waterTempC, visibilityM },
    ...{ position, tanks, weightsKg, notes, tags, trip, favourite, number },
    siteName: dive.siteName || null,
    buddies: dive.buddies.map(({ name }) => name),
    sightings: dive.sightings.map(({ id, ...sighting }) => sighting),
    computerSerial: origins[0]?.computerSerial ?? null,
    computerModel: origins[0]?.computerModel ?? null,
    samples: [],
    problems: [],
  };
}
