import { newId, type Position, positionSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { changesSubstance, DANGER_REPORTS_PER_DAY, hasReadings, type ReportInput } from '@scuba-social/core/reports';
import { sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { type Clock, DAY_S, MINUTE_S, type Services, secondsFromNow, type Tx, transact } from '../../infra/index.ts';
import { requirePhotos } from '../../media/index.ts';
import { deleteCommentsOn } from '../comments/index.ts';
import { recordConditions, requireListedSite, withdrawConditions } from '../sites/index.ts';
import { alertJob, alertSubject } from './danger-alerts.ts';
import { hintReports, lockOwnReport } from './lock.ts';
import type { ReportRow } from './tables.ts';

/** The same report within this time is a retry after a lost answer. */
const RETRY_WINDOW_S = 10 * MINUTE_S;

/** One author's reports are filed in turn, so that neither the daily limit nor the check for a retry can be raced. */
async function lockAuthor(tx: Tx, authorId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`reports ${authorId}`}, 0))`.execute(tx);
}

async function countDanger(tx: Tx, clock: Clock, authorId: string): Promise<void> {
  await tx
    .deleteFrom('dangerFilings')
    .where('authorId', '=', authorId)
    .where('filedAt', '<=', secondsFromNow(clock, -DAY_S))
    .execute();
  const today = await tx.selectFrom('dangerFilings').select('filedAt').where('authorId', '=', authorId).execute();
  if (today.length >= DANGER_REPORTS_PER_DAY) {
    const message = `You can file ${DANGER_REPORTS_PER_DAY} danger reports in 24 hours. File this one as a warning.`;
    throw new AppError('rate_limited', message);
  }
  await tx.insertInto('dangerFilings').values({ authorId, filedAt: clock.now() }).execute();
}

async function checked(tx: Tx, viewer: Viewer, input: ReportInput): Promise<ReportInput & Position> {
  await requirePhotos(tx, viewer.userId, input.photoIds);
  const place = positionSchema.parse(input.siteId === null ? input : await requireListedSite(tx, input.siteId));
  return { ...input, ...place, photoIds: [...new Set(input.photoIds)] };
}

/** Brings the site's conditions and every open list in line with the report as it now is. */
async function publish(tx: Tx, { live }: Services, report: ReportRow): Promise<void> {
  const { id, siteId, authorId, waterTempC, visibilityM, current, createdAt: observedAt } = report;
  await withdrawConditions(tx, live, id);
  if (siteId !== null && !report.hidden && hasReadings(report)) {
    const readings = { waterTempC, visibilityM, current };
    await recordConditions(tx, live, { id, siteId, authorId, source: 'report', ...readings, observedAt });
  }
  hintReports(tx, live, report);
}

async function raiseAlert(tx: Tx, { clock, jobs }: Services, report: ReportRow): Promise<void> {
  await countDanger(tx, clock, report.authorId);
  await jobs.enqueue(tx, alertJob, { reportId: report.id });
}

export function fileReport(services: Services, viewer: Viewer, input: ReportInput): Promise<string> {
  const { db, clock } = services;
  return transact(db, async (tx) => {
    const values = await checked(tx, viewer, input);
    await lockAuthor(tx, viewer.userId);
    const recent = await tx
      .selectFrom('reports')
      .selectAll()
      .where('authorId', '=', viewer.userId)
      .where('createdAt', '>', secondsFromNow(clock, -RETRY_WINDOW_S))
      .execute();
    const same = recent.find((old) => !changesSubstance(old, values) && `${old.photoIds}` === `${values.photoIds}`);
    if (same) return same.id;

    const report = await tx
      .insertInto('reports')
      .values({ ...values, id: newId(), authorId: viewer.userId, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (report.severity === 'danger') await raiseAlert(tx, services, report);
    await publish(tx, services, report);
    return report.id;
  });
}

export function editReport(services: Services, viewer: Viewer, id: string, input: ReportInput): Promise<void> {
  const { db, events } = services;
  return transact(db, async (tx) => {
    await lockAuthor(tx, viewer.userId);
    const before = await lockOwnReport(tx, viewer, id);
    const values = await checked(tx, viewer, input);
    const isNewClaim = changesSubstance(before, values);
    const after = { ...before, ...values, revision: before.revision + Number(isNewClaim) };
    await tx
      .updateTable('reports')
      .set({ ...values, revision: after.revision })
      .where('id', '=', id)
      .execute();
    if (isNewClaim) {
      await tx.deleteFrom('reportVerifications').where('reportId', '=', id).execute();
      await events.emit(tx, 'notification.withdrawn', { about: id, kind: 'report_verified' });
    }
    if (before.severity !== after.severity || before.siteId !== after.siteId) {
      await events.emit(tx, 'notification.withdrawn', { about: alertSubject(id) });
      if (after.severity === 'danger') await raiseAlert(tx, services, after);
    }
    await publish(tx, services, after);
  });
}

/** Reopening a danger alerts only those who have not been told of it. */
export function setResolved(services: Services, viewer: Viewer, id: string, resolved: boolean): Promise<void> {
  const { db, clock, jobs, live } = services;
  return transact(db, async (tx) => {
    const report = await lockOwnReport(tx, viewer, id);
    if (resolved === (report.resolvedAt !== null)) return;
    await tx
      .updateTable('reports')
      .set({ resolvedAt: resolved ? clock.now() : null })
      .where('id', '=', id)
      .execute();
    if (!resolved) await jobs.enqueue(tx, alertJob, { reportId: id });
    hintReports(tx, live, report);
  });
}

export function deleteReport({ db, events, live }: Services, viewer: Viewer, id: string): Promise<void> {
  return transact(db, async (tx) => {
    const report = await lockOwnReport(tx, viewer, id);
    await tx.deleteFrom('reports').where('id', '=', id).execute();
    await deleteCommentsOn(tx, id);
    await withdrawConditions(tx, live, id);
    await events.emit(tx, 'notification.withdrawn', { about: id });
    hintReports(tx, live, report);
  });
}

/** For moderation. Restoring a report alerts nobody again. */
export async function setReportHidden(tx: Tx, services: Services, id: string, hidden: boolean): Promise<void> {
  const report = await tx.updateTable('reports').set({ hidden }).where('id', '=', id).returningAll().executeTakeFirst();
  if (!report) return;
  if (hidden) await services.events.emit(tx, 'notification.withdrawn', { about: id });
  await publish(tx, services, report);
}
