import { isCancelled } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useAccountIfSignedIn } from '../../../account/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Button, Column, EmptyState, Icon, Row, Screen, Text } from '../../../ui/index.ts';
import { BookingWaivers } from '../../waivers/index.ts';
import { BookingLinks } from '../mine/booking-links.tsx';
import { BookingView } from '../mine/booking-screen.tsx';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { GroupCodeCard } from '../parts/group-code-card.tsx';
import { WithMyBooking } from '../parts/with-my-booking.tsx';
import { type HeldBooking, useMyBookings } from '../queries.ts';
import { findProcessing } from './use-payment-polling.ts';

const TITLE = 'Booking confirmation';

function Confirmation({ booking }: { booking: HeldBooking }): ReactNode {
  const navigator = useNavigator();
  // Fetched now, so that the list has this booking when there is no signal at the dock.
  useMyBookings('upcoming');
  const { id, share, terms } = booking;
  const owed = formatMoney(share.balanceMinor, terms.currency);
  return (
    <Screen
      title={TITLE}
      onBack={() => navigator.popTo('Bookings')}
      hero={<DepartureHero departure={booking} standing={share} />}
      footer={<Button label="View booking" variant="primary" onPress={() => navigator.popTo('Booking', { id })} />}
    >
      <Row gap="md">
        <Icon icon={CircleCheckBig} size={40} color="success" />
        <Column grow>
          <Text variant="title" heading={2}>
            You're booked
          </Text>
          <Text color="muted">
            {share.balanceMinor > 0 ? `${owed} is due before the start. We'll remind you.` : 'Nothing more to pay.'}
          </Text>
        </Column>
      </Row>
      <BookingWaivers bookingId={id} />
      {booking.asOf < booking.startAt && <GroupCodeCard booking={booking} />}
      <BookingLinks booking={booking} />
    </Screen>
  );
}

/** Someone who comes back from a hosted checkout may not have paid, or not in time. */
function isConfirmed(booking: HeldBooking): boolean {
  const { status } = booking.share;
  return status !== 'pending_payment' && !isCancelled(status) && !findProcessing(booking);
}

export function BookingConfirmationScreen(): ReactNode {
  const { id } = useParams('BookingConfirmation');
  const navigator = useNavigator();
  if (!useAccountIfSignedIn()) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Smartphone}
          title="Go back to the app"
          message="Close this page. The app shows your booking and its payment."
        >
          <Button label="Sign in here instead" onPress={() => navigator.signInFor('BookingConfirmation', { id })} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <WithMyBooking id={id} title={TITLE}>
      {(booking) => (isConfirmed(booking) ? <Confirmation booking={booking} /> : <BookingView booking={booking} />)}
    </WithMyBooking>
  );
}
