import type { Species } from '../species/index.ts';
import { CARIBBEAN_FISHES } from './caribbean-fishes.ts';
import { CORALS_AND_OTHER_LIFE } from './corals-and-other-life.ts';
import { CRUSTACEANS } from './crustaceans.ts';
import { EAST_PACIFIC_AND_SOUTHERN_FISHES } from './east-pacific-and-southern-fishes.ts';
import { EUROPEAN_FISHES } from './european-fishes.ts';
import { FRESHWATER_FISHES } from './freshwater-fishes.ts';
import { INDO_PACIFIC_FISHES } from './indo-pacific-fishes.ts';
import { MOLLUSCS } from './molluscs.ts';
import { OPEN_WATER_FISHES } from './open-water-fishes.ts';
import { REPTILES_AND_MAMMALS } from './reptiles-and-mammals.ts';
import { SHARKS_AND_RAYS } from './sharks-and-rays.ts';
import { speciesFromRow } from './species-row.ts';

/**
 * Species that divers commonly log, in the order that breaks ties in a search. The choice and the names are
 * model-labelled. Keys are from the GBIF Backbone Taxonomy (CC BY 4.0) and are null where none was found.
 */
export const STARTER_SPECIES: readonly Species[] = [
  ...SHARKS_AND_RAYS,
  ...REPTILES_AND_MAMMALS,
  ...OPEN_WATER_FISHES,
  ...INDO_PACIFIC_FISHES,
  ...CARIBBEAN_FISHES,
  ...EUROPEAN_FISHES,
  ...EAST_PACIFIC_AND_SOUTHERN_FISHES,
  ...FRESHWATER_FISHES,
  ...MOLLUSCS,
  ...CRUSTACEANS,
  ...CORALS_AND_OTHER_LIFE,
].map(speciesFromRow);
