import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    WaiverLink: { token?: string };
    MyWaiver: { participantId: string };
    ShopWaiver: { operatorId: string };
    WaiverEditor: { operatorId: string };
    ParticipantWaiver: { operatorId: string; participantId: string };
  }
}

export const waiverRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    WaiverLink: { path: 'waiver', access: 'anyone' },
    MyWaiver: { path: 'waivers/:participantId', parent: 'Bookings' },
    ShopWaiver: { path: 'business/:operatorId/waiver', parent: 'Business' },
    WaiverEditor: { path: 'business/:operatorId/waiver-editor', parent: 'ShopWaiver' },
    ParticipantWaiver: { path: 'business/:operatorId/participants/:participantId/waiver', parent: 'Business' },
  },
});
