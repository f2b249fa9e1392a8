import { formatQuantity } from '@scuba-social/core/units';
import Plane from 'lucide-react-native/icons/plane';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import {
  Card,
  Chip,
  Column,
  EmptyState,
  formatWallClock,
  QueryView,
  Row,
  Screen,
  Seascape,
  Section,
  space,
  Text,
} from '../../../ui/index.ts';
import { useTags, useTrips } from '../queries.ts';
import type { Trip } from '../store/dive-queries.ts';
import { diveCountLabel, readingLabel, totalTimeReading } from '../wording.ts';

function TripCard({ trip }: { trip: Trip }): ReactNode {
  const navigator = useNavigator();
  const units = useUnits();
  const dates = new Set([trip.firstStartAt, trip.lastStartAt].map((startAt) => formatWallClock(startAt)));
  const figures = [
    diveCountLabel(trip.diveCount),
    readingLabel(totalTimeReading(trip.bottomTimeMin)),
    `to ${formatQuantity('depth', trip.deepestM, units)}`,
  ];
  return (
    <Card padding="none" {...navigator.link('Log', { trip: trip.name })}>
      <Row align="stretch">
        <Seascape seed={trip.name} style={{ width: 104 }} />
        <Column grow padding="lg">
          <Text variant="title">{trip.name}</Text>
          <Text variant="small" color="muted">
            {[...dates].join(' – ')}
          </Text>
          <Text variant="label" color="teal">
            {figures.join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function TripsScreen(): ReactNode {
  const navigator = useNavigator();
  const tags = useTags().data ?? [];
  return (
    <Screen title="Trips & tags">
      {tags.length > 0 && (
        <Section title="Tags">
          <Row wrap style={{ columnGap: space.sm }}>
            {tags.map(({ name, diveCount }) => (
              <Chip
                key={name}
                icon={TagIcon}
                label={`${name} · ${diveCount}`}
                onPress={() => navigator.navigate('Log', { tag: name })}
              />
            ))}
          </Row>
        </Section>
      )}
      <QueryView query={useTrips()}>
        {(trips) =>
          trips.length === 0 ? (
            <EmptyState
              icon={Plane}
              title="No trips yet"
              message="Edit a dive and name its trip. Dives with the same trip are gathered here."
            />
          ) : (
            <Section title="Trips">
              {trips.map((trip) => (
                <TripCard key={trip.name} trip={trip} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
