import { PAYMENT_METHOD_LABELS } from '@scuba-social/core/money';
import type { DayTakings } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { ListGroup, Section } from '../../ui/index.ts';
import { TakingsRow } from './takings-row.tsx';

export function MethodList({
  byMethod,
  total,
  currency,
}: Pick<DayTakings, 'byMethod' | 'total'> & { currency: string }): ReactNode {
  return (
    <Section title="By payment method">
      <ListGroup>
        {byMethod.map((takings) => (
          <TakingsRow
            key={takings.method}
            title={PAYMENT_METHOD_LABELS[takings.method]}
            {...{ takings, total, currency }}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
