import type { MyBooking, Participant } from '@scuba-social/core/bookings';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Button,
  Card,
  confirmDiscard,
  IconButton,
  ListGroup,
  Row,
  Section,
  Sheet,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { SeatFields } from '../checkout/seat-fields.tsx';
import { useSeatForm } from '../checkout/use-seat-form.ts';
import { PersonRow } from '../parts/person-row.tsx';
import { useBookingAction, useRefreshBookings, useSeatDefaults } from '../queries.ts';
import { isSeated, peopleIn } from '../wording.ts';

export function SeatClaim({ booking, claim }: { booking: MyBooking; claim: MyBooking['claims'][number] }): ReactNode {
  const params = { path: { bookingId: booking.id, userId: claim.userId } };
  const answer = useBookingAction((isApproved: boolean) =>
    api.PUT('/api/bookings/{bookingId}/claims/{userId}', { params, body: { isApproved } }),
  );
  return (
    <Card gap="sm">
      <Text variant="strong">
        {claim.name} asks for the seat that you booked for {peopleIn(booking, [claim.participantId])[0]?.name}
      </Text>
      <Text variant="small" color="muted">
        They can then link their own card, and cancel that seat. What you owe does not rise.
      </Text>
      <Row gap="sm">
        <Button label="Approve" compact disabled={answer.isPending} onPress={() => answer.mutate(true)} />
        <Button
          label="Decline"
          compact
          variant="ghost"
          disabled={answer.isPending}
          onPress={() => answer.mutate(false)}
        />
      </Row>
    </Card>
  );
}

function EditSeatSheet({
  booking,
  person,
  onClose,
}: {
  booking: MyBooking;
  person: Participant;
  onClose: () => void;
}): ReactNode {
  const refresh = useRefreshBookings();
  const defaults = useSeatDefaults();
  const { certId = null, rentalSizes = {} } = person.details ?? {};
  const { form, fields } = useSeatForm({ name: person.name, certId, rentalSizes, extraIds: [] });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const params = { path: { bookingId: booking.id, participantId: person.id } };
    await api.PUT('/api/bookings/{bookingId}/participants/{participantId}', { params, body });
    await refresh();
    onClose();
  });
  const { isDirty } = form.formState;
  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      {failure}
      <Button label="Save" variant="primary" loading={busy} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title="Edit participant" onClose={close} footer={footer}>
      <SeatFields
        inSheet
        {...fields}
        terms={{ ...booking.terms, extras: [] }}
        cards={person.userId ? defaults.data?.cards : undefined}
      />
    </Sheet>
  );
}

export function GroupSection({ booking }: { booking: MyBooking }): ReactNode {
  const { id: myId } = useMe();
  const [editing, setEditing] = useState<Participant | null>(null);

  function roleOf({ userId, payerId }: Participant): string {
    const payer = payerId === myId ? 'you' : booking.leadName;
    if (userId === myId) return payerId === myId ? 'You' : `You, booked by ${payer}`;
    if (userId && userId === booking.leadUserId) return 'Made the booking';
    return userId && userId === payerId ? 'Joined with the code' : `Booked by ${payer}`;
  }
  const canEdit = (person: Participant): boolean =>
    (person.userId ?? person.payerId) === myId &&
    isSeated(person) &&
    person.attendance === 'expected' &&
    booking.asOf < booking.endAt;

  return (
    <Section title="Participants">
      <ListGroup>
        {booking.participants
          .filter((person) => isSeated(person) || person.details)
          .map((person) => (
            <PersonRow
              key={person.id}
              booking={booking}
              person={person}
              notes={[roleOf(person)]}
              trailing={
                canEdit(person) && (
                  <IconButton icon={Pencil} label={`Edit ${person.name}`} onPress={() => setEditing(person)} />
                )
              }
            />
          ))}
      </ListGroup>
      {editing && <EditSeatSheet booking={booking} person={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
