import * as z from 'zod';
import { idSchema, nameSchema } from '../common/index.ts';
import { offeringKindSchema } from './offering.ts';
import { daySchema } from './slot.ts';

export const offeringSearchSchema = z.object({
  /** Words from a place, a site, a shop's name or a title. */
  q: nameSchema.optional(),
  kind: offeringKindSchema.optional(),
  /** The first and last day to start on, by the shop's own clock. With either, only dates with a free seat count. */
  from: daySchema.optional(),
  to: daySchema.optional(),
  siteId: idSchema.optional(),
  operatorId: idSchema.optional(),
});
export type OfferingSearch = z.infer<typeof offeringSearchSchema>;
