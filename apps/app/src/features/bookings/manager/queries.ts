import type { Booking, BookingFilters } from '@scuba-social/core/bookings';
import { keepPreviousData, type UseQueryResult, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api, dataOf } from '../../../api/index.ts';
import { BOOKINGS, type BookingPages, PAGED } from '../queries.ts';

export function useOperatorBookings(operatorId: string, filters: BookingFilters): BookingPages<Booking> {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: [BOOKINGS, 'operator', operatorId, filters],
    queryFn({ pageParam, signal }) {
      const params = { path: { operatorId }, query: { ...filters, cursor: pageParam ?? undefined } };
      return dataOf(api.GET('/api/operators/{operatorId}/bookings', { params, signal }));
    },
    placeholderData: keepPreviousData,
    meta: { live: [BOOKINGS] },
  });
}

export function useManagedBooking(operatorId: string, bookingId: string): UseQueryResult<Booking> {
  const params = { path: { operatorId, bookingId } };
  return useQuery({
    queryKey: [BOOKINGS, 'managed', operatorId, bookingId],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/bookings/{bookingId}', { params })),
    meta: { live: [BOOKINGS] },
  });
}

export function pathOf({ operatorId, id }: Booking): { path: { operatorId: string; bookingId: string } } {
  return { path: { operatorId, bookingId: id } };
}
