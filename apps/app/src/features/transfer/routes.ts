import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Import: undefined;
    Drafts: undefined;
    Organise: undefined;
    Export: undefined;
  }
}

export const transferRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Import: { path: 'log/import', parent: 'Log' },
    Drafts: { path: 'log/drafts', parent: 'Log' },
    Organise: { path: 'log/organise', parent: 'Log' },
    Export: { path: 'log/export', parent: 'Log' },
  },
});
