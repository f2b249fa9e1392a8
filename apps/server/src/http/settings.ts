import { z } from 'zod';
import { type Api, anyone } from '../access/index.ts';
import { type Config, isFlagOn, StartupError } from '../infra/index.ts';

const settingsSchema = z.object({
  flags: z.record(z.string(), z.boolean()),
  /** Whether this server holds the demo world. */
  demo: z.boolean(),
});

export function addSettingsRoute(api: Api, config: Config, flagNames: string[]): void {
  const unknown = config.flagsOff.filter((name) => !flagNames.includes(name));
  if (unknown.length > 0) throw new StartupError(`FLAGS_OFF: there is no flag named ${unknown.join(' or ')}`);

  const flags = Object.fromEntries(flagNames.map((name) => [name, isFlagOn(config, name)]));
  api.get(
    '/settings',
    { summary: 'What this server has switched on', access: anyone, response: settingsSchema },
    async () => ({ flags, demo: config.demo }),
  );
}
