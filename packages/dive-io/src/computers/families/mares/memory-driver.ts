import { littleEndianBytes, toHex } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import type { Session } from '../../family.ts';
import { isInRing, RemoteMemory, type Ring, ringSize } from '../../transport/index.ts';
import { COMMAND, type MaresLink } from './link.ts';
import { DATE_BYTES, LENGTH_BYTES, type MemoryModel, readTrailer } from './memory-layouts.ts';

export const ADDRESS = { serial: 0x0c, endOfNewest: 0x2001, otherEndOfNewest: 0x3001 };
const PAGE_BYTES = 256;
const NO_DIVES = 0xffffffff;

export async function openMemory(link: MaresLink, model: MemoryModel): Promise<Session> {
  const memory = new RemoteMemory(PAGE_BYTES, async (address) => {
    const args = [...littleEndianBytes(address, 4), ...littleEndianBytes(PAGE_BYTES, 4)];
    return (await link.request({ command: COMMAND.read, args, size: PAGE_BYTES })).bytes;
  });
  const ring = await readRing(link, model);
  return {
    serial: String((await memory.read(ADDRESS.serial, 4)).u32(0)),
    // Dives lie back to back and end in their trailer, so they are found backwards.
    async walk(known, visit) {
      const newestEnd = await findEndOfNewest(memory, ring);
      if (newestEnd === null) return;
      const { trailerBytes } = model.usual;
      for (let walked = 0; ; ) {
        const end = newestEnd - walked;
        const trailer = readTrailer(await memory.readRing(ring, end - trailerBytes, trailerBytes), model);
        if (!trailer) return;
        const { diveBytes, fields, layout } = trailer;
        const fingerprint = toHex(fields.slice(layout.date, DATE_BYTES).bytes);
        walked += diveBytes;
        if (fingerprint === known || walked > ringSize(ring)) return;
        if ((await memory.readRing(ring, end - diveBytes, LENGTH_BYTES)).u32(0) !== diveBytes) return;
        const fetch = async (): Promise<Uint8Array> => (await memory.readRing(ring, end - diveBytes, diveBytes)).bytes;
        await visit({ fingerprint, fetch }, null);
      }
    },
  };
}

async function readRing(link: MaresLink, { ring, largerRing }: MemoryModel): Promise<Ring> {
  if (!largerRing) return ring;
  const size = (await link.request({ command: COMMAND.memorySize, size: 4 })).u32(0);
  return size > ring.end ? largerRing : ring;
}

async function findEndOfNewest(memory: RemoteMemory, ring: Ring): Promise<number | null> {
  const first = (await memory.read(ADDRESS.endOfNewest, 4)).u32(0);
  if (isInRing(ring, first)) return first;
  const second = (await memory.read(ADDRESS.otherEndOfNewest, 4)).u32(0);
  if (second === NO_DIVES) return null;
  ensure(isInRing(ring, second), 'protocol', 'its log points outside its memory');
  return second;
}
