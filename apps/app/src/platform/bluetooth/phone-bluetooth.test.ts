import {
  contentsOf,
  describeFake,
  FAKE_PROTOCOLS,
  fakePelagic,
  planDives,
} from '@scuba-social/dive-io/computers/testing';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { bluetooth, SCAN_MS } from './bluetooth.native.ts';
import { CONNECT_TIMEOUT_MS } from './connecting.ts';
import { downloadOver } from './testing/download-over.ts';
import { FakeBleManager } from './testing/fake-ble-manager.ts';
import type { FoundDevice } from './types.ts';

const phone = vi.hoisted(() => ({
  manager: undefined as unknown as FakeBleManager,
  version: 34,
  answer: 'granted',
  asked: [] as string[],
  opened: [] as string[],
  hasLocation: true,
  isKeptAwake: false,
}));

vi.mock('react-native-ble-manager', async () => ({
  ...(await import('react-native-ble-manager/src/types.ts')),
  get default() {
    return phone.manager;
  },
}));
vi.mock('expo-location', () => ({ hasServicesEnabledAsync: async () => phone.hasLocation }));
vi.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (phone.isKeptAwake = true),
  deactivateKeepAwake: async () => (phone.isKeptAwake = false),
}));
vi.mock('react-native', () => ({
  get Platform() {
    return { OS: phone.manager.os, Version: phone.version };
  },
  Linking: {
    openSettings: async () => phone.opened.push('app'),
    sendIntent: async (intent: string) => phone.opened.push(intent),
  },
  PermissionsAndroid: {
    PERMISSIONS: { ACCESS_FINE_LOCATION: 'location', BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect' },
    RESULTS: { GRANTED: 'granted' },
    async requestMultiple(wanted: string[]) {
      phone.asked = wanted;
      return Object.fromEntries(wanted.map((permission) => [permission, phone.answer]));
    },
  },
}));

const { device: i330r } = fakePelagic('Aqualung i330R').load(planDives(2));
const connect = (options = {}) =>
  bluetooth.connect({ id: 'A', name: '' }, { signal: new AbortController().signal, needsBond: false, ...options });

async function search() {
  const found: FoundDevice[] = [];
  const over = bluetooth.search((device) => found.push(device), new AbortController().signal);
  await Promise.all([over, vi.advanceTimersByTimeAsync(SCAN_MS)]);
  return found;
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  Object.assign(phone, {
    manager: new FakeBleManager(),
    version: 34,
    answer: 'granted',
    asked: [],
    opened: [],
    hasLocation: true,
  });
});
afterEach(() => vi.useRealTimers());

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => {
    phone.manager.os = os;
  });

  test.each(FAKE_PROTOCOLS.map((fake) => [describeFake(fake), fake] as const))(
    'finds and downloads a %s',
    async (_name, fake) => {
      const { device, raws } = fake.load(planDives(3));
      phone.manager.inRange.set('A', device);
      expect(await search()).toEqual([{ id: 'A', name: device.advertisedName }]);

      const connection = await connect();
      expect(phone.isKeptAwake).toBe(true);
      expect(await downloadOver(connection, device)).toEqual(contentsOf(raws));

      const { link, listeners, isScanning, calls } = phone.manager;
      expect([link, listeners.size, isScanning, phone.isKeptAwake]).toEqual([null, 0, false, false]);
      expect(calls.includes('writeWithoutResponse')).toBe(!fake.model.startsWith('Scubapro'));
    },
  );

  test('a computer that goes away is a lost connection', async () => {
    phone.manager.inRange.set('A', i330r);
    const onProgress = () => phone.manager.emit('disconnect', { peripheral: 'A' });
    await expect(downloadOver(await connect(), i330r, { onProgress })).rejects.toMatchObject({
      failure: 'disconnected',
    });
  });

  test('a computer out of reach is given up, and the attempt withdrawn', async () => {
    const attempt = expect(connect()).rejects.toMatchObject({ failure: 'unreachable' });
    await Promise.all([attempt, vi.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS)]);
    expect(phone.manager.calls).toEqual(['disconnect']);
  });

  test('only Android is asked to pair', async () => {
    phone.manager.inRange.set('A', i330r);
    await connect({ needsBond: true });
    expect(phone.manager.calls.includes('createBond')).toBe(os === 'android');
  });

  test('says when the radio is off, and opens the settings', async () => {
    phone.manager.state = 'off';
    await expect(search()).rejects.toMatchObject({ problem: 'off' });
    await bluetooth.openSettings?.('off');
    expect(phone.opened).toEqual([os === 'ios' ? 'app' : 'android.settings.BLUETOOTH_SETTINGS']);
  });
});

test.each([
  [31, ['scan', 'connect'], 'Nearby devices'],
  [30, ['location'], 'Location'],
])('Android API %i asks for its own permissions, and says how to grant them', async (version, asked, advice) => {
  Object.assign(phone, { version, answer: 'never_ask_again' });
  await expect(search()).rejects.toMatchObject({ problem: 'denied', message: expect.stringContaining(advice) });
  expect(phone.asked).toEqual(asked);
});

test('before Android 12, a search needs Location to be on', async () => {
  phone.hasLocation = false;
  expect(await search()).toEqual([]);
  phone.version = 29;
  await expect(search()).rejects.toMatchObject({ problem: 'location_off' });
});

test('Android also finds a paired computer that no longer advertises', async () => {
  phone.manager.bonded = [{ id: 'B', name: 'EON Core' }];
  expect(await search()).toEqual([{ id: 'B', name: 'EON Core' }]);
});

test("iOS waits for the user's answer to its permission question", async () => {
  Object.assign(phone.manager, { os: 'ios', state: 'unknown' });
  const attempt = expect(connect()).rejects.toMatchObject({ problem: 'denied' });
  await vi.advanceTimersByTimeAsync(10 * CONNECT_TIMEOUT_MS);
  phone.manager.emit('state', { state: 'unauthorized' });
  await attempt;
});

test('connecting can be cancelled', async () => {
  phone.manager.os = 'ios';
  const controller = new AbortController();
  const attempt = expect(connect({ signal: controller.signal })).rejects.toMatchObject({ failure: 'cancelled' });
  await vi.advanceTimersByTimeAsync(1000);
  controller.abort();
  await attempt;
});
