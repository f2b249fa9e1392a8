export { DiveRow } from './list/dive-row.tsx';
export { Sparkline } from './profile/sparkline.tsx';
export * from './queries.ts';
export { logbookRoutes } from './routes.ts';
export type { LogEntry, LogFilter } from './store/dive-queries.ts';
export { type Logbook, type LogbookWrite, logbookModule } from './store/logbook.ts';
export { LOGBOOK_TOPIC } from './store/schema.ts';
export * from './wording.ts';
