import type { Sql, StoreSchema, Transaction } from './device-store.ts';

export const savedValuesSchema: StoreSchema = {
  name: 'saved-values',
  migrations: ['create table saved_value (key text primary key, json text not null)'],
};

export async function findSavedValue<Value>(sql: Sql, key: string): Promise<Value | null> {
  const [row] = await sql.all<{ json: string }>('select json from saved_value where key = ?', key);
  return row ? (JSON.parse(row.json) as Value) : null;
}

/** Null forgets the key. */
export function saveValue(tx: Transaction, key: string, value: unknown): Promise<void> {
  if (value === null) return tx.run('delete from saved_value where key = ?', key);
  return tx.run('insert or replace into saved_value values (?, ?)', key, JSON.stringify(value));
}
