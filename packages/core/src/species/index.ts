export * from './merge.ts';
export * from './search.ts';
export * from './species.ts';
