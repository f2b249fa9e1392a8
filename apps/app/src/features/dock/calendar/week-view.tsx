import type { PlannedDeparture } from '@scuba-social/core/departures';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Card, Column, formatWallClock, ListGroup, Row, Section, Text, useIsWide } from '../../../ui/index.ts';
import { pathOf } from '../queries.ts';
import { describeBoatAndCrew, timeOf } from '../wording.ts';
import { DepartureRow } from './day-list.tsx';
import { runningOn } from './days.ts';
import { SeatMeter } from './seat-meter.tsx';

function DepartureCard({ departure }: { departure: PlannedDeparture }): ReactNode {
  const { link } = useNavigator();
  const aboard = describeBoatAndCrew(departure);
  return (
    <Card padding="sm" gap="xs" {...link('Manifest', pathOf(departure))}>
      <Text variant="caption" color="muted" tabular>
        {timeOf(departure, departure.startAt)}
        {departure.closedAt && ' · Closed'}
      </Text>
      <Text variant="label">{departure.title}</Text>
      {aboard !== '' && (
        <Text variant="caption" color="muted">
          {aboard}
        </Text>
      )}
      <SeatMeter departures={[departure]} />
    </Card>
  );
}

interface WeekViewProps {
  days: string[];
  today: string;
  departures: PlannedDeparture[];
}

/** Seven columns on a desk, and an agenda on a phone. */
export function WeekView({ days, today, departures }: WeekViewProps): ReactNode {
  const wide = useIsWide();
  const week = days.map((day) => ({
    day,
    title: formatWallClock(day, 'weekdayDate'),
    running: runningOn(departures, day),
  }));
  const nothing = (
    <Text variant="small" color="muted">
      Nothing leaves
    </Text>
  );
  if (!wide) {
    return week.map(({ day, title, running }) => (
      <Section key={day} title={day === today ? `Today, ${title}` : title}>
        {running.length === 0 ? (
          nothing
        ) : (
          <ListGroup>
            {running.map((departure) => (
              <DepartureRow key={departure.id} departure={departure} day={day} />
            ))}
          </ListGroup>
        )}
      </Section>
    ));
  }
  return (
    <Row gap="sm" align="flex-start">
      {week.map(({ day, title, running }) => (
        <Column key={day} grow gap="sm">
          <Text variant="label" heading={2} color={day === today ? 'teal' : 'muted'}>
            {day === today ? 'Today' : title}
          </Text>
          {running.length === 0 && nothing}
          {running.map((departure) => (
            <DepartureCard key={departure.id} departure={departure} />
          ))}
        </Column>
      ))}
    </Row>
  );
}
