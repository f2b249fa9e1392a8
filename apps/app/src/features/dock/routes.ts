import { defineRoutes } from '../../navigation/index.ts';

type DepartureParams = { operatorId: string; slotId: string };

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `day` is by the shop's clock, and today if left out. */
    ShopCalendar: { operatorId: string; view?: string; day?: string };
    Boats: { operatorId: string };
    Manifest: DepartureParams;
    RollCall: DepartureParams;
    WalkIn: DepartureParams;
    CloseDeparture: DepartureParams;
  }
}

export const dockRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    ShopCalendar: { path: 'business/:operatorId/calendar', parent: 'Business' },
    Boats: { path: 'business/:operatorId/boats', parent: 'Business' },
    Manifest: { path: 'business/:operatorId/departures/:slotId', parent: 'ShopCalendar' },
    RollCall: { path: 'business/:operatorId/departures/:slotId/roll-call', parent: 'Manifest' },
    WalkIn: { path: 'business/:operatorId/departures/:slotId/walk-in', parent: 'Manifest' },
    CloseDeparture: { path: 'business/:operatorId/departures/:slotId/close', parent: 'Manifest' },
  },
});
