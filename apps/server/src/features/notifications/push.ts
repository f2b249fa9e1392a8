import { z } from 'zod';
import {
  defineJob,
  MINUTE_S,
  onJob,
  PUSH_BATCH_SIZE,
  type PushReceipt,
  type PushSender,
  type PushTicket,
  type Services,
  secondsFromNow,
  type Tx,
  transact,
  type Worker,
} from '../../infra/index.ts';
import { type Delivery, messagesFor, openDeliveries, removePushToken } from './push-tokens.ts';

/** Half of Expo's 600 messages a second, since the queue hands out two seconds' jobs at once. */
const BATCHES_PER_S = 3;
/** Expo advises asking after 15 minutes, and keeps receipts for a day. Doubling, six asks span 16 hours. */
const RECEIPT_WAIT_S = 15 * MINUTE_S;
const BUSY_WAIT_S = 30;
const MAX_TRIES = 6;

const deliverySchema = z.object({ notificationId: z.string(), token: z.string() });
const sendSchema = z.object({ deliveries: z.array(deliverySchema), sends: z.int() });
const checkSchema = z.object({
  accepted: z.array(deliverySchema.extend({ receiptId: z.string() })),
  sends: z.int(),
  checks: z.int(),
});
type Send = z.infer<typeof sendSchema>;
type Check = z.infer<typeof checkSchema>;

const sendJob = defineJob('notifications.push', sendSchema);
const checkJob = defineJob('notifications.check-receipts', checkSchema, 'bulk');

/** One job for each request to Expo, so that a retry repeats no batch that went through. */
export async function queuePushes(tx: Tx, { clock, jobs, providers }: Services, ids: string[]): Promise<void> {
  if (!providers.push || ids.length === 0) return;
  const all = await openDeliveries(tx, clock, ids).execute();
  for (let batch = 0; batch * PUSH_BATCH_SIZE < all.length; batch++) {
    const deliveries = all.slice(batch * PUSH_BATCH_SIZE, (batch + 1) * PUSH_BATCH_SIZE);
    const runAt = secondsFromNow(clock, Math.floor(batch / BATCHES_PER_S));
    await jobs.enqueue(tx, sendJob, { deliveries, sends: 0 }, { runAt });
  }
}

/** Acts on tickets and receipts alike: drops dead tokens, and queues what must be sent or asked about again. */
async function followUp(
  { db, clock, jobs, log }: Services,
  outcomes: { delivery: Delivery; outcome: PushTicket | PushReceipt | undefined }[],
  { sends, checks }: Omit<Check, 'accepted'>,
): Promise<void> {
  await transact(db, async (tx) => {
    const accepted: Check['accepted'] = [];
    const busy: Delivery[] = [];
    for (const { delivery, outcome } of outcomes) {
      if (outcome?.status === 'accepted') accepted.push({ ...delivery, receiptId: outcome.receiptId });
      if (outcome?.status === 'busy') busy.push(delivery);
      if (outcome?.status === 'gone') await removePushToken(tx, delivery.token);
      if (outcome?.status === 'refused') log.warn({ reason: outcome.reason }, 'A push was refused');
    }
    if (busy.length > 0 && sends < MAX_TRIES) {
      const runAt = secondsFromNow(clock, BUSY_WAIT_S * 2 ** (sends - 1));
      await jobs.enqueue(tx, sendJob, { deliveries: busy, sends }, { runAt });
    }
    if (accepted.length > 0 && checks < MAX_TRIES) {
      const runAt = secondsFromNow(clock, RECEIPT_WAIT_S * 2 ** checks);
      await jobs.enqueue(tx, checkJob, { accepted, sends, checks }, { runAt });
    }
  });
}

async function send(services: Services, push: PushSender, { deliveries, sends }: Send): Promise<void> {
  const due = await messagesFor(services.db, services.clock, deliveries);
  if (due.length === 0) return;
  const tickets = await push.send(due.map(({ message }) => message));
  const outcomes = due.map(({ delivery }, at) => ({ delivery, outcome: tickets[at] }));
  await followUp(services, outcomes, { sends: sends + 1, checks: 0 });
}

async function checkReceipts(services: Services, push: PushSender, { accepted, sends, checks }: Check): Promise<void> {
  const receipts = await push.receipts(accepted.map(({ receiptId }) => receiptId));
  const outcomes = accepted.map(({ receiptId, ...delivery }) => ({
    delivery,
    outcome: receipts.get(receiptId) ?? { status: 'accepted' as const, receiptId },
  }));
  await followUp(services, outcomes, { sends, checks: checks + 1 });
}

/** Jobs that are left from when push was set up are dropped. */
export function pushWorkers(services: Services): Worker[] {
  const { push } = services.providers;
  return [
    onJob(sendJob, async (job) => {
      if (push) await send(services, push, job);
    }),
    onJob(checkJob, async (job) => {
      if (push) await checkReceipts(services, push, job);
    }),
  ];
}
