import { formatMoney } from '@scuba-social/core/money';
import type { Operator } from '@scuba-social/core/operators';
import type { PaymentAnalytics } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { counted, ListGroup, ListRow, Section } from '../../../ui/index.ts';
import { MethodList } from '../method-list.tsx';
import { TakingsRow } from '../takings-row.tsx';
import { SideBySide } from './side-by-side.tsx';

const OUTCOMES = [
  { outcome: 'succeeded', title: 'Received', noun: 'payment' },
  { outcome: 'refunded', title: 'Refunded', noun: 'refund' },
  { outcome: 'failed', title: 'Declined or abandoned', noun: 'payment' },
  { outcome: 'processing', title: 'Processing', noun: 'payment' },
] as const;

export function Analytics({ shop, analytics }: { shop: Operator; analytics: PaymentAnalytics }): ReactNode {
  const { link } = useNavigator();
  const { currency } = shop;
  const { total, byOffering, byOutcome, owed } = analytics;
  const offerings = byOffering.length > 0 && (
    <Section title="By offering">
      <ListGroup>
        {byOffering.map((takings) => (
          <TakingsRow key={takings.offeringId} title={takings.title} {...{ takings, total, currency }} />
        ))}
      </ListGroup>
    </Section>
  );
  const outcomes = (
    <Section title="By outcome">
      <ListGroup>
        {OUTCOMES.map(({ outcome, title, noun }) => (
          <ListRow
            key={outcome}
            title={title}
            subtitle={counted(byOutcome[outcome].count, noun)}
            value={formatMoney(byOutcome[outcome].amountMinor, currency)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Balances owed"
          subtitle={`On ${counted(owed.count, 'booking')}, of any date`}
          value={formatMoney(owed.amountMinor, currency)}
          {...link('BookingManager', { operatorId: shop.id, when: 'all', status: 'deposit_paid' })}
        />
      </ListGroup>
    </Section>
  );
  return (
    <SideBySide
      first={
        <>
          {offerings}
          <MethodList {...analytics} currency={currency} />
        </>
      }
      second={outcomes}
    />
  );
}
