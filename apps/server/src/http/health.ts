import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Api, anyone } from '../access/index.ts';
import type { Db } from '../infra/index.ts';

const response = z.object({ status: z.literal('ok') });
const OK = { status: 'ok' } as const;

/** Two routes, because a database that is down is a reason to send users elsewhere, and none to restart the server. */
export function addHealthRoutes(api: Api, db: Db, stopping: AbortSignal | undefined): void {
  api.get('/health', { summary: 'Whether the server is ready', access: anyone, response }, async () => {
    if (stopping?.aborted) throw new AppError('unavailable', 'The server is stopping.');
    await sql`select 1`.execute(db).catch((cause) => {
      throw new AppError('unavailable', undefined, { cause });
    });
    return OK;
  });
  api.get('/health/live', { summary: 'Whether the process answers', access: anyone, response }, async () => OK);
}
