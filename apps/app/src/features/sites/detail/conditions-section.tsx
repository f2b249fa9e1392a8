import { CONDITIONS_MAX_AGE_DAYS, type Conditions, type Readings } from '@scuba-social/core/sites';
import { displayValue, type Quantity, unitOf } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import {
  BarChart,
  Card,
  Column,
  counted,
  Figure,
  formatAge,
  formatWallClock,
  Row,
  Section,
  Text,
} from '../../../ui/index.ts';
import { CURRENT_LABELS } from '../wording.ts';
import type { SiteDetail } from './site-detail.ts';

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

export function TemperatureSection({ months }: { months: SiteDetail['monthlyTemperatures'] }): ReactNode {
  const units = useUnits();
  if (months.length === 0) return null;
  const { symbol } = unitOf('temperature', units);
  const data = months.map(({ month, waterTempC }) => ({
    label: formatWallClock(`2000-${String(month).padStart(2, '0')}`, 'month'),
    value: Math.round(displayValue('temperature', waterTempC, units)),
  }));
  const diveCount = months.reduce((sum, month) => sum + month.diveCount, 0);
  return (
    <Section title="Water temperature by month">
      <Card gap="sm">
        <BarChart
          label={`Average water temperature by month, in ${symbol}`}
          data={data}
          height={140}
          formatValue={(value) => `${value}°`}
        />
        <Text variant="caption" color="muted">{`Average in ${symbol}, from ${counted(diveCount, 'public dive')}`}</Text>
      </Card>
    </Section>
  );
}
