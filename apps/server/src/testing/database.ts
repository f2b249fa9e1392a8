import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const TEMPLATE = 'migrated';

/** Runs a statement in the PostgreSQL that the global setup started. */
async function administer(statement: string): Promise<void> {
  const client = new pg.Client(clusterUrl());
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function clusterUrl(): string {
  const url = process.env.TEST_DATABASE_URL;
  if (!url) throw new Error('No test database is running. Is this file in the `server` project of vitest.config.ts?');
  return url;
}

/** A database of its own: migrated, or empty with `template: 'template0'`. */
export async function createTestDatabase({
  name = `test_${randomUUID().replaceAll('-', '')}`,
  template = TEMPLATE,
} = {}) {
  await administer(`create database ${name} template ${template}`);
  return {
    // Not through `URL`, which refuses the empty host of an address that names a socket.
    url: clusterUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
