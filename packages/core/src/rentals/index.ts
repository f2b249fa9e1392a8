export * from './availability.ts';
export * from './gear.ts';
export * from './stock.ts';
