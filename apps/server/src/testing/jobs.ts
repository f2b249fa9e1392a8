import { sql } from 'kysely';
import { LANES, type Services } from '../infra/index.ts';

/** Runs every job that is due by the server's clock, and those that they enqueue. Throws what a job throws. */
export async function runDueJobs({ db, jobs, clock }: Services): Promise<void> {
  for (let ran = true; ran; ) {
    // pg-boss goes by the database's clock. A job that failed in an earlier call is tried again without its delay.
    await sql`
      update pgboss.job set start_after = now() - interval '1 second'
      where start_after >= now()
        and (state = 'retry' or (state = 'created' and (data->>'runAt')::timestamptz <= ${clock.now()}))
    `.execute(db);
    ran = false;
    for (const lane of LANES) {
      const outcome = await jobs.runNext(lane);
      if (outcome?.status === 'failed') throw outcome.error;
      ran ||= outcome !== undefined;
    }
  }
}

export async function runSchedule({ jobs }: Services, name: string): Promise<void> {
  const schedule = jobs.schedules.find((worker) => worker.name === name);
  if (!schedule) throw new Error(`No schedule is named ${name}.`);
  await schedule.run(undefined);
}
