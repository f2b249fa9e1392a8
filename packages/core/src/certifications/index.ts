export * from './card.ts';
export * from './catalogue.ts';
export * from './code.ts';
export * from './tiers.ts';
