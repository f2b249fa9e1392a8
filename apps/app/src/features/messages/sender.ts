import { newId } from '@scuba-social/core/common';
import { AppError, type ErrorCode } from '@scuba-social/core/errors';
import type { Message, MessageInput } from '@scuba-social/core/messages';
import { createStore } from 'zustand';
import type { Account, DeviceModule, SyncLoop } from '../../account/index.ts';
import { dataOf } from '../../api/index.ts';

export const UNSENT_TOPIC = 'unsent-messages';

/** Any other failure is the server's answer to this message, and trying again unasked would not change it. */
const PASSING: ErrorCode[] = ['unavailable', 'internal', 'unauthenticated'];

export type Draft = Omit<MessageInput, 'requestId'>;

export interface UnsentMessage extends MessageInput {
  conversationId: string;
  refusal: string | null;
}

/** Keeps each message on the device until the server has it. Every try carries the same id, so none arrives twice. */
export class MessageSender {
  readonly loop: SyncLoop;
  /** What was typed and not sent, by conversation. */
  readonly drafts = new Map<string, Draft>();
  /** What the server has taken, for a thread to show until it has been fetched again. */
  readonly delivered = createStore<{ messages: (Message & { conversationId: string })[] }>(() => ({ messages: [] }));
  readonly #account: Account;

  constructor(account: Account) {
    this.#account = account;
    this.loop = account.addSyncLoop([UNSENT_TOPIC], () => this.#sendAll());
  }

  add(conversationId: string, draft: Draft): Promise<void> {
    const requestId = newId();
    return this.#account.store.transaction(async (tx) => {
      await tx.run(
        'insert into unsent_message (id, json) values (?, ?)',
        requestId,
        JSON.stringify({ ...draft, conversationId }),
      );
      await this.#account.photos.queue(
        tx,
        draft.photoIds.map((id) => ({ id, subjectId: requestId })),
      );
      tx.changed(UNSENT_TOPIC);
    });
  }

  /** Oldest first. */
  async list(): Promise<UnsentMessage[]> {
    const rows = await this.#account.store.all<{ id: string; json: string; refusal: string | null }>(
      'select id, json, refusal from unsent_message order by rowid',
    );
    return rows.map(({ id, json, refusal }) => ({ ...JSON.parse(json), requestId: id, refusal }));
  }

  retry({ requestId }: UnsentMessage): Promise<void> {
    return this.#setRefusal(requestId, null);
  }

  async discard({ requestId, photoIds }: UnsentMessage): Promise<void> {
    await this.#account.store.transaction((tx) => this.#account.photos.forget(tx, photoIds));
    await this.#remove(requestId);
  }

  async #sendAll(): Promise<void> {
    const { api, photos } = this.#account;
    for (const { conversationId, refusal, ...body } of await this.list()) {
      if (refusal !== null) continue;
      try {
        if (body.photoIds.length > 0) await photos.uploadQueued();
        const params = { path: { id: conversationId } };
        const sent = await dataOf(api.POST('/api/conversations/{id}/messages', { params, body }));
        this.delivered.setState(({ messages }) => ({ messages: [...messages, { ...sent, conversationId }] }));
        await this.#remove(body.requestId);
      } catch (error) {
        if (!(error instanceof AppError) || PASSING.includes(error.code)) throw error;
        // A message to a conversation that has vanished could be neither seen nor deleted.
        if (error.code === 'not_found') await this.discard({ conversationId, refusal, ...body });
        else await this.#setRefusal(body.requestId, error.message);
      }
    }
  }

  #setRefusal(id: string, refusal: string | null): Promise<void> {
    return this.#change('update unsent_message set refusal = ? where id = ?', refusal, id);
  }

  #remove(id: string): Promise<void> {
    return this.#change('delete from unsent_message where id = ?', id);
  }

  #change(statement: string, ...values: (string | null)[]): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      await tx.run(statement, ...values);
      tx.changed(UNSENT_TOPIC);
    });
  }
}

export const messagesModule: DeviceModule<MessageSender> = {
  name: 'messages',
  migrations: ['create table unsent_message (id text primary key, json text not null, refusal text)'],
  open: (account) => new MessageSender(account),
  countUnsynced: async (store) => (await store.all('select id from unsent_message')).length,
};
