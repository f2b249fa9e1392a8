import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import { z } from 'zod';
import type { PushFailure, PushMessage, PushReceipt, PushSender, PushTicket } from './push-sender.ts';

/** Expo refuses a whole request whose tokens come from several projects, and lists the tokens of each. */
const mixedProjectsSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

/** Expo's message is not passed on, since it quotes the token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'gone', reason };
  return { status: reason === 'MessageRateExceeded' ? 'busy' : 'refused', reason };
}

async function sendTogether(expo: Expo, messages: PushMessage[]): Promise<PushTicket[]> {
  const tickets = await expo.sendPushNotificationsAsync(
    messages.map(({ token, ...content }) => ({ to: token, ...content, sound: 'default', priority: 'high' })),
  );
  return tickets.map((ticket) =>
    ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket),
  );
}

async function sendByProject(expo: Expo, messages: PushMessage[], projects: string[][]): Promise<PushTicket[]> {
  const tickets = new Map<PushMessage, PushTicket | undefined>();
  for (const tokens of projects) {
    const own = messages.filter(({ token }) => tokens.includes(token));
    // Throwing here would have the projects before this one sent twice.
    const sent = await sendTogether(expo, own).catch((): PushTicket[] => []);
    for (const [at, message] of own.entries()) tickets.set(message, sent[at]);
  }
  return messages.map((message) => tickets.get(message) ?? { status: 'busy', reason: 'NotSent' });
}

/** The SDK compresses requests, keeps to six connections, and waits out a 429 twice. */
export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const client = import('expo-server-sdk').then(({ Expo }) => new Expo({ accessToken }));
  return {
    async send(messages) {
      const expo = await client;
      try {
        return await sendTogether(expo, messages);
      } catch (error) {
        const mixed = mixedProjectsSchema.safeParse(error);
        if (!mixed.success) throw error;
        return sendByProject(expo, messages, Object.values(mixed.data.details));
      }
    },
    async receipts(receiptIds) {
      const receipts = await (await client).getPushNotificationReceiptsAsync(receiptIds);
      return new Map(
        Object.entries(receipts).map(([id, receipt]): [string, PushReceipt] => [
          id,
          receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt),
        ]),
      );
    },
  };
}
