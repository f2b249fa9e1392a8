export * from './live.ts';
export type { Notice, Recipients } from './notice.ts';
export * from './notice-channel.ts';
export { SocketHub } from './socket-hub.ts';
