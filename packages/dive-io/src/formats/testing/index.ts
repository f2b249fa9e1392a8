export * from './generate-log.ts';
