import { z } from 'zod';
import { type Config, parseEnvironment } from '../../config/index.ts';
import { createExpoPushSender } from './expo-push-sender.ts';
import type { PushSender } from './push-sender.ts';

export type { PushSender };

const settingsSchema = z.object({
  PUSH_PROVIDER: z.literal('expo', 'must be expo').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

/** There is no local sender: without push, the inbox and the banner still work. */
export function choosePushSender({ env }: Pick<Config, 'env'>): PushSender | null {
  const settings = parseEnvironment(settingsSchema, env);
  return settings.PUSH_PROVIDER ? createExpoPushSender(settings.EXPO_ACCESS_TOKEN) : null;
}
