export * from './ids.ts';
export * from './limits.ts';
export * from './name-search.ts';
export * from './position.ts';
export * from './spoken-code.ts';
export * from './text.ts';
export * from './visibility.ts';
export * from './wall-clock.ts';
