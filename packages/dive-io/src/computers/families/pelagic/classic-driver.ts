import { bigEndianBytes, byteSum } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type Session, type SessionContext, visitNewDives } from '../../family.ts';
import { isInRing, RemoteMemory, ringDistance, ringSize, type Transport } from '../../transport/index.ts';
import { ClassicLink } from './classic-link.ts';
import { type LogbookSpan, listNewDives } from './logbook.ts';
import { HIGH_MEMORY, type MemoryMap, ROW_BYTES } from './memory-maps.ts';
import { readAdvertisedName } from './models.ts';

export const COMMAND = {
  version: 0x84,
  unlock: 0xe5,
  read16: 0xb1,
  read128: 0xb4,
  read256: 0xb8,
  readHigh: 0xf6,
  leave: 0x6a,
};
export const ADDRESS = { oldestEntry: 0x44, newestEntry: 0x46 };

const LEAVE = [COMMAND.leave, 0x05, 0xa5, 0x00];
const VERSION_BYTES = 16;
const READS_PER_UNLOCK = 50;
const BLANK = 0xffff;

export async function connectClassic(transport: Transport, { advertisedName }: SessionContext): Promise<Session> {
  const { model, serial } = readAdvertisedName(advertisedName);
  const map = model.memory;
  const link = new ClassicLink(transport);

  async function unlock(): Promise<void> {
    const digits = Uint8Array.from(serial, Number);
    await link.fetch([COMMAND.version], VERSION_BYTES, 1);
    await link.command([COMMAND.unlock, ...digits, 0, 0, byteSum(digits)]);
  }

  let reads = 0;
  const memory = new RemoteMemory(map.readBytes, async (address) => {
    if (model.relocks && ++reads % READS_PER_UNLOCK === 0) await unlock();
    return link.fetch(readRequest(address, map.readBytes), map.readBytes, map.readBytes === ROW_BYTES ? 1 : 2);
  });

  await unlock();
  return {
    serial,
    walk: async (known, visit) =>
      visitNewDives(await listNewDives(memory, map, await readSpan(memory, map), known), known, visit),
    leave: () => link.command(LEAVE),
  };
}

function readRequest(address: number, size: number): number[] {
  if (address >= HIGH_MEMORY.start) {
    return [COMMAND.readHigh, ...bigEndianBytes((address - HIGH_MEMORY.start) / HIGH_MEMORY.pageBytes, 2)];
  }
  const larger = size === 128 ? COMMAND.read128 : COMMAND.read256;
  return [size === ROW_BYTES ? COMMAND.read16 : larger, ...bigEndianBytes(address / ROW_BYTES, 2)];
}

async function readSpan(memory: RemoteMemory, { logbook, entryBytes }: MemoryMap): Promise<LogbookSpan> {
  const oldest = (await memory.read(ADDRESS.oldestEntry, 2)).u16(0);
  const newest = (await memory.read(ADDRESS.newestEntry, 2)).u16(0);
  if (newest === BLANK) return { newest, count: 0, direction: -1 };
  ensure(isInRing(logbook, newest), 'protocol', 'its log points outside its memory');
  const bytes = isInRing(logbook, oldest) ? ringDistance(logbook, oldest, newest) + entryBytes : ringSize(logbook);
  return { newest, count: Math.floor(bytes / entryBytes), direction: -1 };
}
