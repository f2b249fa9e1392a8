import { AppError } from '@scuba-social/core/errors';
import { isVerified, VERIFICATIONS_NEEDED, verifyRefusal } from '@scuba-social/core/reports';
import type { Viewer } from '../../access/index.ts';
import { type Db, type Services, transact } from '../../infra/index.ts';
import { hintReports, lockReport } from './lock.ts';
import { reportPath } from './queries.ts';

export async function countVerifications(db: Db, reportId: string): Promise<number> {
  const { count } = await db
    .selectFrom('reportVerifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
  return count;
}

/** A second tap changes nothing. With the `revision` that was on screen, nobody verifies words they have not read. */
export function verifyReport(
  { db, events, live }: Services,
  viewer: Viewer,
  reportId: string,
  revision: number | undefined,
): Promise<void> {
  return transact(db, async (tx) => {
    const report = await lockReport(tx, viewer, reportId);
    const refusal = verifyRefusal(report, viewer.userId);
    if (refusal !== null) throw new AppError('not_allowed', refusal);
    if (revision !== undefined && revision !== report.revision)
      throw new AppError('conflict', 'This report has just been edited. Read it again first.');
    await tx
      .insertInto('reportVerifications')
      .values({ reportId, userId: viewer.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    hintReports(tx, live, report);
    if (!isVerified(await countVerifications(tx, reportId))) return;
    await events.emit(tx, 'notification.requested', {
      kind: 'report_verified',
      to: [report.authorId],
      title: 'Your report is verified',
      body: `${VERIFICATIONS_NEEDED} divers have confirmed it. ${report.text}`,
      path: reportPath(reportId),
      about: [reportId],
    });
  });
}

export function retractVerification({ db, live }: Services, viewer: Viewer, reportId: string): Promise<void> {
  return transact(db, async (tx) => {
    hintReports(tx, live, await lockReport(tx, viewer, reportId));
    await tx
      .deleteFrom('reportVerifications')
      .where('reportId', '=', reportId)
      .where('userId', '=', viewer.userId)
      .execute();
  });
}
