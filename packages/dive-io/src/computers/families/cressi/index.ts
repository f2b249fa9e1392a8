import type { Family } from '../../family.ts';
import { connectCressi } from './driver.ts';
import { CRESSI_MODELS } from './models.ts';
import { parseCressiDive } from './parser.ts';

export const cressi: Family = {
  id: 'cressi',
  maker: 'Cressi',
  models: CRESSI_MODELS,
  namePattern: /^(goa_|caresio_|[0-9a]+_[0-9a-f]+$)/i,
  bluetoothHint: "Switch on Cressi's Bluetooth interface, put the computer in PC mode and rest it on the interface.",
  profiles: [{ service: '6e400001-b5a3-f393-e0a9-e50e24dc10b8' }],
  replyTimeoutMs: 5000,
  order: 'newest-first',
  connect: connectCressi,
  parse: parseCressiDive,
};
