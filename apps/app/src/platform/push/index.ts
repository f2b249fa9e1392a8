export { push } from './push';
export type { PushPermission } from './types.ts';
