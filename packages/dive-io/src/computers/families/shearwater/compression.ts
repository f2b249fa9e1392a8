import { bigEndian, bits, join } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';

export const CODE_BITS = 9;
/** Codes from here up stand for one byte, and those below for that many zero bytes. */
export const LITERAL = 256;
export const END_CODE = 0;
export const ROW_BYTES = 32;

/** Undoes the run-length coding of one block. */
export function expandBlock(block: Uint8Array): { bytes: number[]; isLast: boolean } {
  ensure(block.length > 0 && block.length % CODE_BITS === 0, 'protocol', 'a block holds part of a code');
  const view = bigEndian(block);
  const bytes: number[] = [];
  for (let position = 0; position < block.length * 8; position += CODE_BITS) {
    const highestBit = 15 - (position % 8);
    const code = bits(view.u16(position >> 3), highestBit - CODE_BITS + 1, highestBit);
    if (code === END_CODE) return { bytes, isLast: true };
    if (code >= LITERAL) bytes.push(code - LITERAL);
    else for (let run = 0; run < code; run++) bytes.push(0);
  }
  return { bytes, isLast: false };
}

/** Each row travels as its XOR with the row before. */
export function restoreRows(expanded: readonly number[][]): Uint8Array {
  const dive = join(expanded);
  for (let index = ROW_BYTES; index < dive.length; index++) {
    dive[index] = (dive[index] ?? 0) ^ (dive[index - ROW_BYTES] ?? 0);
  }
  return dive;
}
