export * from './live.ts';
export type { Hint, Notice, Recipients } from './notice.ts';
export * from './notice-channel.ts';
