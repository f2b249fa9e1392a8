import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation/index.ts';
import { bluetooth } from '../../../platform/bluetooth/index.ts';
import { Button, EmptyState } from '../../../ui/index.ts';

/** What the screen offers before any computer has been connected. */
export function FirstComputer({ onSearch }: { onSearch(): void }): ReactNode {
  const navigator = useNavigator();
  if (!bluetooth.isSupported()) {
    return (
      <EmptyState
        icon={BluetoothOff}
        title="This browser has no Bluetooth"
        message="Download in Chrome, Edge or the phone app. Or export the dives from your computer's own app, and import that file."
      >
        <Button label="Import a file" icon={FileDown} variant="primary" {...navigator.link('Import')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Bluetooth}
      title="Connect your dive computer"
      message="Put it in Bluetooth mode and keep it close. Depth profiles, temperatures and tank pressures come with every dive."
    >
      <Button label="Find my computer" variant="primary" onPress={onSearch} />
    </EmptyState>
  );
}
