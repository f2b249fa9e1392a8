import {
  bigEndian,
  bigEndianBytes,
  byteSum,
  crc16Ccitt,
  fromHex,
  join,
  littleEndian,
  split,
  textBytes,
  toHex,
  zeros,
} from '../binary/index.ts';
import { ADDRESS, COMMAND as CLASSIC } from '../families/pelagic/classic-driver.ts';
import { ACCEPTED, PACKET, REFUSED } from '../families/pelagic/classic-link.ts';
import { pelagicClassic, pelagicNew } from '../families/pelagic/index.ts';
import { HIGH_MEMORY } from '../families/pelagic/memory-maps.ts';
import { PELAGIC_MODELS, type PelagicModel } from '../families/pelagic/models.ts';
import { ACCESS_COMMAND } from '../families/pelagic/new-access.ts';
import { COMMAND, MAP } from '../families/pelagic/new-driver.ts';
import { decodePacket, encodePacket, FLAG, STATUS } from '../families/pelagic/new-link.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import { wrapInRing } from '../transport/index.ts';
import { block, type FakeComputer, FakeMemory, le, profileOf, unexpected } from './fake-computer.ts';
import { encodePelagicDive, PELAGIC_INTERVAL_S } from './pelagic-dive.ts';

export const FAKE_PIN = '047110';
export const FAKE_ACCESS_CODE = '000102030405060708090a0b0c0d0e0f';

const SERIAL = '004711';
const READS_UNTIL_LOCKED = 50;

export function requirePelagicModel(name: string): PelagicModel {
  const model = PELAGIC_MODELS.find((each) => each.name === name);
  if (!model) throw new Error(`${name} is not a Pelagic model`);
  return model;
}

export function makeClassicDevice(model: PelagicModel, memory: FakeMemory): VirtualDevice {
  const readSizes: Record<number, number> = {
    [CLASSIC.read16]: 16,
    [CLASSIC.read128]: 128,
    [CLASSIC.read256]: 256,
    [CLASSIC.readHigh]: 256,
  };
  const summed = (data: Uint8Array): Uint8Array =>
    join([[ACCEPTED], data, le(byteSum(data), data.length < 128 ? 1 : 2)]);
  return {
    advertisedName: model.prefixes[0] + SERIAL,
    profile: profileOf(pelagicClassic),
    start(notify) {
      let readsLeft = 0;
      function answer(request: Uint8Array): ArrayLike<number> {
        const [command = 0] = request;
        if (command === CLASSIC.version) return summed(textBytes('FAKEUNIT 1A 0002+'));
        if (command === CLASSIC.leave) return [REFUSED];
        if (command === CLASSIC.unlock) {
          readsLeft = model.relocks ? READS_UNTIL_LOCKED : Number.POSITIVE_INFINITY;
          return [ACCEPTED];
        }
        const number = bigEndian(request).u16(1);
        const address = command === CLASSIC.readHigh ? HIGH_MEMORY.start + number * 256 : number * 16;
        return readsLeft-- > 0 ? summed(memory.read(address, readSizes[command] ?? unexpected(command))) : [REFUSED];
      }
      return (packet) => {
        const pieces = split(Uint8Array.from(answer(packet.subarray(PACKET.headerBytes))), 16);
        for (const [index, piece] of pieces.entries()) {
          const status = PACKET.reply + (index < pieces.length - 1 ? PACKET.more : 0) + (index % 32);
          notify([PACKET.marker, status, packet[2] ?? 0, piece.length, ...piece]);
        }
      };
    },
  };
}

export function makeNewDevice(
  model: PelagicModel,
  memory: FakeMemory,
  entryCount: number,
  pin = FAKE_PIN,
): VirtualDevice {
  const { logbook, profiles, entryBytes } = model.memory;
  const table = (fields: Record<number, number[]>): Uint8Array => {
    const content = block(254, fields);
    return join([content, bigEndianBytes(crc16Ccitt(content), 2)]);
  };
  const map = table({
    [MAP.logbookFirst]: le(logbook.start, 4),
    [MAP.logbookLast]: le(logbook.end - 1, 4),
    [MAP.usedFrom]: le(logbook.start, 4),
    [MAP.usedTo]: le(logbook.start + entryCount * entryBytes - (model.kind === 'i330R' ? 1 : 0), 4),
    [MAP.profilesFirst]: le(profiles.start, 4),
    [MAP.profilesLast]: le(profiles.end - 1, 4),
  });

  function answer(flag: number, command: number, payload: Uint8Array): [status: number, data?: ArrayLike<number>] {
    switch (command) {
      case ACCESS_COMMAND.access:
        if (flag === FLAG.first) return [STATUS.ready];
        return [toHex(payload) === FAKE_ACCESS_CODE ? STATUS.done : STATUS.refused];
      case ACCESS_COMMAND.pin:
        if (flag === FLAG.first) return [STATUS.ready];
        return payload.join('') === pin ? [STATUS.done, fromHex(FAKE_ACCESS_CODE)] : [STATUS.refused];
      case COMMAND.wake:
        return [STATUS.done, zeros(16)];
      case COMMAND.signIn:
        return [STATUS.ready];
      case COMMAND.calibration:
        return [STATUS.done, table({})];
      case COMMAND.memoryMap:
        return [STATUS.done, map];
      case COMMAND.read:
        return [STATUS.done, memory.read(littleEndian(payload).u32(0), littleEndian(payload).u32(4))];
      default:
        return unexpected(command);
    }
  }

  return {
    advertisedName: model.prefixes[0] + SERIAL,
    profile: profileOf(pelagicNew),
    start: (notify) => (packet) => {
      const { flag, command, payload: args } = decodePacket(packet);
      const [status, data = []] = answer(flag, command, args);
      for (const payload of split(Uint8Array.from(data), 224))
        notify(encodePacket({ flag: FLAG.second, command, payload }));
      notify(encodePacket({ flag: FLAG.closing, command, payload: [status, 0] }));
    },
  };
}

/** Its first profile wraps round the end of the ring, and so does a classic logbook. */
export function fakePelagic(name: string): FakeComputer {
  const model = requirePelagicModel(name);
  const { logbook, profiles, entryBytes } = model.memory;
  const pageBytes = profiles.start === HIGH_MEMORY.start ? 256 : 16;
  return {
    model: name,
    intervalS: PELAGIC_INTERVAL_S,
    hasChecksums: true,
    load(plans) {
      const memory = new FakeMemory();
      let start = profiles.end - pageBytes;
      const raws = plans.map((plan) => {
        const raw = encodePelagicDive(plan, model, { start });
        const end = memory.write(start, raw.subarray(entryBytes), profiles);
        start = wrapInRing(profiles, Math.ceil(end / pageBytes) * pageBytes);
        return raw;
      });
      const entries = raws.map((raw) => raw.subarray(0, entryBytes));
      if (model.kind) {
        memory.write(logbook.start, join(model.kind === 'i330R' ? entries.reverse() : entries));
        return { raws, device: makeNewDevice(model, memory, raws.length) };
      }
      const oldest = logbook.end - entryBytes;
      const newest = wrapInRing(logbook, memory.write(oldest, join(entries), logbook) - entryBytes);
      if (raws.length > 0) memory.write(ADDRESS.oldestEntry, [...le(oldest), ...le(newest)]);
      return { raws, device: makeClassicDevice(model, memory) };
    },
  };
}
