import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './install.js';

export const APP_FOLDER = join(ROOT, 'apps/app');

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command in the app's folder, with no network, and returns what it printed. */
export async function runExpo(args: string[], env: Record<string, string> = {}): Promise<string> {
  const running = promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_FOLDER,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    maxBuffer: 64 * 1024 * 1024,
  });
  return (await running).stdout;
}
