export * from './api.ts';
export * from './audience.ts';
export * from './guard.ts';
export * from './rules.ts';
export * from './viewer.ts';
