import type { GattConnection } from '@scuba-social/dive-io/computers';
import { connectVirtualDevice, type VirtualDevice } from '@scuba-social/dive-io/computers/testing';

type Listener = (event: never) => void;

const DEFAULT_MTU = 23;
const DEFAULT_CHUNK_BYTES = 20;

/** As the library reports them: standard UUIDs are shortened to four digits. */
const shortened = (uuid: string): string => uuid.replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

/**
 * The parts of react-native-ble-manager that the app uses, with the behaviour that its documentation and source give:
 * rejections are strings, services must be retrieved before use, writes are split at 20 bytes unless told otherwise,
 * and the events of all devices share one emitter.
 */
export class FakeBleManager {
  os: 'ios' | 'android' = 'android';
  state = 'on';
  /** By id. */
  readonly inRange = new Map<string, VirtualDevice>();
  bonded: { id: string; name: string }[] = [];
  readonly calls: string[] = [];
  readonly listeners = new Map<Listener, string>();
  isScanning = false;
  link: GattConnection | null = null;
  private started = false;
  private hasServices = false;
  private mtu = DEFAULT_MTU;

  emit(event: string, payload: unknown): void {
    for (const [listener, name] of this.listeners) if (name === event) listener(payload as never);
  }

  onDidUpdateState = (listener: Listener): { remove(): void } => this.on('state', listener);
  onDiscoverPeripheral = (listener: Listener): { remove(): void } => this.on('discover', listener);
  onDisconnectPeripheral = (listener: Listener): { remove(): void } => this.on('disconnect', listener);
  onDidUpdateValueForCharacteristic = (listener: Listener): { remove(): void } => this.on('value', listener);

  async isStarted(): Promise<boolean> {
    return this.started;
  }

  async start(): Promise<void> {
    if (this.started) throw 'Do not call start more than once';
    this.started = true;
  }

  async checkState(): Promise<string> {
    return this.state;
  }

  async getBondedPeripherals(): Promise<unknown[]> {
    this.requireOs('android');
    return this.bonded.map((device) => ({ ...device, advertising: {} }));
  }

  async scan(): Promise<void> {
    this.isScanning = true;
    for (const [id, { advertisedName }] of this.inRange)
      this.emit('discover', { id, advertising: { localName: advertisedName } });
  }

  async stopScan(): Promise<void> {
    this.isScanning = false;
  }

  connect(id: string): Promise<void> {
    const device = this.inRange.get(id);
    if (!device) return this.os === 'ios' ? new Promise(() => {}) : Promise.reject('Connection error');
    this.link = connectVirtualDevice(device);
    if (this.os === 'ios') this.mtu = 185;
    return Promise.resolve();
  }

  async disconnect(id: string): Promise<void> {
    this.calls.push('disconnect');
    if (!this.link) throw 'Peripheral not found';
    this.link = null;
    this.hasServices = false;
    this.emit('disconnect', { peripheral: id });
  }

  async createBond(): Promise<void> {
    this.requireOs('android');
    this.calls.push('createBond');
  }

  async requestMTU(_id: string, mtu: number): Promise<number> {
    this.requireOs('android');
    this.mtu = mtu;
    return mtu;
  }

  async getMaximumWriteValueLengthForWithoutResponse(): Promise<number> {
    this.requireOs('ios');
    return this.mtu - 3;
  }

  async retrieveServices(): Promise<unknown> {
    this.hasServices = true;
    const characteristics = this.link?.characteristics.map(({ service, uuid, canWrite, canNotify }) => ({
      service: shortened(service),
      characteristic: shortened(uuid),
      properties: {
        ...(canWrite && { Write: 'Write', WriteWithoutResponse: 'WriteWithoutResponse' }),
        ...(canNotify && { Notify: 'Notify' }),
      },
    }));
    return { characteristics };
  }

  async startNotification(peripheral: string, service: string, uuid: string): Promise<void> {
    const { link, target } = this.find(service, uuid);
    const characteristic = this.os === 'ios' ? uuid.toUpperCase() : target.uuid;
    await link.subscribe(target, (packet) => {
      this.emit('value', { peripheral: 'a heart-rate strap', service, characteristic, value: [0x7e] });
      this.emit('value', { peripheral, service, characteristic, value: [...packet] });
    });
  }

  async read(_id: string, service: string, uuid: string): Promise<number[]> {
    const { link, target } = this.find(service, uuid);
    return [...(await link.read(target))];
  }

  write = this.writer('write');
  writeWithoutResponse = this.writer('writeWithoutResponse');

  private writer(
    call: string,
  ): (id: string, service: string, uuid: string, data: number[], size?: number) => Promise<void> {
    return async (_id, service, uuid, data, size = DEFAULT_CHUNK_BYTES) => {
      this.calls.push(call);
      const { link, target } = this.find(service, uuid);
      for (let start = 0; start < data.length; start += size) {
        const packet = data.slice(start, start + size).slice(0, this.mtu - 3);
        await link.write(target, Uint8Array.from(packet), { withResponse: call === 'write' });
      }
    };
  }

  private find(
    service: string,
    uuid: string,
  ): { link: GattConnection; target: GattConnection['characteristics'][number] } {
    const target = this.link?.characteristics.find(
      (each) => shortened(each.service) === service && shortened(each.uuid) === uuid,
    );
    if (!this.link || !this.hasServices || !target) throw `Characteristic ${uuid} not found`;
    return { link: this.link, target };
  }

  private requireOs(os: string): void {
    if (this.os !== os) throw 'Not supported';
  }

  private on(event: string, listener: Listener): { remove(): void } {
    this.listeners.set(listener, event);
    return { remove: () => void this.listeners.delete(listener) };
  }
}
