import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { FoundDevice } from '../../../platform/bluetooth/index.ts';
import { Button, ListGroup, ListRow, Row, Sheet, Text, useTheme } from '../../../ui/index.ts';
import type { Search } from '../download/use-search.ts';
import { BluetoothHints } from './bluetooth-hints.tsx';

/** The computers that a scan finds, on platforms where the app lists them itself. */
export function NearbySheet({ search, onPick }: { search: Search; onPick(device: FoundDevice): void }): ReactNode {
  const { colors } = useTheme();
  const { state } = search;
  if (state.phase !== 'searching' && state.phase !== 'over') return null;
  const isOver = state.phase === 'over';
  return (
    <Sheet
      visible
      title="Nearby computers"
      onClose={search.stop}
      footer={isOver && <Button label="Search again" onPress={search.start} />}
    >
      {state.found.length > 0 && (
        <ListGroup>
          {state.found.map(({ device, model }) => (
            <ListRow key={device.id} icon={Watch} title={model} subtitle={device.name} onPress={() => onPick(device)} />
          ))}
        </ListGroup>
      )}
      {isOver ? (
        state.found.length === 0 && (
          <Text role="status">No computer was found. Put it in Bluetooth mode, close to the phone.</Text>
        )
      ) : (
        <Row gap="md" role="status">
          <ActivityIndicator aria-hidden color={colors.teal} />
          <Text color="muted">Looking for dive computers…</Text>
        </Row>
      )}
      <BluetoothHints />
    </Sheet>
  );
}
