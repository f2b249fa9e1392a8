import type { Visibility } from '@scuba-social/core/common';
import type { NotificationKind } from '@scuba-social/core/notifications';

export interface NotificationRequest {
  kind: NotificationKind;
  /** Written in the emitter's transaction, so emit from a job where there may be thousands. */
  to: readonly string[];
  /** Who caused it. They are not told, nor is anyone who may not see them. Leave it out for the system or a shop. */
  actorId?: string;
  /** The audience of the actor's words that it quotes, `community` by default. It is tested on every read. */
  visibility?: Visibility;
  title: string;
  /** Cut to a few lines. */
  body?: string;
  /** The app's path that a tap opens, such as `/reports/ID`. */
  path: string;
  /** The ids of the records that it stands or falls with, its own subject first: `[commentId, postId]`. */
  about: readonly string[];
  /** A user is told once for each kind and key. The default is the first id in `about`. */
  key?: string;
  /** Tells them again and replaces the earlier entry, as for a new message in the same thread. */
  renew?: boolean;
}

export interface NotificationSubject {
  /** Any of the ids in a notification's `about`. */
  about: string;
  /** Everyone by default. */
  userIds?: readonly string[];
  kind?: NotificationKind;
}

/** How any feature reaches a user, without importing the feature that delivers. */
export interface NotificationEvents {
  'notification.requested': NotificationRequest;
  /** The subject was deleted, hidden or undone: its entries go, and a push still waiting is not sent. */
  'notification.withdrawn': NotificationSubject;
  /** These users have seen the subject itself, so its entries count as read. */
  'notification.seen': NotificationSubject & { userIds: readonly string[] };
}
