import { foldText } from '../common/index.ts';
import type { Sighting } from './dive.ts';

export function speciesNameOf(sighting: Pick<Sighting, 'scientificName' | 'commonName'>): string {
  return sighting.commonName ?? sighting.scientificName ?? '';
}

/** Equal for two sightings of one species. */
export function speciesIdentity(sighting: Pick<Sighting, 'scientificName' | 'commonName'>): string {
  return foldText(sighting.scientificName ?? sighting.commonName ?? '');
}
