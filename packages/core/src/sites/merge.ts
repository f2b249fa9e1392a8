import { dequal } from 'dequal';
import { distanceKm, searchWords } from '../common/index.ts';
import type { SiteValues, SourceSite } from './directory-file.ts';
import { depthsInOrder, type Site } from './site.ts';

/** How far apart two records of one name may lie and still be one site. */
const SAME_SOURCE_KM = 0.2;
const SAME_SITE_KM = 2;
const APPROXIMATE_KM = 5;
/** An approximate position in the starter list can be well out, but its names are famous, so seldom reused nearby. */
const MODEL_LABELLED_KM = 25;

const NOISE = /^(the|el|la|le|isla|ss|ms|mv|uss|usat|usns|hms|sms|rms|reef|wreck|shipwreck|dive|site)$/;

/** "SS Yongala" and "Yongala wreck" have the same key, as do "Kuda Rah Thila" and "Kudarah Thila (Ari)". */
function nameKeys({ name, otherNames }: SiteValues): Set<string> {
  const keyOf = (text: string): string => {
    const words = searchWords(text.replace(/\([^)]*\)/g, '')).filter((word) => !NOISE.test(word));
    return words.join('') || text;
  };
  return new Set([name, ...otherNames].map(keyOf));
}

/** A site of the directory, with the sources that already have a record of it. */
export interface KnownSite {
  site: Site;
  sources: Set<string>;
}

function reachKm({ site, sources }: KnownSite, { source, values }: SourceSite): number {
  if (sources.has(source)) return SAME_SOURCE_KM;
  if (site.approxPosition && site.modelLabelled) return MODEL_LABELLED_KM;
  return site.approxPosition || values.approxPosition ? APPROXIMATE_KM : SAME_SITE_KM;
}

/** Finds the site that a record describes, by name and distance. */
export class SiteMatcher {
  readonly #byName = new Map<string, KnownSite[]>();

  add(known: KnownSite): void {
    for (const key of nameKeys(known.site)) {
      const namesakes = this.#byName.get(key) ?? [];
      namesakes.push(known);
      this.#byName.set(key, namesakes);
    }
  }

  find(record: SourceSite): { known: KnownSite; distanceKm: number } | undefined {
    return [...nameKeys(record.values)]
      .flatMap((key) => this.#byName.get(key) ?? [])
      .map((known) => ({ known, distanceKm: distanceKm(known.site, record.values) }))
      .filter((match) => match.distanceKm <= reachKm(match.known, record))
      .sort((a, b) => a.distanceKm - b.distanceKm)[0];
  }
}

const FIELD_GROUPS: (keyof SiteValues)[][] = [
  ['name'],
  ['lat', 'lng', 'approxPosition'],
  ['country'],
  ['region'],
  ['locality'],
  ['minDepthM'],
  ['maxDepthM'],
  ['typicalDepthM'],
  ['difficulty'],
  ['kinds'],
  ['entry'],
  ['description'],
  ['safetyNotes'],
  ['species'],
];

const isUnknown = (value: unknown): boolean => value === null || value === '' || dequal(value, []);

/**
 * A source fills what is unknown, and may change what it supplied itself the time before. It never overwrites another
 * source or a diver's correction, and saying the same again changes nothing.
 */
export function mergeSite(site: Site, incoming: SiteValues, previous: SiteValues | undefined): Site {
  const merged = { ...site };
  for (const fields of FIELD_GROUPS) {
    const valuesOf = (values: SiteValues): unknown[] => fields.map((field) => values[field]);
    if (valuesOf(incoming).every(isUnknown) || (previous && dequal(valuesOf(previous), valuesOf(incoming)))) continue;
    const isOwn = previous !== undefined && dequal(valuesOf(previous), valuesOf(site));
    if (!isOwn && !valuesOf(site).every(isUnknown)) continue;
    const changes = Object.fromEntries(fields.map((field) => [field, incoming[field]]));
    Object.assign(merged, changes);
  }
  if (!depthsInOrder(merged)) Object.assign(merged, { minDepthM: site.minDepthM, maxDepthM: site.maxDepthM });

  const sharpens = site.approxPosition && !incoming.approxPosition && distanceKm(site, incoming) <= APPROXIMATE_KM;
  if (sharpens) Object.assign(merged, { lat: incoming.lat, lng: incoming.lng, approxPosition: false });

  const names = new Set([...site.otherNames, incoming.name, ...incoming.otherNames]);
  names.delete(merged.name);
  return { ...merged, otherNames: [...names] };
}
