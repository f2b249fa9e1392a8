import { dequal } from 'dequal';
import * as z from 'zod';
import { textSchema } from '../common/index.ts';
import { DEPTH_ORDER_MESSAGE, depthsInOrder, type SiteFields, siteFieldsSchema, siteSchema } from './site.ts';

/** Only `listed` sites are in the directory. The others are seen by the diver who added them. */
export const siteStatusSchema = z.enum(['private', 'pending', 'rejected', 'listed']);
export type SiteStatus = z.infer<typeof siteStatusSchema>;

export const ownSiteSchema = siteSchema.extend({ status: siteStatusSchema });
export type OwnSite = z.infer<typeof ownSiteSchema>;

export const siteInputSchema = siteFieldsSchema
  .extend({
    /** Asks a moderator to list the site. Otherwise it stays private. */
    suggest: z.boolean(),
  })
  .refine(depthsInOrder, { path: ['maxDepthM'], error: DEPTH_ORDER_MESSAGE });
export type SiteInput = z.infer<typeof siteInputSchema>;

export const siteChangesSchema = siteFieldsSchema.partial();
export type SiteChanges = z.infer<typeof siteChangesSchema>;

export const correctionInputSchema = z
  .object({ changes: siteChangesSchema, note: textSchema().trim() })
  .refine(({ changes, note }) => note !== '' || Object.keys(changes).length > 0, {
    path: ['note'],
    error: 'Change a detail, or say what is wrong.',
  });
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

/** The fields of `edited` that differ, so that a correction overwrites nothing else. */
export function siteChanges(site: SiteFields, edited: SiteFields): SiteChanges {
  const changed = siteFieldsSchema.keyof().options.filter((field) => !dequal(site[field], edited[field]));
  return Object.fromEntries(changed.map((field) => [field, edited[field]]));
}
