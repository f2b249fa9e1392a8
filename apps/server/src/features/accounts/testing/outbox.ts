import type { Mail, Sms } from '../../../infra/index.ts';

/** Mail and SMS providers that keep what they are given. */
export function createOutbox() {
  const mails: Mail[] = [];
  const texts: Sms[] = [];
  return {
    providers: {
      mail: { send: async (mail: Mail) => void mails.push(mail) },
      sms: { send: async (sms: Sms) => void texts.push(sms) },
    },
    mailsTo: (address: string) => mails.filter(({ to }) => to === address),
    textsTo: (phone: string) => texts.filter(({ to }) => to === phone),
    lastToken: (address: string) => mails.findLast(({ to }) => to === address)?.text.match(/token=(\S+)/)?.[1] ?? '',
    lastCode: (phone: string) => texts.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0] ?? '',
  };
}
