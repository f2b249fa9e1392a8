import type { Species } from '../species/index.ts';

export type SpeciesRow = [usageKey: number | null, canonicalName: string, commonName: string, ...otherNames: string[]];

export function speciesFromRow([usageKey, canonicalName, commonName, ...otherNames]: SpeciesRow): Species {
  return { usageKey, scientificName: canonicalName, canonicalName, rank: 'SPECIES', commonName, otherNames };
}
