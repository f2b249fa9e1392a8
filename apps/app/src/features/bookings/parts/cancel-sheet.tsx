import type { Booking } from '@scuba-social/core/bookings';
import { formatMoney, sumMinor } from '@scuba-social/core/money';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import {
  Banner,
  Button,
  Card,
  CheckboxRow,
  Column,
  counted,
  errorMessage,
  Figure,
  Sheet,
  Text,
  toast,
} from '../../../ui/index.ts';
import { useRefreshBookings } from '../queries.ts';
import { peopleIn } from '../wording.ts';

interface CancelSheetProps {
  booking: Booking;
  /** The seats that can be cancelled. All start ticked. */
  seats: { participantId: string; paidMinor: number; refundMinor: number }[];
  cancel: (participantIds: string[], refundMinor: number) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Shows the refund before anything is cancelled. */
export function CancelSheet({ booking, seats, cancel, onClose, children }: CancelSheetProps): ReactNode {
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const refresh = useRefreshBookings();
  const money = (amountMinor: number): string => formatMoney(amountMinor, booking.terms.currency);
  const chosen = seats.filter((seat) => !keptIds.includes(seat.participantId));
  const refundMinor = sumMinor(chosen, (seat) => seat.refundMinor);
  const paidMinor = sumMinor(chosen, (seat) => seat.paidMinor);
  const cancellation = useMutation({
    mutationFn: () =>
      cancel(
        chosen.map((seat) => seat.participantId),
        refundMinor,
      ),
    onSuccess() {
      onClose();
      toast(refundMinor > 0 ? `Cancelled. ${money(refundMinor)} is on its way back.` : 'Cancelled.');
    },
    onSettled: refresh,
  });

  const footer = (
    <>
      {cancellation.error && <Banner tone="danger" message={errorMessage(cancellation.error)} />}
      <Button
        label={`Cancel ${counted(chosen.length, 'seat')}`}
        variant="danger"
        disabled={chosen.length === 0}
        loading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      <Button label="Keep booking" variant="ghost" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title="Cancel booking" onClose={onClose} footer={footer}>
      {seats.length > 1 && (
        <Column>
          {seats.map(({ participantId: id, refundMinor }) => (
            <CheckboxRow
              key={id}
              label={peopleIn(booking, [id])[0]?.name ?? ''}
              hint={`${money(refundMinor)} back`}
              value={!keptIds.includes(id)}
              onChange={(isChosen) => setKeptIds(isChosen ? keptIds.filter((kept) => kept !== id) : [...keptIds, id])}
            />
          ))}
        </Column>
      )}
      <Card gap="xs">
        <Figure label="Refund" value={money(refundMinor)} />
        <Text variant="small" color="muted">
          {paidMinor === 0
            ? 'Nothing has been paid.'
            : `Of ${money(paidMinor)} paid. It goes back to whoever paid, the way they paid.`}
        </Text>
      </Card>
      {children}
    </Sheet>
  );
}
