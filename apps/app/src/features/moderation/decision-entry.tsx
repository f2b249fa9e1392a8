import type { Decision } from '@scuba-social/core/moderation';
import type { ReactNode } from 'react';
import { Column, formatInstant, Text } from '../../ui/index.ts';

export function DecisionEntry({ headline, decision }: { headline: string; decision: Decision }): ReactNode {
  const { excerpt, reason, decidedAt } = decision;
  return (
    <Column gap="xs">
      <Text variant="strong">{headline}</Text>
      {excerpt && (
        <Text variant="small" color="muted" numberOfLines={2}>
          “{excerpt}”
        </Text>
      )}
      {reason !== '' && <Text selectable>{reason}</Text>}
      <Text variant="caption" color="muted">
        {formatInstant(decidedAt)}
      </Text>
    </Column>
  );
}
