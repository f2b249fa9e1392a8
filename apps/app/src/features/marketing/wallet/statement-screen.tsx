import { useQuery } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import {
  Card,
  EmptyState,
  Figure,
  formatWallClock,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../../ui/index.ts';
import { type Advertiser, MarketingGate } from '../gate.tsx';
import { marketingQuery } from '../queries.ts';

function monthBefore(today: string, monthsBack: number): string {
  const first = new Date(`${today.slice(0, 7)}-01T00:00Z`);
  first.setUTCMonth(first.getUTCMonth() - monthsBack);
  return first.toISOString().slice(0, 7);
}

function Statement({ shop: { id: operatorId }, today, money }: Advertiser): ReactNode {
  const [monthsBack, setMonthsBack] = useState(0);
  const month = monthBefore(today, monthsBack);
  const query = useQuery({
    ...marketingQuery(operatorId, 'statement', month),
    queryFn: () =>
      dataOf(
        api.GET('/api/operators/{operatorId}/wallet/statement', { params: { path: { operatorId }, query: { month } } }),
      ),
  });
  return (
    <Screen title="Wallet statement">
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => setMonthsBack(monthsBack + 1)} />
        <Text variant="heading" heading={2}>
          {formatWallClock(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <QueryView query={query}>
        {({ openingMinor, closingMinor, lines }) => (
          <>
            <Card>
              <Row gap="lg" wrap justify="space-between">
                <Figure size="small" label="Opening balance" value={money(openingMinor)} />
                <Figure
                  size="small"
                  label={monthsBack === 0 ? 'Balance now' : 'Closing balance'}
                  value={money(closingMinor)}
                />
              </Row>
            </Card>
            {lines.length === 0 ? (
              <EmptyState
                title="Nothing in this month"
                message="Money that enters or leaves the wallet appears here, day by day."
              />
            ) : (
              <ListGroup>
                {lines.map(({ day, campaignId, campaignName, changeMinor }) => (
                  <ListRow
                    key={`${day} ${campaignId}`}
                    title={campaignName ?? 'Top-up'}
                    subtitle={formatWallClock(day, 'weekdayDate')}
                    trailing={
                      <Text variant="strong" tabular color={changeMinor > 0 ? 'success' : 'text'}>
                        {`${changeMinor > 0 ? '+' : '−'}${money(Math.abs(changeMinor))}`}
                      </Text>
                    }
                  />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function WalletStatementScreen(): ReactNode {
  return (
    <MarketingGate operatorId={useParams('WalletStatement').operatorId} title="Wallet statement">
      {(advertiser) => <Statement {...advertiser} />}
    </MarketingGate>
  );
}
