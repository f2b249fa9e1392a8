import { type ByteView, join, littleEndian } from '../binary/index.ts';

/** Addresses from `start` up to, not including, `end`, where they wrap round. */
export interface Ring {
  start: number;
  end: number;
}

export const ringSize = (ring: Ring): number => ring.end - ring.start;

export const isInRing = (ring: Ring, address: number): boolean => address >= ring.start && address < ring.end;

/** How far forward `to` lies from `from`. */
export function ringDistance(ring: Ring, from: number, to: number): number {
  const size = ringSize(ring);
  return (((to - from) % size) + size) % size;
}

export function wrapInRing(ring: Ring, address: number): number {
  return ring.start + ringDistance(ring, ring.start, address);
}

/** A computer's little-endian memory, fetched in aligned pages and each page once. */
export class RemoteMemory {
  private readonly pageBytes: number;
  private readonly fetchPage: (address: number) => Promise<Uint8Array>;
  private readonly pages = new Map<number, Uint8Array>();

  constructor(pageBytes: number, fetchPage: (address: number) => Promise<Uint8Array>) {
    this.pageBytes = pageBytes;
    this.fetchPage = fetchPage;
  }

  async read(address: number, size: number): Promise<ByteView> {
    const lead = address % this.pageBytes;
    const pages: Uint8Array[] = [];
    for (let start = address - lead; start < address + size; start += this.pageBytes) {
      const page = this.pages.get(start) ?? (await this.fetchPage(start));
      this.pages.set(start, page);
      pages.push(page);
    }
    return littleEndian(join(pages).subarray(lead, lead + size));
  }

  async readRing(ring: Ring, address: number, size: number): Promise<ByteView> {
    const start = wrapInRing(ring, address);
    const head = await this.read(start, Math.min(size, ring.end - start));
    if (head.length === size) return head;
    const tail = await this.read(ring.start, size - head.length);
    return littleEndian(join([head.bytes, tail.bytes]));
  }
}
