import type { Booking } from '@scuba-social/core/bookings';
import { TEST_PAYMENTS_NOTICE } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { Card, Section, Text } from '../../../ui/index.ts';
import { AmountLines, moneyLines } from './amount-lines.tsx';

export function PaymentHistory({ booking, action }: { booking: Booking; action?: ReactNode }): ReactNode {
  if (booking.payments.length === 0) return null;
  return (
    <Section title="Payments" action={action}>
      <Card gap="md">
        <AmountLines lines={moneyLines(booking)} currency={booking.terms.currency} totalLabel="Net paid" />
        {booking.payments.some((payment) => payment.isTest) && (
          <Text variant="caption" color="muted">
            {TEST_PAYMENTS_NOTICE}
          </Text>
        )}
      </Card>
    </Section>
  );
}
