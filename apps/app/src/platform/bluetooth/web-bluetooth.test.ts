import {
  contentsOf,
  describeFake,
  FAKE_PROTOCOLS,
  fakePelagic,
  planDives,
} from '@scuba-social/dive-io/computers/testing';
import { beforeEach, expect, test, vi } from 'vitest';
import { bluetooth } from './bluetooth.web.ts';
import { downloadOver } from './testing/download-over.ts';
import { FakeDevice, FakeWebBluetooth } from './testing/fake-web-bluetooth.ts';
import type { FoundDevice } from './types.ts';

const options = { signal: new AbortController().signal, needsBond: false };
const { device: i330r } = fakePelagic('Aqualung i330R').load(planDives(2));
let browser: FakeWebBluetooth;

beforeEach(() => {
  browser = new FakeWebBluetooth();
  vi.stubGlobal('navigator', { bluetooth: browser });
});

async function search() {
  const found: FoundDevice[] = [];
  await bluetooth.search((device) => found.push(device), options.signal);
  return found;
}

test.each(FAKE_PROTOCOLS.map((fake) => [describeFake(fake), fake] as const))(
  'finds and downloads a %s',
  async (_name, fake) => {
    const { device, raws } = fake.load(planDives(3));
    browser.device = new FakeDevice(device);
    const [found] = await search();

    expect(await downloadOver(await bluetooth.connect(found as FoundDevice, options), device)).toEqual(
      contentsOf(raws),
    );
    expect([browser.choosersOpened, browser.device.link]).toEqual([1, null]);
  },
);

test('a computer remembered from an earlier visit is picked once more, by its name', async () => {
  browser.device = new FakeDevice(i330r);
  const remembered = { id: 'from an earlier visit', name: i330r.advertisedName };
  await downloadOver(await bluetooth.connect(remembered, options), i330r);
  await downloadOver(await bluetooth.connect(remembered, options), i330r);
  expect(browser.choosersOpened).toBe(1);
});

test('a computer that goes away is a lost connection', async () => {
  browser.device = new FakeDevice(i330r);
  const connection = await bluetooth.connect({ id: browser.device.id, name: i330r.advertisedName }, options);
  const download = downloadOver(connection, i330r, { onProgress: browser.device.gatt.disconnect });
  await expect(download).rejects.toMatchObject({ failure: 'disconnected' });
});

test('closing the chooser finds nothing, and is no error', async () => {
  expect(await search()).toEqual([]);
  await expect(bluetooth.connect({ id: 'old', name: 'Teric' }, options)).rejects.toMatchObject({
    failure: 'cancelled',
  });
});

test('names the problem when there is no adapter, no permission or no Web Bluetooth', async () => {
  browser.hasAdapter = false;
  await expect(search()).rejects.toMatchObject({ problem: 'off' });
  browser.refusal = new DOMException('Access to the feature is disallowed.', 'SecurityError');
  await expect(search()).rejects.toMatchObject({ problem: 'denied' });
  browser.refusal = new DOMException('User or their enterprise policy has disabled Web Bluetooth.', 'NotFoundError');
  await expect(search()).rejects.toMatchObject({ problem: 'denied' });
  vi.stubGlobal('navigator', {});
  await expect(search()).rejects.toMatchObject({ problem: 'unsupported' });
});
