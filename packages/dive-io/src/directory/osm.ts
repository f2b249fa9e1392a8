import { CREDITS } from '@scuba-social/core/sites';
import * as z from 'zod';
import { unreadable } from '../formats/reading/log.ts';
import { readNames } from '../spreadsheet/lists.ts';
import type { DirectoryReading } from './reading.ts';
import { readCountry, readDepth, readDepthRange, readDifficulty, readEntry, readKinds } from './values.ts';

export type Tags = Record<string, string | undefined>;

/** `sport=scuba_diving` is also put on these, which are no dive sites. */
const BUSINESS_KEYS = ['shop', 'club', 'office', 'building'];
const BUSINESS_VALUES = /^(dive_centre|sports_centre|swimming_pool|hotel|resort|guest_house)$/;

function isBusiness(tags: Tags): boolean {
  if (tags['scuba_diving:divespot'] === 'yes') return false;
  const uses = [tags.amenity, tags.leisure, tags.tourism];
  return BUSINESS_KEYS.some((key) => tags[key]) || uses.some((use) => BUSINESS_VALUES.test(use ?? ''));
}

/** A list is tagged either as `key=a;b` or as `key:a=yes`. */
function listTag(tags: Tags, key: string): string {
  const flagged = Object.keys(tags).filter((other) => other.startsWith(`${key}:`) && tags[other] !== 'no');
  return [tags[key] ?? '', ...flagged.map((other) => other.slice(key.length + 1))].join(' ');
}

export function addOsmSite(
  reading: DirectoryReading,
  type: string,
  id: string | number,
  position: { lat?: number; lng?: number },
  tags: Tags,
): void {
  const where = `${type} ${id}`;
  if (isBusiness(tags)) {
    reading.problems.push(`${where} was left out: it is a business or a pool.`);
    return;
  }
  const name = tags['name:en'] ?? tags.name;
  const otherNames = [tags.name ?? '', ...readNames(tags.alt_name ?? '')].filter((other) => other && other !== name);
  const range = readDepthRange(tags['scuba_diving:depth'] ?? tags.depth ?? '');
  const features = [tags.historic, tags['seamark:type'], tags.natural, tags.water];
  reading.credit(CREDITS.osm);
  reading.addSite(where, 'osm', `osm-${type}-${id}`, {
    name,
    otherNames,
    ...position,
    approxPosition: /position|locat|approx/i.test(tags.fixme ?? ''),
    country: readCountry(tags['addr:country'] ?? ''),
    typicalDepthM: range.typicalDepthM,
    minDepthM: readDepth(tags['scuba_diving:mindepth'] ?? '') ?? range.minDepthM,
    maxDepthM: readDepth(tags['scuba_diving:maxdepth'] ?? tags.maxdepth ?? '') ?? range.maxDepthM,
    difficulty: readDifficulty(tags['scuba_diving:difficulty'] ?? ''),
    entry: readEntry(listTag(tags, 'scuba_diving:entry')),
    kinds: readKinds([listTag(tags, 'scuba_diving:type'), ...features].join(' ')),
    description: tags['description:en'] ?? tags.description,
    safetyNotes: tags['scuba_diving:dangers']?.replaceAll(';', ', '),
  });
}

const pointSchema = z.object({ lat: z.number(), lon: z.number() });
const elementSchema = z.object({
  type: z.string(),
  id: z.int(),
  ...pointSchema.partial().shape,
  center: pointSchema.optional(),
  tags: z.record(z.string(), z.string()).optional(),
});

export function readOverpass(reading: DirectoryReading, elements: unknown[], remark: unknown): void {
  // Overpass reports a time-out in a remark, after whatever it had found so far.
  if (typeof remark === 'string' && remark.includes('error')) throw unreadable(`Overpass did not finish: ${remark}`);
  for (const [index, element] of elements.entries()) {
    const { data } = elementSchema.safeParse(element);
    if (!data) reading.problems.push(`Element ${index + 1} was left out: it is not an OpenStreetMap object.`);
    // An element with no tags is a corner of some way.
    if (!data?.tags) continue;
    const { lat, lon: lng } = data.center ?? data;
    addOsmSite(reading, data.type, data.id, { lat, lng }, data.tags);
  }
}
