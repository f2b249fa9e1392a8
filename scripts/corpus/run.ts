import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Check } from './check.ts';

const MAX_FAULTS_SHOWN = 10;

const [given, ...filters] = process.argv.slice(2);
// npm runs scripts in the project's root, wherever it was called from.
const folder = given && resolve(process.env.INIT_CWD ?? '.', given);
if (!folder || !existsSync(folder)) {
  console.error(folder ? `${folder} does not exist` : 'Usage: npm run corpus -- DIR [KIND…]');
  process.exit(1);
}

const kinds = (await readdir(import.meta.dirname))
  .filter((file) => file.endsWith('.check.ts'))
  .map((file) => file.replace('.check.ts', ''))
  .filter((kind) => filters.length === 0 || filters.includes(kind))
  .sort();

let checkedInAll = 0;
for (const kind of kinds) {
  const { default: check }: { default: Check } = await import(`./${kind}.check.ts`);
  let checked = 0;
  let matched = 0;
  for await (const { name, faults } of check(folder)) {
    checked++;
    if (faults.length === 0) matched++;
    console.log(`${faults.length === 0 ? 'ok  ' : 'FAIL'}  ${name}`);
    for (const fault of faults.slice(0, MAX_FAULTS_SHOWN)) console.log(`        ${fault}`);
    if (faults.length > MAX_FAULTS_SHOWN) console.log(`        and ${faults.length - MAX_FAULTS_SHOWN} more`);
  }
  console.log(`${kind}: ${matched} of ${checked} match\n`);
  if (matched < checked) process.exitCode = 1;
  checkedInAll += checked;
}

if (checkedInAll === 0) {
  console.error(`${folder} holds nothing to check`);
  process.exitCode = 1;
}
