export * from './dashboard.ts';
export * from './day-close.ts';
export * from './payout.ts';
