import { z } from 'zod';
import { parseEnvironment, type Settings } from '../../config/index.ts';
import { chooseProvider } from '../choose-provider.ts';
import { createLocalSmsSender } from './local-sms-sender.ts';
import type { SmsSender } from './sms-sender.ts';
import { createTwilioSmsSender } from './twilio-sms-sender.ts';

export type { Sms, SmsSender } from './sms-sender.ts';

const twilioSchema = z
  .object({
    TWILIO_ACCOUNT_SID: z.string().regex(/^AC[0-9a-fA-F]{32}$/, 'must be AC followed by 32 hexadecimal digits'),
    TWILIO_AUTH_TOKEN: z.string(),
    TWILIO_FROM: z.string(),
    TWILIO_API_URL: z.url().default('https://api.twilio.com'),
  })
  .transform((env) => ({
    accountSid: env.TWILIO_ACCOUNT_SID,
    authToken: env.TWILIO_AUTH_TOKEN,
    from: env.TWILIO_FROM,
    apiUrl: env.TWILIO_API_URL,
  }));

export function chooseSmsSender(settings: Pick<Settings, 'env' | 'reachable'>): SmsSender | null {
  return chooseProvider(settings, 'SMS_PROVIDER', {
    local: createLocalSmsSender,
    twilio: () => createTwilioSmsSender(parseEnvironment(twilioSchema, settings.env)),
  });
}
