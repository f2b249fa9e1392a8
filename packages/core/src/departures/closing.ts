import * as z from 'zod';
import { idSchema, nameSchema, wallClockSchema } from '../common/index.ts';
import { MAX_DURATION_MIN } from '../logbook/rules.ts';
import { MAX_CAPACITY } from '../offerings/index.ts';
import { readingsSchema } from '../sites/conditions.ts';

/** Enough for a long liveaboard. */
export const MAX_BOAT_DIVES = 60;
const DURATION_MESSAGE = 'Enter whole minutes, from 1 to 1,440.';

/** One dive as the crew records it. `startAt` is by the shop's clock. */
export const boatDiveSchema = readingsSchema.extend({
  siteId: idSchema.nullable(),
  siteName: nameSchema.trim().min(1, 'Choose the site.'),
  startAt: wallClockSchema,
  durationMin: z.int(DURATION_MESSAGE).min(1, DURATION_MESSAGE).max(MAX_DURATION_MIN, DURATION_MESSAGE),
  guide: nameSchema.trim(),
  /** Participants who were aboard and did not make this dive. */
  satOutIds: z.array(idSchema).max(MAX_CAPACITY).default([]),
});
export type BoatDive = z.infer<typeof boatDiveSchema>;

export const closingSchema = z.object({
  dives: z.array(boatDiveSchema).max(MAX_BOAT_DIVES, `Record at most ${MAX_BOAT_DIVES} dives.`),
});
export type Closing = z.infer<typeof closingSchema>;
