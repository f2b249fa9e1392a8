import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { offeringSchema, offeringSearchSchema } from '../offerings/index.ts';

/** On `search`, the filters are the diver's. On `site`, `siteId` names the page. */
export const placementQuerySchema = offeringSearchSchema.extend({ surface: z.enum(['explore', 'search', 'site']) });
export type PlacementQuery = z.infer<typeof placementQuerySchema>;

export const placementSchema = z.object({
  campaignId: idSchema,
  kind: z.enum(['payg', 'featured']),
  offering: offeringSchema,
});
export type Placement = z.infer<typeof placementSchema>;

export const PLACEMENT_LABELS: Record<Placement['kind'], string> = { payg: 'Promoted', featured: 'Featured · Ad' };
