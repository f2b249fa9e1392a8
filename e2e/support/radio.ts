import type { Page } from '@playwright/test';
import type { VirtualDevice } from '@scuba-social/dive-io/computers/testing';

export interface Radio {
  /** The computer that the diver picks in the browser's chooser. */
  device: VirtualDevice;
  /** A write that hangs is never acknowledged, so no reply time-out begins. */
  onWrite(packet: number[]): 'answer' | 'hang' | 'drop link';
}

interface Bridge {
  radioConnect(): Promise<{ name: string; service: string; uuids: string[] }>;
  /** Resolves to the notifications that follow, or to null when the link drops. */
  radioWrite(bytes: number[]): Promise<number[][] | null>;
}

/** Runs in the page. Chromium's own Bluetooth emulation cannot send notifications. */
function installWebBluetooth(): void {
  const bridge = window as unknown as Bridge;
  const requestDevice = async (): Promise<EventTarget> => {
    const { name, service, uuids } = await bridge.radioConnect();
    const device = new EventTarget();
    const write = async (bytes: Uint8Array): Promise<void> => {
      const packets = await bridge.radioWrite([...bytes]);
      if (!packets) device.dispatchEvent(new Event('gattserverdisconnected'));
      for (const packet of packets ?? []) {
        for (const target of characteristics) {
          Object.assign(target, { value: new DataView(Uint8Array.from(packet).buffer) });
          target.dispatchEvent(new Event('characteristicvaluechanged'));
        }
      }
    };
    const characteristics = uuids.map((uuid) =>
      Object.assign(new EventTarget(), {
        uuid,
        properties: { writeWithoutResponse: true, notify: true },
        writeValueWithoutResponse: write,
        startNotifications: async () => {},
      }),
    );
    const gatt = {
      connect: bridge.radioConnect,
      disconnect: () => {},
      getPrimaryServices: async () => [{ uuid: service, getCharacteristics: async () => characteristics }],
    };
    return Object.assign(device, { id: name, name, gatt });
  };
  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice }, configurable: true });
}

/** Gives the page a Web Bluetooth whose one device is a computer in software, from its next load on. */
export async function attachRadio(page: Page, device: VirtualDevice): Promise<Radio> {
  const radio: Radio = { device, onWrite: () => 'answer' };
  let answers: number[][] = [];
  let takeWrite = (_packet: Uint8Array, _uuid: string): void => {};
  const bridge: Bridge = {
    async radioConnect() {
      const { advertisedName, profile } = radio.device;
      takeWrite = radio.device.start((packet) => answers.push(Array.from(packet)));
      return {
        name: advertisedName,
        service: profile.service,
        uuids: [...(profile.write ?? []), ...(profile.notify ?? [])],
      };
    },
    async radioWrite(bytes) {
      const effect = radio.onWrite(bytes);
      if (effect === 'hang') return new Promise(() => {});
      if (effect === 'drop link') return null;
      answers = [];
      takeWrite(Uint8Array.from(bytes), '');
      return answers;
    },
  };
  for (const [name, call] of Object.entries(bridge)) await page.exposeFunction(name, call);
  await page.addInitScript(installWebBluetooth);
  return radio;
}
