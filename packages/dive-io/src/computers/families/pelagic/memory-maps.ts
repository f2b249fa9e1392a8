import { type ByteView, bits } from '../../binary/index.ts';
import { isInRing, type Ring, ringDistance } from '../../transport/index.ts';

/** Where a profile lies. It takes up `spanBytes` of the ring, of which the first `bytes` are used. */
export interface ProfilePlace {
  start: number;
  spanBytes: number;
  bytes: number;
}

export interface MemoryMap {
  logbook: Ring;
  entryBytes: number;
  profiles: Ring;
  /** How much one read fetches. */
  readBytes: number;
  /** Null when the entry points outside the ring. */
  locate(entry: ByteView): ProfilePlace | null;
}

/** The large memories keep their profiles from here up, in larger pages. */
export const HIGH_MEMORY = { start: 0x40000, pageBytes: 256 };
export const ROW_BYTES = 16;

const CLASSIC_ENTRY = { packedFirstPage: 5, firstPage: 4, lastPage: 6, rowCount: 12 };
const NEW_ENTRY = { start: 8, end: 12 };
const PACKED_PAGE_BITS = 12;

/** A classic entry names the first and the last page of its profile. */
function classicMap(map: Omit<MemoryMap, 'locate'>, pageBits: number): MemoryMap {
  const isPacked = pageBits === PACKED_PAGE_BITS;
  const isHigh = map.profiles.start === HIGH_MEMORY.start;
  const { start: base, pageBytes } = isHigh ? HIGH_MEMORY : { start: 0, pageBytes: ROW_BYTES };
  const toAddress = (page: number): number => base + bits(page, 0, pageBits - 1) * pageBytes;
  return {
    ...map,
    locate(entry) {
      const start = toAddress(entry.u16(isPacked ? CLASSIC_ENTRY.packedFirstPage : CLASSIC_ENTRY.firstPage));
      const last = toAddress(entry.u16(CLASSIC_ENTRY.lastPage) >> (isPacked ? 4 : 0));
      if (!isInRing(map.profiles, start) || !isInRing(map.profiles, last)) return null;
      const spanBytes = ringDistance(map.profiles, start, last) + pageBytes;
      if (!isHigh) return { start, spanBytes, bytes: spanBytes };
      const word = entry.u16(CLASSIC_ENTRY.rowCount);
      const rows = bits(word, 0, 11) + (bits(word, 13, 15) << 12) + 1;
      return { start, spanBytes, bytes: Math.min(spanBytes, rows * ROW_BYTES) };
    },
  };
}

function newMap(map: Omit<MemoryMap, 'locate' | 'readBytes'>): MemoryMap {
  return {
    ...map,
    readBytes: 4096,
    locate(entry) {
      const [start, end] = [entry.u32(NEW_ENTRY.start), entry.u32(NEW_ENTRY.end)];
      if (!isInRing(map.profiles, start) || end < map.profiles.start || end > map.profiles.end) return null;
      const bytes = ringDistance(map.profiles, start, end);
      return { start, spanBytes: bytes, bytes };
    },
  };
}

const ring = (start: number, end: number): Ring => ({ start, end });
const SMALL = { logbook: ring(0x240, 0xa40), entryBytes: 8, profiles: ring(0xa40, 0xfe00), readBytes: 16 };
const LARGE = { entryBytes: 16, readBytes: 256 };

export const M1 = classicMap(SMALL, 12);
export const M2 = classicMap({ ...SMALL, logbook: ring(0x3e0, 0xa40), readBytes: 128 }, 12);
export const M3 = classicMap({ ...SMALL, profiles: ring(0xa40, 0x1fe00) }, 13);
export const M4 = classicMap({ ...LARGE, logbook: ring(0x900, 0x1000), profiles: ring(0x1000, 0x3fe00) }, 14);
export const M5 = classicMap({ ...LARGE, logbook: ring(0x1000, 0x10000), profiles: ring(0x40000, 0x440000) }, 14);
export const M6 = classicMap({ ...LARGE, logbook: ring(0x2000, 0x10000), profiles: ring(0x40000, 0x640000) }, 15);
export const I330R_MEMORY = newMap({
  logbook: ring(0x102000, 0x106000),
  entryBytes: 64,
  profiles: ring(0x10a000, 0x400000),
});
export const DSX_MEMORY = newMap({
  logbook: ring(0x800000, 0x880000),
  entryBytes: 512,
  profiles: ring(0x1000000, 0x2000000),
});
