export * from './form.ts';
export * from './signature.ts';
export * from './state.ts';
