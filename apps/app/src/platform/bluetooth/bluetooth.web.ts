import {
  type Characteristic,
  ComputerError,
  type GattConnection,
  MIN_PACKET_BYTES,
  SCAN_TARGETS,
} from '@scuba-social/dive-io/computers';
import { BluetoothError } from './bluetooth-error.ts';
import { whileConnecting } from './connecting.ts';
import type { Bluetooth, FoundDevice } from './types.ts';

const UNSUPPORTED = 'This browser has no Bluetooth. Use Chrome or Edge, or the phone app.';
const DENIED = 'Open the site settings from the icon beside the address, allow Bluetooth devices, and try again.';
const OFF = "Switch on Bluetooth in your computer's settings, and try again.";

/** A page may use only the devices that the user has picked since it was loaded. */
const picked = new Map<string, BluetoothDevice>();

/** The browser matches names by case, so a device that advertises its service is also found by that. */
const ANY_COMPUTER: BluetoothLEScanFilter[] = [
  ...SCAN_TARGETS.prefixes.map((namePrefix) => ({ namePrefix })),
  ...SCAN_TARGETS.exactNames.map((name) => ({ name })),
  ...SCAN_TARGETS.services.map((service) => ({ services: [service] })),
];

/** Null when the user closes the chooser. */
async function pick(filters: BluetoothLEScanFilter[]): Promise<BluetoothDevice | null> {
  if (!bluetooth.isSupported()) throw new BluetoothError('unsupported', UNSUPPORTED);
  try {
    return await navigator.bluetooth.requestDevice({ filters, optionalServices: SCAN_TARGETS.services });
  } catch (error) {
    const { name, message } = error as DOMException;
    // Chrome reports a site that is blocked from Bluetooth under the same name as a closed chooser.
    const isBlocked = name === 'NotFoundError' && /disabled|denied/i.test(message);
    if (isBlocked || name === 'SecurityError' || name === 'NotAllowedError') throw new BluetoothError('denied', DENIED);
    if (name !== 'NotFoundError') throw error;
    if (!(await navigator.bluetooth.getAvailability())) throw new BluetoothError('off', OFF);
    return null;
  }
}

async function requirePicked({ id, name }: FoundDevice): Promise<BluetoothDevice> {
  const device = picked.get(id) ?? (await pick([{ name }]));
  if (!device) throw new ComputerError('cancelled');
  picked.set(id, device);
  return device;
}

async function discover(
  server: BluetoothRemoteGATTServer,
): Promise<Map<Characteristic, BluetoothRemoteGATTCharacteristic>> {
  const handles = new Map<Characteristic, BluetoothRemoteGATTCharacteristic>();
  await server.connect();
  for (const service of await server.getPrimaryServices()) {
    for (const handle of await service.getCharacteristics()) {
      const { write, writeWithoutResponse, notify, indicate } = handle.properties;
      const abilities = {
        canWrite: write,
        canWriteWithoutResponse: writeWithoutResponse,
        canNotify: notify || indicate,
      };
      handles.set({ service: service.uuid, uuid: handle.uuid, ...abilities }, handle);
    }
  }
  return handles;
}

/** A copy, since the browser may use the buffer again. */
function toBytes({ buffer, byteOffset, byteLength }: DataView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength).slice();
}

async function connect(found: FoundDevice, { signal }: { signal: AbortSignal }): Promise<GattConnection> {
  const device = await requirePicked(found);
  const { gatt } = device;
  if (!gatt) throw new ComputerError('unsupported');
  const listening = new AbortController();
  const disconnect = async (): Promise<void> => {
    listening.abort();
    gatt.disconnect();
  };
  const handles = await whileConnecting(discover(gatt), signal).catch(async (error) => {
    await disconnect();
    throw error;
  });
  const handleOf = (characteristic: Characteristic): BluetoothRemoteGATTCharacteristic => {
    const handle = handles.get(characteristic);
    if (!handle) throw new ComputerError('unsupported');
    return handle;
  };

  return {
    characteristics: [...handles.keys()],
    // A browser negotiates a larger size by itself, but does not tell it.
    maxWriteBytes: MIN_PACKET_BYTES,
    write(characteristic, bytes, { withResponse }) {
      const handle = handleOf(characteristic);
      const value = Uint8Array.from(bytes);
      return withResponse ? handle.writeValueWithResponse(value) : handle.writeValueWithoutResponse(value);
    },
    read: async (characteristic) => toBytes(await handleOf(characteristic).readValue()),
    async subscribe(characteristic, listener) {
      const handle = handleOf(characteristic);
      const onValue = (): void => handle.value && listener(toBytes(handle.value));
      (handle as EventTarget).addEventListener('characteristicvaluechanged', onValue, { signal: listening.signal });
      await handle.startNotifications();
    },
    onDisconnect: (listener) =>
      (device as EventTarget).addEventListener('gattserverdisconnected', listener, { signal: listening.signal }),
    disconnect,
  };
}

export const bluetooth: Bluetooth = {
  isSupported: () => navigator.bluetooth !== undefined,
  hasChooser: true,
  async search(onFound) {
    const device = await pick(ANY_COMPUTER);
    if (!device) return;
    picked.set(device.id, device);
    onFound({ id: device.id, name: device.name ?? '' });
  },
  connect,
};
