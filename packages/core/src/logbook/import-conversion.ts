import { LIMITS, newId, positionSchema, toStorableText } from '../common/index.ts';
import { type Dive, MAX_MEASURE, MAX_ROWS, MAX_SIGHTING_COUNT, MAX_TAGS, MAX_TANKS, makeDive } from './dive.ts';
import type { ImportedDive } from './imported-dive.ts';
import { hasPossibleDepth } from './profile.ts';

const MAX_INT32 = 2 ** 31 - 1;
const OFFSET_RANGE_MIN = { west: -720, east: 840 };

export function toName(text: string): string {
  return toStorableText(text.trim(), LIMITS.nameLength);
}

export function toOptionalName(text: string | null): string | null {
  return toName(text ?? '') || null;
}

/** An absurd value stays absurd, so that the rules name it, but becomes storable. */
function toMeasure(value: number | null, limit = MAX_MEASURE): number | null {
  return value === null || Number.isNaN(value) ? null : Math.max(-limit, Math.min(limit, value)) + 0;
}

export function toInteger(value: number | null): number | null {
  return toMeasure(value === null ? null : Math.round(value), MAX_INT32);
}

/** The entry as a storable dive without profile or origin, and a sentence for each thing that did not fit. */
export function convertImportedDive(entry: ImportedDive): { dive: Dive; problems: string[] } {
  const problems = [...entry.problems];
  const atMost = <Item>(items: Item[], limit: number, what: string): Item[] => {
    if (items.length > limit) problems.push(`Only the first ${limit} ${what} were kept.`);
    return items.slice(0, limit);
  };
  if (entry.notes.length > LIMITS.textLength) problems.push('The notes were cut to 10,000 characters.');
  if (!entry.samples.every(hasPossibleDepth)) problems.push('The profile has readings at an impossible depth.');

  const position = positionSchema.safeParse(entry.position).data ?? null;
  if (entry.position && !position) problems.push('The position is not on the globe, and was left out.');
  const offsetMin = toInteger(entry.utcOffsetMin);
  const offsetExists = offsetMin === null || (offsetMin >= OFFSET_RANGE_MIN.west && offsetMin <= OFFSET_RANGE_MIN.east);
  if (!offsetExists) problems.push('The time zone does not exist, and was left out.');

  const dive = makeDive({
    id: newId(),
    startAt: entry.startAt,
    timeKnown: entry.timeKnown,
    utcOffsetMin: offsetExists ? offsetMin : null,
    durationS: toInteger(entry.durationS),
    maxDepthM: toMeasure(entry.maxDepthM),
    avgDepthM: toMeasure(entry.avgDepthM),
    waterTempC: toMeasure(entry.waterTempC),
    visibilityM: toMeasure(entry.visibilityM),
    weightsKg: toMeasure(entry.weightsKg),
    siteName: toName(entry.siteName ?? ''),
    position,
    notes: toStorableText(entry.notes, LIMITS.textLength),
    trip: toOptionalName(entry.trip),
    favourite: entry.favourite,
    source: entry.computerSerial || entry.computerModel || entry.samples.length > 0 ? 'computer' : 'manual',
    tags: atMost([...new Set(entry.tags.map(toName))].filter(Boolean), MAX_TAGS, 'tags'),
    tanks: atMost(entry.tanks, MAX_TANKS, 'tanks').map((tank) => ({
      name: toOptionalName(tank.name),
      volumeL: toMeasure(tank.volumeL),
      startBar: toMeasure(tank.startBar),
      endBar: toMeasure(tank.endBar),
      o2Pct: toMeasure(tank.o2Pct),
      hePct: toMeasure(tank.hePct),
    })),
    buddies: atMost(entry.buddies.map(toName).filter(Boolean), MAX_ROWS, 'buddies').map((name) => ({
      id: newId(),
      name,
      userId: null,
    })),
    sightings: atMost(entry.sightings, MAX_ROWS, 'sightings').map((sighting) => ({
      id: newId(),
      speciesKey: sighting.speciesKey !== null && sighting.speciesKey >= 1 ? toInteger(sighting.speciesKey) : null,
      scientificName: toOptionalName(sighting.scientificName),
      commonName: toOptionalName(sighting.commonName),
      count: Math.max(1, Math.min(MAX_SIGHTING_COUNT, toInteger(sighting.count) ?? 1)),
    })),
  });
  return { dive, problems };
}
