import type { z } from 'zod';

/** Jobs in `bulk` (a mail-out, a sweep) never hold up those in `prompt`, which someone is waiting for. */
export const LANES = ['prompt', 'bulk'] as const;
export type Lane = (typeof LANES)[number];

/** A kind of background work. Its name and payload are stored, so they must stay readable by later versions. */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  lane: Lane;
}

export function defineJob<Payload>(name: string, payload: z.ZodType<Payload>, lane: Lane = 'prompt'): Job<Payload> {
  return { name, payload, lane };
}

export interface Worker {
  name: string;
  run(payload: unknown): Promise<void>;
  /** Set for work that the queue starts by itself. */
  everyS?: number;
}

/** A job runs at least once: after a failure or a crash it is tried again, so `run` must be safe to repeat. */
export function onJob<Payload>(job: Job<Payload>, run: (payload: Payload) => Promise<void>): Worker {
  return { name: job.name, run: (payload) => run(job.payload.parse(payload)) };
}

/** Runs on one of the servers once in every `everyS` seconds, which may be from a minute to a day. */
export function onSchedule(name: string, everyS: number, run: () => Promise<void>): Worker {
  return { name, everyS, run };
}
