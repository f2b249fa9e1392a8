export { ReportScreen } from './detail/report-screen.tsx';
export { ReportEditorScreen } from './editor/editor-screen.tsx';
export { ReportsScreen } from './list/reports-screen.tsx';
