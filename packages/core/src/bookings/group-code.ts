import { customAlphabet } from 'nanoid';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, or U and V. */
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const GROUP_CODE_LENGTH = 8;

export function newGroupCode(): string {
  return customAlphabet(ALPHABET, GROUP_CODE_LENGTH)();
}

/** A code as it is stored, however it was typed or pasted. */
export function normalizeGroupCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
