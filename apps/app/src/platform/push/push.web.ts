import type { Push } from './types.ts';

/** Expo's service does not reach browsers. They have the inbox and the banner. */
export const push: Push = {
  permission: async () => 'unsupported',
  ask: async () => 'unsupported',
  findToken: async () => null,
  onOpened: () => () => undefined,
  setBadge: async () => undefined,
};
