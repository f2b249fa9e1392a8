export * from './report.ts';
export * from './rules.ts';
