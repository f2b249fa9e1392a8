import { ensure } from '../../computer-error.ts';
import type { Model } from '../../family.ts';
import { DSX_MEMORY, I330R_MEMORY, M1, M2, M3, M4, M5, M6, type MemoryMap } from './memory-maps.ts';

export type DateForm = 'D1' | 'D2' | 'D3' | 'D4';
export type SampleForm = 'S1' | 'S2' | 'S3' | 'S4' | 'S5';

/** Offsets count from the start of the dive, which is its logbook entry followed by its profile. */
export interface DiveLayout {
  memory: MemoryMap;
  headerBytes: number;
  footerBytes: number;
  date: DateForm;
  sampleBytes: number;
  sampleForm: SampleForm;
  oxygen: readonly number[];
  /** Where the start pressure is, if not at its usual place near the header's end. */
  startPressure?: number;
  /** Whether each sample carries its own time. */
  hasTimedSamples?: boolean;
  kind?: 'i330R' | 'DSX';
}

export interface PelagicModel extends Model, DiveLayout {
  /** The model's two letters. */
  prefixes: readonly [string];
  /** Whether it locks itself again during a long download. */
  relocks?: boolean;
}

const BASIC = { footerBytes: 16, headerBytes: 40, sampleBytes: 8, oxygen: [36, 37, 38] } as const;
const WRIST = { ...BASIC, memory: M1, headerBytes: 56, date: 'D1', sampleForm: 'S1', oxygen: [52, 53, 54] } as const;
const WRIST_AIR = { ...WRIST, memory: M3, date: 'D2', sampleBytes: 16, sampleForm: 'S2' } as const;
const CONSOLE = { ...BASIC, memory: M3, date: 'D2', sampleForm: 'S3' } as const;
const COLOUR = {
  ...BASIC,
  memory: M4,
  headerBytes: 80,
  date: 'D3',
  sampleBytes: 16,
  sampleForm: 'S4',
  oxygen: [42, 43, 44, 45],
} as const;
const I330R = {
  kind: 'i330R',
  memory: I330R_MEMORY,
  headerBytes: 144,
  footerBytes: 48,
  date: 'D4',
  sampleBytes: 16,
  sampleForm: 'S5',
  oxygen: [80, 81, 82],
} as const;

export const I200C: PelagicModel = { ...WRIST, name: 'Aqualung i200C', prefixes: ['FI'] };
export const SECOND_I200C: PelagicModel = {
  ...CONSOLE,
  name: 'Aqualung i200C (second version)',
  prefixes: ['GI'],
  sampleForm: 'S1',
};

export const CLASSIC_MODELS: readonly PelagicModel[] = [
  I200C,
  SECOND_I200C,
  { ...WRIST, name: 'Aqualung i300C', prefixes: ['FH'] },
  { ...WRIST_AIR, name: 'Aqualung i470TC', prefixes: ['GC'], oxygen: [40, 42, 44], hasTimedSamples: true },
  { ...CONSOLE, name: 'Aqualung i550C', prefixes: ['FR'] },
  { ...COLOUR, name: 'Aqualung i750TC', prefixes: ['EZ'], startPressure: 88 },
  { ...COLOUR, name: 'Aqualung i770R', prefixes: ['FQ'], memory: M6, oxygen: [48, 50, 52, 54] },
  { ...WRIST, name: 'Oceanic Geo 4.0', prefixes: ['FS'] },
  { ...WRIST_AIR, name: 'Oceanic Geo Air', prefixes: ['GK'] },
  { ...WRIST, name: 'Oceanic Veo 4.0', prefixes: ['FT'] },
  { ...CONSOLE, name: 'Oceanic Pro Plus 4', prefixes: ['FV'], memory: M2, date: 'D1', relocks: true },
  { ...COLOUR, name: 'Oceanic Pro Plus X', prefixes: ['ER'], memory: M5, headerBytes: 48, oxygen: [36, 37, 38, 39] },
  { ...CONSOLE, name: 'Sherwood Wisdom 4', prefixes: ['FU'], oxygen: [36] },
  { ...COLOUR, name: 'Sherwood Sage', prefixes: ['FG'] },
  { ...COLOUR, name: 'Sherwood Beacon', prefixes: ['GB'] },
];

export const NEW_MODELS: readonly PelagicModel[] = [
  { ...I330R, name: 'Aqualung i330R', prefixes: ['GD'] },
  { ...I330R, name: 'Aqualung i330R Console', prefixes: ['GM'] },
  {
    ...I330R,
    name: 'Apeks DSX',
    prefixes: ['GA'],
    kind: 'DSX',
    memory: DSX_MEMORY,
    headerBytes: 768,
    footerBytes: 64,
    sampleBytes: 32,
    oxygen: [],
  },
];

export const PELAGIC_MODELS = [...CLASSIC_MODELS, ...NEW_MODELS];

/** The advertised name is the model's letters, then the six digits of the serial. */
export function readAdvertisedName(advertisedName: string): { model: PelagicModel; serial: string } {
  const name = advertisedName.trim().toUpperCase();
  const model = PELAGIC_MODELS.find(({ prefixes: [letters] }) => name.startsWith(letters));
  ensure(model, 'unsupported', `it calls itself "${advertisedName}"`);
  return { model, serial: name.slice(2) };
}
