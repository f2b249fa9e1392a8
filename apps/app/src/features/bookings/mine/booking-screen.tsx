import { isCancelled } from '@scuba-social/core/bookings';
import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import { Banner, Button, Screen } from '../../../ui/index.ts';
import { ReviewsSection } from '../../reviews/index.ts';
import { BookingWaivers } from '../../waivers/index.ts';
import { HoldCountdown, PaymentNotice } from '../checkout/payment-state.tsx';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { GroupCodeCard } from '../parts/group-code-card.tsx';
import { PaymentHistory } from '../parts/payment-history.tsx';
import { WithMyBooking } from '../parts/with-my-booking.tsx';
import { type HeldBooking, useRefreshBookings } from '../queries.ts';
import { peopleIn } from '../wording.ts';
import { BoardingSection } from './boarding-section.tsx';
import { BookingLinks } from './booking-links.tsx';
import { CancelSection } from './cancel-section.tsx';
import { CancellationNotice } from './cancellation-notice.tsx';
import { GroupSection, SeatClaim } from './group-section.tsx';

export function BookingView({ booking }: { booking: HeldBooking }): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshBookings();
  const { id: myId } = useMe();
  const { id, share, participants } = booking;
  const [due] = share.options;
  const hasAttended = participants.some((person) => person.userId === myId && person.attendance === 'checked_in');
  const isPayer = peopleIn(booking, share.participantIds).some((person) => person.payerId === myId);
  const footer = due && (
    <Button
      label={due.kind === 'balance' ? 'Pay balance' : 'Pay now'}
      variant="primary"
      {...navigator.link('Pay', { id })}
    />
  );
  return (
    <Screen title="Booking" hero={<DepartureHero departure={booking} standing={share} />} footer={footer}>
      <CancellationNotice booking={booking} />
      <PaymentNotice booking={booking} />
      <HoldCountdown booking={booking} />
      {booking.refunds.some((refund) => refund.status === 'failed') && (
        <Banner
          tone="danger"
          title="A refund did not reach you"
          message="The money is still yours. The operator has been told to send it again."
        />
      )}
      {due && !isPayer && (
        <Banner
          tone="neutral"
          message={`${booking.leadName} pays for your seat. You can pay its balance yourself if you like.`}
        />
      )}
      {booking.claims.map((claim) => (
        <SeatClaim key={claim.userId} booking={booking} claim={claim} />
      ))}
      <BoardingSection booking={booking} />
      <BookingWaivers bookingId={id} />
      <GroupSection booking={booking} />
      {!isCancelled(share.status) && booking.asOf < booking.startAt && <GroupCodeCard booking={booking} />}
      <BookingLinks booking={booking} />
      {hasAttended && (
        <ReviewsSection
          target={{ targetType: 'offering', targetId: booking.offeringId }}
          onChanged={refresh}
          onSignIn={() => navigator.signInFor('Booking', { id })}
        />
      )}
      <PaymentHistory booking={booking} />
      <CancelSection booking={booking} />
    </Screen>
  );
}

export function BookingPane({ id }: { id: string }): ReactNode {
  return (
    <WithMyBooking id={id} title="Booking">
      {(booking) => <BookingView key={id} booking={booking} />}
    </WithMyBooking>
  );
}

export function BookingScreen(): ReactNode {
  return <BookingPane id={useParams('Booking').id} />;
}
