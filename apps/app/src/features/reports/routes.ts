import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Reports: { type?: string; radiusKm?: string; siteId?: string };
    Report: { id: string };
    /** With an `id`, edits that report. With a `siteId`, starts a new one there. */
    ReportEditor: { id?: string; siteId?: string };
  }
}

export const reportRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Reports: { path: 'reports', parent: 'Sites' },
    ReportEditor: { path: 'report-editor', parent: 'Reports' },
    Report: { path: 'reports/:id', parent: 'Reports' },
  },
});
