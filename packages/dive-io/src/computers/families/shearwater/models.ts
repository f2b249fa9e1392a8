import type { Model } from '../../family.ts';

export const TERIC = { name: 'Shearwater Teric', code: 8, prefixes: ['Teric'] };

/** `code` is the byte by which the computer names itself. */
export const SHEARWATER_MODELS: readonly (Model & { code: number })[] = [
  { name: 'Shearwater Petrel 2', code: 3, prefixes: ['Petrel'] },
  { name: 'Shearwater Petrel 3', code: 10, prefixes: ['Petrel 3'] },
  { name: 'Shearwater Perdix', code: 5, prefixes: ['Perdix'] },
  { name: 'Shearwater Perdix AI', code: 6 },
  { name: 'Shearwater Perdix 2', code: 11, prefixes: ['Perdix 2'] },
  { name: 'Shearwater NERD 2', code: 7, prefixes: ['NERD'] },
  TERIC,
  { name: 'Shearwater Peregrine', code: 9, prefixes: ['Peregrine'] },
  { name: 'Shearwater Peregrine TX', code: 13, prefixes: ['Peregrine TX'] },
  { name: 'Shearwater Tern', code: 12, prefixes: ['Tern'] },
  { name: 'Shearwater Tern TX', code: 12 },
];
