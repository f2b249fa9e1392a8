import type { Departure, Standing } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { Column, Figure, formatInstant, Row, Text } from '../../../ui/index.ts';
import { describeTimes } from '../wording.ts';
import { StatusBadge } from './status-badge.tsx';

interface DepartureHeroProps {
  departure: Pick<Departure, 'operatorName' | 'startAt' | 'endAt' | 'timeZone'> & {
    terms: Pick<Departure['terms'], 'title' | 'currency'>;
  };
  standing?: Standing;
}

/** What, with whom and when, and where the money stands. It goes on a band of water. */
export function DepartureHero({ departure, standing }: DepartureHeroProps): ReactNode {
  const { operatorName, startAt, timeZone, terms } = departure;
  const figure = (label: string, amountMinor: number): ReactNode => (
    <Figure size="small" label={label} value={formatMoney(amountMinor, terms.currency)} />
  );
  return (
    <>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="overline" color="teal">
            {operatorName}
          </Text>
          {standing && <StatusBadge status={standing.status} />}
        </Row>
        <Text variant="display" heading={2}>
          {terms.title}
        </Text>
        <Text variant="strong">{formatInstant(startAt, 'longDate', timeZone)}</Text>
        <Text variant="small" color="muted">
          {describeTimes(departure)}, local time
        </Text>
      </Column>
      {standing && standing.totalMinor > 0 && (
        <Row gap="xl" wrap>
          {figure('Total', standing.totalMinor)}
          {figure('Paid so far', standing.paidMinor)}
          {figure('Balance', standing.balanceMinor)}
        </Row>
      )}
    </>
  );
}
