import type { Family } from '../../family.ts';
import { connectDivesoft, DIVESOFT_MODELS } from './driver.ts';
import { parseDivesoftDive } from './parser.ts';

const CHARACTERISTICS = {
  write: ['6e400002-b5a3-f393-e0a9-e50e24dcca9e', '00000002-0000-1000-8000-00805f9b34fb'],
  notify: ['6e400003-b5a3-f393-e0a9-e50e24dcca9e', '00000003-0000-1000-8000-00805f9b34fb'],
};

export const divesoft: Family = {
  id: 'divesoft',
  maker: 'Divesoft',
  models: DIVESOFT_MODELS,
  bluetoothHint: 'Switch on Bluetooth in the menu of the computer.',
  profiles: [
    { service: '0000fcef-0000-1000-8000-00805f9b34fb', ...CHARACTERISTICS },
    { service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', ...CHARACTERISTICS },
  ],
  replyTimeoutMs: 3000,
  order: 'newest-first',
  connect: connectDivesoft,
  parse: parseDivesoftDive,
};
