import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/index.ts';
import { POLICY_MARK } from './content-policy.ts';

const BUNDLE = '/assets/app-ZW6NRZOA.js';
const folder = await mkdtemp(join(tmpdir(), 'scuba-web-'));
// A checkout may itself lie in a hidden folder.
const webDir = join(folder, '.web');
await mkdir(join(webDir, 'assets'), { recursive: true });
for (const [path, content] of Object.entries({
  '../outside.txt': 'outside',
  'index.html': 'page',
  'sw.js': `cache ${POLICY_MARK}`,
  [BUNDLE]: 'plain',
  [`${BUNDLE}.br`]: brotliCompressSync('brotli'),
  [`${BUNDLE}.gz`]: gzipSync('gzip'),
})) {
  await writeFile(join(webDir, path), content);
}
const server = await startTestServer({ env: { WEB_DIR: webDir } });
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});
const get = (path, headers = {}) => server.signedOut.request('GET', path, undefined, headers);

test.each(['/', '/log/dives/12', '/reset?token=a.b', '/assets'])('answers %s with the page', async (path) => {
  const { body, headers } = await get(path);
  expect(String(body)).toBe('page');
  expect(headers.get('cache-control')).toBe('no-cache');
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
});

test.each([
  ['gzip, br', 'brotli'],
  ['gzip', 'gzip'],
  ['identity', 'plain'],
])('to a client that accepts %s, sends the %s file, to keep for good', async (accepted, content) => {
  const { body, headers } = await get(BUNDLE, { 'accept-encoding': accepted });
  expect(String(body)).toBe(content);
  expect(headers.get('content-type')).toContain('javascript');
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('has a file with no hash checked on each use', async () => {
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each([
  '/api/nothing',
  '/media/nothing',
  BUNDLE.replace('app-', 'gone-'),
  '/..%2Foutside.txt',
  '/js/..%2F..%2Foutside.txt',
  '/%00.js',
  '/%25.js',
  '/sw.js/a.js',
])('answers %s with a 404 that is not cached', async (path) => {
  const { status, body, headers } = await get(path);
  expect([status, body.error?.code, headers.get('cache-control')]).toEqual([404, 'not_found', 'no-store']);
});

test("lets the app reach the map's hosts and run only its own code, and updates installed apps when that changes", async () => {
  const map = { MAP_STYLE_URL: 'https://maps.example/style.json?key=1', MAP_ORIGINS: 'https://*.tiles.example' };
  const withMap = await startTestServer({ env: { ...server.env, ...map } });
  onTestFinished(withMap.close);

  const { headers, body } = await withMap.signedOut.request('GET', '/sw.js');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' blob: data: https://maps.example https://*.tiles.example",
    ]),
  );
  expect(String(body)).not.toBe(String((await get('/sw.js')).body));
});
