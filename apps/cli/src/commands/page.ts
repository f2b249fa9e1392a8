import { readFile, stat } from 'node:fs/promises';
import { MAX_PAGE_LENGTH, PAGE_NAMES, type PageName, pageNameSchema, pageTextSchema } from '@scuba-social/core/pages';
import { decodeText } from '@scuba-social/dive-io/formats';
import { readPage, replacePage, withServices } from '@scuba-social/server';

const MAX_BYTES_PER_CHARACTER = 4;

function requireName(name: string): PageName {
  const { data } = pageNameSchema.safeParse(name);
  if (!data) throw new Error(`There is no page "${name}". Choose from: ${PAGE_NAMES.join(', ')}.`);
  return data;
}

export async function showPage(name: string): Promise<void> {
  const page = requireName(name);
  console.log(await withServices(process.env, ({ db }) => readPage(db, page)));
}

export async function setPage(name: string, path: string): Promise<void> {
  const page = requireName(name);
  if ((await stat(path)).size > MAX_PAGE_LENGTH * MAX_BYTES_PER_CHARACTER) {
    throw new Error(`${path}: A page holds at most ${MAX_PAGE_LENGTH.toLocaleString('en')} characters.`);
  }
  const text = pageTextSchema.safeParse(decodeText(await readFile(path)).replace(/\r\n?/g, '\n'));
  if (!text.success) throw new Error(`${path}: ${text.error.issues[0]?.message}`);
  await withServices(process.env, ({ db }) => replacePage(db, page, text.data));
  console.log(`Replaced the ${page} page.`);
}
