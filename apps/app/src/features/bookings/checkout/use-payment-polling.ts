import type { Booking } from '@scuba-social/core/bookings';
import type { Payment } from '@scuba-social/core/money';
import { useQuery } from '@tanstack/react-query';
import { api, dataOf } from '../../../api/index.ts';
import { useRefreshBookings } from '../queries.ts';

const POLL_MS = 2000;

export function findProcessing(booking: Booking | undefined): Payment | undefined {
  return booking?.payments.filter((payment) => payment.status === 'processing').at(-1);
}

/** Only the server can say that a payment went through. A live hint is quicker, but can be lost. */
export function usePaymentPolling(booking: Booking | undefined): void {
  const refresh = useRefreshBookings();
  const shown = findProcessing(booking);
  useQuery({
    queryKey: ['payment', shown?.id],
    async queryFn() {
      const payment = await dataOf(api.GET('/api/payments/{id}', { params: { path: { id: shown?.id ?? '' } } }));
      if (payment.status !== 'processing' || payment.checkoutUrl !== shown?.checkoutUrl) await refresh();
      return payment;
    },
    enabled: shown !== undefined,
    refetchInterval: POLL_MS,
  });
}
