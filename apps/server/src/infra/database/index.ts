export * from './copy.ts';
export * from './database.ts';
export * from './lists.ts';
export * from './migrate.ts';
export * from './page.ts';
export * from './pool.ts';
export * from './precompile.ts';
export type { Database } from './tables.ts';
