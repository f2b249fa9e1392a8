export * from './queries.ts';
export type { LogEntry, LogFilter } from './store/dive-queries.ts';
export { type Logbook, type LogbookWrite, logbookModule } from './store/logbook.ts';
export { LOGBOOK_TOPIC } from './store/schema.ts';
