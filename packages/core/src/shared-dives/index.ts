import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { diveSchema } from '../logbook/index.ts';
import { personSchema } from '../people/index.ts';

/** The live hint that the dives on which a user is tagged have changed. */
export const DIVE_TAGS_TOPIC = 'dive-tags';

/** A dive as a card or a row draws it. */
export const diveSummarySchema = z.object({
  id: z.string(),
  startAt: z.string(),
  timeKnown: z.boolean(),
  siteName: z.string(),
  maxDepthM: z.number().nullable(),
  durationS: z.number().nullable(),
  sparkline: z.string().nullable(),
});
export type DiveSummary = z.infer<typeof diveSummarySchema>;

/** A dive as whoever may see it reads it. Its position, trip and tags stay with its owner's devices. */
export const sharedDiveSchema = diveSchema
  .omit({ position: true, trip: true, tags: true, draft: true, binned: true })
  .omit({ photos: true, buddies: true, origins: true, displaced: true })
  .extend({
    userId: idSchema,
    owner: personSchema,
    number: z.int().nullable().describe('For its owner alone, since it counts private dives too'),
    durationMin: z.int().nullable(),
    gas: z.string(),
    buddyIds: z.array(idSchema),
    buddies: z.array(personSchema).describe('The tagged friends whom you may see'),
    copyId: idSchema.nullable().describe('Your own copy, if you are tagged and have made one'),
    photoIds: z.array(z.string()),
    photoUrls: z.array(z.string()),
    computerSerial: z.string().nullable().describe('For its owner alone'),
    syncState: z.literal('synced'),
  });
export type SharedDive = z.infer<typeof sharedDiveSchema>;

export const diveSampleSchema = z.object({ tSec: z.number(), depthM: z.number(), tempC: z.number().nullable() });
export type DiveSample = z.infer<typeof diveSampleSchema>;

/** A friend's dive on which the viewer is tagged as a buddy. */
export const diveTagSchema = z.object({
  /** The dive's. */
  id: idSchema,
  owner: personSchema,
  dive: diveSummarySchema.nullable().describe('Null where you may not see it'),
  copyId: idSchema.nullable().describe('Your own copy, once you have made one'),
});
export type DiveTag = z.infer<typeof diveTagSchema>;
