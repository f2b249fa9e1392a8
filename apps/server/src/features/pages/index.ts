import { type PageName, pageNameSchema, pageTextSchema } from '@scuba-social/core/pages';
import { z } from 'zod';
import { anyone } from '../../access/index.ts';
import type { Feature } from '../../feature.ts';
import type { Db } from '../../infra/index.ts';
import { STANDARD_PAGES } from './standard-pages.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** Only the pages that whoever runs the server has replaced. */
    pages: { name: PageName; text: string };
  }
}

export async function readPage(db: Db, name: PageName): Promise<string> {
  const replaced = await db.selectFrom('pages').select('text').where('name', '=', name).executeTakeFirst();
  return replaced?.text ?? STANDARD_PAGES[name];
}

export async function replacePage(db: Db, name: PageName, text: string): Promise<void> {
  await db
    .insertInto('pages')
    .values({ name, text })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ text }))
    .execute();
}

export const pages: Feature = {
  migrations: { '0340-pages': 'create table pages (name text primary key, text text not null)' },
  routes(api, { db }) {
    api.get(
      '/pages/:name',
      {
        summary: 'The terms, the community rules, the privacy page or the contact page',
        access: anyone,
        params: z.object({ name: pageNameSchema }),
        response: z.object({ text: pageTextSchema }),
      },
      async ({ params }) => ({ text: await readPage(db, params.name) }),
    );
  },
};
