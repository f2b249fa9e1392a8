export * from './read-logbooks.ts';
export type { UnreadableEntry } from './reading/log.ts';
export { FORMAT_NAMES, type LogbookFormat } from './recognise.ts';
export * from './summary.ts';
export { decodeText } from './text.ts';
export { writeUddf } from './uddf/write.ts';
