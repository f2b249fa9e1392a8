export { DiveFacts } from './detail/dive-facts.tsx';
export { DiveFigures } from './detail/dive-hero.tsx';
export { DiveStory } from './detail/dive-story.tsx';
export { newNames } from './editor/dive-form.ts';
export { NamesField } from './editor/names-field.tsx';
export { Suggestions } from './editor/suggestions.tsx';
export { DiveRow } from './list/dive-row.tsx';
export { DepthProfile, PROFILE_HEIGHT } from './profile/depth-profile.tsx';
export { Sparkline } from './profile/sparkline.tsx';
export {
  useAllDives,
  useDiveNumber,
  useLogbook,
  useLogEntry,
  useLogPages,
  useLogSummary,
  useRecentDives,
  useSamples,
  useTags,
  useTrips,
} from './queries.ts';
export { logbookRoutes } from './routes.ts';
export type { LogEntry, LogFilter } from './store/dive-queries.ts';
export { type Logbook, type LogbookWrite, logbookModule } from './store/logbook.ts';
export { LOGBOOK_TOPIC } from './store/schema.ts';
export {
  diveCountLabel,
  durationReading,
  type Reading,
  readingLabel,
  readingOf,
  siteLabel,
  startLabel,
  totalTimeReading,
} from './wording.ts';
