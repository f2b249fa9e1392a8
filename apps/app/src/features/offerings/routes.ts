import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Offerings: { q?: string; kind?: string; from?: string; to?: string; siteId?: string; operatorId?: string };
    /** Opens on `slotId`, or else on the first date with a seat from the day `from`. */
    Offering: { id: string; slotId?: string; from?: string };
    Shop: { id: string };
  }
}

export const offeringRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Offerings: { path: 'offerings', access: 'anyone', parent: 'Bookings' },
    Offering: { path: 'offerings/:id', access: 'anyone', parent: 'Offerings' },
    Shop: { path: 'shops/:id', access: 'anyone' },
  },
});
