import type { MyBooking, SeatDefaults } from '@scuba-social/core/bookings';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, dataOf } from '../../api/index.ts';
import { errorMessage, toast } from '../../ui/index.ts';

/** Starts the key of every query about bookings, and is the topic of their live hints. */
export const BOOKINGS = 'bookings';
const LIVE_AND_OFFLINE = { live: [BOOKINGS], offline: true };

/** A hold is counted down by the server's clock, however wrong the device's is. */
export interface HeldBooking extends MyBooking {
  serverAheadMs: number;
}

export interface BookingPage<Item> {
  items: Item[];
  nextCursor: string | null;
}
export type BookingPages<Item> = UseInfiniteQueryResult<InfiniteData<BookingPage<Item>>>;
export const PAGED = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: BookingPage<unknown>): string | null => page.nextCursor,
};
export const itemsOf = <Item>(page: BookingPage<Item>): Item[] => page.items;

const received = (booking: MyBooking): HeldBooking => ({
  ...booking,
  serverAheadMs: Date.parse(booking.asOf) - Date.now(),
});

export function useMyBookings(when: 'upcoming' | 'past'): BookingPages<HeldBooking> {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: [BOOKINGS, 'mine', when],
    async queryFn({ pageParam }) {
      const page = await dataOf(
        api.GET('/api/bookings', { params: { query: { when, cursor: pageParam ?? undefined } } }),
      );
      return { ...page, items: page.items.map(received) };
    },
    meta: LIVE_AND_OFFLINE,
  });
}

/** Shows the copy from the list while that is newer, so that a booking which was never opened still reads offline. */
export function useMyBooking(bookingId: string): UseQueryResult<HeldBooking> {
  const queries = useQueryClient();
  const query = useQuery({
    queryKey: [BOOKINGS, 'one', bookingId],
    queryFn: () => dataOf(api.GET('/api/bookings/{bookingId}', { params: { path: { bookingId } } })).then(received),
    meta: LIVE_AND_OFFLINE,
    staleTime: 0,
  });
  const listed = queries
    .getQueriesData<InfiniteData<BookingPage<HeldBooking>>>({ queryKey: [BOOKINGS, 'mine'] })
    .flatMap(([, data]) => data?.pages.flatMap(itemsOf) ?? [])
    .find((booking) => booking.id === bookingId);
  return listed && listed.asOf > (query.data?.asOf ?? '') ? ({ ...query, data: listed } as typeof query) : query;
}

export function useSeatDefaults(): UseQueryResult<SeatDefaults> {
  return useQuery({
    queryKey: [BOOKINGS, 'defaults'],
    queryFn: () => dataOf(api.GET('/api/bookings/defaults')),
    meta: { live: ['certifications'] },
    gcTime: 0,
  });
}

/** Shows a change without waiting for its live hint, which may never come. */
export function useRefreshBookings(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: [BOOKINGS] }, { cancelRefetch: true });
}

/** A one-tap change, whose failure is shown as a toast. */
export function useBookingAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const refresh = useRefreshBookings();
  return useMutation<unknown, Error, Input>({ mutationFn: act, onSuccess: refresh, onError: showFailure });
}

export function showFailure(error: unknown): void {
  toast(errorMessage(error), { tone: 'danger' });
}
