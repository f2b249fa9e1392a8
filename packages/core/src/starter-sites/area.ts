import { v5 } from 'uuid';
import { type Difficulty, makeSite, type Site, type SiteEntry, type SiteKind } from '../sites/index.ts';

const ID_NAMESPACE = '7f0c1d0e-5b52-4c0b-9a57-3f6de1b0a9c4';

type Facts = [
  /** The site's id is made from this, and dives refer to that id: never change it. */
  key: string,
  name: string,
  lat: number,
  lng: number,
  /** `checked` agrees with a point in OpenStreetMap (ODbL) or Wikidata. */
  position: 'checked' | 'approximate',
  minDepthM: number,
  maxDepthM: number,
  difficulty: Difficulty,
  entry: SiteEntry,
  ...kinds: SiteKind[],
];

export interface Area {
  country: string;
  region: string;
  sites: [facts: Facts, description: string, safetyNotes: string, species: string[], otherNames?: string[]][];
}

export const starterSiteId = (key: string): string => v5(key, ID_NAMESPACE);

export function sitesOfArea({ country, region, sites }: Area): Site[] {
  return sites.map(([facts, description, safetyNotes, species, otherNames = []]) => {
    const [key, name, lat, lng, position, minDepthM, maxDepthM, difficulty, entry, ...kinds] = facts;
    const where = { lat, lng, approxPosition: position === 'approximate', country, region };
    const what = { minDepthM, maxDepthM, difficulty, entry, kinds, description, safetyNotes, species };
    return makeSite({ id: starterSiteId(key), name, otherNames, ...where, ...what, modelLabelled: true });
  });
}
