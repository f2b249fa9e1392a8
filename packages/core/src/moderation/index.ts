export * from './decisions.ts';
export * from './flags.ts';
