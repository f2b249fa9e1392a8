import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startTestServer } from '@scuba-social/server/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

async function runImport(files, ...options) {
  const paths = Object.keys(files).map((name) => join(server.env.DATA_DIR, name));
  await Promise.all(Object.values(files).map((content, index) => writeFile(paths[index], content)));
  const command = [
    '--import=tsx',
    join(import.meta.dirname, '../main.ts'),
    'directory',
    'import',
    ...paths,
    ...options,
  ];
  return promisify(execFile)(process.execPath, command, { env: { ...process.env, ...server.env } });
}
const count = async (q) => (await server.signedOut.get(`/api/sites?q=${q}`)).total;

test('adds sites and their credit to a running server, and names what it left out', async () => {
  expect(await count('petrel')).toBe(0);

  const files = { 'club.csv': 'name,lat,lng\nPetrel Bank,-40,60\nLost Reef,,\n' };
  const { stdout, stderr } = await runImport(files, '--credit', 'From the club.');

  expect(stdout).toBe('Sites: 1 added, 0 updated, 0 unchanged\n');
  expect(stderr).toContain('Row 3 was left out: it has no usable position.');
  expect(await count('petrel')).toBe(1);
  expect((await server.signedOut.get('/api/directory')).credits).toContainEqual({ text: 'From the club.', url: null });
});

test('imports nothing when one of the files cannot be read', async () => {
  const run = runImport({ 'good.csv': 'name,lat,lng\nSkua Shelf,-50,60\n', 'cut.json': '{"elements": [' });

  await expect(run).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/cut\.json: .*Nothing was imported/),
  });
  expect(await count('skua')).toBe(0);
});
