import { type Departure, dayIn, shiftDay } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import {
  Button,
  Card,
  Figure,
  ListGroup,
  QueryView,
  Row,
  Section,
  SkeletonRows,
  Text,
  useIsWide,
} from '../../../ui/index.ts';
import { DayList } from '../../dock/index.ts';
import { describeSlot, OFFERING_QUERY, SlotRow } from '../../offerings/index.ts';

/** On a phone the sections stand below the list. */
const SHOWN = { wide: 6, narrow: 3 };

function useWeekAhead({ id: operatorId, timeZone }: Operator): UseQueryResult<Departure[]> {
  const from = dayIn(new Date(), timeZone);
  const params = { path: { operatorId }, query: { from, to: shiftDay(from, 6) } };
  return useQuery({
    queryKey: ['departures', params],
    queryFn: () => dataOf(api.GET('/api/operators/{operatorId}/slots', { params })),
    select: (departures) => departures.filter(({ cancelled, endAt }) => !cancelled && new Date(endAt) > new Date()),
    ...OFFERING_QUERY,
  });
}

export function WeekFigures({ shop }: { shop: Operator }): ReactNode {
  const departures = useWeekAhead(shop).data;
  const total = (field: 'booked' | 'capacity'): number => departures?.reduce((sum, slot) => sum + slot[field], 0) ?? 0;
  const [booked, capacity] = [total('booked'), total('capacity')];
  return (
    <>
      <Text variant="overline" color="muted">
        Next 7 days
      </Text>
      <Row gap="xxl" wrap>
        <Figure size="large" label="Departures" value={departures?.length ?? '–'} />
        <Figure size="large" label="Seats taken" value={departures ? booked : '–'} />
        {capacity > 0 && (
          <Figure size="large" label="Occupancy" value={Math.round((100 * booked) / capacity)} unit="%" />
        )}
      </Row>
    </>
  );
}

export function Today({ shop: { id: operatorId, timeZone } }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const calendar = (
    <Button compact variant="ghost" label="This week" {...link('ShopCalendar', { operatorId, view: 'week' })} />
  );
  return (
    <Section title="Today" action={calendar}>
      <DayList operatorId={operatorId} day={dayIn(new Date(), timeZone)} />
    </Section>
  );
}

export function NextDepartures({ shop }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const shown = SHOWN[useIsWide() ? 'wide' : 'narrow'];
  const isLater = ({ startAt }: Departure): boolean =>
    dayIn(new Date(startAt), shop.timeZone) > dayIn(new Date(), shop.timeZone);
  const row = (departure: Departure): ReactNode => {
    const { days, hours } = describeSlot(departure);
    return (
      <SlotRow
        key={departure.id}
        slot={departure}
        audience="shop"
        title={departure.title}
        subtitle={`${days} · ${hours}`}
        {...link('Manifest', { operatorId: shop.id, slotId: departure.id })}
      />
    );
  };
  return (
    <Section title="Coming up">
      <QueryView query={useWeekAhead(shop)} skeleton={<SkeletonRows count={3} />}>
        {(departures) =>
          departures.some(isLater) ? (
            <ListGroup>{departures.filter(isLater).slice(0, shown).map(row)}</ListGroup>
          ) : (
            <Card>
              <Text color="muted">Nothing leaves in the days ahead. The dates of published offerings appear here.</Text>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
