import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Api, anyone } from '../access/index.ts';
import type { Db } from '../infra/index.ts';

export function addHealthRoute(api: Api, db: Db): void {
  const response = z.object({ status: z.literal('ok') });
  api.get('/health', { summary: 'Whether the server is ready', access: anyone, response }, async () => {
    await sql`select 1`.execute(db).catch((cause) => {
      throw new AppError('unavailable', undefined, { cause });
    });
    return { status: 'ok' as const };
  });
}
