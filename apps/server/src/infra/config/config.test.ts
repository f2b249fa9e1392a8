import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { chooseProvider, requireProvider } from '../providers/choose-provider.ts';
import { loadSecret, readSettings } from './index.ts';

test('listens on loopback by default, and takes a blank as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    databaseUrl: undefined,
    reachable: false,
  });
});

test('keeps only the origin of PUBLIC_URL', () => {
  expect(readSettings({ PUBLIC_URL: 'https://Dive.example/ ' }).publicUrl).toBe('https://dive.example');
});

test.each([
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['PUBLIC_URL', 'dive.example', 'must be an address such as https://dive.example.org'],
  ['PUBLIC_URL', 'https://dive.example/app', 'must have no path'],
  ['DATABASE_URL', 'mysql://me:hunter2@db', 'must start with postgres://'],
  ['SECRET', 'hunter2', 'must have at least 32 characters'],
  ['TRUST_PROXY', 'true', 'must list addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8'],
])('says what is wrong with %s=%s, without repeating it', (name, value, message) => {
  expect(() => readSettings({ [name]: value })).toThrow(expect.objectContaining({ message: `${name}: ${message}` }));
});

test('makes one private secret, even for servers that start together', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'scuba-secret-'));
  onTestFinished(() => rm(dataDir, { recursive: true }));
  const secrets = await Promise.all([1, 2, 3].map(() => loadSecret(join(dataDir, 'new'))));

  expect(new Set(secrets).size).toBe(1);
  expect(await readdir(join(dataDir, 'new'))).toEqual(['secret']);
  expect((await stat(join(dataDir, 'new', 'secret'))).mode & 0o077).toBe(0);
});

const choose = (env) => chooseProvider(readSettings(env), 'POST', { local: () => 'local', pigeon: () => 'pigeon' });

test.each([
  [{}, 'local'],
  [{ HOST: 'localhost' }, 'local'],
  [{ HOST: '0.0.0.0' }, null],
  [{ HOST: '127.0.0.1.example' }, null],
  [{ PUBLIC_URL: 'https://dive.example' }, null],
  [{ PUBLIC_URL: 'https://dive.example', POST: 'local' }, 'local'],
  [{ POST: 'pigeon' }, 'pigeon'],
])('with %o the provider is %s', (env, provider) => {
  expect(choose(env)).toBe(provider);
});

test('names the choices for an unknown provider, and what is not set up', () => {
  expect(() => choose({ POST: 'owl' })).toThrow(/^POST: .*local.*pigeon/);
  expect(() => requireProvider(null, 'E-mail')).toThrow('E-mail is not set up on this server.');
});
