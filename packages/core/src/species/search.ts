import { type NameSearch, nameSearch } from '../common/name-search.ts';
import type { Species } from './species.ts';

/** Finds species by a common or scientific name. */
export const searchSpecies: NameSearch<Species> = nameSearch((species) => [
  species.commonName ?? '',
  species.canonicalName,
  ...species.otherNames,
]);
