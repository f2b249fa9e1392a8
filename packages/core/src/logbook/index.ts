export * from './dive.ts';
export * from './imported-dive.ts';
export * from './sample.ts';
