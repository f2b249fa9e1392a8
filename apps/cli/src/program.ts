import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };

/** Declares every command. Each loads its code only when run, so that `convert` never pays for the server. */
export function createProgram(): Command {
  const program = new Command('scuba-social').description(manifest.description).version(manifest.version);

  program
    .command('serve')
    .description('run the server and the web app (settings: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL)')
    .action(async () => (await import('./commands/serve.ts')).serve());

  return program;
}
