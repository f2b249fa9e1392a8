import * as z from 'zod';
import { idSchema } from '../common/index.ts';
import { unitsSchema } from '../units/index.ts';
import { diveSchema } from './dive.ts';
import { diveEditSchema } from './edits.ts';

export const MUTATION_VERSION = 1;
export const MAX_MUTATIONS_PER_SYNC = 500;
export const MAX_PROFILES_PER_REQUEST = 500;
/** Profiles travel as base64, so this many bytes of them fit a sync request with room to spare. */
export const MAX_PROFILE_BYTES = 6 * 1024 * 1024;

const envelope = { id: idSchema, version: z.literal(MUTATION_VERSION), diveId: idSchema };

export const mutationSchema = z.discriminatedUnion('type', [
  z.object({ ...envelope, type: z.literal('create'), dive: diveSchema }),
  z.object({ ...envelope, type: z.literal('edit'), edit: diveEditSchema }),
  /** Deletes a binned dive for good. */
  z.object({ ...envelope, type: z.literal('purge') }),
]);
export type Mutation = z.infer<typeof mutationSchema>;

export const syncRequestSchema = z.object({
  /** Null on a device's first sync. With another epoch than the server's, no mutation is applied or answered. */
  epoch: z.string().max(64).nullable(),
  cursor: z.int().min(0),
  /** The units in which a rejection states its reason. */
  units: unitsSchema,
  /** Each is checked against `mutationSchema` on its own, so that a malformed one blocks no other. */
  mutations: z.array(z.looseObject({ id: idSchema, diveId: idSchema })).max(MAX_MUTATIONS_PER_SYNC),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('applied') }),
  /** The mutation was applied before, or creates a dive that the log already has. */
  z.object({ id: idSchema, status: z.literal('duplicate') }),
  z.object({ id: idSchema, status: z.literal('rejected'), code: z.enum(['invalid', 'missing']), reason: z.string() }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

export const diveChangeSchema = z.object({
  id: idSchema,
  /** How many mutations the dive has taken. */
  revision: z.int(),
  /** Its revision when the epoch began. A device that saw a later one in an earlier epoch has edits that the server lost. */
  restoredRevision: z.int(),
  /** Null for a tombstone. */
  dive: diveSchema.nullable(),
  /** When the server put it in the bin. */
  binnedAt: z.iso.datetime().nullable(),
});
export type DiveChange = z.infer<typeof diveChangeSchema>;

export const syncResponseSchema = z.object({
  epoch: z.string(),
  cursor: z.int(),
  more: z.boolean(),
  results: z.array(mutationResultSchema),
  changes: z.array(diveChangeSchema),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const profileBatchSchema = z.object({
  profiles: z.array(z.object({ id: idSchema, data: z.base64().min(1) })).max(MAX_PROFILES_PER_REQUEST),
});
export type ProfileBatch = z.infer<typeof profileBatchSchema>;
