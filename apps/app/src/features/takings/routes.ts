import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Dashboard: { operatorId: string; range?: string };
    DayClose: { operatorId: string; day?: string };
    Payouts: { operatorId: string };
  }
}

export const takingsRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Dashboard: { path: 'business/:operatorId/dashboard', parent: 'Business' },
    DayClose: { path: 'business/:operatorId/day-close', parent: 'Business' },
    Payouts: { path: 'business/:operatorId/payouts', parent: 'Business' },
  },
});
