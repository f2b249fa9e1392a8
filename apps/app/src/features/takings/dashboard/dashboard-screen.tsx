import { formatMoney } from '@scuba-social/core/money';
import { dayIn } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import { occupancyPct } from '@scuba-social/core/takings';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import { EmptyState, Figure, QueryView, Row, Screen, Tabs } from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { ExportButton } from '../export-sheet.tsx';
import { MONEY_QUERY } from '../queries.ts';
import { Analytics } from './analytics.tsx';
import { DEFAULT_RANGE, RANGES } from './ranges.ts';
import { TrendCharts } from './trend-charts.tsx';

const UNKNOWN = '–';

function Dashboard({ shop }: { shop: Operator }): ReactNode {
  const { currency } = shop;
  const chosen = useParams('Dashboard').range;
  const setParams = useSetParams('Dashboard');
  const preset = RANGES.find(({ value }) => value === chosen) ?? DEFAULT_RANGE;
  const range = preset.endingOn(dayIn(new Date(), shop.timeZone));
  const params = { path: { operatorId: shop.id }, query: range };
  const trends = $api.useQuery('get', '/api/operators/{operatorId}/dashboard', { params }, MONEY_QUERY);
  const analytics = $api.useQuery('get', '/api/operators/{operatorId}/revenue/analytics', { params }, MONEY_QUERY);
  const total = trends.data?.total;
  const hero = (
    <Row role="group" aria-label="Totals" gap="xl" wrap align="flex-end">
      <Figure size="large" label="Revenue" value={total ? formatMoney(total.revenueMinor, currency) : UNKNOWN} />
      <Row gap="xl">
        <Figure label="Bookings" value={total?.bookings.toLocaleString() ?? UNKNOWN} />
        <Figure label="Occupancy" value={total ? occupancyPct(total) : UNKNOWN} unit="%" />
      </Row>
    </Row>
  );
  return (
    <Screen title="Dashboard" width="wide" hero={hero} actions={<ExportButton shop={shop} range={range} />}>
      <Tabs label="Period" options={RANGES} value={preset.value} onChange={(value) => setParams({ range: value })} />
      <QueryView query={trends}>
        {({ points }) =>
          points.some(({ revenueMinor, capacity }) => revenueMinor !== 0 || capacity > 0) ? (
            <TrendCharts points={points} currency={currency} />
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="Nothing in this period"
              message="Charts appear with the first payment or departure."
            />
          )
        }
      </QueryView>
      {trends.data && <QueryView query={analytics}>{(data) => <Analytics shop={shop} analytics={data} />}</QueryView>}
    </Screen>
  );
}

export function DashboardScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('Dashboard').operatorId} title="Dashboard" ownerOnly>
      {(shop) => <Dashboard shop={shop} />}
    </ShopGate>
  );
}
