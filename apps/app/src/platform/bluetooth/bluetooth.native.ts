import { hasServicesEnabledAsync } from 'expo-location';
import { Platform } from 'react-native';
import BleManager, { BleScanMode, type Peripheral } from 'react-native-ble-manager';
import { BluetoothError } from './bluetooth-error.ts';
import { openConnection } from './connection.native.ts';
import { openSettings, prepareRadio, scanNeedsLocation } from './radio.native.ts';
import type { Bluetooth, FoundDevice } from './types.ts';

export const SCAN_MS = 30_000;

const LOCATION_OFF = 'This version of Android finds Bluetooth devices only while Location is on.';

function scanTime(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      resolve();
    };
    const timer = setTimeout(end, SCAN_MS);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
  });
}

async function search(onFound: (device: FoundDevice) => void, signal: AbortSignal): Promise<void> {
  await prepareRadio();
  if (scanNeedsLocation() && !(await hasServicesEnabledAsync())) throw new BluetoothError('location_off', LOCATION_OFF);
  // `name` can be one that the system remembers from long ago.
  const report = ({ id, name, advertising }: Peripheral): void =>
    onFound({ id, name: advertising?.localName || name || '' });
  const subscription = BleManager.onDiscoverPeripheral(report);
  try {
    // A computer that is paired with the phone may no longer advertise.
    if (Platform.OS === 'android') (await BleManager.getBondedPeripherals()).forEach(report);
    // Not filtered by service, which some computers do not advertise.
    await BleManager.scan({ scanMode: BleScanMode.LowLatency });
    await scanTime(signal);
    await BleManager.stopScan();
  } finally {
    subscription.remove();
  }
}

export const bluetooth: Bluetooth = {
  isSupported: () => true,
  hasChooser: false,
  search,
  async connect({ id }, options) {
    await prepareRadio();
    return openConnection(id, options);
  },
  openSettings,
};
