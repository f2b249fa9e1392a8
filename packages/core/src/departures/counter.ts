import * as z from 'zod';
import { cancelReasonSchema, joinerSchema, participantIdsSchema } from '../bookings/index.ts';
import { idSchema, LIMITS } from '../common/index.ts';
import { amountMinorSchema } from '../money/index.ts';

/** How long a payer has to take another date when theirs is cancelled. After that they are refunded. */
export const MOVE_OFFER_HOURS = 48;

export const COUNTER_METHODS = ['cash', 'terminal'] as const;
const counterMethodSchema = z.enum(COUNTER_METHODS);
export type CounterMethod = z.infer<typeof counterMethodSchema>;

export const walkInSchema = z.object({
  /** Made by the app, so that sending the request again sells nothing more. */
  id: idSchema,
  slotId: idSchema,
  people: z
    .array(joinerSchema.omit({ certId: true }))
    .min(1, 'Add at least one person.')
    .max(LIMITS.bookingPeople, `A booking holds at most ${LIMITS.bookingPeople} people.`),
  /** Null leaves the whole price due. */
  method: counterMethodSchema.nullable(),
  /** What the customer was told. If the price is now another, nothing is sold. */
  totalMinor: amountMinorSchema,
});
export type WalkIn = z.infer<typeof walkInSchema>;

const someMoneySchema = amountMinorSchema.min(1, 'Enter an amount above zero.');

export const counterPaymentSchema = z.object({
  participantIds: participantIdsSchema,
  method: counterMethodSchema,
  amountMinor: someMoneySchema,
  /** The balance that staff saw, so that a repeated request, or a colleague's, is not recorded twice. */
  balanceMinor: amountMinorSchema,
});
export type CounterPayment = z.infer<typeof counterPaymentSchema>;

export const partialRefundSchema = z.object({
  participantIds: participantIdsSchema,
  amountMinor: someMoneySchema,
  /** What the owner saw as paid, for the same reason. */
  paidMinor: amountMinorSchema,
});
export type PartialRefund = z.infer<typeof partialRefundSchema>;

export const seatMoveSchema = z.object({ participantIds: participantIdsSchema, slotId: idSchema });
export type SeatMove = z.infer<typeof seatMoveSchema>;

export const departureCancellationSchema = z.object({
  reason: cancelReasonSchema.min(1, 'Tell the divers why.'),
  /** Lets each payer with an account take another date instead of the refund. */
  offersMove: z.boolean(),
});
export type DepartureCancellation = z.infer<typeof departureCancellationSchema>;

/** What is left for staff to do by hand after a cancellation. */
export const cancellationChoresSchema = z.object({
  /** Leads of bookings in which nobody has an account. */
  toTell: z.array(z.string()),
  toHandBack: z.array(
    z.object({ name: z.string(), method: counterMethodSchema, amountMinor: z.int(), currency: z.string() }),
  ),
});
export type CancellationChores = z.infer<typeof cancellationChoresSchema>;

export const moveOfferSchema = z.object({ seats: z.int(), refundMinor: z.int(), expiresAt: z.iso.datetime() });
export type MoveOffer = z.infer<typeof moveOfferSchema>;
