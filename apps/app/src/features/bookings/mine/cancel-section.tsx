import type { MyBooking } from '@scuba-social/core/bookings';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { Button, Column, QueryView, Sheet, Text } from '../../../ui/index.ts';
import { CancelSheet } from '../parts/cancel-sheet.tsx';
import { PolicyNote } from '../parts/policy-note.tsx';
import { BOOKINGS } from '../queries.ts';

const PATH = '/api/bookings/{bookingId}/cancellation';

function QuotedCancellation({ booking, onClose }: { booking: MyBooking; onClose: () => void }): ReactNode {
  const params = { path: { bookingId: booking.id } };
  const quote = useQuery({
    queryKey: [BOOKINGS, 'cancellation', booking.id],
    queryFn: () => dataOf(api.GET(PATH, { params })),
    gcTime: 0,
  });
  if (!quote.data?.seats.length) {
    return (
      <Sheet visible title="Cancel booking" onClose={onClose}>
        <QueryView query={quote}>{() => <Text>It is too late to cancel here. Message the operator.</Text>}</QueryView>
      </Sheet>
    );
  }
  return (
    <CancelSheet
      booking={booking}
      seats={quote.data.seats}
      cancel={(participantIds, expectedRefundMinor) =>
        api.POST(PATH, { params, body: { participantIds, expectedRefundMinor } })
      }
      onClose={onClose}
    >
      <PolicyNote policy={booking.terms.cancellationPolicy} />
    </CancelSheet>
  );
}

export function CancelSection({ booking }: { booking: MyBooking }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { status } = booking.share;
  const canCancel =
    status === 'pending_payment' || (['deposit_paid', 'paid'].includes(status) && booking.asOf < booking.startAt);
  return (
    <>
      {canCancel && (
        <Column gap="md">
          <PolicyNote policy={booking.terms.cancellationPolicy} />
          <Button label="Cancel booking" variant="dangerGhost" onPress={() => setOpen(true)} />
        </Column>
      )}
      {isOpen && <QuotedCancellation booking={booking} onClose={() => setOpen(false)} />}
    </>
  );
}
