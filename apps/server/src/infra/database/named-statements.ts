import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Every connection keeps a plan for each name, so their number is bounded. */
const MAX_STATEMENTS = 1000;
/** Longer parameter lists come from bulk inserts and `in (…)`, whose text seldom repeats. */
const MAX_PARAMETERS = 40;

/** Names each statement, so that PostgreSQL parses it once per connection instead of once per call. */
export function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string, parameterCount: number): string | undefined {
    // Text with no parameters may hold several statements, which cannot be prepared.
    if (parameterCount === 0 || parameterCount > MAX_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: nameOf(text, values.length), text, values });
      // The cast drops the overload for cursors, which the dialect is not given.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
