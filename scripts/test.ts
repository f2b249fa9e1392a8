import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './support/install.js';

interface Outcome {
  script: string;
  passed: boolean;
  seconds: number;
}

/** Independent of each other, the longest first. */
const CHECKS = ['build', 'test:unit', 'test:native', 'typecheck', 'lint'];
const LANES = 2;
/** Everything would take over 15 minutes on two cores, so these narrow a run that is not given `--all`. */
const SHORT_RUN: Record<string, string[]> = {
  'test:unit': ['--exclude', '**/{bad-input,faults,seed}.test.ts'],
  'test:e2e': ['--grep', 'acceptance \\d+:'],
};

const startedAt = performance.now();
const outcomes: Outcome[] = [];

function secondsSince(start: number): number {
  return Math.round((performance.now() - start) / 1000);
}

/** Output is held back until the script ends when another runs beside it. */
async function run(script: string, output: 'live' | 'held'): Promise<void> {
  console.log(`▶ npm run ${script}`);
  const args = process.argv.includes('--all') ? [] : (SHORT_RUN[script] ?? []);
  const start = performance.now();
  const stream = output === 'live' ? 'inherit' : 'pipe';
  const child = spawn('npm', ['run', '--silent', script, '--', ...args], {
    cwd: ROOT,
    stdio: ['ignore', stream, stream],
  });
  const held: Buffer[] = [];
  for (const pipe of [child.stdout, child.stderr]) pipe?.on('data', (chunk: Buffer) => held.push(chunk));
  const [code] = await once(child, 'close');
  if (held.length > 0) console.log(`\n── ${script} ──\n${Buffer.concat(held)}`);
  outcomes.push({ script, passed: code === 0, seconds: secondsSince(start) });
}

const waiting = [...CHECKS];
await Promise.all(
  Array.from({ length: LANES }, async () => {
    for (let script = waiting.shift(); script; script = waiting.shift()) await run(script, 'held');
  }),
);
// The browsers get the machine to themselves.
if (outcomes.some(({ script, passed }) => script === 'build' && passed)) await run('test:e2e', 'live');

console.log();
for (const { script, passed, seconds } of outcomes) {
  console.log(`${passed ? 'passed' : 'FAILED'}  npm run ${script.padEnd(12)} ${String(seconds).padStart(4)} s`);
}
const failures = outcomes.filter((outcome) => !outcome.passed).length;
console.log(`\n${failures === 0 ? 'All checks passed' : `${failures} failed`} in ${secondsSince(startedAt)} s`);
process.exitCode = failures === 0 ? 0 : 1;
