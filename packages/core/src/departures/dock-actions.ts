import * as z from 'zod';
import { attendanceSchema } from '../bookings/index.ts';
import { idSchema } from '../common/index.ts';
import { MAX_CAPACITY } from '../offerings/index.ts';
import { MAX_BOAT_DIVES } from './closing.ts';
import { personNameSchema } from './departure.ts';
import { type Manifest, manifestSchema, type Passenger } from './manifest.ts';

export const MAX_ACTIONS_PER_SYNC = 100;
export const MAX_WANTED_MANIFESTS = 20;

/** `at` is by the device's clock: it says when, and orders nothing. */
const envelope = { id: idSchema, slotId: idSchema, at: z.iso.datetime() };
const counted = z.array(z.object({ id: idSchema, name: personNameSchema })).max(MAX_CAPACITY);

/** What staff can do to a manifest with no signal. */
export const dockActionSchema = z.discriminatedUnion('type', [
  z.object({ ...envelope, type: z.literal('attendance'), participantId: idSchema, attendance: attendanceSchema }),
  z.object({ ...envelope, type: z.literal('certification'), participantId: idSchema }),
  z.object({ ...envelope, type: z.literal('card_scan'), participantId: idSchema, digest: z.hash('sha256') }),
  z.object({
    ...envelope,
    type: z.literal('roll_call'),
    afterDive: z.int().min(0).max(MAX_BOAT_DIVES),
    present: counted,
    missing: counted,
  }),
]);
export type DockAction = z.infer<typeof dockActionSchema>;

export const dockSyncRequestSchema = z.object({
  actions: z.array(dockActionSchema).max(MAX_ACTIONS_PER_SYNC).default([]),
  /** Manifests wanted besides those of today and tomorrow. */
  slotIds: z.array(idSchema).max(MAX_WANTED_MANIFESTS).default([]),
});

export const dockSyncResponseSchema = z.object({
  /** Every other action was applied, now or before. */
  refusals: z.array(z.object({ id: idSchema, slotId: idSchema, reason: z.string() })),
  manifests: z.array(manifestSchema),
});
export type DockSyncResponse = z.infer<typeof dockSyncResponseSchema>;

/** The manifest as it will be once the server has the action. */
export function applyDockAction(manifest: Manifest, action: DockAction, byName: string): Manifest {
  const { at } = action;
  if (action.type === 'card_scan') return manifest;
  if (action.type === 'roll_call') {
    const { id, afterDive, present, missing } = action;
    return { ...manifest, rollCalls: [...manifest.rollCalls, { id, afterDive, present, missing, byName, at }] };
  }
  const change: Partial<Passenger> =
    action.type === 'attendance'
      ? { attendance: action.attendance, attendanceBy: { name: byName, at } }
      : { certStatus: 'confirmed' };
  const passengers = manifest.passengers.map((one) => (one.id === action.participantId ? { ...one, ...change } : one));
  return { ...manifest, passengers };
}
