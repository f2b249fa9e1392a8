import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { allFeatures } from '../../assemble.ts';
import { startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

/** Columns that refer to users by a foreign key, or by their name alone. */
const { rows: references } = await sql`
  select relname as "table", attname as "column", confdeltype as on_delete
  from pg_class
  join pg_attribute on attrelid = pg_class.oid
  left join pg_constraint on conrelid = pg_class.oid and conkey = array[attnum] and confrelid = 'users'::regclass
  where relkind = 'r' and relnamespace = 'public'::regnamespace
    and (confrelid is not null or attname ~ '(user|owner|author|sender|payer|_by)(_id)?s?$')`.execute(server.db);

const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const declared = allFeatures().flatMap((feature) => feature.personalData ?? []);
const tablesOf = ({ exported = {}, withheld = [] }) => [...Object.keys(exported), ...withheld].map(snakeCase);

test('each table that refers to users is exported or withheld by its feature’s personalData', () => {
  const accountedFor = declared.flatMap(tablesOf);

  expect(references.length).toBeGreaterThan(30);
  expect(references.filter(({ table }) => !accountedFor.includes(table))).toEqual([]);
});

test('each reference to a user goes with the account, by its foreign key or by its feature’s erase', () => {
  const erased = declared.filter(({ erase }) => erase).flatMap(tablesOf);
  const goes = ({ table, onDelete }) => (onDelete === null ? erased.includes(table) : ['c', 'n'].includes(onDelete));

  expect(references.filter((reference) => !goes(reference))).toEqual([]);
});
