import type { Quantity } from './units.ts';

export interface FieldInfo {
  label: string;
  quantity?: Quantity;
  /** Each tank has its own column. */
  perTank?: true;
  /** Several columns add up: "Buddy 1", "Buddy 2". */
  repeats?: true;
}

const INFO = {
  date: { label: 'Date' },
  time: { label: 'Time in' },
  endTime: { label: 'Time out' },
  utcOffset: { label: 'UTC offset' },
  number: { label: 'Dive number' },
  site: { label: 'Site' },
  maxDepth: { label: 'Max depth', quantity: 'length' },
  avgDepth: { label: 'Average depth', quantity: 'length' },
  duration: { label: 'Duration', quantity: 'duration' },
  waterTemp: { label: 'Water temperature', quantity: 'temperature' },
  visibility: { label: 'Visibility', quantity: 'length' },
  weights: { label: 'Weights', quantity: 'weight' },
  tankName: { label: 'Tank name', perTank: true },
  tankSize: { label: 'Tank size', quantity: 'volume', perTank: true },
  startPressure: { label: 'Start pressure', quantity: 'pressure', perTank: true },
  endPressure: { label: 'End pressure', quantity: 'pressure', perTank: true },
  pressures: { label: 'Start and end pressure', quantity: 'pressure', perTank: true },
  gas: { label: 'Gas', perTank: true },
  oxygen: { label: 'Oxygen', perTank: true },
  helium: { label: 'Helium', perTank: true },
  latitude: { label: 'Latitude' },
  longitude: { label: 'Longitude' },
  position: { label: 'Position' },
  buddies: { label: 'Buddies', repeats: true },
  sightings: { label: 'Marine life', repeats: true },
  notes: { label: 'Notes', repeats: true },
  tags: { label: 'Tags', repeats: true },
  trip: { label: 'Trip' },
  favourite: { label: 'Favourite' },
  computerModel: { label: 'Computer' },
  computerSerial: { label: 'Computer serial' },
  profile: { label: 'Profile', repeats: true },
  activity: { label: 'Activity type' },
} satisfies Record<string, FieldInfo>;

/** What a column can hold. */
export type Field = keyof typeof INFO;

export const FIELDS: Record<Field, FieldInfo> = INFO;
export const FIELD_NAMES = Object.keys(INFO) as Field[];
