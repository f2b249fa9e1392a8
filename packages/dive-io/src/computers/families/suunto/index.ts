import type { Family } from '../../family.ts';
import { connectSuunto } from './driver.ts';
import { parseSuuntoDive } from './parser.ts';

export const suunto: Family = {
  id: 'suunto',
  maker: 'Suunto',
  models: [
    { name: 'Suunto EON Steel', prefixes: ['EON Steel'] },
    { name: 'Suunto EON Steel Black', prefixes: ['EON Steel Black'] },
    { name: 'Suunto EON Core', prefixes: ['EON Core'] },
    { name: 'Suunto D5', prefixes: ['Suunto D5'] },
  ],
  bluetoothHint: 'Wake the computer and close the Suunto app. The first time, enter the code that the computer shows.',
  needsBond: true,
  profiles: [
    {
      service: '98ae7120-e62e-11e3-badd-0002a5d5c51b',
      write: ['c6339440-e62e-11e3-a5b3-0002a5d5c51b'],
      notify: ['d0fd6b80-e62e-11e3-a2e9-0002a5d5c51b'],
    },
  ],
  replyTimeoutMs: 5000,
  order: 'newest-first',
  connect: connectSuunto,
  parse: parseSuuntoDive,
};
