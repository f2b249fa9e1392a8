import type { CampaignDay, CampaignDetail } from '@scuba-social/core/marketing';
import { ATTRIBUTION_DAYS } from '@scuba-social/core/marketing';
import { sumMinor } from '@scuba-social/core/money';
import { type ReactNode, useState } from 'react';
import {
  BarChart,
  Card,
  type ChartPoint,
  Figure,
  formatWallClock,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '../../../ui/index.ts';
import type { Advertiser } from '../gate.tsx';

type Measure = Exclude<keyof CampaignDay, 'day'>;

const DAY_MS = 86_400_000;
const MIN_BARS = 7;
const MAX_BARS = 31;

/** A bar for each day from the first with a result to the last, or for each run of days where there are too many. */
function toBars(days: CampaignDay[], measure: Measure): ChartPoint[] {
  const times = days.map(({ day }) => Date.parse(day));
  const firstMs = Math.min(...times);
  const span = Math.max(MIN_BARS, (Math.max(...times) - firstMs) / DAY_MS + 1);
  const barMs = Math.ceil(span / MAX_BARS) * DAY_MS;
  return Array.from({ length: Math.ceil((span * DAY_MS) / barMs) }, (_, bar) => ({
    label: formatWallClock(new Date(firstMs + bar * barMs).toISOString().slice(0, 10), 'dayMonth'),
    value: sumMinor(
      days.filter(({ day }) => Math.floor((Date.parse(day) - firstMs) / barMs) === bar),
      (day) => day[measure],
    ),
  }));
}

export function CampaignResults({
  campaign: { kind, days },
  money,
}: {
  campaign: CampaignDetail;
  money: Advertiser['money'];
}): ReactNode {
  const [measure, setMeasure] = useState<Measure>('clicks');
  const labels = {
    views: kind === 'email' ? 'Sent' : 'Views',
    clicks: 'Clicks',
    bookings: 'Bookings',
    spentMinor: 'Spend',
  };
  const options = (Object.keys(labels) as Measure[]).map((value) => ({ value, label: labels[value] }));
  const format = (of: Measure, value: number): string => (of === 'spentMinor' ? money(value) : value.toLocaleString());
  return (
    <Section title="Results">
      {days.length === 0 ? (
        <Text color="muted">Nothing yet. Results appear here as they come in.</Text>
      ) : (
        <>
          <Card gap="lg">
            <Row gap="md" wrap justify="space-between">
              {options.map(({ value, label }) => (
                <Figure
                  key={value}
                  size="small"
                  label={label}
                  value={format(
                    value,
                    sumMinor(days, (day) => day[value]),
                  )}
                />
              ))}
            </Row>
            <SegmentedControl hideLabel label="Chart" options={options} value={measure} onChange={setMeasure} />
            <BarChart
              label={`${labels[measure]} over time`}
              data={toBars(days, measure)}
              formatValue={(value) => format(measure, value)}
            />
          </Card>
          <Text variant="caption" color="muted">
            {`Each diver counts once a day, and your own team never. A booking counts if it came within ${ATTRIBUTION_DAYS} days of a click.`}
          </Text>
        </>
      )}
    </Section>
  );
}
