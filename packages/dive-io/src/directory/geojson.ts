import { boundsOf, centreOf } from '@scuba-social/core/sites';
import * as z from 'zod';
import { findSiteColumn, readSiteCells } from './named-fields.ts';
import { addOsmSite } from './osm.ts';
import type { DirectoryReading } from './reading.ts';

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

/** A multipolygon nests its positions this deep. */
const DEEPEST_NESTING = 3;

/** A point itself, or the middle of a line or an area. */
function positionOf(coordinates: unknown[]): { lat?: number; lng?: number } {
  let positions: unknown[] = [coordinates];
  for (let depth = 0; depth < DEEPEST_NESTING && Array.isArray((positions[0] as unknown[] | undefined)?.[0]); depth++) {
    positions = positions.flat();
  }
  const points = z.array(z.tuple([z.number(), z.number()], z.number())).safeParse(positions).data ?? [];
  const [first, ...others] = points.map(([lng, lat]) => ({ lat, lng }));
  const bounds = first && others.length > 0 ? boundsOf([first, ...others]) : null;
  return bounds ? centreOf(bounds) : (first ?? {});
}

function asText(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(';');
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Features exported from OpenStreetMap are known by an id such as `node/123`, and are read by their tags. */
export function readGeoJson(reading: DirectoryReading, features: unknown[], source: string): void {
  for (const [index, feature] of features.entries()) {
    const { id, geometry, properties } = featureSchema.safeParse(feature).data ?? {};
    const texts = Object.fromEntries(Object.entries(properties ?? {}).map(([key, value]) => [key, asText(value)]));
    const position = positionOf(geometry?.coordinates ?? []);
    const [, osmType, osmId] = /^(node|way|relation)\/(\d+)$/.exec(texts['@id'] ?? asText(id)) ?? [];
    if (osmType && osmId) {
      addOsmSite(reading, osmType, osmId, position, texts);
    } else {
      const values = readSiteCells(Object.keys(texts).map(findSiteColumn), Object.values(texts));
      reading.addSite(`Feature ${index + 1}`, source, null, { ...values, ...position });
    }
  }
}
