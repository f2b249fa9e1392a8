export * from './api.ts';
export * from './audience.ts';
export type * from './flaggable.ts';
export * from './guard.ts';
export * from './personal-data.ts';
export * from './rules.ts';
export * from './viewer.ts';
