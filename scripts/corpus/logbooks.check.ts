import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type LogbookResult, readLogbooks } from '@scuba-social/dive-io/formats';
import type { Outcome } from './check.ts';
import { EXPECTED_SUFFIX, findDifferences } from './expected-dives.ts';

function refusalsOf(result: LogbookResult): string[] {
  if (result.status === 'failed') return [result.cause];
  return result.status === 'question' ? result.questions.map(({ message }) => message) : [];
}

/** Every file under `logs/` that has its right answer beside it. */
export default async function* checkLogbooks(folder: string): AsyncIterable<Outcome> {
  const logs = join(folder, 'logs');
  if (!existsSync(logs)) return;
  const answers = (await readdir(logs, { recursive: true })).filter((path) => path.endsWith(EXPECTED_SUFFIX)).sort();
  for (const answer of answers) {
    const name = answer.slice(0, -EXPECTED_SUFFIX.length);
    const results = await readLogbooks([{ name, bytes: await readFile(join(logs, name)) }]);
    const refusals = results.flatMap(refusalsOf);
    const dives = results.flatMap((result) => (result.status === 'read' ? result.dives : []));
    yield { name, faults: refusals.length > 0 ? refusals : await findDifferences(dives, join(logs, answer)) };
  }
}
