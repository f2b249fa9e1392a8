import { newId } from '@scuba-social/core/common';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../testing/database.ts';
import { createLog } from '../log.ts';
import { createDb, createPool, fetchPage, migrate, transact } from './index.ts';

const database = await createTestDatabase({ template: 'template0' });
const pool = createPool(database.url, 4, createLog('silent'));
const db = createDb(pool);
afterAll(() => pool.end().finally(database.drop));

const migrations = {
  '0200-note': 'alter table reefs add note text',
  '0100-reefs': 'create table reefs (id uuid primary key); create table wrecks ()',
};
await Promise.all([1, 2, 3].map(() => migrate(db, migrations)));
const rows = async (query, on = db) => (await query.execute(on)).rows;
const applied = async () => (await rows(sql`select name from migrations order by name`)).map((row) => row.name);

test('servers that start together apply each migration once, in order', async () => {
  expect(await applied()).toEqual(['0100-reefs', '0200-note']);
});

test('applies nothing when one migration fails, and names it', async () => {
  await expect(
    migrate(db, { ...migrations, '0150-good': 'drop table wrecks', '0300-bad': 'nonsense' }),
  ).rejects.toThrow('Migration 0300-bad failed');
  expect(await applied()).toEqual(['0100-reefs', '0200-note']);
  expect(await rows(sql`select from wrecks`)).toEqual([]);
});

test('refuses a database that is newer than the code', async () => {
  await expect(migrate(db, { '0100-reefs': '' })).rejects.toThrow('used by a newer version (migrations 0200-note)');
});

test('reads wall clocks as text, 64-bit integers as numbers, and JSON keys as they are', async () => {
  const query = sql`select '2026-04-01 07:30'::timestamp as start_at, '2026-04-01'::date as day,
    '2026-04-01 07:30+09'::timestamptz as instant, 9007199254740991::int8 as amount, '{"a_b":1}'::jsonb as data`;
  expect(await rows(query)).toEqual([
    {
      startAt: '2026-04-01T07:30:00',
      day: '2026-04-01',
      instant: new Date('2026-03-31T22:30:00Z'),
      amount: Number.MAX_SAFE_INTEGER,
      data: { a_b: 1 },
    },
  ]);
  await expect(rows(sql`select 9007199254740993::int8`)).rejects.toThrow('does not fit');
});

test('prepares a statement once, and only so many of them', async () => {
  const single = createDb(createPool(database.url, 1, createLog('silent')));
  const prepared = async () => (await rows(sql`select from pg_prepared_statements`, single)).length;

  for (const value of [1, 2, 3]) await rows(sql`select ${value}::int`, single);
  expect(await prepared()).toBe(1);
  for (let n = 0; n < 1010; n++) await rows(sql`select ${n}::int + ${sql.lit(n)}`, single);
  expect(await prepared()).toBe(1000);
  await single.destroy();
});

test('survives losing its connections, idle or in a transaction', async () => {
  const cut = sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  const interrupted = transact(db, async (tx) => {
    await cut.execute(db);
    await sql`select 1`.execute(tx);
  });
  await expect(interrupted).rejects.toThrow();
  await expect.poll(() => rows(sql`select 1 as one`)).toEqual([{ one: 1 }]);
});

test('pages newest first, undisturbed by rows that arrive meanwhile', async () => {
  const add = (ids) =>
    db
      .insertInto('reefs')
      .values(ids.map((id) => ({ id })))
      .execute();
  const page = (cursor) => fetchPage(db.selectFrom('reefs').select('id'), 'reefs.id', { cursor, limit: 2 });
  const ids = [newId(), newId(), newId(), newId()];
  await add(ids);

  const first = await page(undefined);
  await add([newId()]);
  const second = await page(first.nextCursor);

  expect([...first.items, ...second.items].map((row) => row.id)).toEqual(ids.toReversed());
  expect(second.nextCursor).toBeNull();
});
