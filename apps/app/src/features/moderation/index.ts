export { DecisionButton } from './decision-button.tsx';
export { FlagButton, useFlagItem } from './flag-entries.tsx';
export { ModerationRow } from './moderation-row.tsx';
export { useDecision } from './queries.ts';
export { QueueList } from './queue-list.tsx';
