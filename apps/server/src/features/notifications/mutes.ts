import { AppError } from '@scuba-social/core/errors';
import { KIND_NAMES, NOTIFICATION_KINDS, type NotificationKind } from '@scuba-social/core/notifications';
import type { Db } from '../../infra/index.ts';

export async function mutedKinds(db: Db, userId: string): Promise<NotificationKind[]> {
  const rows = await db.selectFrom('notificationMutes').select('kind').where('userId', '=', userId).execute();
  return KIND_NAMES.filter((name) => rows.some(({ kind }) => kind === name));
}

export async function switchKind(db: Db, userId: string, kind: NotificationKind, on: boolean): Promise<void> {
  if (on) {
    await db.deleteFrom('notificationMutes').where('userId', '=', userId).where('kind', '=', kind).execute();
    return;
  }
  if (NOTIFICATION_KINDS[kind].required) throw new AppError('not_allowed', 'This kind cannot be switched off.');
  await db
    .insertInto('notificationMutes')
    .values({ userId, kind })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
