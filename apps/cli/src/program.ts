import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };

/** Declares every command. Each loads its code only when run, so that `convert` never pays for the server. */
export function createProgram(): Command {
  const program = new Command('scuba-social').description(manifest.description).version(manifest.version);

  return program;
}
