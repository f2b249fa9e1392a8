import { CONDITIONS_MAX_AGE_DAYS, type Conditions, type Readings } from '@scuba-social/core/sites';
import { displayValue, type Quantity, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Card, Column, Figure, formatAge, Row, Section, Text } from '../../../ui/index.ts';
import { CURRENT_LABELS } from '../wording.ts';

const SOURCE_LABELS = { report: 'Report', dive: 'Logged dive', operator: 'Operator' } as const;

function Readouts({ conditions }: { conditions: Conditions }): ReactNode {
  const units = useUnits();
  const measured = (quantity: Quantity, value: number | null) =>
    value === null ? null : { value: displayValue(quantity, value, units), unit: unitOf(quantity, units).symbol };
  const readouts: [keyof Readings, string, { value: string | number; unit?: string } | null][] = [
    ['waterTempC', 'Water', measured('temperature', conditions.waterTempC)],
    ['visibilityM', 'Visibility', measured('depth', conditions.visibilityM)],
    ['current', 'Current', conditions.current && { value: CURRENT_LABELS[conditions.current] }],
  ];
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {readouts.map(([reading, label, figure]) => {
          const origin = conditions.origins[reading];
          return (
            <Column key={reading} grow>
              <Figure size="small" label={label} {...(figure ?? { value: '–' })} />
              <Text variant="caption" color="muted">
                {origin ? `${SOURCE_LABELS[origin.source]}\n${formatAge(origin.observedAt)}` : 'Not reported'}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

export function ConditionsSection({ conditions }: { conditions: Conditions }): ReactNode {
  return (
    <Section title="Conditions">
      {conditions.updatedAt === null ? (
        <Text color="muted">{`Nothing reported in the last ${CONDITIONS_MAX_AGE_DAYS} days.`}</Text>
      ) : (
        <Readouts conditions={conditions} />
      )}
    </Section>
  );
}
