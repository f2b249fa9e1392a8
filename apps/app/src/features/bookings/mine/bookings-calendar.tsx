import { isCancelled } from '@scuba-social/core/bookings';
import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { Column, counted, Divider, formatWallClock, QueryView, Text, wallClockOf } from '../../../ui/index.ts';
import { type BookingPages, type HeldBooking, itemsOf, useMyBookings } from '../queries.ts';
import { daysOf } from '../wording.ts';
import { MonthGrid } from './month-grid.tsx';

/** A calendar can be turned to any month, so it needs every page. */
function useAllPages({
  data,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: BookingPages<HeldBooking>): HeldBooking[] {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return data?.pages.flatMap(itemsOf) ?? [];
}

/** Whether any of the booking falls in a day or a month, given as YYYY-MM-DD or YYYY-MM. */
function fallsIn({ first, last }: { first: string; last: string }, period: string): boolean {
  return first.slice(0, period.length) <= period && period <= last.slice(0, period.length);
}

export function BookingsCalendar({ renderRow }: { renderRow: (booking: HeldBooking) => ReactElement }): ReactNode {
  const upcoming = useMyBookings('upcoming');
  const ahead = useAllPages(upcoming);
  const behind = useAllPages(useMyBookings('past'));
  const entries = [...behind.reverse(), ...ahead]
    .filter((booking) => !isCancelled(booking.share.status))
    .map((booking) => ({ booking, ...daysOf(booking) }));
  const next = entries.find(({ booking }) => ahead.includes(booking));
  const [picked, setPicked] = useState<string>();
  const period = picked ?? (next?.first ?? wallClockOf(new Date())).slice(0, 7);
  const month = period.slice(0, 7);
  const shown = entries.filter((entry) => fallsIn(entry, period));

  function markOf(day: string): string | undefined {
    const count = entries.filter((entry) => fallsIn(entry, day)).length;
    return count > 0 ? counted(count, 'booking') : undefined;
  }

  return (
    <QueryView query={upcoming}>
      {() => (
        <ScrollView>
          <Column padding="lg" gap="lg">
            <MonthGrid
              month={month}
              onMonthChange={setPicked}
              selected={period}
              onSelect={(day) => setPicked(day === period ? month : day)}
              markOf={markOf}
            />
            {shown.length === 0 && (
              <Text color="muted" align="center">
                Nothing booked in {formatWallClock(month, 'monthYear')}.
              </Text>
            )}
          </Column>
          {shown.map(({ booking }) => (
            <Fragment key={booking.id}>
              <Divider />
              {renderRow(booking)}
            </Fragment>
          ))}
        </ScrollView>
      )}
    </QueryView>
  );
}
