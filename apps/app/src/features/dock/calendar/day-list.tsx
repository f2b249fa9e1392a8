import { isAboard, type Manifest, outstandingChecks, type PlannedDeparture } from '@scuba-social/core/departures';
import { dayIn } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { Badge, Card, Column, ListGroup, QueryView, Row, SkeletonRows, Text, Touchable } from '../../../ui/index.ts';
import { pathOf, useCalendar, useManifestFetch, useManifests } from '../queries.ts';
import { describeBoatAndCrew, timeOf } from '../wording.ts';
import { runningOn } from './days.ts';
import { SeatMeter } from './seat-meter.tsx';

function Progress({ manifest: { departure, passengers } }: { manifest: Manifest }): ReactNode {
  if (departure.closedAt || passengers.length === 0) return null;
  const aboard = passengers.filter(isAboard).length;
  const notReady = passengers.filter(
    (one) => one.attendance === 'expected' && outstandingChecks(one).length > 0,
  ).length;
  return (
    <>
      {aboard > 0 && <Badge label={`${aboard} checked in`} tone="success" />}
      {notReady > 0 && <Badge label={`${notReady} to look at`} tone="warning" />}
    </>
  );
}

interface DepartureRowProps {
  departure: PlannedDeparture;
  day: string;
  manifest?: Manifest | undefined;
}

export function DepartureRow({ departure, day, manifest }: DepartureRowProps): ReactNode {
  const { link } = useNavigator();
  const { title, startAt, endAt, timeZone, closedAt } = departure;
  const startsToday = dayIn(new Date(startAt), timeZone) === day;
  const aboard = describeBoatAndCrew(departure);
  return (
    <Touchable {...link('Manifest', pathOf(departure))}>
      <Row gap="md" padding="md" align="flex-start">
        <Column style={{ minWidth: 72 }}>
          <Text variant="strong" tabular>
            {startsToday ? timeOf(departure, startAt) : 'Goes on'}
          </Text>
          <Text variant="caption" color="muted" tabular>
            to {timeOf(departure, endAt)}
          </Text>
        </Column>
        <Column grow gap="xs">
          <Text variant="strong">{title}</Text>
          {aboard !== '' && (
            <Text variant="small" color="muted">
              {aboard}
            </Text>
          )}
          <Row gap="xs" wrap>
            {closedAt && <Badge label="Closed" />}
            {manifest && <Progress manifest={manifest} />}
          </Row>
        </Column>
        <Column style={{ minWidth: 84 }}>
          <SeatMeter departures={[departure]} />
        </Column>
      </Row>
    </Touchable>
  );
}

/** One day's departures. With no signal it lists those whose manifests are on the device. */
export function DayList({ operatorId, day }: { operatorId: string; day: string }): ReactNode {
  useManifestFetch(operatorId);
  const calendar = useCalendar(operatorId, { from: day, to: day });
  const manifests = useManifests(operatorId).data?.map(({ manifest }) => manifest) ?? [];
  const stored = runningOn(
    manifests.map(({ departure }) => departure),
    day,
  );
  const query = { ...calendar, data: calendar.data ?? (stored.length > 0 ? stored : undefined) };
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={3} />}>
      {(departures) =>
        departures.length > 0 ? (
          <ListGroup>
            {departures.map((departure) => (
              <DepartureRow
                key={departure.id}
                {...{ departure, day }}
                manifest={manifests.find((manifest) => manifest.departure.id === departure.id)}
              />
            ))}
          </ListGroup>
        ) : (
          <Card>
            <Text color="muted">Nothing leaves on this day. Dates are added on each offering’s page.</Text>
          </Card>
        )
      }
    </QueryView>
  );
}
