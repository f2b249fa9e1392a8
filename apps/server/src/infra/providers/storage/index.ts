export * from './disk-storage.ts';
export * from './storage.ts';
