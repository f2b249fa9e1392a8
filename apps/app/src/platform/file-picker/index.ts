export { pickFiles } from './picker';
export type { PickedFile } from './types.ts';
