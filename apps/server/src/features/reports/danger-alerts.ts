import { isVerified, RECENT_DIVE_DAYS } from '@scuba-social/core/reports';
import { z } from 'zod';
import {
  type Clock,
  DAY_S,
  type Db,
  defineJob,
  onJob,
  type Services,
  secondsFromNow,
  transact,
  type Worker,
} from '../../infra/index.ts';
import { isLoggedDive } from '../logbook/index.ts';
import { reportPath } from './queries.ts';
import { countVerifications } from './verification.ts';

declare module '../../infra/events.ts' {
  interface DomainEvents {
    /** A danger stands at a site. Emitted by a job, before divers are told, and possibly more than once. */
    'report.danger-filed': {
      reportId: string;
      siteId: string;
      siteName: string;
      authorId: string;
      text: string;
      path: string;
      /** For a notification that is to be withdrawn with the danger. */
      about: string[];
    };
  }
}

/** Names a report's alerts apart from its other notifications, such as those of its comments. */
export const alertSubject = (reportId: string): string => `${reportId}/danger`;

/** A job, so that filing takes the same time however many must be told. */
export const alertJob = defineJob('reports.alert', z.object({ reportId: z.string() }));

/** A private dive counts too, since only its owner learns anything from the alert. */
async function concernedDivers(db: Db, clock: Clock, siteId: string): Promise<string[]> {
  const firstDay = secondsFromNow(clock, -RECENT_DIVE_DAYS * DAY_S)
    .toISOString()
    .slice(0, 10);
  const divers = await db
    .selectFrom('siteFavourites')
    .select('userId')
    .where('siteId', '=', siteId)
    .union(
      db
        .selectFrom('dives')
        .select('userId')
        .where('siteId', '=', siteId)
        .where('startAt', '>=', firstDay)
        .where(isLoggedDive),
    )
    .execute();
  return divers.map(({ userId }) => userId);
}

export function alertWorker({ db, clock, events }: Services): Worker {
  return onJob(alertJob, ({ reportId }) =>
    transact(db, async (tx) => {
      // The lock makes a deletion or an edit wait, so that it finds these notifications to withdraw.
      const report = await tx
        .selectFrom('reports')
        .innerJoin('sites', 'sites.id', 'reports.siteId')
        .select(['sites.id as siteId', 'sites.name as siteName', 'reports.authorId', 'reports.text'])
        .where('reports.id', '=', reportId)
        .where('reports.severity', '=', 'danger')
        .where('reports.hidden', '=', false)
        .where('reports.resolvedAt', 'is', null)
        .forShare('reports')
        .executeTakeFirst();
      if (!report) return;
      const link = { path: reportPath(reportId), about: [reportId, alertSubject(reportId)] };
      await events.emit(tx, 'report.danger-filed', { reportId, ...report, ...link });
      const standing = isVerified(await countVerifications(tx, reportId)) ? 'Verified' : 'Unconfirmed';
      await events.emit(tx, 'notification.requested', {
        kind: 'danger_report',
        to: await concernedDivers(tx, clock, report.siteId),
        actorId: report.authorId,
        title: `Danger reported at ${report.siteName}`,
        body: `${standing}: ${report.text}`,
        ...link,
      });
    }),
  );
}
