import FileDown from 'lucide-react-native/icons/file-down';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { $api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { bluetooth } from '../../../platform/bluetooth/index.ts';
import { ListGroup, ListRow } from '../../../ui/index.ts';
import { SIMULATED_DEVICE } from '../download/simulated.ts';
import type { Computer } from '../inbox/inbox.ts';
import { BluetoothHints } from './bluetooth-hints.tsx';

interface OtherSourcesProps {
  computers: readonly Computer[];
  onSearch(): void;
  onSimulate(): void;
}

export function OtherSources({ computers, onSearch, onSimulate }: OtherSourcesProps): ReactNode {
  const navigator = useNavigator();
  const isDemo = $api.useQuery('get', '/api/settings').data?.demo ?? false;
  const canSimulate = isDemo && !computers.some(({ deviceId }) => deviceId === SIMULATED_DEVICE.id);
  const hasRadio = bluetooth.isSupported();
  // With no radio and no computer, importing a file is the main action, and is offered above.
  const offersFile = hasRadio || computers.length > 0;
  return (
    <>
      {hasRadio && <BluetoothHints />}
      {(offersFile || canSimulate) && (
        <ListGroup>
          {hasRadio && computers.length > 0 && <ListRow icon={Plus} title="Find another computer" onPress={onSearch} />}
          {canSimulate && (
            <ListRow
              icon={FlaskConical}
              title="Try a simulated computer"
              subtitle="With generated dives, for the demo"
              onPress={onSimulate}
            />
          )}
          {offersFile && (
            <ListRow
              icon={FileDown}
              title="Import a file"
              subtitle="From Garmin or another app"
              {...navigator.link('Import')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
