import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { hashSources } from './content-hash.ts';
import { isInstalled } from './install.js';

function checkout() {
  const root = mkdtempSync(join(tmpdir(), 'scuba-checkout-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const write = (path, content) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), JSON.stringify(content));
  };
  return { root, write };
}

test('installs when a locked package is missing or has another version, optional ones aside', () => {
  const { root, write } = checkout();
  const zod = (version) => ({ 'node_modules/zod': { version } });
  write('package-lock.json', { packages: { '': {}, ...zod('2'), 'node_modules/fsevents': { optional: true } } });
  expect(isInstalled(root)).toBe(false);

  write('node_modules/.package-lock.json', { packages: zod('1') });
  expect(isInstalled(root)).toBe(false);

  write('node_modules/.package-lock.json', { packages: zod('2') });
  expect(isInstalled(root)).toBe(true);
});

test('a build goes stale with its sources, and not with tests or generated files', () => {
  const { root, write } = checkout();
  const hash = () => hashSources(root, ['src']);
  write('src/dive.ts', 1);
  const original = hash();

  for (const path of ['dive.ts', 'dive.test.ts', 'api.generated.ts', 'testing/fake.ts']) write(`src/${path}`, 1);
  expect(hash()).toBe(original);

  write('src/dive.ts', 2);
  const edited = hash();
  renameSync(join(root, 'src/dive.ts'), join(root, 'src/site.ts'));
  expect(new Set([original, edited, hash()]).size).toBe(3);
});
