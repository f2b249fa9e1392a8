import type { Model } from '../../family.ts';

/** `code` is the byte by which the computer names itself. */
export const SCUBAPRO_MODELS: readonly (Model & { code: number })[] = [
  { name: 'Scubapro G2', code: 0x32, exactNames: ['G2'] },
  { name: 'Scubapro G2 TEK', code: 0x31, prefixes: ['G2 TEK'] },
  { name: 'Scubapro G2 Console', code: 0x32 },
  { name: 'Scubapro G2 HUD', code: 0x42, exactNames: ['HUD'] },
  { name: 'Scubapro G3', code: 0x34, prefixes: ['Galileo 3'], exactNames: ['G3'] },
  { name: 'Scubapro Aladin Sport Matrix', code: 0x17, prefixes: ['Aladin'] },
  { name: 'Scubapro Aladin H Matrix', code: 0x17 },
  { name: 'Scubapro Aladin A1', code: 0x25, exactNames: ['A1'] },
  { name: 'Scubapro Aladin A2', code: 0x28, exactNames: ['A2'] },
  { name: 'Scubapro Luna 2.0', code: 0x51, prefixes: ['Luna 2.0'] },
  { name: 'Scubapro Luna 2.0 AI', code: 0x50, prefixes: ['Luna 2.0 AI'] },
];
