export { createOutbox } from '../features/accounts/testing/outbox.ts';
export { startEmbeddedDatabase } from '../infra/embedded-database/index.ts';
export * from './client.ts';
export * from './clock.ts';
export { createTestDatabase } from './database.ts';
export * from './photo.ts';
export * from './server.ts';
export * from './socket.ts';
