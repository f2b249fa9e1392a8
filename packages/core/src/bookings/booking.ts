import * as z from 'zod';
import { idSchema, LIMITS, textSchema } from '../common/index.ts';
import { paymentSchema, refundSchema, testCardLast4Schema } from '../money/index.ts';
import { attendanceSchema, certStatusSchema, linkedCardSchema, partySchema, rentalSizesSchema } from './participant.ts';
import { bookingPaymentKindSchema, bookingTermsSchema, paymentOptionSchema, pricedExtraSchema } from './pricing.ts';
import { bookingStatusSchema, seatStateSchema, standingSchema } from './status.ts';

const instant = z.iso.datetime();

export const bookingInputSchema = z.object({
  /** Made by the app, so that sending the request again holds no more seats. */
  id: idSchema.optional(),
  slotId: idSchema,
  participants: partySchema,
});
export type BookingInput = z.infer<typeof bookingInputSchema>;

export const payInputSchema = z.object({
  kind: bookingPaymentKindSchema,
  testCardLast4: testCardLast4Schema.optional(),
});
export type PayInput = z.infer<typeof payInputSchema>;

export const participantIdsSchema = z.array(idSchema).min(1, 'Choose at least one person.').max(LIMITS.bookingPeople);
export const cancelReasonSchema = textSchema(500).trim();

/**
 * Who cancelled a seat. `departure` is the operator cancelling the whole slot, and `late_payment` a payment that arrived
 * after the seat had gone to someone else.
 */
export const cancelCauseSchema = z.enum(['diver', 'operator', 'departure', 'late_payment']);
export type CancelCause = z.infer<typeof cancelCauseSchema>;

export const participantSchema = z.object({
  id: idSchema,
  name: z.string(),
  userId: idSchema.nullable(),
  payerId: idSchema.nullable(),
  state: seatStateSchema,
  /** When a held seat is released, or was. */
  heldUntil: instant.nullable(),
  attendance: attendanceSchema,
  certStatus: certStatusSchema,
  /** Shown to the participant, to whoever pays for them, and to the operator. */
  details: z
    .object({
      certId: idSchema.nullable(),
      card: linkedCardSchema.nullable(),
      certConfirmation: z.object({ by: z.string().nullable(), at: instant }).nullable(),
      rentalSizes: rentalSizesSchema,
      extras: z.array(pricedExtraSchema),
      priceMinor: z.int(),
      paidMinor: z.int(),
      refundedMinor: z.int(),
      cancellation: z.object({ cause: cancelCauseSchema, reason: z.string() }).nullable(),
    })
    .nullable(),
});
export type Participant = z.infer<typeof participantSchema>;

export const departureSchema = z.object({
  slotId: idSchema,
  offeringId: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  startAt: instant,
  endAt: instant,
  timeZone: z.string(),
  terms: bookingTermsSchema,
});
export type Departure = z.infer<typeof departureSchema>;

/** What the operator sees. */
export const bookingSchema = departureSchema.extend({
  ...standingSchema.shape,
  id: idSchema,
  leadUserId: idSchema.nullable(),
  leadName: z.string(),
  groupCode: z.string(),
  participants: z.array(participantSchema),
  payments: z.array(paymentSchema.extend({ payerName: z.string().nullable() })),
  refunds: z.array(refundSchema),
  createdAt: instant,
  /** The server's clock, which decides when a hold lapses. */
  asOf: instant,
});
export type Booking = z.infer<typeof bookingSchema>;

export const seatClaimSchema = z.object({ participantId: idSchema, userId: idSchema, name: z.string() });

/** What a diver sees: the whole group, and only their own payments. */
export const myBookingSchema = bookingSchema.extend({
  /** The seats that the viewer pays for, or else the one that was booked for them. */
  share: standingSchema.extend({
    participantIds: z.array(idSchema),
    heldUntil: instant.nullable(),
    options: z.array(paymentOptionSchema),
  }),
  /** Waiting for the viewer, as the lead, to answer. */
  claims: z.array(seatClaimSchema),
});
export type MyBooking = z.infer<typeof myBookingSchema>;

/** What the holder of a group code sees before joining. */
export const groupSchema = departureSchema.extend({
  bookingId: idSchema,
  leadName: z.string(),
  seatsLeft: z.int(),
  people: z.array(z.object({ id: idSchema, name: z.string(), isClaimable: z.boolean() })),
  isMember: z.boolean(),
  claimedParticipantId: idSchema.nullable(),
});
export type Group = z.infer<typeof groupSchema>;

export const cancellationQuoteSchema = z.object({
  seats: z.array(z.object({ participantId: idSchema, paidMinor: z.int(), refundMinor: z.int() })),
});
export type CancellationQuote = z.infer<typeof cancellationQuoteSchema>;

export const bookingFiltersSchema = z.object({
  /** `upcoming` is soonest first, `past` latest first, and `all` by when the booking was made. */
  when: z.enum(['upcoming', 'past', 'all']).default('all'),
  /** Starts of words in a participant's name, or a group code. */
  search: textSchema(100).optional(),
  status: bookingStatusSchema.optional(),
  offeringId: idSchema.optional(),
  slotId: idSchema.optional(),
  /** The day of departure, in the operator's time zone. */
  day: z.iso.date().optional(),
  /** Bookings in which this diver has a seat. */
  userId: idSchema.optional(),
});
export type BookingFilters = z.infer<typeof bookingFiltersSchema>;
