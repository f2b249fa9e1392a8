import type { Attendance, Booking, Participant } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import type { UseMutationResult } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { Button, confirm, formatInstant, Row, space } from '../../../ui/index.ts';
import { GivenCardButton } from '../../certifications/index.ts';
import { PersonRow } from '../parts/person-row.tsx';
import { useBookingAction } from '../queries.ts';
import { pathOf } from './queries.ts';

export function isReady({ state, attendance, certStatus }: Participant): boolean {
  return state === 'confirmed' && attendance !== 'checked_in' && certStatus !== 'needs_confirmation';
}

export function useAttendance(
  booking: Booking,
): UseMutationResult<unknown, Error, { participantIds: string[]; attendance: Attendance }> {
  return useBookingAction((body) =>
    api.POST('/api/operators/{operatorId}/bookings/{bookingId}/attendance', { params: pathOf(booking), body }),
  );
}

export function askToConfirmCertification(name: string, offeringTitle: string): Promise<boolean> {
  const message = `You have seen that ${name} is certified for ${offeringTitle}. Your name and the time are recorded.`;
  return confirm({ title: 'Confirm certification?', message, confirmLabel: 'Confirm' });
}

function notesOn({ terms, timeZone }: Booking, { state, details }: Participant): (string | false | undefined)[] {
  if (!details) return [];
  const { priceMinor, paidMinor, certConfirmation: confirmed, cancellation } = details;
  const dueMinor = priceMinor - paidMinor;
  return [
    state === 'confirmed' && (dueMinor > 0 ? `${formatMoney(dueMinor, terms.currency)} due` : 'Nothing due'),
    confirmed
      ? `Certification confirmed by ${confirmed.by ?? 'former staff'}, ${formatInstant(confirmed.at, 'dateTime', timeZone)}`
      : undefined,
    cancellation?.reason,
  ];
}

/** One person as staff see them, with the next step towards getting them aboard. */
export function ManagedSeat({ booking, person }: { booking: Booking; person: Participant }): ReactNode {
  const { name, state, certStatus } = person;
  const participantIds = [person.id];
  const attendance = useAttendance(booking);
  const certification = useBookingAction(() =>
    api.POST('/api/operators/{operatorId}/bookings/{bookingId}/cert-confirmations', {
      params: pathOf(booking),
      body: { participantIds },
    }),
  );

  async function confirmCertification(): Promise<void> {
    if (await askToConfirmCertification(name, booking.terms.title)) certification.mutate();
  }
  const mark = (next: Attendance) => ({
    compact: true,
    loading: attendance.isPending,
    onPress: () => attendance.mutate({ participantIds, attendance: next }),
  });

  return (
    <PersonRow booking={booking} person={person} notes={notesOn(booking, person)}>
      {state !== 'cancelled' && (
        <Row gap="sm" wrap style={{ marginTop: space.xs }}>
          {certStatus === 'needs_confirmation' && (
            <Button
              label="Confirm certification"
              icon={BadgeCheck}
              compact
              loading={certification.isPending}
              onPress={confirmCertification}
            />
          )}
          {isReady(person) && (
            <Button label="Check in" accessibilityLabel={`Check in ${name}`} icon={Check} {...mark('checked_in')} />
          )}
          {person.attendance === 'checked_in' && <Button label="Undo check-in" variant="ghost" {...mark('expected')} />}
          {person.details?.certId && (
            <GivenCardButton operatorId={booking.operatorId} id={person.details.certId} name={name} />
          )}
        </Row>
      )}
    </PersonRow>
  );
}
