import { type Characteristic, type GattConnection, MIN_PACKET_BYTES } from '@scuba-social/dive-io/computers';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { type EventSubscription, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { whileConnecting } from './connecting.ts';

const WANTED_MTU = 247;
const MTU_OVERHEAD_BYTES = 3;
/** Time to read the code off the computer and type it. */
const BOND_TIMEOUT_MS = 120_000;
const KEEP_AWAKE_TAG = 'dive-computer';

/** The library shortens standard UUIDs to four digits in some places, and varies their case by platform. */
function fullUuid(uuid: string): string {
  const lower = uuid.toLowerCase();
  return lower.length > 8 ? lower : `${lower.padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;
}

/** iOS finds a characteristic only by the form of its UUID that the device gave. */
type Address = [service: string, characteristic: string];

async function discover(id: string): Promise<Map<Characteristic, Address>> {
  const { characteristics = [] } = await BleManager.retrieveServices(id);
  return new Map(
    characteristics.map(({ service, characteristic, properties }): [Characteristic, Address] => [
      {
        service: fullUuid(service),
        uuid: fullUuid(characteristic),
        canWrite: Boolean(properties.Write),
        canWriteWithoutResponse: Boolean(properties.WriteWithoutResponse),
        canNotify: Boolean(properties.Notify ?? properties.Indicate),
      },
      [service, characteristic],
    ]),
  );
}

/** iOS negotiates the packet size by itself. On Android, a device that refuses keeps the least. */
function negotiateWriteBytes(id: string): Promise<number> {
  if (Platform.OS === 'ios') return BleManager.getMaximumWriteValueLengthForWithoutResponse(id);
  return BleManager.requestMTU(id, WANTED_MTU).then(
    (mtu) => Math.min(mtu, WANTED_MTU) - MTU_OVERHEAD_BYTES,
    () => MIN_PACKET_BYTES,
  );
}

export async function openConnection(
  id: string,
  options: { needsBond: boolean; signal: AbortSignal },
): Promise<GattConnection> {
  const { needsBond, signal } = options;
  const subscriptions: EventSubscription[] = [];
  const disconnect = async (): Promise<void> => {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    // Either may have happened already, and then rejects.
    await Promise.allSettled([BleManager.disconnect(id), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  };

  try {
    // A phone that locks suspends the app, and with it the download.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await whileConnecting(BleManager.connect(id), signal);
    // iOS pairs by itself when a characteristic asks for it.
    if (needsBond && Platform.OS === 'android')
      await whileConnecting(BleManager.createBond(id), signal, BOND_TIMEOUT_MS);
    const addresses = await whileConnecting(discover(id), signal);
    const maxWriteBytes = await whileConnecting(negotiateWriteBytes(id), signal);
    const addressOf = (target: Characteristic): Address => addresses.get(target) ?? [target.service, target.uuid];

    return {
      characteristics: [...addresses.keys()],
      maxWriteBytes,
      write(target, bytes, { withResponse }) {
        // Without the last argument, the library would split the write after 20 bytes.
        const args = [id, ...addressOf(target), Array.from(bytes), bytes.length] as const;
        return withResponse ? BleManager.write(...args) : BleManager.writeWithoutResponse(...args);
      },
      read: async (target) => Uint8Array.from(await BleManager.read(id, ...addressOf(target))),
      subscribe(target, listener) {
        subscriptions.push(
          BleManager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
            if (peripheral === id && fullUuid(characteristic) === target.uuid) listener(Uint8Array.from(value));
          }),
        );
        return BleManager.startNotification(id, ...addressOf(target));
      },
      onDisconnect(listener) {
        subscriptions.push(
          BleManager.onDisconnectPeripheral(({ peripheral }) => {
            if (peripheral === id) listener();
          }),
        );
      },
      disconnect,
    };
  } catch (error) {
    await disconnect();
    throw error;
  }
}
