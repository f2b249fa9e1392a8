import { newId } from '@scuba-social/core/common';
import type { Characteristic, GattConnection } from '@scuba-social/dive-io/computers';
import { connectVirtualDevice, type VirtualDevice } from '@scuba-social/dive-io/computers/testing';

// These follow the Web Bluetooth specification and Chrome: a page sees only the services that it named when asking,
// one operation runs at a time, and a value is a view into a buffer that is not the page's own.

class FakeCharacteristic extends EventTarget {
  readonly uuid: string;
  readonly properties: object;
  value: DataView | undefined;
  private readonly buffer = new Uint8Array(600);
  private readonly device: FakeDevice;
  private readonly target: Characteristic;

  constructor(device: FakeDevice, target: Characteristic) {
    super();
    this.device = device;
    this.target = target;
    this.uuid = target.uuid;
    this.properties = {
      write: target.canWrite,
      writeWithoutResponse: target.canWriteWithoutResponse,
      notify: target.canNotify,
      indicate: false,
    };
  }

  writeValueWithResponse(bytes: Uint8Array): Promise<void> {
    return this.device.operate((link) => link.write(this.target, bytes, { withResponse: true }));
  }

  writeValueWithoutResponse(bytes: Uint8Array): Promise<void> {
    return this.device.operate((link) => link.write(this.target, bytes, { withResponse: false }));
  }

  readValue(): Promise<DataView> {
    return this.device.operate(async (link) => this.show(await link.read(this.target)));
  }

  startNotifications(): Promise<void> {
    return this.device.operate((link) => link.subscribe(this.target, (packet) => this.show(packet)));
  }

  private show(bytes: Uint8Array): DataView {
    this.buffer.set(bytes, 8);
    this.value = new DataView(this.buffer.buffer, 8, bytes.length);
    this.dispatchEvent(new Event('characteristicvaluechanged'));
    return this.value;
  }
}

export class FakeDevice extends EventTarget {
  readonly id = newId();
  readonly name: string;
  allowedServices: unknown[] = [];
  link: GattConnection | null = null;
  private readonly computer: VirtualDevice;
  private isBusy = false;

  constructor(computer: VirtualDevice) {
    super();
    this.computer = computer;
    this.name = computer.advertisedName;
  }

  readonly gatt = {
    connect: async (): Promise<void> => {
      this.link = connectVirtualDevice(this.computer);
    },
    disconnect: (): void => {
      if (!this.link) return;
      this.link = null;
      this.dispatchEvent(new Event('gattserverdisconnected'));
    },
    getPrimaryServices: (): Promise<object[]> =>
      this.operate(async ({ characteristics }) => {
        const uuid = this.computer.profile.service;
        if (!this.allowedServices.includes(uuid))
          throw new DOMException('No Services found in device.', 'NotFoundError');
        return [
          { uuid, getCharacteristics: async () => characteristics.map((each) => new FakeCharacteristic(this, each)) },
        ];
      }),
  };

  async operate<T>(operation: (link: GattConnection) => Promise<T>): Promise<T> {
    if (!this.link) throw new DOMException('GATT Server is disconnected.', 'NetworkError');
    if (this.isBusy) throw new DOMException('GATT operation already in progress.', 'NetworkError');
    this.isBusy = true;
    return operation(this.link).finally(() => {
      this.isBusy = false;
    });
  }
}

/** `navigator.bluetooth`, with a user who picks the device if the chooser lists it, and otherwise closes the chooser. */
export class FakeWebBluetooth {
  device: FakeDevice | null = null;
  hasAdapter = true;
  refusal: DOMException | null = null;
  choosersOpened = 0;

  async getAvailability(): Promise<boolean> {
    return this.hasAdapter;
  }

  async requestDevice({
    filters,
    optionalServices,
  }: {
    filters: BluetoothLEScanFilter[];
    optionalServices: string[];
  }): Promise<FakeDevice> {
    if (this.refusal) throw this.refusal;
    this.choosersOpened++;
    const { device } = this;
    const isListed = filters.some(
      ({ name, namePrefix }) => name === device?.name || (namePrefix && device?.name.startsWith(namePrefix)),
    );
    if (!device || !isListed) throw new DOMException('User cancelled the requestDevice() chooser.', 'NotFoundError');
    device.allowedServices = optionalServices;
    return device;
  }
}
