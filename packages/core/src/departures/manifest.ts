import * as z from 'zod';
import {
  attendanceSchema,
  certStatusSchema,
  linkedCardSchema,
  pricedExtraSchema,
  rentalSizesSchema,
  seatStateSchema,
} from '../bookings/index.ts';
import { idSchema } from '../common/index.ts';
import { emergencyContactSchema } from '../waivers/index.ts';
import { boatDiveSchema } from './closing.ts';
import { plannedDepartureSchema } from './departure.ts';

/** How long after its end a departure's manifest stays on a device. */
export const MANIFEST_KEPT_HOURS = 24;

export { emergencyContactSchema };
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

export const CHECK_KINDS = ['payment', 'certification', 'waiver', 'medical', 'rental', 'contact'] as const;

/** One thing that staff look at before a person boards. `open` wants attention, and `blocking` refuses the check-in. */
export const checkSchema = z.object({
  kind: z.enum(CHECK_KINDS),
  status: z.enum(['done', 'open', 'blocking']),
  /** A few words that stand alone, such as "Waiver missing". Never a medical answer: manifests are printed. */
  label: z.string(),
});
export type Check = z.infer<typeof checkSchema>;

export const logSummarySchema = z.object({
  stamped: z.int(),
  /** With the dives that the diver says they made before keeping this log. */
  selfLogged: z.int(),
  lastDiveOn: z.iso.date().nullable(),
});
export type LogSummary = z.infer<typeof logSummarySchema>;

export const passengerSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  leadName: z.string(),
  name: z.string(),
  hasAccount: z.boolean(),
  state: seatStateSchema,
  attendance: attendanceSchema,
  attendanceBy: z.object({ name: z.string().nullable(), at: z.iso.datetime() }).nullable(),
  balanceMinor: z.int(),
  currency: z.string(),
  certStatus: certStatusSchema,
  card: linkedCardSchema.nullable(),
  /** Digests, so that a device recognises a card with no signal and still holds nothing that could pass for one. */
  cardDigests: z.array(z.string()),
  rentalSizes: rentalSizesSchema,
  extras: z.array(pricedExtraSchema),
  emergencyContact: emergencyContactSchema.nullable(),
  /** Only with the diver's consent for this booking. */
  log: logSummarySchema.nullable(),
  /** Those that the server works out. `readinessOf` gives them all. */
  checks: z.array(checkSchema),
});
export type Passenger = z.infer<typeof passengerSchema>;

const countedSchema = z.array(z.object({ id: idSchema, name: z.string() }));

export const rollCallSchema = z.object({
  id: idSchema,
  /** 0 before leaving. */
  afterDive: z.int(),
  present: countedSchema,
  missing: countedSchema,
  byName: z.string().nullable(),
  at: z.iso.datetime(),
});
export type RollCall = z.infer<typeof rollCallSchema>;

export const manifestSchema = z.object({
  departure: plannedDepartureSchema,
  passengers: z.array(passengerSchema),
  rollCalls: z.array(rollCallSchema),
  dives: z.array(boatDiveSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** What a diver tells the boat about a seat that is theirs, or that they pay for. */
export const boardingSchema = z.object({
  participantId: idSchema,
  emergencyContact: emergencyContactSchema.nullable(),
  sharesLog: z.boolean(),
});
export type Boarding = z.infer<typeof boardingSchema>;

export const isAboard = (passenger: Passenger): boolean => passenger.attendance === 'checked_in';

export function rollCallLabel(afterDive: number): string {
  return afterDive === 0 ? 'Before leaving' : `After dive ${afterDive}`;
}

/** A roll call that missed someone is taken again before the next. */
export function nextRollCall(rollCalls: readonly RollCall[]): number {
  const last = rollCalls.at(-1);
  return last ? last.afterDive + Number(last.missing.length === 0) : 0;
}
