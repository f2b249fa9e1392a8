import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// Stand-ins for native modules that jest-expo does not cover. Each loads only if the app imports it.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-ble-manager', () => {
  const { FakeBleManager } = jest.requireActual<{ FakeBleManager: new () => object }>(
    '../platform/bluetooth/testing/fake-ble-manager.ts',
  );
  const constants = jest.requireActual<object>('react-native-ble-manager/src/types.ts');
  return { ...constants, __esModule: true, default: new FakeBleManager() };
});
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite.ts'));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
  openCropper: jest.fn(),
}));

// A list draws no row until it has measured itself, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(80),
  };
});

// There is no server, so every screen runs as it does on a boat. A test may replace `fetch` to answer.
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
globalThis.WebSocket = class extends EventTarget {
  close(): void {}
} as unknown as typeof WebSocket;

configure({ asyncUtilTimeout: 120_000 });

// Seeing Node's Buffer, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's. This mark of a polyfill sends it
// down the path that it takes on a phone.
Object.assign(Reflect.get(globalThis, 'Buffer'), { TYPED_ARRAY_SUPPORT: true });
