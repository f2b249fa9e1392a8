export * from './job.ts';
export * from './job-queue.ts';
export * from './saved-jobs.ts';
