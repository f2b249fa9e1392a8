import type { Family } from '../../family.ts';
import { connectOstc } from './driver.ts';
import { OSTC_4, OSTC_5 } from './layout.ts';
import { parseOstcDive } from './parser.ts';

const U_BLOX = { data: '2456e1b9-26e2-8f83-e744-f34f01e9d703', credits: '2456e1b9-26e2-8f83-e744-f34f01e9d704' };

export const ostc: Family = {
  id: 'ostc',
  maker: 'Heinrichs Weikamp',
  models: [
    { name: 'Heinrichs Weikamp OSTC 2' },
    { name: 'Heinrichs Weikamp OSTC 2 TR' },
    { name: 'Heinrichs Weikamp OSTC 3', prefixes: ['OSTC3'] },
    { name: 'Heinrichs Weikamp OSTC cR' },
    { name: 'Heinrichs Weikamp OSTC Plus' },
    { name: 'Heinrichs Weikamp OSTC Sport', prefixes: ['OSTCs'] },
    { name: 'Heinrichs Weikamp OSTC Nano' },
    { name: OSTC_4, prefixes: ['OSTC4'] },
    { name: OSTC_5, prefixes: ['OSTC5'] },
  ],
  otherNames: [{ name: 'Heinrichs Weikamp OSTC', prefixes: ['OSTC'] }],
  bluetoothHint: 'Choose Bluetooth in the menu of the computer, and leave it on that screen.',
  profiles: [
    {
      service: '0000fefb-0000-1000-8000-00805f9b34fb',
      write: ['00000001-0000-1000-8000-008025000000'],
      notify: ['00000002-0000-1000-8000-008025000000'],
      credits: { write: '00000003-0000-1000-8000-008025000000', notify: '00000004-0000-1000-8000-008025000000' },
    },
    {
      service: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
      write: [U_BLOX.data],
      notify: [U_BLOX.data],
      credits: { write: U_BLOX.credits, notify: U_BLOX.credits },
    },
  ],
  replyTimeoutMs: 3000,
  order: 'newest-first',
  connect: connectOstc,
  parse: parseOstcDive,
};
