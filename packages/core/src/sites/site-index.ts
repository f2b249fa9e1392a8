import { distanceKm, EARTH_RADIUS_KM, type Position } from '../common/index.ts';
import { wordKey } from '../common/name-search.ts';
import { judgeSite, type SiteFilters } from './filters.ts';
import { type Site, sitePlace } from './site.ts';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export interface SiteMatch<S extends Site = Site> {
  site: S;
  /** From `near`, where that was given. */
  distanceKm: number | null;
}

export interface SiteResults<S extends Site = Site> {
  matches: SiteMatch<S>[];
  /** How many sites could match but for an unknown depth or difficulty. They are in `matches` with `includeUnknown`. */
  unknownCount: number;
}

interface Entry<S> {
  site: S;
  nameKey: string;
  fullKey: string;
  /** Its place when nothing else orders the results: described sites first, then by name. */
  order: number;
}

/** The first place in a sorted list at which `isBefore` stops holding. */
function lowerBound<Item>(sorted: readonly Item[], isBefore: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/**
 * The one site search, run by devices and by the server. A search with a radius or a text looks only at the sites in
 * the box around it or with that word, so its cost follows the answer and not the size of the directory.
 */
export class SiteIndex<S extends Site = Site> {
  readonly sites: readonly S[];
  readonly #byId: Map<string, S>;
  readonly #byLat: Entry<S>[];
  /** Of `#byLat`, packed so that a band can be scanned without visiting its sites. */
  readonly #lngs: Float64Array;
  #byWord: [word: string, entries: Entry<S>[]][] | undefined;

  constructor(sites: readonly S[]) {
    this.#byId = new Map(sites.map((site) => [site.id, site]));
    this.sites = [...this.#byId.values()];
    const entries = this.sites.map((site) => {
      const nameKey = wordKey([site.name, ...site.otherNames].join(' '));
      return { site, nameKey, fullKey: nameKey + wordKey(`${site.locality ?? ''} ${sitePlace(site)}`), order: 0 };
    });
    entries.sort(
      (a, b) => Number(!a.site.description) - Number(!b.site.description) || compareText(a.nameKey, b.nameKey),
    );
    for (const [order, entry] of entries.entries()) entry.order = order;
    this.#byLat = entries.sort((a, b) => a.site.lat - b.site.lat);
    this.#lngs = Float64Array.from(this.#byLat, ({ site }) => site.lng);
  }

  find(id: string): S | undefined {
    return this.#byId.get(id);
  }

  /** Sites that the text names come before those that merely lie in a place that it names. Then the nearest come first. */
  search(filters: SiteFilters & { among?: (site: S) => boolean }): SiteResults<S> {
    const { near, radiusKm = Number.POSITIVE_INFINITY, includeUnknown, among } = filters;
    const words = wordKey(filters.text ?? '').match(/ [^ ]+/g) ?? [];
    const found: (SiteMatch<S> & { byPlace: number; order: number })[] = [];
    let unknownCount = 0;

    for (const { site, nameKey, fullKey, order } of this.#candidates(filters, words)) {
      if (!words.every((word) => fullKey.includes(word)) || among?.(site) === false) continue;
      const distance = near ? distanceKm(near, site) : null;
      if (distance !== null && distance > radiusKm) continue;
      const verdict = judgeSite(site, filters);
      if (verdict === 'unknown') unknownCount++;
      if (verdict === 'no' || (verdict === 'unknown' && !includeUnknown)) continue;
      found.push({
        site,
        distanceKm: distance,
        byPlace: Number(!words.every((word) => nameKey.includes(word))),
        order,
      });
    }

    found.sort((a, b) => a.byPlace - b.byPlace || (a.distanceKm ?? 0) - (b.distanceKm ?? 0) || a.order - b.order);
    return { matches: found.map(({ site, distanceKm }) => ({ site, distanceKm })), unknownCount };
  }

  #candidates({ near, radiusKm }: SiteFilters, words: string[]): Iterable<Entry<S>> {
    if (near && radiusKm !== undefined) return this.#inBoxAround(near, radiusKm / KM_PER_DEGREE);
    const size = (lists: Entry<S>[][]): number => lists.reduce((sum, list) => sum + list.length, 0);
    const [rarest] = words.map((word) => this.#withPrefix(word.trim())).sort((a, b) => size(a) - size(b));
    return rarest ? new Set(rarest.flat()) : this.#byLat;
  }

  #inBoxAround({ lat, lng }: Position, degrees: number): Entry<S>[] {
    const start = lowerBound(this.#byLat, ({ site }) => site.lat < lat - degrees);
    const end = lowerBound(this.#byLat, ({ site }) => site.lat <= lat + degrees);
    // Degrees of longitude are shortest at the box's poleward edge, and a box that reaches a pole spans them all.
    const poleward = Math.min(90, Math.abs(lat) + degrees);
    const across = degrees / Math.cos((poleward * Math.PI) / 180);
    const lngs = this.#lngs.subarray(start, end);
    return this.#byLat.slice(start, end).filter((_, at) => {
      const apart = Math.abs((lngs[at] as number) - lng);
      return Math.min(apart, 360 - apart) <= across;
    });
  }

  #withPrefix(prefix: string): Entry<S>[][] {
    this.#byWord ??= this.#indexWords();
    const start = lowerBound(this.#byWord, ([word]) => word < prefix);
    const end = lowerBound(this.#byWord, ([word]) => word < prefix || word.startsWith(prefix));
    return this.#byWord.slice(start, end).map(([, entries]) => entries);
  }

  #indexWords(): [string, Entry<S>[]][] {
    const byWord = new Map<string, Entry<S>[]>();
    for (const entry of this.#byLat) {
      for (const word of new Set(entry.fullKey.split(' '))) {
        const entries = byWord.get(word) ?? [];
        entries.push(entry);
        byWord.set(word, entries);
      }
    }
    return [...byWord].sort(([a], [b]) => compareText(a, b));
  }
}
