import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleState } from 'react-native-ble-manager';
import { BluetoothError, type BluetoothProblem } from './bluetooth-error.ts';

const ANDROID_12 = 31;
const PASSING_STATES = [BleState.Unknown, BleState.Resetting, BleState.TurningOn];

/** Before Android 12, looking for devices counts as finding one's position. */
export const scanNeedsLocation = (): boolean => Platform.OS === 'android' && Platform.Version < ANDROID_12;

function refusal(): BluetoothError {
  if (Platform.OS === 'ios') return new BluetoothError('denied', 'In Settings, switch on Bluetooth for this app.');
  const advice = scanNeedsLocation()
    ? 'In Settings, open Permissions and allow Location. This version of Android needs it to find Bluetooth devices.'
    : 'In Settings, open Permissions and allow Nearby devices.';
  return new BluetoothError('denied', advice);
}

async function askAndroidPermissions(): Promise<void> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  const wanted = scanNeedsLocation() ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const answers = await PermissionsAndroid.requestMultiple(wanted);
  if (wanted.some((permission) => answers[permission] !== PermissionsAndroid.RESULTS.GRANTED)) throw refusal();
}

/** On iOS the state is unknown until the user has answered the question that starting the manager brings up. */
function readSettledState(): Promise<BleState> {
  return new Promise((resolve) => {
    const settle = (state: BleState): void => {
      if (PASSING_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    };
    const subscription = BleManager.onDidUpdateState(({ state }) => settle(state));
    BleManager.checkState().then(settle);
  });
}

/** Asks for permission, and resolves once the radio is on. */
export async function prepareRadio(): Promise<void> {
  if (Platform.OS === 'android') await askAndroidPermissions();
  if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
  const state = await readSettledState();
  if (state === BleState.Unauthorized) throw refusal();
  if (state === BleState.Unsupported) throw new BluetoothError('unsupported', 'This device has no Bluetooth LE.');
  if (state !== BleState.On) throw new BluetoothError('off', 'Switch on Bluetooth in Settings, and try again.');
}

const ANDROID_SETTINGS: Partial<Record<BluetoothProblem, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function openSettings(problem: BluetoothProblem): Promise<void> {
  const intent = Platform.OS === 'android' && ANDROID_SETTINGS[problem];
  return intent ? Linking.sendIntent(intent) : Linking.openSettings();
}
