/** Bits `first` to `last` of a number, both included; bit 0 is the lowest. */
export function bits(value: number, first: number, last: number): number {
  return (value >>> first) % 2 ** (last - first + 1);
}

export function hasBit(value: number, bit: number): boolean {
  return bits(value, bit, bit) === 1;
}

/** The same bits read as two's complement. */
export function signedBits(value: number, first: number, last: number): number {
  return bits(value, first, last) - (hasBit(value, last) ? 2 ** (last - first + 1) : 0);
}

/** A byte with one decimal digit in each half. */
export function fromBcd(byte: number): number {
  return (byte >> 4) * 10 + (byte & 0x0f);
}

export function littleEndianBytes(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, index) => (value >>> (8 * index)) & 0xff);
}

export function bigEndianBytes(value: number, size: number): number[] {
  return littleEndianBytes(value, size).reverse();
}

export function zeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

export function textBytes(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** In pieces of at most `size` bytes. */
export function split(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

/** Takes a list, because a long transfer has more pieces than a call can have arguments. */
export function join(pieces: readonly ArrayLike<number>[]): Uint8Array {
  const joined = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}
