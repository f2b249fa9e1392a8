export * from './amounts.ts';
export * from './currency.ts';
export * from './format.ts';
export * from './payment.ts';
