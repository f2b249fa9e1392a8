import type { Model } from '../../family.ts';

/** `code` is the number by which the computer names itself. */
export const CRESSI_MODELS: readonly (Model & { code: number })[] = [
  { name: 'Cressi Cartesio', code: 1, prefixes: ['1_', 'CARESIO_'] },
  { name: 'Cressi Goa', code: 2, prefixes: ['2_', 'GOA_'] },
  { name: 'Cressi Leonardo 2.0', code: 3, prefixes: ['3_'] },
  { name: 'Cressi Donatello', code: 4, prefixes: ['4_'] },
  { name: 'Cressi Michelangelo', code: 5, prefixes: ['5_'] },
  { name: 'Cressi Neon', code: 9, prefixes: ['9_'] },
  { name: 'Cressi Nepto', code: 10, prefixes: ['a_', '10_'] },
];
