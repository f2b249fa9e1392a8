export type { Account, EntryKind } from './accounts.ts';
export * from './post.ts';
export * from './read.ts';
export { ledgerMigrations } from './tables.ts';
