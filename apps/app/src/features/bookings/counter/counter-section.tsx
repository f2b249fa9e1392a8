import type { Booking } from '@scuba-social/core/bookings';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Banknote from 'lucide-react-native/icons/banknote';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { ListGroup, ListRow, Section } from '../../../ui/index.ts';
import { useShop } from '../../business/index.ts';
import { dueFor, PaymentSheet, paidFor, RefundSheet } from './money-sheets.tsx';
import { ExtrasSheet, isConfirmed, MoveSheet } from './seat-sheets.tsx';

const SHEETS = { payment: PaymentSheet, extras: ExtrasSheet, move: MoveSheet, refund: RefundSheet };

/** What staff do to a booking with the customer in front of them. */
export function CounterSection({ booking }: { booking: Booking }): ReactNode {
  const { operatorId, slotId, participants, terms } = booking;
  const { link } = useNavigator();
  const isOwner = useShop(operatorId).data?.role === 'owner';
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheet && SHEETS[sheet];
  const hasSeats = participants.some(isConfirmed);
  return (
    <Section title="At the counter">
      <ListGroup>
        {participants.some(dueFor) && (
          <ListRow
            icon={Banknote}
            title="Take a payment"
            subtitle="Cash or terminal"
            onPress={() => setSheet('payment')}
          />
        )}
        {hasSeats && terms.extras.length > 0 && (
          <ListRow icon={CirclePlus} title="Extras" onPress={() => setSheet('extras')} />
        )}
        {hasSeats && (
          <ListRow icon={ArrowRightLeft} title="Move to another departure" onPress={() => setSheet('move')} />
        )}
        {isOwner && participants.some(paidFor) && (
          <ListRow icon={Undo2} title="Partial refund" onPress={() => setSheet('refund')} />
        )}
        <ListRow icon={ClipboardList} title="Manifest" {...link('Manifest', { operatorId, slotId })} />
      </ListGroup>
      {OpenSheet && <OpenSheet booking={booking} onClose={() => setSheet(null)} />}
    </Section>
  );
}
