import { join, toHex } from '../../binary/index.ts';
import { ComputerError } from '../../computer-error.ts';
import type { FoundDive } from '../../family.ts';
import { type RemoteMemory, ringDistance, ringSize } from '../../transport/index.ts';
import type { MemoryMap } from './memory-maps.ts';

/** The entries in use: the address of the newest, and the direction in which the older ones lie. */
export interface LogbookSpan {
  newest: number;
  count: number;
  direction: 1 | -1;
}

/** Newest first, up to the known dive. The logbook outlasts the profiles, so it also ends where they are overwritten. */
export async function listNewDives(
  memory: RemoteMemory,
  map: MemoryMap,
  span: LogbookSpan,
  known: string | null,
): Promise<FoundDive[]> {
  const dives: FoundDive[] = [];
  let room = ringSize(map.profiles);
  let newerStart: number | null = null;
  for (let index = 0; index < span.count; index++) {
    const address = span.newest + span.direction * index * map.entryBytes;
    const entry = await memory.readRing(map.logbook, address, map.entryBytes);
    if (entry.isAll(0xff)) continue;
    const fingerprint = toHex(entry.bytes);
    if (fingerprint === known) break;

    const place = map.locate(entry);
    if (place) {
      const gap = newerStart === null ? 0 : ringDistance(map.profiles, place.start + place.spanBytes, newerStart);
      room -= place.spanBytes + gap;
      if (room < 0) break;
      newerStart = place.start;
    }
    const fetch = async (): Promise<Uint8Array> => {
      if (!place) throw new ComputerError('gone', 'its entry points outside the memory');
      return join([entry.bytes, (await memory.readRing(map.profiles, place.start, place.bytes)).bytes]);
    };
    dives.push({ fingerprint, fetch });
  }
  return dives;
}
