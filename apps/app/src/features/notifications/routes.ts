import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Notifications: { path: 'notifications' },
    NotificationSettings: { path: 'settings/notifications', parent: 'Settings' },
  },
});
