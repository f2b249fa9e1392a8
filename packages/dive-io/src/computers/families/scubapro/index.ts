import type { Family } from '../../family.ts';
import { connectScubapro } from './driver.ts';
import { SCUBAPRO_MODELS } from './models.ts';
import { parseScubaproDive } from './parser.ts';

export const scubapro: Family = {
  id: 'scubapro',
  maker: 'Scubapro',
  models: SCUBAPRO_MODELS,
  bluetoothHint: 'Open the Bluetooth screen on the computer, and leave it there.',
  profiles: [
    {
      service: 'fdcdeaaa-295d-470e-bf15-04217b7aa0a0',
      write: ['a188b7dd-debb-449a-852d-c243d46b4b1a'],
      notify: ['aa0c68f0-ea9c-493d-8112-62879e72af68'],
      writeWithResponse: true,
    },
  ],
  replyTimeoutMs: 5000,
  order: 'oldest-first',
  connect: connectScubapro,
  parse: parseScubaproDive,
};
