import type { Booking } from '@scuba-social/core/bookings';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, formatInstant, ListGroup, ListRow, QueryView, Section, SkeletonRows } from '../../../ui/index.ts';
import { isSeated } from '../wording.ts';
import { ManagedSeat } from './managed-seat.tsx';
import { useOperatorBookings } from './queries.ts';

function SeatOn({ booking, userId }: { booking: Booking; userId: string }): ReactNode {
  const { id: bookingId, operatorId, terms, startAt, timeZone, participants } = booking;
  const link = useNavigator().link('ManagedBooking', { operatorId, bookingId });
  const person = participants.find((one) => one.userId === userId && isSeated(one));
  return (
    <ListGroup>
      <ListRow title={terms.title} subtitle={formatInstant(startAt, 'dateTime', timeZone)} {...link} />
      {person && <ManagedSeat booking={booking} person={person} />}
    </ListGroup>
  );
}

function Seats({ operatorId, userId }: { operatorId: string; userId: string }): ReactNode {
  const query = useOperatorBookings(operatorId, { when: 'upcoming', userId });
  return (
    <Section title="Booked with you">
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ pages: [page] }) =>
          page?.items.length ? (
            page.items.map((booking) => <SeatOn key={booking.id} booking={booking} userId={userId} />)
          ) : (
            <Banner
              tone="neutral"
              message="No coming booking under this account. Someone may have booked for them by name."
            />
          )
        }
      </QueryView>
    </Section>
  );
}

/** A diver's coming seats at one shop, soonest first, ready to check in. The key drops one diver's before the next's. */
export function DiverSeats(props: { operatorId: string; userId: string }): ReactNode {
  return <Seats key={props.userId} {...props} />;
}
