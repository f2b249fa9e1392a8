export { bluetooth } from './bluetooth';
export { BluetoothError, type BluetoothProblem } from './bluetooth-error.ts';
export type { FoundDevice } from './types.ts';
