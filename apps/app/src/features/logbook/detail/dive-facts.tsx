import { averageDepthM, type Dive, diveGas, gasName, sacLitresPerMin, type Tank } from '@scuba-social/core/logbook';
import { displayValue, formatQuantity, type Quantity, type Units } from '@scuba-social/core/units';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { useUnits } from '../../../session/index.ts';
import { Badge, Chip, Column, Figure, ListGroup, ListRow, Row, Section, space } from '../../../ui/index.ts';
import { VISIBILITY_OPTIONS } from '../../accounts/index.ts';
import type { LogEntry } from '../store/dive-queries.ts';
import { SyncBadge, useSyncState } from '../sync-state.tsx';
import { readingOf } from '../wording.ts';

/** The figures that are known, three to a row. */
export function DiveFacts({ dive }: { dive: Dive }): ReactNode {
  const units = useUnits();
  const measures: [string, Quantity, number | null][] = [
    ['Average depth', 'depth', averageDepthM(dive)],
    ['Water', 'temperature', dive.waterTempC],
    ['Visibility', 'depth', dive.visibilityM],
    ['SAC', 'sac', sacLitresPerMin(dive)],
    ['Weights', 'weight', dive.weightsKg],
  ];
  const facts = measures.flatMap(([label, quantity, value]) =>
    value === null ? [] : { label, ...readingOf(quantity, value, units) },
  );
  const gas = diveGas(dive);
  if (gas) facts.push({ label: 'Gas', value: gas });
  if (facts.length === 0) return null;
  return (
    <Row wrap align="flex-start" style={{ rowGap: space.lg }}>
      {facts.map((fact) => (
        <View key={fact.label} style={{ minWidth: '33.3%', maxWidth: '100%', paddingRight: space.sm }}>
          <Figure size="small" {...fact} />
        </View>
      ))}
    </Row>
  );
}

/** Who can see the dive, whether it has synced, and who and what it is filed under. */
export function DiveLabels({ entry }: { entry: LogEntry }): ReactNode {
  const { navigate } = useNavigator();
  const { trip, tags, buddies, visibility, draft, origins } = entry.dive;
  const audience = VISIBILITY_OPTIONS.find((option) => option.value === (draft ? 'private' : visibility));
  const computers = new Set(origins.flatMap((origin) => origin.computerModel ?? []));
  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        <SyncBadge state={useSyncState(entry)} />
        {audience && <Badge label={audience.label} icon={audience.icon} />}
        {[...computers].map((model) => (
          <Badge key={model} label={model} />
        ))}
      </Row>
      {(trip || tags.length + buddies.length > 0) && (
        <Row wrap style={{ columnGap: space.sm }}>
          {buddies.map((buddy) => (
            <View key={buddy.id} style={{ paddingVertical: space.xs }}>
              <Chip icon={UserRound} label={buddy.name} />
            </View>
          ))}
          {trip && <Chip icon={Plane} label={trip} onPress={() => navigate('Log', { trip })} />}
          {tags.map((tag) => (
            <Chip key={tag} icon={Tag} label={tag} onPress={() => navigate('Log', { tag })} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function pressuresLabel({ startBar, endBar }: Tank, units: Units): string | undefined {
  if (startBar === null) return endBar === null ? undefined : `Ended at ${formatQuantity('pressure', endBar, units)}`;
  if (endBar === null) return `Began at ${formatQuantity('pressure', startBar, units)}`;
  return `${displayValue('pressure', startBar, units).toLocaleString()} – ${formatQuantity('pressure', endBar, units)}`;
}

export function DiveTanks({ dive }: { dive: Dive }): ReactNode {
  const units = useUnits();
  if (dive.tanks.length === 0) return null;
  const rows = dive.tanks.map((tank, index) => ({
    key: `Tank ${index + 1}`,
    tank,
    details: [tank.volumeL !== null && formatQuantity('tankSize', tank.volumeL, units), gasName(tank)]
      .filter(Boolean)
      .join(' · '),
  }));
  return (
    <Section title="Tanks">
      <ListGroup>
        {rows.map(({ key, tank, details }) => (
          <ListRow
            key={key}
            icon={Cylinder}
            title={tank.name ?? key}
            subtitle={details}
            value={pressuresLabel(tank, units)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
