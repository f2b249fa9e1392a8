export * from './conditions.ts';
export * from './credits.ts';
export * from './filters.ts';
export * from './regions.ts';
export * from './site.ts';
export * from './site-index.ts';
export * from './suggestions.ts';
