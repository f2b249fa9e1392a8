import * as z from 'zod';
import { nameSchema } from '../common/index.ts';

/** `canonicalName` identifies a species, in sightings and at sites too, because not every one has a GBIF key. */
export const speciesSchema = z.object({
  /** The key in the GBIF Backbone Taxonomy. */
  usageKey: z.int32().positive().nullable(),
  /** With its authorship, where the source gave one. */
  scientificName: nameSchema.min(1),
  canonicalName: nameSchema.min(1),
  rank: nameSchema,
  commonName: nameSchema.nullable(),
  /** Further common names and scientific synonyms, for search. */
  otherNames: z.array(nameSchema),
});
export type Species = z.infer<typeof speciesSchema>;

export function speciesLabel(species: Pick<Species, 'commonName' | 'canonicalName'>): string {
  return species.commonName ?? species.canonicalName;
}
