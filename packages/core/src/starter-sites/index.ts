import type { Site } from '../sites/index.ts';
import { sitesOfArea } from './area.ts';
import { ASIA } from './asia.ts';
import { ATLANTIC_AND_NORTHERN_EUROPE } from './atlantic-and-northern-europe.ts';
import { AUSTRALIA_AND_NEW_ZEALAND } from './australia-and-new-zealand.ts';
import { CARIBBEAN } from './caribbean.ts';
import { INDIAN_OCEAN_AND_AFRICA } from './indian-ocean-and-africa.ts';
import { INDONESIA } from './indonesia.ts';
import { LATIN_AMERICA } from './latin-america.ts';
import { MEDITERRANEAN } from './mediterranean.ts';
import { NORTH_AMERICA } from './north-america.ts';
import { PACIFIC } from './pacific.ts';
import { RED_SEA_AND_ARABIA } from './red-sea-and-arabia.ts';

export { starterSiteId } from './area.ts';

/** Well-known sites of the main diving regions. Every detail is model-labelled, and no substitute for a local briefing. */
export const STARTER_SITES: readonly Site[] = [
  ...RED_SEA_AND_ARABIA,
  ...INDIAN_OCEAN_AND_AFRICA,
  ...INDONESIA,
  ...ASIA,
  ...PACIFIC,
  ...AUSTRALIA_AND_NEW_ZEALAND,
  ...CARIBBEAN,
  ...NORTH_AMERICA,
  ...LATIN_AMERICA,
  ...MEDITERRANEAN,
  ...ATLANTIC_AND_NORTHERN_EUROPE,
].flatMap(sitesOfArea);
