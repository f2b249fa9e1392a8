import {
  findBoardingRefusal,
  isAboard,
  type Manifest,
  type Passenger,
  readinessOf,
} from '@scuba-social/core/departures';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { type Destination, useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, ListGroup, ListRow, Sheet } from '../../../ui/index.ts';
import { askToConfirmCertification, EmergencyContactSheet } from '../../bookings/index.ts';
import { pathOf, useRecord, useRefreshDock } from '../queries.ts';
import { CHECK_HEADINGS, describeLog, describeRecord } from '../wording.ts';
import { CheckIcon } from './check-look.tsx';
import { useCheckIn } from './use-check-in.ts';

interface PassengerSheetProps {
  manifest: Manifest;
  passenger: Passenger;
  onClose: () => void;
}

/** One person's readiness. Each line leads to where it is put right. */
export function PassengerSheet({ manifest, passenger, onClose }: PassengerSheetProps): ReactNode {
  const { departure } = manifest;
  const { operatorId } = departure;
  const { id: participantId, bookingId, name, attendance, attendanceBy, log } = passenger;
  const navigator = useNavigator();
  const record = useRecord(departure);
  const checkIn = useCheckIn(manifest);
  const refresh = useRefreshDock();
  const [isEditingContact, setEditingContact] = useState(false);

  const open =
    (...destination: Destination) =>
    (): void => {
      onClose();
      navigator.navigate(...destination);
    };
  const mark = (next: Passenger['attendance']) => (): void =>
    void record({ type: 'attendance', participantId, attendance: next }).then(onClose);
  async function confirmCertification(): Promise<void> {
    if (await askToConfirmCertification(name, departure.title)) await record({ type: 'certification', participantId });
  }
  async function board(): Promise<void> {
    const result = await checkIn(passenger);
    if ('isDone' in result && result.isDone) onClose();
  }

  if (isEditingContact) {
    const params = { path: { operatorId, bookingId, participantId } };
    return (
      <EmergencyContactSheet
        name={name}
        contact={passenger.emergencyContact}
        save={(body) =>
          api
            .PUT('/api/operators/{operatorId}/bookings/{bookingId}/participants/{participantId}/emergency-contact', {
              params,
              body,
            })
            .then(refresh)
        }
        onClose={() => setEditingContact(false)}
      />
    );
  }

  const openBooking = open('ManagedBooking', { operatorId, bookingId });
  const openWaiver = open('ParticipantWaiver', { operatorId, participantId });
  const remedies = {
    payment: openBooking,
    certification: undefined,
    waiver: openWaiver,
    medical: openWaiver,
    rental: open('PackingList', pathOf(departure)),
    contact: () => setEditingContact(true),
  };
  const refusal = findBoardingRefusal(manifest, passenger);
  const nextStep =
    passenger.certStatus === 'needs_confirmation' ? (
      <Button label="Confirm certification" variant="primary" onPress={confirmCertification} />
    ) : (
      !isAboard(passenger) && <Button label="Check in" variant="primary" disabled={refusal !== null} onPress={board} />
    );
  return (
    <Sheet visible title={name} onClose={onClose} footer={nextStep}>
      {refusal && !isAboard(passenger) && <Banner tone="warning" message={refusal} />}
      {attendance !== 'expected' && attendanceBy && (
        <Banner
          tone={isAboard(passenger) ? 'success' : 'neutral'}
          message={`${isAboard(passenger) ? 'Checked in' : 'Marked as a no-show'} at ${describeRecord(departure, attendanceBy.name, attendanceBy.at)}`}
          action={{ label: 'Undo', onPress: mark('expected') }}
        />
      )}
      <ListGroup>
        {readinessOf(passenger).map((check) => (
          <ListRow
            key={check.kind}
            leading={<CheckIcon check={check} size={22} />}
            title={check.label}
            subtitle={CHECK_HEADINGS[check.kind]}
            onPress={remedies[check.kind]}
          />
        ))}
        {log && <ListRow icon={BookOpen} title={describeLog(log)} subtitle="Dives, shared for this booking" />}
        <ListRow
          icon={Ticket}
          title="Open the booking"
          subtitle="Take payment, add extras, move or refund"
          onPress={openBooking}
        />
      </ListGroup>
      {attendance === 'expected' && (
        <Button label="Mark as a no-show" variant="dangerGhost" onPress={mark('no_show')} />
      )}
    </Sheet>
  );
}
