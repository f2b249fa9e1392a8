export * from './conversion.ts';
export * from './quantities.ts';
