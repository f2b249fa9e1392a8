export * from './offering.ts';
export * from './schedule.ts';
export * from './search.ts';
export * from './slot.ts';
