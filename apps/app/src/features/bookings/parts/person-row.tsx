import type { Booking, Participant } from '@scuba-social/core/bookings';
import type { ReactNode } from 'react';
import { Avatar, Badge, Column, Row, Text, type Tone } from '../../../ui/index.ts';
import { describeGear } from '../wording.ts';

function marksOf({ state, heldUntil, attendance, certStatus }: Participant, asOf: string): [string, Tone][] {
  if (state === 'cancelled') return [['Seat cancelled', 'neutral']];
  const marks: [string, Tone][] = [];
  if (state === 'held')
    marks.push(heldUntil && heldUntil > asOf ? ['Awaiting payment', 'warning'] : ['Hold lapsed', 'neutral']);
  if (attendance === 'checked_in') marks.push(['Checked in', 'success']);
  if (attendance === 'no_show') marks.push(['No-show', 'danger']);
  if (certStatus === 'needs_confirmation') marks.push(['Certification needs confirmation', 'warning']);
  return marks;
}

interface PersonRowProps {
  booking: Booking;
  person: Participant;
  notes?: (string | false | null | undefined)[];
  trailing?: ReactNode;
  /** Buttons under the person. */
  children?: ReactNode;
}

export function PersonRow({ booking, person, notes = [], trailing, children }: PersonRowProps): ReactNode {
  const marks = marksOf(person, booking.asOf);
  return (
    <Row role="group" aria-label={person.name} gap="md" padding="md" align="flex-start">
      <Avatar name={person.name} />
      <Column grow gap="xs">
        <Column>
          <Text variant="strong">{person.name}</Text>
          {[...notes, describeGear(person)].filter(Boolean).map((note) => (
            <Text key={String(note)} variant="small" color="muted">
              {note}
            </Text>
          ))}
        </Column>
        {marks.length > 0 && (
          <Row gap="xs" wrap>
            {marks.map(([label, tone]) => (
              <Badge key={label} label={label} tone={tone} />
            ))}
          </Row>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
