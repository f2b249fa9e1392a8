import { isCancelled, type MyBooking } from '@scuba-social/core/bookings';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { serverUrl } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { addToCalendar } from '../../../platform/calendar/index.ts';
import { ListGroup, ListRow } from '../../../ui/index.ts';
import { showFailure } from '../queries.ts';

function addBookingToCalendar({
  id,
  terms,
  operatorName,
  startAt,
  endAt,
  timeZone,
  groupCode,
}: MyBooking): Promise<void> {
  return addToCalendar({
    id,
    title: terms.title,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    timeZone,
    location: operatorName,
    notes: `Group code ${groupCode}`,
    url: `${serverUrl}/bookings/${id}`,
  });
}

export function BookingLinks({ booking }: { booking: MyBooking }): ReactNode {
  const navigator = useNavigator();
  const isAhead = !isCancelled(booking.share.status) && booking.asOf < booking.endAt;
  return (
    <ListGroup>
      <ListRow
        icon={MessageCircle}
        title="Message operator"
        {...navigator.link('MessageTo', { type: 'booking', id: booking.id })}
      />
      {isAhead && (
        <ListRow
          icon={CalendarPlus}
          title="Add to device calendar"
          trailing={null}
          onPress={() => addBookingToCalendar(booking).catch(showFailure)}
        />
      )}
      {booking.payments.some((payment) => payment.status === 'succeeded') && (
        <ListRow icon={ReceiptText} title="Receipt" {...navigator.link('Receipt', { id: booking.id })} />
      )}
      <ListRow
        icon={Compass}
        title={`About this ${booking.terms.kind}`}
        {...navigator.link('Offering', { id: booking.offeringId })}
      />
    </ListGroup>
  );
}
