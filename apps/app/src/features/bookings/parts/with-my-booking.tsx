import type { ReactNode } from 'react';
import { QueryView, Screen } from '../../../ui/index.ts';
import { usePaymentPolling } from '../checkout/use-payment-polling.ts';
import { type HeldBooking, useMyBooking } from '../queries.ts';

interface WithMyBookingProps {
  id: string;
  /** Of the screen that stands in until the booking has loaded. */
  title: string;
  children: (booking: HeldBooking) => ReactNode;
}

/** Loads one of the diver's bookings for a screen, and keeps asking about a payment that is processing. */
export function WithMyBooking({ id, title, children }: WithMyBookingProps): ReactNode {
  const query = useMyBooking(id);
  usePaymentPolling(query.data);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
