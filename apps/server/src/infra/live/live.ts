import type { Hint } from '@scuba-social/core/live';
import type { Db, Tx } from '../database/index.ts';
import type { Notice, Recipients } from './notice.ts';
import type { NoticeChannel } from './notice-channel.ts';

/** Reaches the sockets of every server: after the commit when given a transaction, and at once when given the pool. */
export interface Live {
  hint(db: Db | Tx, to: Recipients, hint: Hint): void;
  /** Closes the sockets of one sign-in, or with no `sessionId` all of the user's. */
  disconnect(db: Db | Tx, who: { userId: string; sessionId?: string }): void;
}

export function createLive(channel: NoticeChannel): Live {
  function send(db: Db | Tx, notice: Notice): void {
    if ('afterCommit' in db) db.afterCommit(() => channel.send(notice));
    else if (db.isTransaction) throw new Error('Open the transaction with transact(), so that hints await its commit.');
    else channel.send(notice);
  }
  return {
    hint: (db, to, { topic, id }) => send(db, { kind: 'hint', to, hint: { topic, id } }),
    disconnect: (db, { userId, sessionId }) => send(db, { kind: 'disconnect', userId, sessionId }),
  };
}
