import type { Species } from '../species/index.ts';
import type { Credit } from './credits.ts';
import type { Site } from './site.ts';

export type SiteValues = Omit<Site, 'id'>;

/** A site as one source describes it. */
export interface SourceSite {
  /** Who numbers the records: `osm`, `wd`, `rls`, or the name of a file. Two records of one source are two sites. */
  source: string;
  /** Names the record for good, across files and imports, such as `osm-node-123`. */
  key: string;
  values: SiteValues;
  /** The id to give the site if it is new. */
  id?: string;
}

/** What surveys near a site have counted. */
export interface SourceSurveys {
  siteKey: string;
  radiusKm: number;
  surveyCount: number;
  /** On how many of the surveys each species was recorded. */
  species: { name: string; seenCount: number }[];
}

/** What one file adds to the directory. */
export interface DirectoryData {
  sites: SourceSite[];
  species: Species[];
  surveys: SourceSurveys[];
  credits: Credit[];
}
