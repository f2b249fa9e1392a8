export * from './catalogue.ts';
export * from './computer-error.ts';
export * from './download.ts';
export { PIN_DIGITS } from './families/pelagic/index.ts';
export type { Family, Pairing } from './family.ts';
export * from './simulator/index.ts';
export { type Characteristic, type GattConnection, MIN_PACKET_BYTES } from './transport/index.ts';
