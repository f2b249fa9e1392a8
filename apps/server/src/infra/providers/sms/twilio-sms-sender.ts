import { AppError } from '@scuba-social/core/errors';
import { z } from 'zod';
import type { SmsSender } from './sms-sender.ts';

export interface TwilioSettings {
  accountSid: string;
  authToken: string;
  /** A Twilio number, an alphanumeric sender, or a Messaging Service's SID. */
  from: string;
  apiUrl: string;
}

const TIMEOUT_MS = 15_000;
const MESSAGING_SERVICE_SID = /^MG[0-9a-f]{32}$/i;

/** Twilio's codes for a recipient: invalid, region not enabled, unsubscribed, unroutable, not a mobile, a landline. */
const RECIPIENT_REFUSED = [21211, 21408, 21610, 21612, 21614, 21635];
const RECIPIENT_MESSAGE = "We can't text this number. Check it, or use e-mail.";

const failureSchema = z.object({ code: z.number() });

/** Uses Twilio's Message resource: https://www.twilio.com/docs/messaging/api/message-resource */
export function createTwilioSmsSender({ accountSid, authToken, from, apiUrl }: TwilioSettings): SmsSender {
  const senderField = MESSAGING_SERVICE_SID.test(from) ? 'MessagingServiceSid' : 'From';
  return {
    async send({ to, text }) {
      const response = await fetch(new URL(`/2010-04-01/Accounts/${accountSid}/Messages.json`, apiUrl), {
        method: 'POST',
        headers: { authorization: `Basic ${btoa(`${accountSid}:${authToken}`)}` },
        body: new URLSearchParams({ To: to, [senderField]: from, Body: text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body: unknown = await response.json();
      if (response.ok) return;

      const code = failureSchema.safeParse(body).data?.code;
      if (code && RECIPIENT_REFUSED.includes(code)) {
        throw new AppError('invalid_input', RECIPIENT_MESSAGE, { fields: { phone: RECIPIENT_MESSAGE } });
      }
      // Twilio's own message is left out, since it quotes the number.
      throw new Error(`Twilio answered ${response.status} with error code ${code}.`);
    },
  };
}
