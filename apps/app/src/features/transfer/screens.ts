export { DraftsScreen } from './drafts/drafts-screen.tsx';
export { ExportScreen } from './export/export-screen.tsx';
export { ImportScreen } from './import/import-screen.tsx';
export { OrganiseScreen } from './organise/organise-screen.tsx';
