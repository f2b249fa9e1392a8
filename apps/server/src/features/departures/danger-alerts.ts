import { DANGER_NOTICE_HOURS } from '@scuba-social/core/departures';
import { HOUR_S, type Listeners, type Services, secondsFromNow } from '../../infra/index.ts';
import { memberIds } from '../operators/index.ts';
import { runsBetween } from './calendar.ts';

/** Tells the teams that are at a site, or go there soon, of a danger reported at it. */
export function dangerListeners({ clock, events }: Services): Listeners {
  return {
    async 'report.danger-filed'(tx, { siteId, siteName, authorId, text, path, about }) {
      const departures = await tx
        .selectFrom('slots')
        .innerJoin('offerings', 'offerings.id', 'slots.offeringId')
        .select(['slots.operatorId', 'title'])
        .distinctOn('slots.operatorId')
        .where('siteId', '=', siteId)
        .where('cancelledAt', 'is', null)
        .where(runsBetween(clock.now(), secondsFromNow(clock, DANGER_NOTICE_HOURS * HOUR_S)))
        .orderBy('slots.operatorId')
        .orderBy('startAt')
        .execute();
      for (const { operatorId, title } of departures) {
        await events.emit(tx, 'notification.requested', {
          kind: 'danger_report',
          to: await memberIds(tx, operatorId),
          actorId: authorId,
          title: `Danger reported at ${siteName}`,
          body: `${title} goes there within ${DANGER_NOTICE_HOURS} hours. ${text}`,
          path,
          about: [...about, operatorId],
        });
      }
    },
  };
}
