export { ExpiredSessionNotice } from './expired-session-notice.tsx';
export { accountRoutes } from './routes.ts';
export { VISIBILITY_OPTIONS } from './visibility-options.ts';
