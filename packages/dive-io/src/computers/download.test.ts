import { describe, expect, test } from 'vitest';
import { ComputerError } from './computer-error.ts';
import { makeShearwaterDevice } from './simulator/shearwater-device.ts';
import { fakeCressi } from './testing/fake-cressi.ts';
import { fakeOstcSport } from './testing/fake-ostc.ts';
import { FAKE_ACCESS_CODE } from './testing/fake-pelagic.ts';
import { fakeShearwater, PERDIX_AI } from './testing/fake-shearwater.ts';
import {
  contentsOf,
  DownloadRig,
  describeFake,
  FAKE_PROTOCOLS,
  FAKE_VARIANTS,
  type Fault,
  fakePelagic,
  planDives,
} from './testing/index.ts';

const shortDives = (count: number) => planDives(count).map((plan) => ({ ...plan, durationS: 60 }));
const named = (fakes: typeof FAKE_VARIANTS) => fakes.map((fake) => [describeFake(fake), fake] as const);
const failureOf = (download: Promise<unknown>) =>
  download.then(
    () => null,
    (error) => (error instanceof ComputerError ? error.failure : Promise.reject(error)),
  );

describe.each(named(FAKE_VARIANTS))('%s', (_name, fake) => {
  test('gives all its dives, then none, then only the new ones, then all again on request', async () => {
    const plans = planDives(5);
    const rig = new DownloadRig();
    const { device, raws } = fake.load(plans);

    expect(await rig.download(fake.load([]).device)).toMatchObject({ fetched: 0 });
    expect(await rig.download(fake.load(plans.slice(0, 3)).device)).toMatchObject({
      model: fake.model,
      fetched: 3,
      failures: [],
    });
    expect(await rig.download(fake.load(plans.slice(0, 3)).device)).toMatchObject({ fetched: 0 });
    // The fingerprint alone must be enough.
    rig.dives.clear();
    await rig.download(device);
    expect(rig.contents).toEqual(contentsOf(raws.slice(3)));
    await rig.download(device, { everything: true });
    expect(rig.contents).toEqual(contentsOf(raws));
  });
});

describe.each(named(FAKE_PROTOCOLS))('%s', (_name, fake) => {
  const { device, raws } = fake.load(shortDives(2));

  async function atEveryPacket(check: (packet: number, rig: DownloadRig) => Promise<void>, step = 1) {
    const clean = new DownloadRig();
    await clean.download(device);
    for (let packet = 0; packet < clean.packets; packet += step) await check(packet, new DownloadRig());
  }

  async function expectCleanRetry(rig: DownloadRig) {
    expect(rig.isConnected).toBe(false);
    await rig.download(device);
    expect([rig.contents, rig.puts]).toEqual([contentsOf(raws), raws.length]);
  }

  test.each([
    ['a dropped link', 'drop link', 'disconnected'],
    ['silence', 'lose', 'timeout'],
  ] as const)('%s at any packet is an error, and a retry loses and doubles nothing', (_what, effect, expected) =>
    atEveryPacket(async (at, rig) => {
      const fault: Fault = (index, packet) => (index >= at ? effect : packet);
      let reported: string[] = [];
      const download = rig.download(device, { fault }).then(({ failures }) => (reported = failures));
      const failure = await failureOf(download);
      if (failure) expect(failure).toBe(expected);
      else expect(rig.dives.size + reported.length).toBe(raws.length);
      await expectCleanRetry(rig);
    }),
  );

  test('cancelling midway ends the session, and a retry loses and doubles nothing', () =>
    atEveryPacket(async (at, rig) => {
      const controller = new AbortController();
      const fault: Fault = (index, packet) => {
        if (index === at) controller.abort();
        return packet;
      };
      expect(await failureOf(rig.download(device, { fault, signal: controller.signal }))).toBe('cancelled');
      await expectCleanRetry(rig);
    }, 7));

  const garble =
    (at: number): Fault =>
    (index, packet, direction) =>
      index === at && direction === 'notify'
        ? packet.map((byte, place) => (place === at % packet.length ? byte ^ 0x10 : byte))
        : packet;

  if (fake.hasChecksums)
    test('a wrong checksum in any packet never lets a wrong byte in', () =>
      atEveryPacket(async (at, rig) => {
        expect([null, 'protocol', 'timeout']).toContain(await failureOf(rig.download(device, { fault: garble(at) })));
        await expectCleanRetry(rig);
      }));
  else
    test('a garbled packet crashes nothing, and downloading all again mends it', () =>
      atEveryPacket(async (at, rig) => {
        await failureOf(rig.download(device, { fault: garble(at) }));
        await rig.download(device, { everything: true });
        expect(rig.contents).toEqual(expect.arrayContaining(contentsOf(raws)));
      }));

  test('follows a long list over its pages', async () => {
    const long = fake.load(shortDives(120));
    const rig = new DownloadRig();
    await rig.download(long.device);
    expect(rig.contents).toEqual(contentsOf(long.raws));
  });
});

test('five dives, the link drops after two: the retry fetches the other three', async () => {
  const { device, raws } = fakeShearwater.load(planDives(5));
  const rig = new DownloadRig();
  const fault: Fault = (_index, packet) => (rig.dives.size === 2 ? 'drop link' : packet);

  await expect(rig.download(device, { fault })).rejects.toThrow('The connection to the computer was lost');
  expect(rig.fingerprint).toBeNull();

  expect(await rig.download(device)).toMatchObject({ fetched: 3 });
  expect(rig.contents).toEqual(contentsOf(raws));
});

test('the fingerprint stays when the inbox cannot store a dive', async () => {
  const rig = new DownloadRig();
  rig.put = () => Promise.reject(new Error('Storage is full'));
  await expect(rig.download(fakeShearwater.load(planDives(2)).device)).rejects.toThrow('Storage is full');
  expect(rig.fingerprint).toBeNull();
});

test('reports progress dive by dive', async () => {
  const seen = new Set<string>();
  const { device } = fakeShearwater.load(shortDives(2));
  await new DownloadRig().download(device, { onProgress: ({ done, total }) => seen.add(`${done}/${total}`) });
  expect([...seen]).toEqual(['0/2', '1/2', '2/2']);
});

test('a dive with a wrong checksum is reported, the rest go on, and the next download asks for it again', async () => {
  const { device, raws } = fakeCressi(2).load(planDives(3));
  const rig = new DownloadRig();
  let isSecondDive = false;
  const fault: Fault = (_index, packet, direction) => {
    const spoil = isSecondDive;
    isSecondDive = direction === 'write' && packet[2] === 2;
    return spoil ? packet.map((byte, place) => (place === 40 ? byte ^ 1 : byte)) : packet;
  };

  expect(await rig.download(device, { fault })).toMatchObject({
    fetched: 2,
    failures: ['The data is damaged. (wrong checksum)'],
  });
  expect(await rig.download(device)).toMatchObject({ fetched: 1, failures: [] });
  expect(rig.contents).toEqual(contentsOf(raws));
});

test('an OSTC that loses a notification is asked for the dive again', async () => {
  const { device, raws } = fakeOstcSport.load(planDives(1));
  const rig = new DownloadRig();
  await rig.download(device, { fault: (index, packet) => (index === 240 ? 'lose' : packet) });
  expect(rig.contents).toEqual(contentsOf(raws));
});

test('a Shearwater that no longer holds one dive gives the others, and one that refuses all is at fault', async () => {
  const { raws } = fakeShearwater.load(shortDives(3));
  expect(await new DownloadRig().download(makeShearwaterDevice(PERDIX_AI, raws, raws.slice(1, 2)))).toMatchObject({
    fetched: 2,
    failures: ['The computer no longer holds this dive.'],
  });
  await expect(new DownloadRig().download(makeShearwaterDevice(PERDIX_AI, raws, raws))).rejects.toThrow(
    'refuses to send any dive',
  );
});

test('a Pelagic logbook ends where its profiles have been overwritten', async () => {
  const { device, raws } = fakePelagic('Aqualung i300C').load(planDives(45));
  const rig = new DownloadRig();
  const { fetched } = await rig.download(device);
  expect(fetched).toBeGreaterThan(30);
  expect(fetched).toBeLessThan(45);
  expect(rig.contents).toEqual(contentsOf(raws.slice(-fetched)));
});

test("a device with a computer's name but not its service is sent nothing", async () => {
  const rig = new DownloadRig();
  const download = rig.download({ ...fakeShearwater.load([]).device, advertisedName: 'G2' });
  expect([await failureOf(download), rig.packets, rig.isConnected]).toEqual(['unsupported', 0, false]);
});

describe('a computer with a PIN', () => {
  const { device } = fakePelagic('Apeks DSX').load(shortDives(1));

  test('asks for it once, and again only when the stored code is refused', async () => {
    const rig = new DownloadRig();
    await rig.download(device);
    await expect(rig.download(device, { pin: 'never asked' })).resolves.toBeDefined();
    rig.accessCode = 'ff'.repeat(16);
    await rig.download(device);
    expect(rig.accessCode).toBe(FAKE_ACCESS_CODE);
  });

  test('gives up after three wrong ones', async () => {
    const attempts: number[] = [];
    const askPin = async (attempt: number) => String(attempts.push(attempt));
    const pairing = { accessCode: null, askPin, keepAccessCode: async () => {} };
    expect(await failureOf(new DownloadRig().download(device, { pairing }))).toBe('pin_refused');
    expect(attempts).toEqual([1, 2, 3]);
  });

  test('can be cancelled while it waits for the diver', async () => {
    const controller = new AbortController();
    const askPin = () => new Promise<string>(() => controller.abort());
    const pairing = { accessCode: null, askPin, keepAccessCode: async () => {} };
    expect(await failureOf(new DownloadRig().download(device, { pairing, signal: controller.signal }))).toBe(
      'cancelled',
    );
  });
});
