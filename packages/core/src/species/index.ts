export * from './search.ts';
export * from './species.ts';
