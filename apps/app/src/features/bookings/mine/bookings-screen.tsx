import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement, ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Badge,
  Button,
  counted,
  EmptyState,
  formatInstant,
  PagedList,
  Row,
  Screen,
  SplitView,
  Tabs,
  useIsWide,
} from '../../../ui/index.ts';
import { BookingRow } from '../parts/booking-row.tsx';
import { type HeldBooking, itemsOf, useMyBookings } from '../queries.ts';
import { seatedOrAll } from '../wording.ts';
import { BookingPane } from './booking-screen.tsx';
import { BookingsCalendar } from './bookings-calendar.tsx';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'calendar', label: 'Calendar' },
] as const;

const EMPTY = {
  upcoming: {
    title: 'Nothing booked yet',
    message: 'Find a trip, a course or rental gear, or join a friend with their group code.',
  },
  past: { title: 'No past bookings', message: 'After a trip, its receipt and your review are here.' },
};

function StartButtons(): ReactNode {
  const navigator = useNavigator();
  return (
    <Row gap="sm" padding="lg" justify="center" wrap>
      <Button
        label="Find a trip"
        icon={Search}
        variant="primary"
        style={{ flexGrow: 1 }}
        {...navigator.link('Offerings', {})}
      />
      <Button label="Join with code" icon={KeyRound} style={{ flexGrow: 1 }} {...navigator.link('JoinGroup')} />
    </Row>
  );
}

function MyBookings(): ReactNode {
  const navigator = useNavigator();
  const params = useParams('Bookings');
  const setParams = useSetParams('Bookings');
  const wide = useIsWide();
  const view = VIEWS.find(({ value }) => value === params.view)?.value ?? 'upcoming';
  const when = view === 'past' ? 'past' : 'upcoming';
  const query = useMyBookings(when);
  const selected = wide ? (params.selected ?? query.data?.pages[0]?.items[0]?.id) : undefined;

  function renderRow(booking: HeldBooking): ReactElement {
    const { id, terms, startAt, timeZone, participants, claims } = booking;
    const party = counted(seatedOrAll(participants).length, 'person', 'people');
    const link = navigator.link('Booking', { id });
    return (
      <BookingRow
        booking={booking}
        standing={booking.share}
        title={terms.title}
        subtitle={`${formatInstant(startAt, view === 'past' ? 'date' : 'time', timeZone)} · ${booking.operatorName} · ${party}`}
        selected={id === selected}
        link={wide ? { ...link, onPress: () => setParams({ selected: id }) } : link}
      >
        {claims.length > 0 && <Badge tone="warning" label={counted(claims.length, 'seat claim')} />}
      </BookingRow>
    );
  }

  const list = (
    <Screen title="My bookings" scroll={false} width="full">
      <StartButtons />
      <Tabs
        label="Bookings to show"
        options={VIEWS}
        value={view}
        onChange={(next) => setParams({ view: next, selected: undefined })}
      />
      {view === 'calendar' ? (
        <BookingsCalendar renderRow={renderRow} />
      ) : (
        <PagedList
          query={query}
          itemsOf={itemsOf}
          keyOf={(booking) => booking.id}
          renderItem={renderRow}
          extraData={selected}
          empty={<EmptyState {...EMPTY[when]} />}
        />
      )}
    </Screen>
  );
  const nothing = <EmptyState icon={Ticket} title="No booking to show" />;
  return <SplitView list={list} detail={selected ? <BookingPane id={selected} /> : nothing} />;
}

export function BookingsScreen(): ReactNode {
  const navigator = useNavigator();
  if (useAccountIfSignedIn()) return <MyBookings />;
  return (
    <Screen title="Bookings">
      <EmptyState
        title="Trips, courses and rental gear"
        message="Look around freely. You need an account only to book."
      >
        <StartButtons />
        <Button label="Sign in to see my bookings" variant="ghost" onPress={() => navigator.signInFor('Bookings')} />
      </EmptyState>
    </Screen>
  );
}
