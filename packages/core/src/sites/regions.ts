import type { Position } from '../common/index.ts';
import { type NameSearch, nameSearch } from '../common/name-search.ts';
import { type Site, sitePlace } from './site.ts';

export interface SiteRegion extends Position {
  name: string;
  siteCount: number;
}

/** The smallest box around some points. Where it crosses 180°, `east` is greater than 180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boundsOf(points: readonly Position[]): Bounds | null {
  const lngs = points.map(({ lng }) => lng).sort((a, b) => a - b);
  const [first, last] = [lngs[0], lngs.at(-1)];
  if (first === undefined || last === undefined) return null;

  // The box leaves out the widest empty stretch of longitude, wherever that lies.
  let span = { west: first, east: last };
  let previous = first;
  for (const lng of lngs) {
    if (previous + 360 - lng < span.east - span.west) span = { west: lng, east: previous + 360 };
    previous = lng;
  }
  const south = points.reduce((least, { lat }) => Math.min(least, lat), 90);
  const north = points.reduce((most, { lat }) => Math.max(most, lat), -90);
  return { ...span, south, north };
}

export function isWithin({ west, south, east, north }: Bounds, { lat, lng }: Position): boolean {
  const eastOfWest = (((lng - west) % 360) + 360) % 360;
  return lat >= south && lat <= north && eastOfWest <= east - west;
}

export function centreOf({ west, south, east, north }: Bounds): Position {
  const lng = (west + east) / 2;
  return { lat: (south + north) / 2, lng: lng > 180 ? lng - 360 : lng };
}

/** The places that the directory names, each at the middle of its sites. Those with the most sites come first. */
export function regionsOf(sites: readonly Site[]): SiteRegion[] {
  const byPlace = new Map<string, Site[]>();
  for (const site of sites) {
    if (site.region === null) continue;
    const name = sitePlace(site);
    const members = byPlace.get(name) ?? [];
    members.push(site);
    byPlace.set(name, members);
  }
  return [...byPlace]
    .flatMap(([name, members]) => {
      const bounds = boundsOf(members);
      return bounds ? [{ name, siteCount: members.length, ...centreOf(bounds) }] : [];
    })
    .sort((a, b) => b.siteCount - a.siteCount);
}

export const searchRegions: NameSearch<SiteRegion> = nameSearch((region) => [region.name]);
