import type { MyBooking, Participant } from '@scuba-social/core/bookings';
import { type Boarding, passCode } from '@scuba-social/core/departures';
import { useQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useMe } from '../../../session/index.ts';
import { Column, ListGroup, ListRow, Section, Sheet, SwitchRow, Text } from '../../../ui/index.ts';
import { ScannableCode } from '../../scanner/index.ts';
import { EmergencyContactSheet } from '../parts/emergency-contact-sheet.tsx';
import { BOOKINGS, useBookingAction, useRefreshBookings } from '../queries.ts';
import { describeDeparture } from '../wording.ts';

interface SeatProps {
  booking: MyBooking;
  person: Participant;
  /** Undefined until it has been fetched. The pass needs none of it, so it shows with no signal. */
  boarding: Boarding | undefined;
}

function BoardingSeat({ booking, person, boarding }: SeatProps): ReactNode {
  const refresh = useRefreshBookings();
  const isMine = person.userId === useMe().id;
  const [sheet, setSheet] = useState<'pass' | 'contact' | null>(null);
  const close = (): void => setSheet(null);
  const params = { path: { bookingId: booking.id, participantId: person.id } };
  const consent = useBookingAction((isGiven: boolean) =>
    api.PUT('/api/bookings/{bookingId}/participants/{participantId}/log-consent', { params, body: { isGiven } }),
  );
  const contact = boarding?.emergencyContact ?? null;
  return (
    <>
      <ListGroup>
        <ListRow icon={QrCode} title="Boarding pass" subtitle={person.name} onPress={() => setSheet('pass')} />
        {boarding && (
          <ListRow
            icon={Phone}
            title="Emergency contact"
            subtitle={contact ? `${contact.name}, ${contact.phone}` : 'Not given yet'}
            onPress={() => setSheet('contact')}
          />
        )}
        {boarding && isMine && (
          <SwitchRow
            inset
            label="Show the crew my experience"
            hint="Your dive count and the date of your last dive, for this booking only."
            value={consent.isPending ? consent.variables : boarding.sharesLog}
            onChange={consent.mutate}
          />
        )}
      </ListGroup>
      <Sheet visible={sheet === 'pass'} title="Boarding pass" onClose={close}>
        <Column gap="md" align="center">
          <ScannableCode code={passCode(person.id)} label={`QR code for ${person.name}`} />
          <Text variant="title">{person.name}</Text>
          <Text color="muted" align="center">
            {booking.terms.title}
            {'\n'}
            {describeDeparture(booking)}
          </Text>
        </Column>
      </Sheet>
      {sheet === 'contact' && (
        <EmergencyContactSheet
          name={person.name}
          contact={contact}
          save={(body) =>
            api
              .PUT('/api/bookings/{bookingId}/participants/{participantId}/emergency-contact', { params, body })
              .then(refresh)
          }
          onClose={close}
        />
      )}
    </>
  );
}

/** What the crew needs of each seat that the diver answers for. After the trip only a consent stays, to be withdrawn. */
export function BoardingSection({ booking }: { booking: MyBooking }): ReactNode {
  const params = { path: { bookingId: booking.id } };
  const { data } = useQuery({
    queryKey: [BOOKINGS, 'boarding', booking.id],
    queryFn: () => dataOf(api.GET('/api/bookings/{bookingId}/boarding', { params })),
  });
  const seats = booking.participants
    .filter(({ state, details }) => state === 'confirmed' && details)
    .map((person) => ({ person, boarding: data?.find(({ participantId }) => participantId === person.id) }))
    .filter(({ boarding }) => booking.asOf < booking.endAt || boarding?.sharesLog);
  if (seats.length === 0) return null;
  return (
    <Section title="At the dock">
      {seats.map((seat) => (
        <BoardingSeat key={seat.person.id} booking={booking} {...seat} />
      ))}
    </Section>
  );
}
