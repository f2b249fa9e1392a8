export * from './conversation.ts';
export * from './departure-message.ts';
export * from './message.ts';
