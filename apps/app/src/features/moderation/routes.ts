import type { ContentRef } from '@scuba-social/core/moderation';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Flag: ContentRef;
    Moderation: { tab?: string } | undefined;
    Standing: undefined;
  }
}

export const moderationRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Flag: { path: 'flag/:type/:id', parent: 'Network' },
    Moderation: { path: 'moderation', parent: 'Profile' },
    Standing: { path: 'settings/standing', parent: 'Settings' },
  },
});
