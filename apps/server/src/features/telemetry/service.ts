import type { TelemetryBatch } from '@scuba-social/core/telemetry';
import { type Clock, DAY_S, type Db, secondsFromNow } from '../../infra/index.ts';

const KEEP_S = 30 * DAY_S;
/** Anyone can write here, so the table is bounded by its size as well as by age. */
export const MAX_ENTRIES = 100_000;

/** Stores no account and no address. */
export async function recordTelemetry(db: Db, clock: Clock, batch: TelemetryBatch): Promise<void> {
  const origin = { receivedAt: clock.now(), platform: batch.platform, appVersion: batch.appVersion };
  const rows = batch.entries.map((entry) => ({ ...origin, entry: JSON.stringify(entry) }));
  const { id } = await db.insertInto('telemetry').values(rows).returning('id').executeTakeFirstOrThrow();
  await db
    .deleteFrom('telemetry')
    .where('id', '<', id + rows.length - MAX_ENTRIES)
    .execute();
}

export async function sweepTelemetry(db: Db, clock: Clock): Promise<void> {
  await db.deleteFrom('telemetry').where('receivedAt', '<', secondsFromNow(clock, -KEEP_S)).execute();
}
