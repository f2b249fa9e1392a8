import { AppError } from '@scuba-social/core/errors';
import { REPORTS_TOPIC } from '@scuba-social/core/reports';
import type { Viewer } from '../../access/index.ts';
import type { Live, Tx } from '../../infra/index.ts';
import { readableBy, reportGone } from './queries.ts';
import type { ReportRow } from './tables.ts';

/** Every change to a report starts here, so that verifying, editing and deleting take turns. */
export async function lockReport(tx: Tx, viewer: Viewer, id: string): Promise<ReportRow> {
  const report = await tx
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .where(readableBy(viewer))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!report) throw reportGone();
  return report;
}

export async function lockOwnReport(tx: Tx, viewer: Viewer, id: string): Promise<ReportRow> {
  const report = await lockReport(tx, viewer, id);
  if (report.authorId !== viewer.userId) throw new AppError('not_allowed');
  return report;
}

/** Goes to everyone, so it names the place and never the report. */
export function hintReports(tx: Tx, live: Live, { siteId }: Pick<ReportRow, 'siteId'>): void {
  live.hint(tx, 'everyone', { topic: REPORTS_TOPIC, id: siteId ?? 'open-water' });
}
