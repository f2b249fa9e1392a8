import type { PageName } from '@scuba-social/core/pages';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Page: { name: PageName };
  }
}

export const pageRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: { Page: { path: 'about/:name', access: 'anyone' } },
});
