export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** The number on the app's icon. */
  badge: number;
  channelId: string;
}

/** `gone`: the token is dead and must not be used again. `busy`: try later. `refused`: trying again will not help. */
export interface PushFailure {
  status: 'gone' | 'busy' | 'refused';
  reason: string;
}
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

/** The most messages that Expo takes in one request. */
export const PUSH_BATCH_SIZE = 100;

/** Both methods throw when the service cannot be reached or fails as a whole. */
export interface PushSender {
  /** Gives a ticket for each of up to `PUSH_BATCH_SIZE` messages, in their order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** A receipt that is not ready yet is left out. */
  receipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
