import type { Clock } from '../clock.ts';
import type { Config } from '../config/index.ts';
import { chooseMailer, type Mailer } from './mail/index.ts';
import { choosePaymentProvider, type PaymentProvider } from './payments/index.ts';
import { choosePushSender, type PushSender } from './push/index.ts';
import { chooseSmsSender, type SmsSender } from './sms/index.ts';
import { chooseStorage, type Storage } from './storage/index.ts';

export { requireProvider } from './choose-provider.ts';
export type { Mail, Mailer } from './mail/index.ts';
export * from './payments/index.ts';
export * from './push/push-sender.ts';
export type { Sms, SmsSender } from './sms/index.ts';
export { createDiskStorage, type Storage } from './storage/index.ts';

/** The outside services. One that is null is not set up on this server: see `chooseProvider`. */
export interface Providers {
  mail: Mailer | null;
  payments: PaymentProvider | null;
  push: PushSender | null;
  sms: SmsSender | null;
  storage: Storage;
}

export function createProviders(config: Config, clock: Clock): Providers {
  return {
    mail: chooseMailer(config),
    payments: choosePaymentProvider(config, clock),
    push: choosePushSender(config),
    sms: chooseSmsSender(config),
    storage: chooseStorage(config),
  };
}
