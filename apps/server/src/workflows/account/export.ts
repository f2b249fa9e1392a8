import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import { type SqlBool, sql } from 'kysely';
import { type ExportedFile, jsonFile, type PersonalData } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';

const README = `Your data from Scuba Diving Social

Each JSON file lists one kind of record. Depths are in metres, temperatures in degrees Celsius, and money in the
smallest unit of its currency. A record names its photos by the names of the files in the photos folder.

To move your logbook to another app, use Export in the log instead. It writes UDDF and CSV.
`;

const kebabCase = (name: string): string => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

async function* filesOf(services: Services, declared: PersonalData[], userId: string): AsyncIterable<ExportedFile> {
  yield { name: 'README.txt', content: README };
  for (const { exported = {}, files } of declared) {
    for (const [table, own] of Object.entries(exported)) {
      const isOwn = typeof own === 'function' ? own(userId) : sql<SqlBool>`${sql.ref(String(own))} = ${userId}`;
      const { rows } = await sql`select * from ${sql.table(table)} where ${isOwn}`.execute(services.db);
      if (rows.length > 0) yield jsonFile(kebabCase(table), rows);
    }
    if (files) yield* files(services, userId);
  }
}

/** A zip that is made as it is read: one file is in memory at a time, and a slow reader holds no connection. */
export function exportAccount(services: Services, declared: PersonalData[], userId: string): Readable {
  async function* entries(): AsyncIterable<{ name: string; input: ExportedFile['content']; lastModified: Date }> {
    for await (const { name, content } of filesOf(services, declared, userId)) {
      yield { name, input: content, lastModified: services.clock.now() };
    }
  }
  return Readable.from(makeZip(entries()), { objectMode: false });
}
