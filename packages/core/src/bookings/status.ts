import * as z from 'zod';
import { sumMinor } from '../money/index.ts';
import type { Attendance, CertStatus } from './participant.ts';

export const HOLD_MINUTES = 15;

/** A held seat counts as taken only until its hold lapses. Nothing has to run for that to happen. */
export const seatStateSchema = z.enum(['held', 'confirmed', 'cancelled']);
export type SeatState = z.infer<typeof seatStateSchema>;

/** Lifecycle, money and attendance, which change apart. */
export interface SeatStanding {
  state: SeatState;
  attendance: Attendance;
  priceMinor: number;
  /** Received less refunded. */
  paidMinor: number;
  refundedMinor: number;
}

export const bookingStatusSchema = z.enum([
  'pending_payment',
  'deposit_paid',
  'paid',
  'checked_in',
  'cancelled',
  'refunded',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const BOOKING_STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Pending payment',
  deposit_paid: 'Deposit paid',
  paid: 'Paid',
  checked_in: 'Checked in',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

export const standingSchema = z.object({
  status: bookingStatusSchema,
  totalMinor: z.int(),
  paidMinor: z.int(),
  balanceMinor: z.int(),
  refundedMinor: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

export function isCancelled(status: BookingStatus): boolean {
  return status === 'cancelled' || status === 'refunded';
}

function statusOf(state: SeatState, seats: readonly SeatStanding[], money: Omit<Standing, 'status'>): BookingStatus {
  if (state === 'held') return 'pending_payment';
  if (state === 'cancelled') return money.refundedMinor > 0 ? 'refunded' : 'cancelled';
  const attendances = seats.map((seat) => seat.attendance);
  if (attendances.includes('checked_in') && !attendances.includes('expected')) return 'checked_in';
  return money.balanceMinor > 0 ? 'deposit_paid' : 'paid';
}

/**
 * The status and figures of a booking, or of one payer's seats in it. Confirmed seats decide where there are any, so
 * a friend who joins and never pays leaves a paid booking paid.
 */
export function standingOf(seats: readonly SeatStanding[]): Standing {
  const state = (['confirmed', 'held'] as const).find((one) => seats.some((seat) => seat.state === one)) ?? 'cancelled';
  const counted = seats.filter((seat) => seat.state === state);
  const totalMinor = sumMinor(counted, (seat) => seat.priceMinor);
  const paidMinor = sumMinor(counted, (seat) => seat.paidMinor);
  const money = {
    totalMinor,
    paidMinor,
    balanceMinor: state === 'cancelled' ? 0 : totalMinor - paidMinor,
    refundedMinor: sumMinor(seats, (seat) => seat.refundedMinor),
  };
  return { status: statusOf(state, counted, money), ...money };
}

export function describeSeatsLeft(seatsLeft: number): string {
  if (seatsLeft <= 0) return 'This date is full: no seats are left.';
  return `Not enough seats: only ${seatsLeft} ${seatsLeft === 1 ? 'seat is' : 'seats are'} left.`;
}

/** Why this person cannot be checked in, in words for staff. A balance due is no reason. */
export function findSeatRefusal(seat: { name: string; state: SeatState; certStatus: CertStatus }): string | null {
  if (seat.state === 'cancelled') return `${seat.name}'s seat was cancelled.`;
  if (seat.state === 'held') return `${seat.name}'s seat has not been paid for.`;
  return seat.certStatus === 'needs_confirmation' ? `Confirm ${seat.name}'s certification first.` : null;
}
