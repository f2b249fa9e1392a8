export * from './client.ts';
export * from './clock.ts';
export { createTestDatabase } from './database.ts';
export * from './server.ts';
