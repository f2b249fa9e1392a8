import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Db } from './database.ts';

/** Stands for one of the query's arguments, as a value of a PostgreSQL type. */
export type Placeholder<Args> = (name: keyof Args, type: string) => RawBuilder<unknown>;

/**
 * For a statement on a hot path, where building and planning it cost more than running it. Both are done once, so it
 * must take every value through `placeholder` or as a literal.
 */
export function precompile<Args, Row>(
  build: (placeholder: Placeholder<Args>) => RawBuilder<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const names: (keyof Args)[] = [];
  const placeholder: Placeholder<Args> = (name, type) => {
    if (!names.includes(name)) names.push(name);
    // The subquery hides the value from the planner, which otherwise plans afresh for each call.
    return sql.raw(`(select $${names.indexOf(name) + 1}::${type})`);
  };
  let compiled: CompiledQuery<Row> | undefined;

  return async (db, args) => {
    compiled ??= build(placeholder).compile(db);
    if (compiled.parameters.length > 0) throw new Error('A precompiled query holds a value of its own.');
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters: names.map((name) => args[name]) });
    return rows;
  };
}
