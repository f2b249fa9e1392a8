import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { requireModel } from '@scuba-social/dive-io/computers';
import {
  DownloadRig,
  FakeMemory,
  fromHex,
  makeBlueLinkDevice,
  makeClassicDevice,
  makeNewDevice,
  profileOf,
  requirePelagicModel,
  toHex,
  type VirtualDevice,
} from '@scuba-social/dive-io/computers/testing';
import type { Outcome } from './check.ts';
import { listComputerFiles, readJson } from './computer-files.ts';
import { EXPECTED_SUFFIX } from './expected-dives.ts';

interface Packet {
  dir: 'write' | 'notify' | 'read';
  hex: string;
  uuid?: string;
}

interface ExpectedDownload {
  model: string;
  advertisedName: string;
  serialNumber: number;
  knownFingerprintHex: string | null;
  /** Newest first. */
  dives: { file: string; fingerprintHex: string }[];
  /** Given where the driver reads memory, in any order that it likes. */
  memory?: { address: number; hex: string }[];
  pin?: string;
}

/** The name under which the recorded sessions greeted the computer. */
const RECORDED_CLIENT = 'libdivecomputer';

/** Answers each recorded write with the notifications that followed it. `unsent` is what the driver has yet to write. */
function replay(
  transcript: Packet[],
  expected: ExpectedDownload,
  faults: string[],
): { device: VirtualDevice; unsent: Packet[] } {
  const profile = { write: ['write'], notify: ['notify'], ...profileOf(requireModel(expected.model).family) };
  const reads = transcript.filter(({ dir }) => dir === 'read');
  const unsent = transcript.filter(({ dir }) => dir !== 'read');
  const device: VirtualDevice = {
    advertisedName: expected.advertisedName,
    profile,
    readable: Object.fromEntries(reads.map(({ uuid, hex }) => [uuid, fromHex(hex)])),
    start: (notify) => (packet, uuid) => {
      if (uuid === profile.credits?.write) return;
      const recorded = unsent.shift()?.hex;
      if (toHex(packet) !== recorded) faults.push(`wrote ${toHex(packet)}, expected ${recorded ?? 'nothing'}`);
      while (unsent[0]?.dir === 'notify') notify(fromHex(unsent.shift()?.hex ?? ''));
    },
  };
  return { device, unsent };
}

function serveMemory({ model: name, memory: contents = [], dives, pin }: ExpectedDownload): VirtualDevice {
  const memory = new FakeMemory();
  for (const { address, hex } of contents) memory.write(address, fromHex(hex));
  if (requireModel(name).family.id === 'mares') return makeBlueLinkDevice(name.replace('Mares ', ''), memory);
  const model = requirePelagicModel(name);
  return model.kind ? makeNewDevice(model, memory, dives.length, pin) : makeClassicDevice(model, memory);
}

/** Follows the transcript for as long as the driver's writes are the recorded ones, and serves memory from there on. */
function replayThenServe(transcript: Packet[], expected: ExpectedDownload): VirtualDevice {
  const { device, unsent } = replay(transcript, expected, []);
  return {
    ...device,
    start(notify) {
      let isFollowing = true;
      const follow = device.start(notify);
      const serve = serveMemory(expected).start((packet) => isFollowing || notify(packet));
      return (packet, uuid) => {
        isFollowing &&= toHex(packet) === unsent[0]?.hex;
        if (isFollowing) follow(packet, uuid);
        serve(packet, uuid);
      };
    },
  };
}

async function findFaults(path: string): Promise<string[]> {
  const transcript = await readJson<Packet[]>(path);
  const expected = await readJson<ExpectedDownload>(path.replace(/\.json$/, EXPECTED_SUFFIX));
  const faults: string[] = [];
  const { device, unsent } = expected.memory
    ? { device: replayThenServe(transcript, expected), unsent: [] }
    : replay(transcript, expected, faults);

  const rig = new DownloadRig();
  rig.fingerprint = expected.knownFingerprintHex;
  const { family } = requireModel(expected.model);
  const result = await rig.download(device, { clientName: RECORDED_CLIENT, pin: expected.pin });
  faults.push(...result.failures);
  if (unsent.length > 0) faults.push(`${unsent.length} recorded packets were not reached`);
  if (requireModel(result.model).family !== family) faults.push(`took it for a ${result.model}`);
  const serials = [Number(result.serial.split('-').at(-1)), Number.parseInt(result.serial, 16)];
  if (!serials.includes(expected.serialNumber)) faults.push(`serial is ${result.serial}`);
  if (rig.fingerprint !== (expected.dives[0]?.fingerprintHex ?? expected.knownFingerprintHex))
    faults.push(`fingerprint is ${rig.fingerprint}`);

  const dives = family.order === 'newest-first' ? [...rig.dives] : [...rig.dives].reverse();
  if (dives.length !== expected.dives.length)
    return [...faults, `${dives.length} dives, expected ${expected.dives.length}`];
  for (const [index, { file, fingerprintHex }] of expected.dives.entries()) {
    const [key, raw] = dives[index] ?? [];
    const bytes = await readFile(join(dirname(path), file));
    if (!key?.startsWith(fingerprintHex) || !raw || !bytes.equals(raw)) faults.push(`dive ${index + 1} is not ${file}`);
  }
  return faults;
}

/** Every recorded download under `computers/`, through its driver. */
export default async function* checkTranscripts(folder: string): AsyncIterable<Outcome> {
  for (const { name, path } of await listComputerFiles(folder, '.simulated.json')) {
    yield { name, faults: await findFaults(path).catch((error) => [String(error)]) };
  }
}
