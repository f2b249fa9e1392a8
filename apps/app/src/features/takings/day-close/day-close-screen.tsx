import { formatMoney } from '@scuba-social/core/money';
import { dayIn, daySchema, shiftDay } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import type { DayClose, DayTakings } from '@scuba-social/core/takings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useParams, useSetParams } from '../../../navigation/index.ts';
import {
  Banner,
  Column,
  Disclosure,
  Figure,
  formatInstant,
  formatWallClock,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { ExportButton } from '../export-sheet.tsx';
import { MethodList } from '../method-list.tsx';
import { MONEY_QUERY } from '../queries.ts';
import { CountForm } from './count-form.tsx';

function CloseRecord({ shop, close, isLatest }: { shop: Operator; close: DayClose; isLatest: boolean }): ReactNode {
  const money = (amountMinor: number): string => formatMoney(amountMinor, shop.currency);
  const overMinor = close.countedCashMinor - close.expectedCashMinor;
  const verdict =
    overMinor === 0 ? 'the cash matches' : `${money(Math.abs(overMinor))} ${overMinor > 0 ? 'over' : 'short'}`;
  const lines = [
    `${money(close.countedCashMinor)} counted, ${money(close.expectedCashMinor)} expected`,
    `${close.closedBy}, ${formatInstant(close.closedAt, 'dateTime', shop.timeZone)}`,
    close.note,
  ];
  const tone = overMinor === 0 ? 'success' : 'warning';
  return (
    <Banner
      tone={isLatest ? tone : 'neutral'}
      title={`Closed: ${verdict}`}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function Drawer({
  shop,
  day,
  takings: { closes, hasChangedSinceClose },
}: {
  shop: Operator;
  day: string;
  takings: DayTakings;
}): ReactNode {
  const key = `${day} ${closes.length}`;
  const form = <CountForm key={key} shop={shop} day={day} />;
  const isSettled = closes.length > 0 && !hasChangedSinceClose;
  return (
    <Section title="Cash drawer">
      {hasChangedSinceClose && (
        <Banner tone="warning" message="Money has moved since this day was closed. Close it again." />
      )}
      {!isSettled && form}
      {closes.map((close, index) => (
        <CloseRecord key={close.closedAt} shop={shop} close={close} isLatest={isSettled && index === 0} />
      ))}
      {isSettled && (
        <Disclosure key={key} title="Count again">
          {form}
        </Disclosure>
      )}
    </Section>
  );
}

function Day({ shop }: { shop: Operator }): ReactNode {
  const setParams = useSetParams('DayClose');
  const today = dayIn(new Date(), shop.timeZone);
  const day = daySchema.safeParse(useParams('DayClose').day).data ?? today;
  const params = { path: { operatorId: shop.id, day } };
  const query = $api.useQuery('get', '/api/operators/{operatorId}/revenue/days/{day}', { params }, MONEY_QUERY);
  const turn = (days: number) => (): void => setParams({ day: shiftDay(day, days) });
  const hero = (
    <Row>
      <Column grow>
        <Figure
          size="large"
          label={formatWallClock(day, 'longDate')}
          value={query.data ? formatMoney(query.data.total.revenueMinor, shop.currency) : '–'}
        />
      </Column>
      <IconButton icon={ChevronLeft} label="Previous day" onPress={turn(-1)} />
      <IconButton icon={ChevronRight} label="Next day" disabled={day >= today} onPress={turn(1)} />
    </Row>
  );
  return (
    <Screen title="Day close" hero={hero} actions={<ExportButton shop={shop} range={{ from: day, to: day }} />}>
      <QueryView query={query}>
        {(takings) => (
          <>
            <MethodList {...takings} currency={shop.currency} />
            <Drawer shop={shop} day={day} takings={takings} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function DayCloseScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('DayClose').operatorId} title="Day close" ownerOnly>
      {(shop) => <Day shop={shop} />}
    </ShopGate>
  );
}
