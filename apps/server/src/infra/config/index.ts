export * from './config.ts';
export * from './environment.ts';
export * from './secret.ts';
