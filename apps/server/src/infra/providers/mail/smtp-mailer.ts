import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

export interface SmtpSettings {
  /** `smtps://user:password@host` for TLS from the start, or `smtp://…` for STARTTLS. */
  url: string;
  from: string;
}

const TIMEOUT_MS = 15_000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // Otherwise the password would be sent in clear to a server that does not offer STARTTLS.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      // As an object, the address is not parsed as a list of recipients.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
