import { z } from 'zod';
import { parseEnvironment, type Settings } from '../../config/index.ts';
import { chooseProvider } from '../choose-provider.ts';
import { createLocalMailer } from './local-mailer.ts';
import type { Mailer } from './mailer.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

export type { Mail, Mailer } from './mailer.ts';

const smtpSchema = z
  .object({
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an address such as smtps://user:password@mail.example.org',
    }),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  })
  .transform((env) => ({ url: env.SMTP_URL, from: env.MAIL_FROM }));

export function chooseMailer(settings: Pick<Settings, 'env' | 'reachable'>): Mailer | null {
  return chooseProvider(settings, 'MAIL_PROVIDER', {
    local: createLocalMailer,
    smtp: () => createSmtpMailer(parseEnvironment(smtpSchema, settings.env)),
  });
}
