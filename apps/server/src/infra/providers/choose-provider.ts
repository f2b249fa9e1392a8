import { AppError } from '@scuba-social/core/errors';
import { z } from 'zod';
import { parseEnvironment, type Settings } from '../config/index.ts';

/**
 * Makes the implementation that the variable `setting` names. Unnamed, it is the local one, unless others can reach
 * this server: they would wait for mail that goes to a console, or book with money that does not move. Then it is null.
 */
export function chooseProvider<Provider>(
  settings: Pick<Settings, 'env' | 'reachable'>,
  setting: string,
  implementations: { local: () => Provider } & Record<string, () => Provider>,
): Provider | null {
  const schema = z.object({ [setting]: z.enum(Object.keys(implementations)).optional() });
  const name = parseEnvironment(schema, settings.env)[setting];
  if (name === undefined && settings.reachable) return null;
  return implementations[name ?? 'local']?.() ?? null;
}

/** `what` starts a sentence: "E-mail", "Phone sign-in". */
export function requireProvider<Provider>(provider: Provider | null, what: string): Provider {
  if (provider === null) throw new AppError('not_set_up', `${what} is not set up on this server.`);
  return provider;
}
