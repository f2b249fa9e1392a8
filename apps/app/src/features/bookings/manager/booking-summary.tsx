import { formatMoney } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, Column, Divider, Figure, formatInstant, QueryView, Row, Text } from '../../../ui/index.ts';
import { PersonRow } from '../parts/person-row.tsx';
import { StatusBadge } from '../parts/status-badge.tsx';
import { useManagedBooking } from './queries.ts';

/** What staff need at hand to answer a customer, in a narrow column. */
export function BookingSummary({ operatorId, bookingId }: { operatorId: string; bookingId: string }): ReactNode {
  const { link } = useNavigator();
  return (
    <QueryView query={useManagedBooking(operatorId, bookingId)}>
      {(booking) => (
        <>
          <Column gap="sm" padding="lg">
            <Text variant="heading" heading={2}>
              {booking.terms.title}
            </Text>
            <Text color="muted">{formatInstant(booking.startAt, 'dateTime', booking.timeZone)}</Text>
            <StatusBadge status={booking.status} />
            <Row gap="xl" wrap>
              <Figure size="small" label="Paid" value={formatMoney(booking.paidMinor, booking.terms.currency)} />
              <Figure size="small" label="Balance" value={formatMoney(booking.balanceMinor, booking.terms.currency)} />
            </Row>
          </Column>
          <Divider />
          {booking.participants.map((person) => (
            <PersonRow key={person.id} booking={booking} person={person} />
          ))}
          <Column gap="sm" padding="lg">
            <Button compact label="Open booking" {...link('ManagedBooking', { operatorId, bookingId })} />
            <Button
              compact
              variant="ghost"
              label="Message the departure"
              {...link('DepartureMessage', { operatorId, slotId: booking.slotId })}
            />
          </Column>
        </>
      )}
    </QueryView>
  );
}
