import type { JobFilters } from '@scuba-social/core/jobs';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `selected` is the job shown beside the list on a desk. */
    Jobs: Partial<Record<keyof JobFilters | 'view' | 'selected', string>>;
    Job: { id: string };
    Apply: { id: string };
    JobProfile: undefined;
    ShopJobs: { operatorId: string };
    PostedJob: { operatorId: string; id: string };
    JobEditor: { operatorId: string; id?: string };
  }
}

export const jobRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Jobs: { path: 'jobs', access: 'anyone' },
    Job: { path: 'jobs/:id', parent: 'Jobs', access: 'anyone' },
    Apply: { path: 'jobs/:id/apply', parent: 'Jobs' },
    JobProfile: { path: 'job-profile', parent: 'Jobs' },
    ShopJobs: { path: 'business/:operatorId/jobs', parent: 'Business' },
    PostedJob: { path: 'business/:operatorId/jobs/:id', parent: 'ShopJobs' },
    JobEditor: { path: 'business/:operatorId/job-editor', parent: 'ShopJobs' },
  },
});

/** The screens on which a desk's sidebar marks Jobs. */
export const SEEKER_SCREENS = ['Jobs', 'Job', 'Apply', 'JobProfile'];
