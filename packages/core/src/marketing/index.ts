export * from './campaign.ts';
export * from './mail.ts';
export * from './placement.ts';
export * from './prices.ts';
export * from './running.ts';
export * from './wallet.ts';
