export * from './computer-dive.ts';
export * from './profile.ts';
export * from './start-time.ts';
export * from './to-imported-dive.ts';
