export { DataSourcesScreen } from './data-sources-screen.tsx';
export { SiteScreen } from './detail/site-screen.tsx';
export { MatchDivesScreen } from './dives/match-dives-screen.tsx';
export { SiteEditorScreen } from './editor/site-editor-screen.tsx';
export { SitesScreen } from './search/sites-screen.tsx';
