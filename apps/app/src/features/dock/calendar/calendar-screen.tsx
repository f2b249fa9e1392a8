import { dayIn, daySchema, shiftDay, weekOf, weeksOf } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useNavigator, useParams, useSetParams } from '../../../navigation/index.ts';
import { Button, formatWallClock, IconButton, QueryView, Row, Screen, Tabs, Text } from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { useCalendar } from '../queries.ts';
import { DayList } from './day-list.tsx';
import { MonthView } from './month-view.tsx';
import { WeekView } from './week-view.tsx';

interface CalendarView {
  value: 'day' | 'week' | 'month';
  label: string;
  heading: (day: string) => string;
  /** A day in the period before (-1) or after (1). */
  step: (day: string, direction: number) => string;
}

const VIEWS: [CalendarView, ...CalendarView[]] = [
  { value: 'day', label: 'Day', heading: (day) => formatWallClock(day, 'weekdayDate'), step: shiftDay },
  {
    value: 'week',
    label: 'Week',
    heading: (day) =>
      weekOf(day)
        .filter((_day, index) => index % 6 === 0)
        .map((end) => formatWallClock(end, 'dayMonth'))
        .join(' – '),
    step: (day, direction) => shiftDay(day, 7 * direction),
  },
  {
    value: 'month',
    label: 'Month',
    heading: (day) => formatWallClock(day, 'monthYear'),
    step: (day, direction) => shiftDay(`${day.slice(0, 7)}-15`, 30 * direction),
  },
];

interface PeriodProps {
  operatorId: string;
  view: 'week' | 'month';
  day: string;
  today: string;
}

function Period({ operatorId, view, day, today }: PeriodProps): ReactNode {
  const setParams = useSetParams('ShopCalendar');
  const month = day.slice(0, 7);
  const weeks = view === 'week' ? [weekOf(day)] : weeksOf(month);
  const days = weeks.flat();
  const openDay = (chosen: string): void => setParams({ view: 'day', day: chosen });
  return (
    <QueryView query={useCalendar(operatorId, { from: days[0] ?? day, to: days.at(-1) ?? day })}>
      {(departures) =>
        view === 'week' ? (
          <WeekView {...{ days, today, departures }} />
        ) : (
          <MonthView {...{ weeks, month, today, departures }} onOpenDay={openDay} />
        )
      }
    </QueryView>
  );
}

function Calendar({ shop }: { shop: Operator }): ReactNode {
  const params = useParams('ShopCalendar');
  const setParams = useSetParams('ShopCalendar');
  const { link } = useNavigator();
  const operatorId = shop.id;
  const today = dayIn(new Date(), shop.timeZone);
  const day = daySchema.safeParse(params.day).data ?? today;
  const { value: view, heading, step } = VIEWS.find(({ value }) => value === params.view) ?? VIEWS[0];
  return (
    <Screen
      title="Calendar"
      subtitle={shop.name}
      width="wide"
      actions={<IconButton icon={Ship} label="Boats" {...link('Boats', { operatorId })} />}
    >
      <Tabs label="Calendar views" options={VIEWS} value={view} onChange={(next) => setParams({ view: next })} />
      <Row gap="xs">
        <Text variant="title" heading={2} style={{ flex: 1 }}>
          {heading(day)}
        </Text>
        {day !== today && <Button compact variant="ghost" label="Today" onPress={() => setParams({ day: today })} />}
        <IconButton icon={ChevronLeft} label={`Previous ${view}`} onPress={() => setParams({ day: step(day, -1) })} />
        <IconButton icon={ChevronRight} label={`Next ${view}`} onPress={() => setParams({ day: step(day, 1) })} />
      </Row>
      {view === 'day' ? <DayList {...{ operatorId, day }} /> : <Period {...{ operatorId, view, day, today }} />}
    </Screen>
  );
}

export function ShopCalendarScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('ShopCalendar').operatorId} title="Calendar">
      {(shop) => <Calendar shop={shop} />}
    </ShopGate>
  );
}
