import type { Family } from '../../family.ts';
import { connectClassic } from './classic-driver.ts';
import { CLASSIC_MODELS, NEW_MODELS } from './models.ts';
import { connectNew } from './new-driver.ts';
import { parsePelagicDive } from './parser.ts';

export { PIN_DIGITS } from './new-access.ts';

const SHARED = {
  namePattern: /^[a-z]{2}\d{6}$/i,
  replyTimeoutMs: 3000,
  order: 'newest-first',
  parse: parsePelagicDive,
} as const;

export const pelagicClassic: Family = {
  ...SHARED,
  id: 'pelagic-classic',
  maker: 'Aqualung, Oceanic and Sherwood',
  models: CLASSIC_MODELS,
  bluetoothHint: 'Wake the computer, and switch on Bluetooth in its settings.',
  profiles: [
    {
      service: 'cb3c4555-d670-4670-bc20-b61dbc851e9a',
      write: ['6606ab42-89d5-4a00-a8ce-4eb5e1414ee0'],
      notify: ['a60b8e5c-b267-44d7-9764-837caf96489e'],
    },
  ],
  connect: connectClassic,
};

export const pelagicNew: Family = {
  ...SHARED,
  id: 'pelagic-new',
  maker: 'Aqualung i330R and Apeks',
  models: NEW_MODELS,
  bluetoothHint: 'Wake the computer, and switch on Bluetooth in its settings. The first time, it shows a PIN.',
  profiles: [
    {
      service: 'ca7b0001-f785-4c38-b599-c7c5fbadb034',
      write: ['ca7b0003-f785-4c38-b599-c7c5fbadb034'],
      notify: ['ca7b0002-f785-4c38-b599-c7c5fbadb034'],
    },
  ],
  connect: connectNew,
};
