import { foldText, type Position } from '../common/index.ts';
import type { Dive } from '../logbook/index.ts';
import type { Site } from './site.ts';
import type { SiteIndex } from './site-index.ts';

/** A computer takes its fix at the surface, often after a drift or back on the boat. */
export const SITE_OFFER_KM = 2;

type DiveAtSite = Pick<Dive, 'siteId' | 'siteName' | 'position'>;

export interface SiteOffer<D extends DiveAtSite> {
  site: Site;
  dives: D[];
  /** Of the farthest dive. */
  distanceKm: number;
}

/** The nearest site to each dive that has a position but no site. One of the name that the diver wrote comes first. */
export function offerSites<D extends DiveAtSite>(dives: readonly D[], index: SiteIndex): SiteOffer<D>[] {
  const offers = new Map<string, SiteOffer<D>>();
  for (const dive of dives) {
    if (dive.siteId !== null || dive.position === null) continue;
    const around = { near: dive.position, radiusKm: SITE_OFFER_KM };
    const match = index.search({ ...around, text: dive.siteName }).matches[0] ?? index.search(around).matches[0];
    if (!match) continue;
    const offer = offers.get(match.site.id) ?? { site: match.site, dives: [], distanceKm: 0 };
    offer.dives.push(dive);
    offer.distanceKm = Math.max(offer.distanceKm, match.distanceKm ?? 0);
    offers.set(match.site.id, offer);
  }
  return [...offers.values()];
}

export interface DivedPlace<D> extends Position {
  key: string;
  name: string;
  dives: D[];
}

/** Groups dives by where they were made: at their site, or else at their own position. */
export function divedPlaces<D extends DiveAtSite>(dives: readonly D[], index: SiteIndex): DivedPlace<D>[] {
  const places = new Map<string, DivedPlace<D>>();
  for (const dive of dives) {
    const site = dive.siteId === null ? undefined : index.find(dive.siteId);
    const position = site ?? dive.position;
    if (!position) continue;
    const { lat, lng } = position;
    // Two decimals are about a kilometre.
    const key = site?.id ?? `${foldText(dive.siteName)} ${lat.toFixed(2)} ${lng.toFixed(2)}`;
    const place = places.get(key) ?? { key, name: site?.name ?? dive.siteName, lat, lng, dives: [] };
    place.dives.push(dive);
    places.set(key, place);
  }
  return [...places.values()];
}
