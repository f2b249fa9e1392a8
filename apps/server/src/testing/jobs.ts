import { sql } from 'kysely';
import { LANES, type Services } from '../infra/index.ts';

/** Runs every job that is due by the server's clock, and those that they enqueue. Throws what a job throws. */
export async function runDueJobs({ db, jobs, clock }: Services): Promise<void> {
  for (let ran = true; ran; ) {
    // pg-boss goes by the database's clock. A job that failed in an earlier call is tried again without its delay.
    await sql`
      update pgboss.job set start_after = now() - interval '1 second'
      where state = 'retry' or (state = 'created' and coalesce((data->>'runAt')::timestamptz <= ${clock.now()}, true))
    `.execute(db);
    const results = (await Promise.all(LANES.map((lane) => jobs.runBatch(lane)))).flat();
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    ran = results.length > 0;
  }
}

export async function runSchedule({ jobs }: Services, name: string): Promise<void> {
  const schedule = jobs.schedules.find((worker) => worker.name === name);
  if (!schedule) throw new Error(`No schedule is named ${name}.`);
  await schedule.run(undefined);
}
