export * from './closing.ts';
export * from './counter.ts';
export * from './departure.ts';
export * from './dock-actions.ts';
export * from './manifest.ts';
export * from './readiness.ts';
export * from './scanning.ts';
