import BookOpen from 'lucide-react-native/icons/book-open';
import { defineRoutes } from '../../navigation/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `selected` is the dive shown beside the list on a desk. */
    Log: {
      selected?: string;
      q?: string;
      from?: string;
      to?: string;
      favourites?: string;
      trip?: string;
      tag?: string;
    };
    Dive: { id: string };
    NewDive: { siteId?: string; siteName?: string } | undefined;
    EditDive: { id: string };
    Statistics: undefined;
    Trips: undefined;
    Bin: undefined;
  }
}

export const logbookRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Log: { path: 'log', tab: { label: 'Log', icon: BookOpen } },
    NewDive: { path: 'log/new', parent: 'Log' },
    Statistics: { path: 'log/statistics', parent: 'Log' },
    Trips: { path: 'log/trips', parent: 'Log' },
    Bin: { path: 'log/bin', parent: 'Log' },
    Dive: { path: 'dives/:id', parent: 'Log' },
    EditDive: { path: 'dives/:id/edit', parent: 'Log' },
  },
});
