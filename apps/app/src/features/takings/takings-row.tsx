import { formatMoney } from '@scuba-social/core/money';
import type { Takings } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../ui/index.ts';

interface TakingsRowProps {
  title: string;
  takings: Takings;
  currency: string;
  /** Draws this row's share of it as a bar. */
  total: Takings;
}

export function TakingsRow({ title, takings, currency, total }: TakingsRowProps): ReactNode {
  const { receivedMinor, refundedMinor, feesMinor, revenueMinor } = takings;
  const money = (amountMinor: number): string => formatMoney(amountMinor, currency);
  const notes = [
    refundedMinor !== 0 && `${money(receivedMinor)} received, ${money(refundedMinor)} refunded`,
    feesMinor !== 0 && `${money(feesMinor)} in platform fees`,
  ].filter(Boolean);
  const share = total.revenueMinor > 0 ? Math.min(1, Math.max(0, revenueMinor / total.revenueMinor)) : 0;
  return (
    <Column role="group" aria-label={title} gap="sm" padding="md">
      <Row gap="md" align="flex-start">
        <Text style={{ flex: 1 }}>{title}</Text>
        <Text variant="strong" tabular>
          {money(revenueMinor)}
        </Text>
      </Row>
      <ProgressBar label={`${title}, share of revenue`} value={share} />
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' · ')}
        </Text>
      )}
    </Column>
  );
}
