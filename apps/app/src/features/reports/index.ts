export { SiteDangers, SiteReports } from './site-reports.tsx';
