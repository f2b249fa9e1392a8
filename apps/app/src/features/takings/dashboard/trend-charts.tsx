import { minorPerUnit } from '@scuba-social/core/money';
import { type Dashboard, occupancyPct } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { BarChart, Card, type ChartPoint, formatWallClock, Text } from '../../../ui/index.ts';
import { SideBySide } from './side-by-side.tsx';

type Point = Dashboard['points'][number];

const STEPS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** The axis has room for four characters, and Hermes has no compact notation on iOS. */
function shorten(value: number): string {
  const [size, suffix] = STEPS.find(([least]) => value >= least) ?? [1, ''];
  return (value / size).toLocaleString(undefined, { maximumFractionDigits: 1 }) + suffix;
}

function ChartCard(props: {
  title: string;
  note: string;
  data: ChartPoint[];
  format?: (value: number) => string;
}): ReactNode {
  const { title, note, data, format } = props;
  return (
    <Card gap="xs">
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {note}
      </Text>
      <BarChart label={title} data={data} formatValue={format} />
    </Card>
  );
}

export function TrendCharts({ points, currency }: { points: Point[]; currency: string }): ReactNode {
  const series = (measure: (point: Point) => number): ChartPoint[] =>
    points.map((point) => ({
      label: formatWallClock(point.period, point.period.length > 7 ? 'dayMonth' : 'month'),
      value: measure(point),
    }));
  const hasLoss = points.some(({ revenueMinor }) => revenueMinor < 0);
  return (
    <>
      <ChartCard
        title="Revenue"
        note={`Received less refunded, in ${currency}.${hasLoss ? ' Where refunds were greater, there is no bar.' : ''}`}
        data={series(({ revenueMinor }) => Math.max(0, revenueMinor) / minorPerUnit(currency))}
        format={shorten}
      />
      <SideBySide
        first={
          <ChartCard
            title="Bookings"
            note="Confirmed, by day of departure."
            data={series(({ bookings }) => bookings)}
          />
        }
        second={
          <ChartCard
            title="Occupancy"
            note="Seats sold, of those offered."
            data={series(occupancyPct)}
            format={(pct) => `${pct}%`}
          />
        }
      />
    </>
  );
}
