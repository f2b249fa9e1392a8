import { customAlphabet } from 'nanoid';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, or U and V. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

/** A random code that people read out and type. */
export function newSpokenCode(length: number): string {
  return customAlphabet(ALPHABET, length)();
}

/** A code as it is stored, however it was typed or pasted. */
export function normalizeCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
