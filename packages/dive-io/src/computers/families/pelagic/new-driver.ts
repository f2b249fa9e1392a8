import { type ByteView, bigEndian, crc16Ccitt, littleEndian, littleEndianBytes, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type Session, type SessionContext, visitNewDives } from '../../family.ts';
import { RemoteMemory, ringDistance, ringSize, type Transport } from '../../transport/index.ts';
import { type LogbookSpan, listNewDives } from './logbook.ts';
import { type PelagicModel, readAdvertisedName } from './models.ts';
import { gainAccess } from './new-access.ts';
import { demand, FLAG, STATUS } from './new-link.ts';

export const COMMAND = { wake: 0x22, signIn: 0x97, calibration: 0x27, memoryMap: 0x2f, read: 0x0d };
export const MAP = {
  logbookFirst: 0x50,
  logbookLast: 0x54,
  usedFrom: 0x58,
  usedTo: 0x5c,
  profilesFirst: 0x70,
  profilesLast: 0x74,
};

const WAKE = { payload: [0, 0, 0, 0, 0x0c, 0, 0, 0, 0], replyBytes: 16 };
const SIGN_IN_KEYS = { i330R: [0x37, 0x30, 0x31, 0x55], DSX: [0xff, 0xff, 0xff, 0xff] };
const CALIBRATION_PAYLOAD = [0, 0, 0, 0, 0, 1, 0, 0, 0];
const TABLE = { bytes: 256, crc: 254 };

export async function connectNew(transport: Transport, { advertisedName, pairing }: SessionContext): Promise<Session> {
  const { model, serial } = readAdvertisedName(advertisedName);
  const map = model.memory;
  const ask = (command: number, payload: number[], size: number, status = STATUS.done): Promise<Uint8Array> =>
    demand(transport, { flag: FLAG.first, command, payload }, size, status);

  async function readTable(command: number, payload: number[]): Promise<ByteView> {
    const table = await ask(command, payload, TABLE.bytes);
    ensure(crc16Ccitt(table.subarray(0, TABLE.crc)) === bigEndian(table).u16(TABLE.crc), 'protocol', 'wrong checksum');
    return littleEndian(table);
  }

  await gainAccess(transport, pairing);
  await ask(COMMAND.wake, WAKE.payload, WAKE.replyBytes);
  await ask(COMMAND.signIn, [...SIGN_IN_KEYS[model.kind ?? 'i330R'], ...zeros(5)], 0, STATUS.ready);
  await readTable(COMMAND.calibration, CALIBRATION_PAYLOAD);
  const span = readSpan(await readTable(COMMAND.memoryMap, zeros(9)), model);

  const memory = new RemoteMemory(map.readBytes, (address) => {
    const payload = [...littleEndianBytes(address, 4), ...littleEndianBytes(map.readBytes, 4), 0];
    return demand(transport, { flag: FLAG.read, command: COMMAND.read, payload }, map.readBytes, STATUS.done);
  });
  return {
    serial,
    walk: async (known, visit) => visitNewDives(await listNewDives(memory, map, span, known), known, visit),
  };
}

function readSpan(table: ByteView, { kind, memory: { logbook, profiles, entryBytes } }: PelagicModel): LogbookSpan {
  const isAsKnown =
    table.u32(MAP.logbookFirst) === logbook.start &&
    table.u32(MAP.logbookLast) === logbook.end - 1 &&
    table.u32(MAP.profilesFirst) === profiles.start &&
    table.u32(MAP.profilesLast) === profiles.end - 1;
  ensure(isAsKnown, 'unsupported', 'its memory has an unknown layout');

  const [from, to] = [table.u32(MAP.usedFrom), table.u32(MAP.usedTo)];
  const entriesIn = (bytes: number): number => Math.floor(Math.min(bytes, ringSize(logbook)) / entryBytes);
  if (kind === 'i330R') return { newest: logbook.start, count: entriesIn(to + 1 - logbook.start), direction: 1 };
  const count = entriesIn(to >= from ? to - from : ringDistance(logbook, from, to));
  return { newest: to - entryBytes, count, direction: -1 };
}
