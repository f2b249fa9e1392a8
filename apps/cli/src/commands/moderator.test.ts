import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pageBlocks } from '@scuba-social/core/pages';
import { startTestServer } from '@scuba-social/server/testing';
import { afterAll, expect, test, vi } from 'vitest';
import { createProgram } from '../program.ts';

const server = await startTestServer();
afterAll(server.close);

function run(...words) {
  for (const [name, value] of Object.entries(server.env)) vi.stubEnv(name, value);
  vi.spyOn(console, 'log').mockImplementation(() => {});
  return createProgram().parseAsync(words, { from: 'user' });
}

test('appoints and removes a moderator on a running server', async () => {
  const ana = await server.signUp({ email: 'ana@example.com' });

  await run('moderator', 'add', 'Ana@Example.com');
  expect(await ana.get('/api/me')).toMatchObject({ role: 'moderator' });

  await run('moderator', 'remove', 'ana@example.com');
  expect(await ana.get('/api/me')).toMatchObject({ role: 'diver' });
  await expect(run('moderator', 'add', 'nobody@example.com')).rejects.toThrow('No account has the address');
});

test('replaces a page with a file as Notepad saves it', async () => {
  const path = join(server.env.DATA_DIR, 'contact.txt');
  await writeFile(path, '\ufeff# Écrivez-nous\r\n\r\n- club@example.com\r\nOpen daily\r\n');

  await run('page', 'set', 'contact', path);

  expect(pageBlocks((await server.signedOut.get('/api/pages/contact')).text)).toEqual([
    { kind: 'heading', text: 'Écrivez-nous' },
    { kind: 'item', text: 'club@example.com' },
    { kind: 'paragraph', text: 'Open daily' },
  ]);
  await expect(run('page', 'set', 'imprint', path)).rejects.toThrow('Choose from: terms, rules, privacy, contact');
});
