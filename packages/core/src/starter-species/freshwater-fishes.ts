import type { SpeciesRow } from './species-row.ts';

export const FRESHWATER_FISHES: SpeciesRow[] = [
  [2346633, 'Esox lucius', 'Northern pike'],
  [8140485, 'Perca fluviatilis', 'European perch'],
  [2382155, 'Sander lucioperca', 'Zander'],
  [2337607, 'Silurus glanis', 'Wels catfish'],
  [4286975, 'Cyprinus carpio', 'Common carp'],
  [2362524, 'Tinca tinca', 'Tench'],
  [2359706, 'Rutilus rutilus', 'Roach'],
  [2415460, 'Lota lota', 'Burbot'],
  [5212973, 'Anguilla anguilla', 'European eel'],
  [8215487, 'Salmo trutta', 'Brown trout'],
  [5204019, 'Oncorhynchus mykiss', 'Rainbow trout'],
  [4284021, 'Salvelinus alpinus', 'Arctic char'],
  [2394563, 'Micropterus salmoides', 'Largemouth bass'],
  [2394503, 'Lepomis macrochirus', 'Bluegill'],
];
