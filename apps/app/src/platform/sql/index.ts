export { openDriver } from './driver';
export type { SqlDriver, SqlRow, SqlValue } from './types.ts';
