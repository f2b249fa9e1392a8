import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Computer: undefined;
  }
}

export const computerRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: { Computer: { path: 'log/computer', parent: 'Log' } },
});
