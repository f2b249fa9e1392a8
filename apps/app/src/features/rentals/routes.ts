import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `from` is the first day of the week shown. */
    Inventory: { operatorId: string; from?: string };
    PackingList: { operatorId: string; slotId: string };
  }
}

export const rentalRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Inventory: { path: 'business/:operatorId/inventory', parent: 'Business' },
    PackingList: { path: 'business/:operatorId/slots/:slotId/gear', parent: 'Business' },
  },
});
