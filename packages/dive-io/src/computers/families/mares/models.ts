import type { Model } from '../../family.ts';
import { type MemoryModel, PUCK_PRO, QUAD, QUAD_AIR, SMART, SMART_AIR, SMART_APNEA } from './memory-layouts.ts';

export interface MaresModel extends Model {
  /** How the computer names itself in its version. */
  product: string;
  /** For those that offer their bare memory. The others offer objects. */
  memory?: MemoryModel;
}

/** The clip-on adapter through which all models with memory are reached. */
export const BLUELINK = { name: 'Mares BlueLink Pro', prefixes: ['Mares bluelink pro'] };

export const MARES_MODELS: readonly MaresModel[] = [
  { name: 'Mares Genius', product: 'Genius', prefixes: ['Mares Genius'] },
  { name: 'Mares Horizon', product: 'Horizon' },
  { name: 'Mares Sirius', product: 'Sirius', prefixes: ['Sirius'] },
  { name: 'Mares Sirius L', product: 'Sirius L', prefixes: ['Sirius L'] },
  { name: 'Mares Quad Ci', product: 'Quad Ci', prefixes: ['Quad Ci'] },
  { name: 'Mares Quad 2', product: 'Quad2', prefixes: ['Quad2'] },
  { name: 'Mares Puck 4', product: 'Puck4', prefixes: ['Puck4'] },
  { name: 'Mares Puck Lite', product: 'Puck Lite', prefixes: ['Puck Lite'] },
  { name: 'Mares Puck Pro EZ', product: 'Puck', prefixes: ['Puck'] },
  { name: 'Mares Puck Pro Ultra', product: 'Puck Pro U', prefixes: ['Puck Pro U'] },
  { name: 'Mares Puck Air 2', product: 'Puck Air 2', prefixes: ['Puck Air'] },
  { name: 'Mares Puck Pro', product: 'Puck Pro', memory: PUCK_PRO },
  { name: 'Mares Puck Pro +', product: 'Puck Pro', memory: PUCK_PRO },
  { name: 'Mares Quad', product: 'Quad', memory: QUAD },
  { name: 'Mares Quad Air', product: 'Quad Air', memory: QUAD_AIR },
  { name: 'Mares Smart', product: 'Smart', memory: SMART },
  { name: 'Mares Smart Air', product: 'Smart Air', memory: SMART_AIR },
  { name: 'Mares Smart Apnea', product: 'Smart Apnea', memory: SMART_APNEA },
];
