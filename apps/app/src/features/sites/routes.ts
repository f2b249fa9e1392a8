import MapIcon from 'lucide-react-native/icons/map';
import { defineRoutes } from '../../navigation/index.ts';
import type { SearchParams } from './search/search-params.ts';

declare module '../../navigation/params.ts' {
  interface ScreenParams {
    Sites: SearchParams;
    Site: { id: string };
    /** With an `id`, edits a site of one's own or suggests a correction to a listed one. */
    SiteEditor: { id?: string };
    MatchDives: undefined;
    DataSources: undefined;
  }
}

export const siteRoutes = defineRoutes({
  load: () => import('./screens.ts'),
  screens: {
    Sites: { path: 'sites', access: 'anyone', tab: { label: 'Sites', icon: MapIcon } },
    SiteEditor: { path: 'site-editor', parent: 'Sites' },
    Site: { path: 'sites/:id', access: 'anyone', parent: 'Sites' },
    MatchDives: { path: 'match-sites', parent: 'Sites' },
    DataSources: { path: 'data-sources', access: 'anyone', parent: 'Sites' },
  },
});
