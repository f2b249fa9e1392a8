import type { Participant } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import { type Departure, dayIn } from '@scuba-social/core/offerings';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import {
  CheckboxRow,
  Column,
  confirm,
  counted,
  DateField,
  ListGroup,
  QueryView,
  Sheet,
  Text,
  toast,
} from '../../../ui/index.ts';
import { describeSlot, OFFERING_QUERY, SlotRow } from '../../offerings/index.ts';
import { pathOf } from '../manager/queries.ts';
import { useBookingAction } from '../queries.ts';
import { PeopleChoice } from './choices.tsx';
import type { CounterSheetProps } from './money-sheets.tsx';

export const isConfirmed = ({ state }: Participant): boolean => state === 'confirmed';

export function ExtrasSheet({ booking, onClose }: CounterSheetProps): ReactNode {
  const { extras, currency } = booking.terms;
  const change = useBookingAction(({ participantId, extraIds }: { participantId: string; extraIds: string[] }) =>
    api.PUT('/api/operators/{operatorId}/bookings/{bookingId}/participants/{participantId}/extras', {
      params: { path: { ...pathOf(booking).path, participantId } },
      body: { extraIds },
    }),
  );

  async function toggle(
    { id: participantId, details }: Participant,
    extra: (typeof extras)[number],
    isTaken: boolean,
  ): Promise<void> {
    if (!details) return;
    const refundMinor = isTaken ? 0 : details.paidMinor - (details.priceMinor - extra.priceMinor);
    const message = `It has been paid for, so ${formatMoney(refundMinor, currency)} is refunded.`;
    if (
      refundMinor > 0 &&
      !(await confirm({ title: `Remove ${extra.name}?`, message, confirmLabel: 'Remove and refund' }))
    )
      return;
    const others = details.extras.map(({ id }) => id).filter((id) => id !== extra.id);
    change.mutate({ participantId, extraIds: isTaken ? [...others, extra.id] : others });
  }

  return (
    <Sheet visible title="Extras" onClose={onClose}>
      {booking.participants.filter(isConfirmed).map((person) => (
        <Column key={person.id} role="group" aria-label={person.name}>
          <Text variant="strong">{person.name}</Text>
          {extras.map((extra) => (
            <CheckboxRow
              key={extra.id}
              label={`${extra.name}, ${formatMoney(extra.priceMinor, currency)}`}
              value={person.details?.extras.some(({ id }) => id === extra.id) ?? false}
              disabled={change.isPending}
              onChange={(isTaken) => toggle(person, extra, isTaken)}
            />
          ))}
        </Column>
      ))}
      <Text color="muted">Balance due: {formatMoney(booking.balanceMinor, currency)}</Text>
    </Sheet>
  );
}

export function MoveSheet({ booking, onClose }: CounterSheetProps): ReactNode {
  const { operatorId, timeZone } = booking;
  const navigator = useNavigator();
  const people = booking.participants.filter(isConfirmed);
  const [participantIds, setParticipantIds] = useState(people.map(({ id }) => id));
  const today = dayIn(new Date(booking.asOf), timeZone);
  const [day, setDay] = useState(
    dayIn(new Date(Math.max(Date.parse(booking.startAt), Date.parse(booking.asOf))), timeZone),
  );
  const params = { path: { operatorId }, query: { from: day || today, to: day || today } };
  const departures = useQuery({
    queryKey: ['departures', params],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/slots', { params })),
    ...OFFERING_QUERY,
  });
  const move = useBookingAction(async (slotId: string) => {
    const request = { params: pathOf(booking), body: { participantIds, slotId } };
    const { bookingId } = await dataOf(api.POST('/api/operators/{operatorId}/bookings/{bookingId}/moves', request));
    onClose();
    toast('Moved.');
    if (bookingId !== booking.id) navigator.navigate('ManagedBooking', { operatorId, bookingId });
  });

  async function choose(departure: Departure): Promise<void> {
    const { days, hours } = describeSlot(departure);
    const title = `Move ${counted(participantIds.length, 'person', 'people')}?`;
    const message = `To ${departure.title}, ${days}, ${hours}. The price stays as it was booked.`;
    if (await confirm({ title, message, confirmLabel: 'Move' })) move.mutate(departure.id);
  }
  const isOther = ({ id, cancelled, endAt }: Departure): boolean =>
    id !== booking.slotId && !cancelled && endAt > booking.asOf;
  return (
    <Sheet visible title="Move to another departure" onClose={onClose}>
      <PeopleChoice people={people} value={participantIds} onChange={setParticipantIds} />
      <DateField label="Day" min={today} value={day} onChange={setDay} />
      <QueryView query={departures}>
        {(all) =>
          all.some(isOther) ? (
            <ListGroup>
              {all.filter(isOther).map((departure) => (
                <SlotRow
                  key={departure.id}
                  slot={departure}
                  audience="diver"
                  title={departure.title}
                  disabled={move.isPending || participantIds.length === 0}
                  onPress={() => choose(departure)}
                />
              ))}
            </ListGroup>
          ) : (
            <Text color="muted">Nothing else leaves on this day.</Text>
          )
        }
      </QueryView>
    </Sheet>
  );
}
