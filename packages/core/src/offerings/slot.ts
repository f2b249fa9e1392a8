import * as z from 'zod';
import { idSchema, wallClockSchema } from '../common/index.ts';
import { offeringKindSchema } from './offering.ts';
import { daysBetween } from './schedule.ts';

export const MAX_CAPACITY = 500;
export const MAX_REPEAT_DAYS = 366;
export const MAX_UPCOMING_SLOTS = 800;
const CAPACITY_MESSAGE = `Enter a whole number from 1 to ${MAX_CAPACITY}.`;

export const capacitySchema = z.int(CAPACITY_MESSAGE).min(1, CAPACITY_MESSAGE).max(MAX_CAPACITY, CAPACITY_MESSAGE);

export const daySchema = z.iso.date('Enter a valid date.').regex(/^2/, 'Enter a valid date.');

/** `start` and `end` are by the shop's clock. They fall on different days for a course or a liveaboard. */
export const slotInputSchema = z
  .object({
    start: wallClockSchema,
    end: wallClockSchema,
    capacity: capacitySchema,
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'The end must be after the start.' });
export type SlotInput = z.infer<typeof slotInputSchema>;

const repeatSchema = z.object({
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  /** The last day on which one may start. */
  until: daySchema,
});

export const scheduleSchema = slotInputSchema
  .safeExtend({ repeat: repeatSchema.nullable().default(null) })
  .superRefine(({ start, repeat }, context) => {
    if (!repeat) return;
    const days = daysBetween(start.slice(0, 10), repeat.until);
    const path = ['repeat', 'until'];
    if (days < 0) context.addIssue({ code: 'custom', path, message: 'Choose a day after the first date.' });
    if (days > MAX_REPEAT_DAYS) context.addIssue({ code: 'custom', path, message: 'Repeat for at most a year.' });
  });
export type Schedule = z.infer<typeof scheduleSchema>;

export const slotSchema = z.object({
  id: idSchema,
  offeringId: idSchema,
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime(),
  timeZone: z.string(),
  capacity: z.int(),
  /** Seats that are confirmed, or held for someone who is paying. */
  booked: z.int(),
  /** Fewer than the capacity leaves, where the slot shares a boat. */
  seatsLeft: z.int(),
  cancelled: z.boolean(),
  /** Shared by the dates that one weekly rule made. */
  seriesId: idSchema.nullable(),
});
export type Slot = z.infer<typeof slotSchema>;

/** A slot in a list of a whole shop's. */
export const departureSchema = slotSchema.extend({ title: z.string(), kind: offeringKindSchema });
export type Departure = z.infer<typeof departureSchema>;

const MAX_RANGE_DAYS = 62;

/** Both days are included, by the shop's clock. */
export const dayRangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_RANGE_DAYS, {
    path: ['to'],
    error: `Ask for at most ${MAX_RANGE_DAYS} days.`,
  });
export type DayRange = z.infer<typeof dayRangeSchema>;
