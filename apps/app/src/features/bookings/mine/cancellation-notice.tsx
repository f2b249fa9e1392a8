import { type CancelCause, isCancelled, type MyBooking } from '@scuba-social/core/bookings';
import type { MoveOffer } from '@scuba-social/core/departures';
import { formatMoney } from '@scuba-social/core/money';
import type { Slot } from '@scuba-social/core/offerings';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import {
  Banner,
  Button,
  Card,
  confirm,
  formatInstant,
  ListGroup,
  QueryView,
  Sheet,
  Text,
  toast,
} from '../../../ui/index.ts';
import { describeSlot, SlotRow, useUpcomingSlots } from '../../offerings/index.ts';
import { BOOKINGS, useBookingAction } from '../queries.ts';
import { peopleIn } from '../wording.ts';

const CAUSES: Record<CancelCause, string> = {
  diver: 'This booking was cancelled',
  operator: 'The operator cancelled this booking',
  departure: 'This departure was cancelled',
  late_payment: 'Your payment arrived after the seats had gone',
};
const DATES_SHOWN = 30;

function DateChoices({
  booking,
  seats,
  onChoose,
}: {
  booking: MyBooking;
  seats: number;
  onChoose: (slot: Slot) => void;
}): ReactNode {
  return (
    <QueryView query={useUpcomingSlots(booking.offeringId)}>
      {(slots) => {
        const free = slots.filter(({ seatsLeft }) => seatsLeft >= seats).slice(0, DATES_SHOWN);
        if (free.length === 0)
          return <Text color="muted">No other date has room for you. Take the refund, or message the operator.</Text>;
        return (
          <ListGroup>
            {free.map((slot) => (
              <SlotRow key={slot.id} slot={slot} audience="diver" onPress={() => onChoose(slot)} />
            ))}
          </ListGroup>
        );
      }}
    </QueryView>
  );
}

function MoveOrRefund({ booking, offer }: { booking: MyBooking; offer: MoveOffer }): ReactNode {
  const navigator = useNavigator();
  const [isChoosing, setChoosing] = useState(false);
  const answer = useBookingAction(async (slotId: string | null) => {
    const params = { path: { bookingId: booking.id } };
    const { bookingId } = await dataOf(api.POST('/api/bookings/{bookingId}/move-offer', { params, body: { slotId } }));
    toast(slotId ? 'Your booking has moved.' : 'Your refund is on its way.');
    if (bookingId !== booking.id) navigator.navigate('Booking', { id: bookingId });
  });
  const refund = formatMoney(offer.refundMinor, booking.terms.currency);

  async function move(slot: Slot): Promise<void> {
    const { days, hours } = describeSlot(slot);
    if (
      !(await confirm({
        title: `Move to ${days}?`,
        message: `${hours}, at the price that you booked.`,
        confirmLabel: 'Move booking',
      }))
    )
      return;
    setChoosing(false);
    answer.mutate(slot.id);
  }
  async function takeRefund(): Promise<void> {
    if (
      await confirm({
        title: `Refund ${refund}?`,
        message: 'It goes back the way that you paid.',
        confirmLabel: 'Refund me',
      })
    )
      answer.mutate(null);
  }
  return (
    <Card gap="md">
      <Text variant="heading" heading={2}>
        Another date, or your money back
      </Text>
      <Text color="muted">
        If you have not chosen by {formatInstant(offer.expiresAt)}, {refund} is refunded.
      </Text>
      <Button
        label="Choose another date"
        variant="primary"
        disabled={answer.isPending}
        onPress={() => setChoosing(true)}
      />
      <Button label={`Refund ${refund}`} disabled={answer.isPending} onPress={takeRefund} />
      <Sheet visible={isChoosing} title="Choose another date" onClose={() => setChoosing(false)}>
        <DateChoices booking={booking} seats={offer.seats} onChoose={move} />
      </Sheet>
    </Card>
  );
}

export function CancellationNotice({ booking }: { booking: MyBooking }): ReactNode {
  const { id: bookingId, share, terms } = booking;
  const cancellation = peopleIn(booking, share.participantIds).at(-1)?.details?.cancellation;
  const isWholeDeparture = cancellation?.cause === 'departure';
  const { data } = useQuery({
    queryKey: [BOOKINGS, 'move-offer', bookingId],
    queryFn: () => dataOf(api.GET('/api/bookings/{bookingId}/move-offer', { params: { path: { bookingId } } })),
    meta: { live: [BOOKINGS] },
    enabled: isWholeDeparture,
  });
  if (!isCancelled(share.status) || !cancellation) return null;

  function describeMoney(): string {
    if (isWholeDeparture && (data?.offer || share.paidMinor > 0))
      return data?.offer ? '' : 'Whoever paid can choose another date or a full refund.';
    if (share.refundedMinor === 0) return 'Nothing is refunded or owed.';
    return `${formatMoney(share.refundedMinor, terms.currency)} goes back to whoever paid it.`;
  }
  return (
    <>
      <Banner
        tone="neutral"
        title={CAUSES[cancellation.cause]}
        message={[cancellation.reason, describeMoney()].filter(Boolean).join('\n')}
      />
      {data?.offer && <MoveOrRefund booking={booking} offer={data.offer} />}
    </>
  );
}
