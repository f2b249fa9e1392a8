import Users from 'lucide-react-native/icons/users';
import { defineRoutes } from '../../navigation/index.ts';
import { useUnreadConversationCount } from '../messages/index.ts';
import { useWaitingRequestCount } from '../people/index.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    /** `site` narrows the feed and Explore to a site's posts. */
    Network: { tab?: string; friends?: string; site?: string } | undefined;
    Post: { id: string };
    NewPost: { kind?: string; diveId?: string; siteId?: string; visibility?: string } | undefined;
    EditPost: { id: string };
    People: { tab?: string } | undefined;
    TaggedDives: undefined;
    BlockedPeople: undefined;
    Person: { id: string; tab?: string };
    SharedDive: { id: string };
  }
}

const useWaitingCount = (): number => (useWaitingRequestCount() ?? 0) + useUnreadConversationCount();

export const networkRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Network: { path: 'network', tab: { label: 'Network', icon: Users, useBadge: useWaitingCount } },
    NewPost: { path: 'posts/new', parent: 'Network' },
    Post: { path: 'posts/:id', parent: 'Network' },
    EditPost: { path: 'posts/:id/edit', parent: 'Network' },
    People: { path: 'people', parent: 'Network' },
    TaggedDives: { path: 'people/tagged', parent: 'People' },
    BlockedPeople: { path: 'people/blocked', parent: 'People' },
    Person: { path: 'people/:id', parent: 'Network' },
    SharedDive: { path: 'shared-dives/:id', parent: 'Network' },
  },
});
