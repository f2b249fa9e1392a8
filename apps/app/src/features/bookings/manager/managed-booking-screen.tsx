import type { Booking } from '@scuba-social/core/bookings';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  counted,
  formatInstant,
  ListGroup,
  QueryView,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { CounterSection } from '../counter/counter-section.tsx';
import { CancelSheet } from '../parts/cancel-sheet.tsx';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { PaymentHistory } from '../parts/payment-history.tsx';
import { useBookingAction } from '../queries.ts';
import { isSeated } from '../wording.ts';
import { isReady, ManagedSeat, useAttendance } from './managed-seat.tsx';
import { pathOf, useManagedBooking } from './queries.ts';

function OperatorCancellation({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const [reason, setReason] = useState('');
  const seats = booking.participants.filter(isSeated).map(({ id, details }) => {
    const paidMinor = details?.paidMinor ?? 0;
    return { participantId: id, paidMinor, refundMinor: paidMinor };
  });
  const cancel = (participantIds: string[]): Promise<unknown> =>
    api.POST('/api/operators/{operatorId}/bookings/{bookingId}/cancellation', {
      params: pathOf(booking),
      body: { participantIds, reason },
    });
  return (
    <CancelSheet booking={booking} seats={seats} cancel={cancel} onClose={onClose}>
      <TextField
        label="Reason"
        hint="The divers are told, and see this."
        maxLength={500}
        multiline
        value={reason}
        onChange={setReason}
      />
    </CancelSheet>
  );
}

function FailedRefunds({ booking }: { booking: Booking }): ReactNode {
  const retry = useBookingAction(() =>
    api.POST('/api/operators/{operatorId}/bookings/{bookingId}/refund-retries', { params: pathOf(booking) }),
  );
  if (!booking.refunds.some((refund) => refund.status === 'failed')) return null;
  const action = { label: 'Send again', loading: retry.isPending, onPress: () => retry.mutate() };
  return (
    <Banner
      tone="danger"
      title="A refund failed"
      message="The money is still owed. The owner can send it again."
      action={action}
    />
  );
}

function ManagedBooking({ booking }: { booking: Booking }): ReactNode {
  const [isCancelling, setCancelling] = useState(false);
  const { link } = useNavigator();
  const attendance = useAttendance(booking);
  const participantIds = booking.participants.filter(isReady).map((person) => person.id);
  const footer = participantIds.length > 1 && (
    <Button
      label={`Check in ${counted(participantIds.length, 'person', 'people')}`}
      variant="primary"
      loading={attendance.isPending}
      onPress={() => attendance.mutate({ participantIds, attendance: 'checked_in' })}
    />
  );
  return (
    <Screen title={booking.leadName} hero={<DepartureHero departure={booking} standing={booking} />} footer={footer}>
      <FailedRefunds booking={booking} />
      <Section title="Participants">
        <ListGroup>
          {booking.participants.map((person) => (
            <ManagedSeat key={person.id} booking={booking} person={person} />
          ))}
        </ListGroup>
      </Section>
      {booking.leadUserId && (
        <Button
          label={`Message ${booking.leadName}`}
          icon={MessageCircle}
          {...link('MessageTo', { type: 'booking', id: booking.id, diverId: booking.leadUserId })}
        />
      )}
      <CounterSection booking={booking} />
      <PaymentHistory booking={booking} />
      <Text variant="small" color="muted" align="center">
        Booked {formatInstant(booking.createdAt, 'dateTime', booking.timeZone)} · Group code {booking.groupCode}
      </Text>
      {booking.participants.some(isSeated) && (
        <Button label="Cancel and refund" variant="dangerGhost" onPress={() => setCancelling(true)} />
      )}
      {isCancelling && <OperatorCancellation booking={booking} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}

export function ManagedBookingScreen(): ReactNode {
  const { operatorId, bookingId } = useParams('ManagedBooking');
  const query = useManagedBooking(operatorId, bookingId);
  const waiting = (
    <Screen title="Booking">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
  return (
    <ShopGate operatorId={operatorId} title="Booking">
      {() => (query.data ? <ManagedBooking booking={query.data} /> : waiting)}
    </ShopGate>
  );
}
