import type { Family } from '../../family.ts';
import { connectMares } from './driver.ts';
import { parseMemoryDive } from './memory-parser.ts';
import { BLUELINK, MARES_MODELS } from './models.ts';
import { parseObjectDive } from './object-parser.ts';

export const mares: Family = {
  id: 'mares',
  maker: 'Mares',
  models: MARES_MODELS,
  otherNames: [BLUELINK],
  bluetoothHint: 'Choose Bluetooth in the menu of the computer. With a BlueLink Pro, clip it on and choose PC mode.',
  profiles: [
    {
      service: '544e326b-5b72-c6b0-1c46-41c1bc448118',
      write: ['99a91ebd-b21f-1689-bb43-681f1f55e966'],
      notify: ['1d1aae28-d2a8-91a1-1242-9d2973fbe571'],
    },
  ],
  replyTimeoutMs: 3000,
  order: 'newest-first',
  connect: connectMares,
  parse(raw, model) {
    const memory = MARES_MODELS.find(({ name }) => name === model)?.memory;
    return memory ? parseMemoryDive(raw, memory) : parseObjectDive(raw);
  },
};
