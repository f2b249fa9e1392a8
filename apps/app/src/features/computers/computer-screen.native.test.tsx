import { fakePelagic, planDives } from '@scuba-social/dive-io/computers/testing';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import type { FakeBleManager } from '../../platform/bluetooth/testing/fake-ble-manager.ts';
import { openApp } from '../../testing/open-app.tsx';

const radio = BleManager as unknown as FakeBleManager;

function allowBluetooth(isAllowed: boolean) {
  radio.os = Platform.OS as 'ios' | 'android';
  radio.state = isAllowed ? 'on' : 'unauthorized';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (wanted) =>
      Object.fromEntries(wanted.map((name) => [name, isAllowed ? 'granted' : 'denied'])),
    );
}

async function search() {
  await openApp('log/computer');
  await userEvent.press(await screen.findByRole('button', { name: 'Find my computer' }));
}

test('a refused permission is explained, with a way to the settings', async () => {
  allowBluetooth(false);
  await search();

  expect(await screen.findByText(/^In Settings, /)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a scan names the computers nearby, and the one that is picked gives its dives', async () => {
  allowBluetooth(true);
  const { device } = fakePelagic('Aqualung i770R').load(planDives(2));
  radio.inRange.set('A', device).set('B', { ...device, advertisedName: 'Kitchen speaker' });
  await search();

  const computer = await screen.findByText('Aqualung i770R');
  expect(screen.queryByText('Kitchen speaker')).toBeNull();
  await userEvent.press(computer);

  expect(await screen.findByRole('button', { name: 'Import 2 dives' })).toBeOnTheScreen();
  expect(radio.isScanning).toBe(false);
});
