import { newId, toStorableText } from '@scuba-social/core/common';
import { type Expression, type SqlBool, sql } from 'kysely';
import {
  anyOf,
  type Listeners,
  type NotificationRequest,
  type NotificationSubject,
  type Services,
  type Tx,
} from '../../infra/index.ts';
import { hintInboxes, markRead, mayBeShown } from './inbox.ts';
import { queuePushes } from './push.ts';

/** With these, a push stays under Expo's 4,096 bytes in any script. */
const MAX_TITLE_LENGTH = 140;
const MAX_BODY_LENGTH = 240;

function shorten(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= maxLength ? line : `${toStorableText(line, maxLength - 1).trimEnd()}…`;
}

async function deliver(tx: Tx, services: Services, request: NotificationRequest): Promise<void> {
  const { kind, actorId = null, visibility = 'community', path, about, key = about[0] ?? newId() } = request;
  // Sorted, so that two transactions that tell the same people take their row locks in the same order.
  const userIds = [...new Set(request.to)].filter((userId) => userId !== actorId).sort();
  if (userIds.length === 0) return;
  const onRepeat = request.renew
    ? sql`update set (id, actor_id, visibility, title, body, path, about, read, created_at) = (excluded.id,
        excluded.actor_id, excluded.visibility, excluded.title, excluded.body, excluded.path, excluded.about, false,
        excluded.created_at)`
    : sql`nothing`;
  const { rows } = await sql<{ id: string; userId: string }>`
    insert into notifications (id, user_id, actor_id, visibility, kind, key, title, body, path, about, created_at)
    select wanted.*, ${kind}, ${key}, ${shorten(request.title, MAX_TITLE_LENGTH)},
      ${shorten(request.body ?? '', MAX_BODY_LENGTH)}, ${path}, ${about}::text[], ${services.clock.now()}
    from (
      select id, user_id, ${actorId}::uuid as actor_id, ${visibility}::text as visibility
      from unnest(${userIds.map(() => newId())}::uuid[], ${userIds}::uuid[]) as recipient (id, user_id)
    ) wanted
    where exists (select from users where users.id = wanted.user_id)
      and not exists (select from notification_mutes mute where mute.user_id = wanted.user_id and mute.kind = ${kind})
      and ${mayBeShown('wanted')}
    on conflict (user_id, kind, key) do ${onRepeat}
    returning id, user_id`.execute(tx);
  hintInboxes(tx, services.live, rows);
  await queuePushes(
    tx,
    services,
    rows.map(({ id }) => id),
  );
}

function concerning({ about, userIds, kind }: NotificationSubject): Expression<SqlBool> {
  return sql`about @> array[${about}::text]
    ${userIds ? sql`and user_id = ${anyOf(userIds)}` : sql``} ${kind ? sql`and kind = ${kind}` : sql``}`;
}

export function listeners(services: Services): Listeners {
  return {
    'notification.requested': (tx, request) => deliver(tx, services, request),
    'notification.seen': (tx, subject) => markRead(tx, services.live, concerning(subject)),
    async 'notification.withdrawn'(tx, subject) {
      const removed = await tx.deleteFrom('notifications').where(concerning(subject)).returning('userId').execute();
      hintInboxes(tx, services.live, removed);
    },
  };
}
