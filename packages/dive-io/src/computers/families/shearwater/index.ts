import type { Family } from '../../family.ts';
import { connectShearwater } from './driver.ts';
import { SHEARWATER_MODELS } from './models.ts';
import { parseShearwaterDive } from './parser.ts';
import { SHEARWATER_PROFILE } from './protocol.ts';

export const shearwater: Family = {
  id: 'shearwater',
  maker: 'Shearwater',
  models: SHEARWATER_MODELS,
  // These have no Bluetooth LE, but their raw dives can be read.
  otherNames: [{ name: 'Shearwater Petrel' }, { name: 'Shearwater NERD' }],
  // The Perdix 3 speaks another protocol.
  namePattern: /^(?!perdix ?3)/i,
  bluetoothHint: 'Open the menu and choose Bluetooth. The computer counts down while it waits.',
  profiles: [SHEARWATER_PROFILE],
  replyTimeoutMs: 3000,
  order: 'newest-first',
  connect: connectShearwater,
  parse: parseShearwaterDive,
};
