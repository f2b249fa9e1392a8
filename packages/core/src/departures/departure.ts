import * as z from 'zod';
import { idSchema, nameSchema } from '../common/index.ts';
import { capacitySchema, departureSchema } from '../offerings/index.ts';

/** Hinted to a shop's team when a departure's boat, crew, roll calls or standing change. */
export const DEPARTURES_TOPIC = 'departures';
export const MAX_BOATS = 50;
export const MAX_CREW = 30;
/** A danger at a site is told to the shops that go there within this time. */
export const DANGER_NOTICE_HOURS = 48;

export const personNameSchema = nameSchema.trim().min(1, 'Enter a name.');

/** `seats` are for customers, without the crew. */
export const boatInputSchema = z.object({ name: personNameSchema, seats: capacitySchema });
export type BoatInput = z.infer<typeof boatInputSchema>;

export const boatSchema = z.object({ id: idSchema, name: z.string(), seats: z.int() });
export type Boat = z.infer<typeof boatSchema>;

export const assignmentSchema = z.object({
  boatId: idSchema.nullable(),
  crew: z.array(personNameSchema).max(MAX_CREW, `List at most ${MAX_CREW} people.`),
  /** `following` also sets the later dates of the same weekly series. */
  scope: z.enum(['one', 'following']).default('one'),
});
export type Assignment = z.infer<typeof assignmentSchema>;

/** A slot as the shop's calendar shows it. */
export const plannedDepartureSchema = departureSchema.extend({
  operatorId: idSchema,
  boat: boatSchema.nullable(),
  crew: z.array(z.string()),
  site: z.object({ id: idSchema, name: z.string() }).nullable(),
  closedAt: z.iso.datetime().nullable(),
  cancelReason: z.string(),
});
export type PlannedDeparture = z.infer<typeof plannedDepartureSchema>;
