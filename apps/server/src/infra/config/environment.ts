import type { z } from 'zod';
import { StartupError } from '../startup-error.ts';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Reads the variables that `schema` names. A blank one counts as unset; no value is echoed, since it may be a secret. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = schema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  throw new StartupError(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
}
