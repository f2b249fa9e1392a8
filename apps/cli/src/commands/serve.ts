import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startServer } from '@scuba-social/server';
import { runUntilSignalled } from '../signals.ts';

/** The web build lies beside the bundled command. Run from source, the command has none. */
const BUILT_WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

export function serve(): Promise<void> {
  const WEB_DIR = process.env.WEB_DIR || (existsSync(BUILT_WEB_DIR) ? BUILT_WEB_DIR : undefined);
  return runUntilSignalled(async () => {
    const server = await startServer({ ...process.env, WEB_DIR });
    console.log(`Scuba Diving Social is running at ${server.services.config.publicUrl}`);
    return server;
  });
}
