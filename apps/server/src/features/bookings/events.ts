import type { Attendance, CancelCause } from '@scuba-social/core/bookings';
import type { Seat } from './read-seats.ts';
import type { BookingRow } from './tables.ts';

interface About {
  booking: BookingRow;
  seats: Seat[];
}

declare module '../../infra/events.ts' {
  interface DomainEvents {
    'seats.confirmed': About;
    'seats.cancelled': About & { cause: CancelCause; byUserId: string | null };
    'attendance.changed': About & { attendance: Attendance };
    'booking.joined': { booking: BookingRow; userId: string };
    'booking.seat_claimed': { booking: BookingRow; userId: string };
    'booking.claim_answered': { booking: BookingRow; userId: string; isApproved: boolean };
    'booking.balance_due': { booking: BookingRow; payerId: string; balanceMinor: number };
    /** These two come before the change, and a listener refuses it by throwing. */
    'seats.taking': { slotId: string; participantIds: readonly string[] };
    'seat.resizing': { participantId: string; rentalSizes: Seat['rentalSizes'] };
  }
}
