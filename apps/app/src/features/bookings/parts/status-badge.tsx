import { BOOKING_STATUS_LABELS, type BookingStatus } from '@scuba-social/core/bookings';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../../ui/index.ts';

const TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'warning',
  deposit_paid: 'info',
  paid: 'success',
  checked_in: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function StatusBadge({ status }: { status: BookingStatus }): ReactNode {
  return <Badge label={BOOKING_STATUS_LABELS[status]} tone={TONES[status]} />;
}
